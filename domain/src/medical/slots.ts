import { z } from 'zod';
import {
  calendarDateField,
  conflict,
  instantAt,
  MINUTE_MS,
  wallClock,
  weekdayOf,
  type CalendarDate,
  type ClockTime,
  type Instant,
  type Problem,
} from '../common';
import { endOfDay } from '../common/zone';
import { END_OF_DAY, openingTimes, type Provider } from './providers';

export interface Span {
  start: Date;
  end: Date;
}

export interface Slot {
  start: Instant;
  end: Instant;
  time: ClockTime;
  free: boolean;
}

export interface DaySlots {
  items: Slot[];
  /** Why nothing can be booked that day. */
  unavailable: 'closed' | 'over' | 'full' | null;
  /** Set when the day is unavailable and one of the next `FREE_DAY_SEARCH` days is not. */
  nextFreeDate: CalendarDate | null;
}

export const FREE_DAY_SEARCH = 60;

export const slotQuery = z.object({ date: calendarDateField });

/** A provider's hours, on the organization's clock, as of a moment. */
export interface Timetable {
  provider: Pick<Provider, 'openHours' | 'openWeekdays' | 'slotMinutes'>;
  timeZone: string;
  now: Date;
}

function closingMs(date: CalendarDate, closes: ClockTime, timeZone: string): number {
  function isClosedAt(ms: number): boolean {
    const clock = wallClock(new Date(ms), timeZone);
    return `${clock.date} ${clock.time}` >= `${date} ${closes}`;
  }
  const stated = closes === END_OF_DAY ? endOfDay(date, timeZone) : instantAt(date, closes, timeZone);

  // When the clocks jump over the closing time, the provider closes at the jump.
  let closing = stated.getTime();
  while (isClosedAt(closing - MINUTE_MS)) closing -= MINUTE_MS;
  return closing;
}

/** Steps are in elapsed time, so slots neither overlap nor change length when the clocks change. */
export function offeredSpans({ provider, timeZone, now }: Timetable, date: CalendarDate): Span[] {
  if (!provider.openWeekdays.includes(weekdayOf(date))) return [];
  const { opens, closes } = openingTimes(provider.openHours);
  const closing = closingMs(date, closes, timeZone);
  const step = provider.slotMinutes * MINUTE_MS;

  const spans: Span[] = [];
  for (let start = instantAt(date, opens, timeZone).getTime(); start + step <= closing; start += step) {
    if (start > now.getTime()) spans.push({ start: new Date(start), end: new Date(start + step) });
  }
  return spans;
}

export function offeredSpanAt(timetable: Timetable, start: Date): Span | undefined {
  const { date } = wallClock(start, timetable.timeZone);
  return offeredSpans(timetable, date).find((span) => span.start.getTime() === start.getTime());
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

export function slotsOn(
  timetable: Timetable,
  date: CalendarDate,
  booked: readonly Span[],
): Omit<DaySlots, 'nextFreeDate'> {
  const items = offeredSpans(timetable, date).map((span) => ({
    start: span.start.toISOString(),
    end: span.end.toISOString(),
    time: wallClock(span.start, timetable.timeZone).time,
    free: !booked.some((booking) => overlaps(booking, span)),
  }));
  if (items.length > 0) return { items, unavailable: items.some((slot) => slot.free) ? null : 'full' };
  return { items, unavailable: timetable.provider.openWeekdays.includes(weekdayOf(date)) ? 'over' : 'closed' };
}

export const SLOT_TAKEN: Problem = conflict('slot_taken', 'Slot just taken');
export const SLOT_NOT_OFFERED: Problem = conflict(
  'slot_not_offered',
  'This time is not on offer. Choose one of the free slots.',
  'start',
);
export const OWN_OVERLAP: Problem = conflict('own_overlap', 'You already have an appointment at that time.');
export const PROVIDER_INACTIVE: Problem = conflict('provider_inactive', 'This provider no longer takes bookings.');
