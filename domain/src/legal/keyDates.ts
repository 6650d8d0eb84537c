import { invalid, type CalendarDate, type ClockTime, type Instant } from '../common';
import { PROCEDURE_KIND_LABELS, type Procedure, type ProcedureKind } from './procedures';

export type KeyDateSource = 'first_hearing' | 'hearing_ahead' | 'next_action' | 'import';

export interface KeyDate {
  id: string;
  caseId: string;
  procedureId: string | null;
  source: KeyDateSource;
  procedureKind: ProcedureKind;
  date: CalendarDate;
  time: ClockTime | null;
  label: string | null;
  doneAt: Instant | null;
}

export const KEY_DATE_GONE = invalid('closesKeyDateId', 'That date is no longer on this case.');

/** What follows a hearing, a filing or a follow-up is usually another. What follows a judgement is not. */
export function keyDateTitle(kind: ProcedureKind | null, label: string | null): string {
  const repeats = kind === 'hearing' || kind === 'filing' || kind === 'follow-up';
  return label ?? (repeats ? PROCEDURE_KIND_LABELS[kind] : 'Next action');
}

/**
 * A hearing recorded ahead of its day is a key date. `held` is the one that it already gave,
 * which outlives the day so that an unrelated edit cannot make an overdue hearing vanish.
 */
export function hearingAheadDate(
  { kind, date }: Pick<Procedure, 'kind' | 'date'>,
  today: CalendarDate,
  held?: CalendarDate,
): CalendarDate | null {
  const ahead = held ? date >= today || date === held : date > today;
  return kind === 'hearing' && ahead ? date : null;
}
