import { oneAtATime, type Reminder } from '@docketwell/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { ReminderPermission, Reminders } from '../../../types/device';

const CHANNEL_ID = 'reminders';
const ASKED_KEY = 'askedForReminders';
// iOS keeps 64 and silently drops the rest.
const MOST_SCHEDULED = 50;

export function createReminders(): Reminders {
  const inTurn = oneAtATime();

  // Without a handler, a reminder that falls due while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return { permission, askPermission, reconcile: (wanted) => inTurn(() => reconcile(wanted)), onOpen };
}

async function permission(): Promise<ReminderPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 answers the same before the first question as after the first refusal.
  return canAskAgain && !(await AsyncStorage.getItem(ASKED_KEY)) ? 'undetermined' : 'denied';
}

async function askPermission(): Promise<ReminderPermission> {
  // Android shows no prompt until a channel exists.
  await createChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  await AsyncStorage.setItem(ASKED_KEY, 'yes');
  return permission();
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function reconcile(wanted: readonly Reminder[]): Promise<void> {
  const due = (await permission()) === 'granted' ? nearestAhead(wanted) : [];

  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!due.some(({ id }) => id === identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }

  if (due.length > 0) await createChannel();
  // Scheduling under an identifier replaces the earlier one, so a changed time or text takes effect.
  for (const { id, at, title, body, link } of due) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { link } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: new Date(at), channelId: CHANNEL_ID },
    });
  }
}

function nearestAhead(reminders: readonly Reminder[]): Reminder[] {
  return reminders
    .filter(({ at }) => Date.parse(at) > Date.now())
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .slice(0, MOST_SCHEDULED);
}

function onOpen(listener: (link: string) => void): () => void {
  function open({ notification }: Notifications.NotificationResponse): void {
    // Or the next subscriber would be handed the same tap.
    Notifications.clearLastNotificationResponse();
    const link = notification.request.content.data?.link;
    if (typeof link === 'string') listener(link);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  const launchingTap = Notifications.getLastNotificationResponse();
  if (launchingTap) open(launchingTap);
  return () => subscription.remove();
}
