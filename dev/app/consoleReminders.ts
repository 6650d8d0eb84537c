import type { ReminderPermission, Reminders } from '../../src/types/device';

const KEY = 'dev:reminder-permission';

const permission = (): ReminderPermission =>
  (sessionStorage.getItem(KEY) as ReminderPermission | null) ?? 'undetermined';

/**
 * Lets the reminder screens be tried in a browser, and logs what a phone would schedule.
 * To try a denial, set the key above to "denied" in the tab's session storage.
 */
export const consoleReminders: Reminders = {
  permission: () => Promise.resolve(permission()),
  askPermission() {
    sessionStorage.setItem(KEY, 'granted');
    return Promise.resolve(permission());
  },
  reconcile(wanted) {
    if (permission() === 'granted') console.debug('A phone would have these reminders:', wanted);
    return Promise.resolve();
  },
  onOpen: () => () => undefined,
};
