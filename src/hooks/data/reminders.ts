import type { Reminder } from '@docketwell/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useApp, useWorkspace } from '../../stores/context';
import type { ReminderPermission } from '../../types/device';
import { UNSEEN } from './reads';

/** Both stay undefined on a device without reminders. */
export function useReminders(): { permission?: ReminderPermission; wanted?: Reminder[] } {
  const { api, device } = useApp();
  const { reminders } = device;
  const permission = useQuery({
    queryKey: ['any', 'reminder-permission'],
    queryFn: reminders?.permission ?? skipToken,
    meta: UNSEEN,
  });
  const wanted = useQuery({
    queryKey: ['any', 'reminders'],
    queryFn: reminders ? api.agenda.reminders : skipToken,
    meta: UNSEEN,
  });
  return { permission: permission.data, wanted: wanted.data?.items };
}

/** Asks only once: after an answer the system keeps the question to its own settings. */
export function useAskForReminders(): () => Promise<void> {
  const { reminders } = useApp().device;
  const { cache } = useWorkspace();
  return async () => {
    if ((await reminders?.permission()) !== 'undetermined') return;
    await reminders?.askPermission();
    await cache.outdate({ topic: 'inbox' });
  };
}
