import { instantAt, plusDays, weekdayOf, type CalendarDate, type ClockTime } from '@docketwell/domain';
import { todayFor, type Call, type Runtime } from '../../server/src/call';
import type { UserRow } from '../../server/src/db/models/accounts';
import { PEOPLE, type Person } from './people';

/** Working days from today. Day 0 is today or, at a weekend, next Monday, so every negative day is past. */
export type Day = number;

/** The company's past: deeds are written down in any order, then done in the order of time with the clock set back. */
export interface History {
  dateOf(day: Day): CalendarDate;
  instantOf(day: Day | CalendarDate, time: ClockTime): Date;
  idOf(person: Person): Promise<string>;
  add(at: Date, person: Person, deed: (call: Call) => Promise<unknown>): void;
  replay(): Promise<void>;
}

function nearestWorkingDay(date: CalendarDate, direction: number): CalendarDate {
  return weekdayOf(date) <= 5 ? date : nearestWorkingDay(plusDays(date, direction), direction);
}

function workingDay(today: CalendarDate, day: Day): CalendarDate {
  const direction = Math.sign(day);
  let date = nearestWorkingDay(today, 1);
  for (let left = Math.abs(day); left > 0; left--) date = nearestWorkingDay(plusDays(date, direction), direction);
  return date;
}

export function createHistory(runtime: Runtime): History {
  const today = todayFor(runtime);
  const entries: Parameters<History['add']>[] = [];

  const dateOf = (day: Day): CalendarDate => workingDay(today, day);
  const userOf = (person: Person): Promise<UserRow> =>
    runtime.db.User.findOne({ where: { email: PEOPLE[person].email }, rejectOnEmpty: true });

  return {
    dateOf,
    instantOf: (day, time) => instantAt(typeof day === 'number' ? dateOf(day) : day, time, runtime.settings.timeZone),
    idOf: async (person) => (await userOf(person)).id,
    add: (...entry) => entries.push(entry),

    async replay() {
      for (const [at, person, deed] of entries.sort(([a], [b]) => a.getTime() - b.getTime())) {
        const { id, roles, createdAt } = await userOf(person);
        const then = { ...runtime, clock: () => at };
        const caller = { id, roles, createdAt: createdAt.toISOString(), sessionId: id };
        await deed({ ...then, caller, today: todayFor(then), idempotencyKey: null });
      }
    },
  };
}
