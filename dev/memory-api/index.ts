import { parseInput, userInput, wallClock, type Instant, type Role, type UserInput } from '@docketwell/domain';
import type { Api, LiveListener } from '../../src/types/api';
import { endSessions, startSession } from './accounts/signIn';
import { insertUser } from './accounts/users';
import type { Moment } from './call';
import { createDeviceApi } from './deviceApi';
import { where } from './lists';
import { Tables, type UserRow } from './tables';

export interface MemoryCompany {
  addPerson(roles: Role[], fields?: Partial<UserInput>): UserRow;
  /** The API of a new device: signed in as this person, or signed out. */
  apiFor(person?: { id: string }): Api;
  lastCodeFor(email: string): string | undefined;
  /** Ends the person's sign-in on all of their devices, as its expiry would. */
  endSignIns(person: { id: string }): void;
  travelTo(instant: Instant): void;
}

interface Options {
  /** Where the clock starts. Monday 1 March 2027, 09:00 in New York, unless set. */
  now?: Instant;
  timeZone?: string;
}

/**
 * The app's API over arrays, for screen tests. What takes a real server is left out: limits and waits on sign-in codes,
 * any other mail, and whatever is read from a file's bytes.
 */
export function createMemoryCompany({
  now = '2027-03-01T14:00:00Z',
  timeZone = 'America/New_York',
}: Options = {}): MemoryCompany {
  const tables = new Tables();
  const listeners = new Map<LiveListener, Api>();
  let offset = Date.parse(now) - Date.now();

  function moment(): Moment {
    // No two calls share an instant, so "latest first" is the order in which they were made.
    offset += 1;
    const instant = new Date(Date.now() + offset);
    return { ...tables, now: instant.toISOString(), today: wallClock(instant, timeZone).date, timeZone };
  }

  return {
    addPerson(roles, fields) {
      const serial = tables.users.length + 1;
      const input = { email: `person${serial}@example.com`, fullName: `Person ${serial}`, roles, ...fields };
      return { ...insertUser(moment(), parseInput(userInput, input)) };
    },
    apiFor: (person) => createDeviceApi(moment, listeners, person ? startSession(tables, person.id) : null),
    lastCodeFor: (email) => where(tables.codes, { email }).at(-1)?.code,
    endSignIns: ({ id }) => endSessions(tables, id),
    travelTo(instant) {
      offset = Date.parse(instant) - Date.now();
    },
  };
}
