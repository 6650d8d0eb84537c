import { tzOffset } from '@date-fns/tz';
import { DAY_MS, MINUTE_MS, plusDays, type CalendarDate, type ClockTime } from './calendar';

// These need the runtime's zone data, which phones may lack. The app shows what the server states instead.

export function utcOffsetMinutes(instant: Date, timeZone: string): number {
  return tzOffset(timeZone, instant);
}

export function wallClock(instant: Date, timeZone: string): { date: CalendarDate; time: ClockTime } {
  const shifted = new Date(instant.getTime() + utcOffsetMinutes(instant, timeZone) * MINUTE_MS).toISOString();
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

/** A time that a clock change repeats means its first occurrence; one that it skips moves forward by the change. */
export function instantAt(date: CalendarDate, time: ClockTime, timeZone: string): Date {
  const asUtc = Date.parse(`${date}T${time}:00Z`);
  const offsetAt = (ms: number): number => utcOffsetMinutes(new Date(ms), timeZone) * MINUTE_MS;
  const before = offsetAt(asUtc - DAY_MS);
  const after = offsetAt(asUtc + DAY_MS);
  const offset = [before, after].find((candidate) => offsetAt(asUtc - candidate) === candidate) ?? before;
  return new Date(asUtc - offset);
}

export function startOfDay(date: CalendarDate, timeZone: string): Date {
  return instantAt(date, '00:00', timeZone);
}

/** The first instant that is no longer on this date. */
export function endOfDay(date: CalendarDate, timeZone: string): Date {
  return startOfDay(plusDays(date, 1), timeZone);
}
