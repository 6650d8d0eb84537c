import { HOUR_MS } from '@docketwell/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createReminders } from './reminders';

const mockPhone = {};
jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: async (id) => mockPhone.steps.push(`channel ${id}`),
  requestPermissionsAsync: async () => mockPhone.steps.push('prompt'),
  getPermissionsAsync: async () => mockPhone.permission,
  getAllScheduledNotificationsAsync: async () => [...mockPhone.scheduled.values()],
  scheduleNotificationAsync: async (request) => mockPhone.scheduled.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => mockPhone.scheduled.delete(identifier),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: () => mockPhone.lastTap,
  clearLastNotificationResponse: () => (mockPhone.lastTap = null),
}));

const reminders = createReminders();
const scheduledIds = () => [...mockPhone.scheduled.keys()];
const tapOn = (link) => ({ notification: { request: { content: { data: { link } } } } });

function reminder(id, hoursAhead) {
  const at = new Date(Date.now() + hoursAhead * HOUR_MS).toISOString();
  return { id, at, title: 'Appointment tomorrow', body: 'At 09:00', link: `/appointments/${id}` };
}

beforeEach(async () => {
  Object.assign(mockPhone, { permission: { status: 'granted' }, scheduled: new Map(), steps: [], lastTap: null });
  await AsyncStorage.clear();
});

test('adds, moves and cancels until the phone matches the list', async () => {
  await reminders.reconcile([reminder('cancelled', 5), reminder('moved', 6)]);
  const moved = reminder('moved', 30);
  await reminders.reconcile([moved, reminder('new', 40)]);

  expect(scheduledIds()).toEqual(['moved', 'new']);
  expect(mockPhone.scheduled.get('moved')).toMatchObject({
    content: { title: moved.title, body: moved.body, data: { link: '/appointments/moved' } },
    trigger: { type: 'date', date: new Date(moved.at), channelId: 'reminders' },
  });
});

test('schedules the nearest 50 that are still ahead', async () => {
  const hours = Array.from({ length: 70 }, (_, index) => 60 - index);
  await reminders.reconcile(hours.map((hour) => reminder(String(hour), hour)));
  expect(scheduledIds()).toEqual(Array.from({ length: 50 }, (_, index) => String(index + 1)));
});

test('a sign-out clears reminders that are still being scheduled', async () => {
  await Promise.all([reminders.reconcile([reminder('a', 1), reminder('b', 2)]), reminders.reconcile([])]);
  expect(scheduledIds()).toEqual([]);
});

test('without permission it schedules none and does not ask', async () => {
  await reminders.reconcile([reminder('a', 1)]);
  mockPhone.permission = { status: 'denied', canAskAgain: false };
  await reminders.reconcile([reminder('a', 1)]);

  expect(await reminders.permission()).toBe('denied');
  expect(scheduledIds()).toEqual([]);
  expect(mockPhone.steps).not.toContain('prompt');
});

test('tells a refusal from a question never asked, although Android does not', async () => {
  mockPhone.permission = { status: 'denied', canAskAgain: true };
  expect(await reminders.permission()).toBe('undetermined');
  expect(await reminders.askPermission()).toBe('denied');
  expect(await createReminders().permission()).toBe('denied');
  expect(mockPhone.steps).toEqual(Platform.OS === 'android' ? ['channel reminders', 'prompt'] : ['prompt']);
});

test('hands over the tap that started the app once, and then each new tap', () => {
  mockPhone.lastTap = tapOn('/appointments/a');
  const listener = jest.fn();
  reminders.onOpen(listener)();
  reminders.onOpen(listener);
  const { calls, results } = Notifications.addNotificationResponseReceivedListener.mock;
  calls[1][0](tapOn('/appointments/b'));

  expect(listener.mock.calls).toEqual([['/appointments/a'], ['/appointments/b']]);
  expect(results[0].value.remove).toHaveBeenCalled();
});
