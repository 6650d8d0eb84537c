/** `YYYY-MM-DD`. It never becomes a local Date, so no time zone can move it, and it sorts as text. */
export type CalendarDate = string;
/** `HH:mm` on the organization's clock. */
export type ClockTime = string;
/** ISO 8601 in UTC. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function plusDays(date: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `to` is the earlier date. */
export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(date: CalendarDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function yearOf(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}
