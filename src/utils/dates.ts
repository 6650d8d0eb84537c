import {
  countOf,
  daysBetween,
  formatDate,
  HOUR_MS,
  MINUTE_MS,
  yearOf,
  type CalendarDate,
  type ClockTime,
  type Instant,
} from '@docketwell/domain';
import { format } from 'date-fns/format';
import { isolated } from './text';

/** "4 Jan", with the year when it is not this one. It never breaks across lines. */
export function shortDate(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, yearOf(date) === yearOf(today) ? 'd\u00a0MMM' : 'd\u00a0MMM\u00a0yyyy');
}

/** "Mon 11 Jan". */
export function weekdayDate(date: CalendarDate, today: CalendarDate): string {
  return `${formatDate(date, 'EEE')}\u00a0${shortDate(date, today)}`;
}

export function longDate(date: CalendarDate): string {
  return formatDate(date, 'EEEE d MMMM yyyy');
}

export function withTime(words: string, time: ClockTime | null): string {
  return time ? `${isolated(words)}, ${time}` : words;
}

export function monthName(month: string): string {
  return formatDate(`${month}-01`, 'MMMM yyyy');
}

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function dayName(date: CalendarDate, today: CalendarDate): string {
  return NEAR_DAYS[daysBetween(today, date)] ?? weekdayDate(date, today);
}

export function dueText(date: CalendarDate, today: CalendarDate): string {
  return date < today ? `${countOf(daysBetween(date, today), 'day')} overdue` : dayName(date, today);
}

export function periodText(period: { startDate: CalendarDate; endDate: CalendarDate }, today: CalendarDate): string {
  const [start, end] = [weekdayDate(period.startDate, today), weekdayDate(period.endDate, today)];
  return start === end ? start : `${start} – ${end}`;
}

// When something happened is told by the reader's own clock.

export function dateOf(instant: Instant | number): CalendarDate {
  return format(instant, 'yyyy-MM-dd');
}

export function timeOf(instant: Instant | number): string {
  return format(instant, 'HH:mm');
}

/** "4 Jan, 09:12". */
export function momentText(instant: Instant | number, today: CalendarDate): string {
  return `${shortDate(dateOf(instant), today)}, ${timeOf(instant)}`;
}

export function agoText(instant: Instant, now: number): string {
  const age = now - Date.parse(instant);
  if (age < MINUTE_MS) return 'Just now';
  if (age < HOUR_MS) return `${Math.floor(age / MINUTE_MS)} min ago`;
  const days = daysBetween(dateOf(instant), dateOf(now));
  if (days === 0) return `${Math.floor(age / HOUR_MS)} h ago`;
  return days === 1 ? 'Yesterday' : shortDate(dateOf(instant), dateOf(now));
}
