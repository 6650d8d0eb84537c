import type { CalendarDate, Instant, Role } from '@docketwell/domain';
import type { Tables, UserRow } from './tables';

/** The company at one moment. */
export interface Moment extends Tables {
  now: Instant;
  today: CalendarDate;
  timeZone: string;
}

export interface Call extends Moment {
  caller: UserRow;
}

/** Makes a method of the API for callers who hold one of the roles. */
export type Route = <Args extends unknown[], Result>(
  roles: readonly Role[],
  handle: (call: Call, ...args: Args) => Result,
) => (...args: Args) => Promise<Result>;

export interface Routes {
  read: Route;
  /** Also hints to the other devices. Nothing rolls back, so a handler refuses before it changes anything. */
  write: Route;
}

/** Runs `create` unless the caller has used the key before, and gives the row's id either way. */
export function createOnce({ caller, idsByKey }: Call, key: string, create: () => { id: string }): string {
  const id = idsByKey.get(caller.id + key) ?? create().id;
  idsByKey.set(caller.id + key, id);
  return id;
}
