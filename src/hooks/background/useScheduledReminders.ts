import { useEffect } from 'react';
import { inBackground } from '../../services/faults';
import { useApp } from '../../stores/context';
import { useReminders } from '../data/reminders';

export function useScheduledReminders(): void {
  const { device } = useApp();
  const { permission, wanted } = useReminders();

  useEffect(() => {
    if (device.reminders && wanted) inBackground(device, 'reminders', device.reminders.reconcile(wanted));
  }, [device, permission, wanted]);
}
