import { z } from 'zod';
import {
  calendarDateField,
  daysBetween,
  flagField,
  idField,
  pageQuery,
  type CalendarDate,
  type ClockTime,
  type Instant,
} from '../common';
import type { ProcedureKind } from '../legal';
import type { LeaveDates } from '../medical';

interface Dated {
  id: string;
  date: CalendarDate;
  time: ClockTime | null;
}

export interface AgendaKeyDate extends Dated {
  kind: 'key_date';
  procedureKind: ProcedureKind;
  label: string | null;
  caseId: string;
  caseNumber: string;
  caseTitle: string;
  lawyerId: string | null;
  lawyerName: string | null;
  overdue: boolean;
  /** The same lawyer has a hearing in another case that day. */
  clash: boolean;
}

export interface AgendaAppointment extends Dated {
  kind: 'appointment';
  providerName: string;
}

/** One's own `leave`, or a direct report who is `away`. `date` is its first day inside the range asked for. */
export interface AgendaLeave extends Dated, LeaveDates {
  kind: 'leave' | 'away';
}

export type AgendaItem = AgendaKeyDate | AgendaAppointment | AgendaLeave;

/** Asked of the date, since a cached item's own flag may be days old. */
export function isOverdue({ kind, date }: Pick<AgendaItem, 'kind' | 'date'>, today: CalendarDate): boolean {
  return kind === 'key_date' && date < today;
}

/** A day that has something on it, for the month's dots. */
export interface AgendaDay {
  date: CalendarDate;
  kinds: AgendaItem['kind'][];
}

export const agendaQuery = pageQuery.extend({
  /** Today unless set. */
  from: calendarDateField.optional(),
  to: calendarDateField.optional(),
  lawyerId: idField().optional(),
  /** Whether overdue key dates from before `from` come first. They do unless this is false. */
  overdue: flagField.optional(),
});
export type AgendaQuery = z.output<typeof agendaQuery>;

export const agendaDaysQuery = z
  .object({ from: calendarDateField, to: calendarDateField, lawyerId: idField().optional() })
  .refine(({ from, to }) => daysBetween(from, to) < 42, { path: ['to'], error: 'Ask for at most six weeks.' });
export type AgendaDaysQuery = z.output<typeof agendaDaysQuery>;

/** A local reminder. It shows on a locked screen, so it holds no health detail and no more of a case than its number. */
export interface Reminder {
  id: string;
  at: Instant;
  title: string;
  body: string;
  /** One of `LINKS`. */
  link: string;
}
