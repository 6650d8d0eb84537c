import { hasRole, MINUTE_MS, yearOf, type CalendarDate, type Role } from '@docketwell/domain';
import { useStore } from 'zustand';
import { useWorkspace } from '../stores/context';
import type { SessionUser } from '../types/api';

export function useUser(): SessionUser {
  return useStore(useWorkspace().user);
}

export function useHasRole(...anyOf: Role[]): boolean {
  return useStore(useWorkspace().user, (user) => hasRole(user, ...anyOf));
}

/** The server's time, to the minute. */
export function useNow(): number {
  return useStore(useWorkspace().clock).deviceNow + (useUser().clockSkewMs ?? 0);
}

/** The organization's date, wherever this device is and however its clock is set. */
export function useToday(): CalendarDate {
  const { clockSkewMs = 0, utcOffsetMinutes } = useUser();
  return useStore(useWorkspace().clock, ({ deviceNow }) =>
    new Date(deviceNow + clockSkewMs + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10),
  );
}

export function useThisYear(): number {
  return yearOf(useToday());
}
