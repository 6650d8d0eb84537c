import { wallClock, type Actor, type CalendarDate, type Hint } from '@docketwell/domain';
import type { Services } from './services';

/** Each of these waits for the open transaction to commit, and does nothing if it rolls back. */
export interface Live {
  hint(userIds: readonly (string | null)[], hint: Hint): void;
  /** Ends the live connections of a user, or of one sign-in session. */
  disconnect(userOrSessionId: string): void;
}

export interface Runtime extends Services {
  live: Live;
}

export interface Caller extends Actor {
  sessionId: string;
  createdAt: string;
}

/** Everything that a service needs in order to act for one signed-in request. */
export interface Call extends Runtime {
  caller: Caller;
  today: CalendarDate;
  idempotencyKey: string | null;
}

export function todayFor({ clock, settings }: Services): CalendarDate {
  return wallClock(clock(), settings.timeZone).date;
}
