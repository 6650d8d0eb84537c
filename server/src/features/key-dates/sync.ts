import { hearingAheadDate, type CalendarDate, type KeyDate } from '@docketwell/domain';
import type { Call } from '../../call';
import type { CaseRow, KeyDateRow, ProcedureRow } from '../../db/models/legal';
import { sql } from '../../db/sql';
import { ON_AGENDA } from './scope';

type Origin = Pick<KeyDate, 'caseId' | 'procedureId' | 'source' | 'procedureKind'>;

/** A date that moves is open again, whatever was marked on the old one. */
async function setKeyDate(
  { db }: Call,
  held: KeyDateRow | null | undefined,
  origin: Origin,
  date: CalendarDate | null,
): Promise<void> {
  if (!date) await held?.destroy();
  else if (!held) await db.KeyDate.create({ ...origin, date });
  else await held.update({ ...origin, date, doneAt: date === held.date ? held.doneAt : null });
}

export async function syncFirstHearing(call: Call, { id: caseId, firstHearingDate }: CaseRow): Promise<void> {
  const origin: Origin = { caseId, procedureId: null, source: 'first_hearing', procedureKind: 'hearing' };
  await setKeyDate(call, await call.db.KeyDate.findOne({ where: origin }), origin, firstHearingDate);
}

export function keyDatesOf({ db }: Call, { id, caseId }: ProcedureRow): Promise<KeyDateRow[]> {
  return db.KeyDate.findAll({ where: { caseId, procedureId: id } });
}

/** `held` are the procedure's key dates so far. Unless `mayAnnounce`, it gains no hearing to come. */
export async function syncProcedureDates(
  call: Call,
  procedure: ProcedureRow,
  { held, mayAnnounce }: { held: KeyDateRow[]; mayAnnounce: boolean },
): Promise<void> {
  const origin = { caseId: procedure.caseId, procedureId: procedure.id, procedureKind: procedure.kind };
  const nextAction = held.find(({ source }) => source === 'next_action');
  const hearing = held.find(({ source }) => source === 'hearing_ahead');
  const hearingDate = hearing || mayAnnounce ? hearingAheadDate(procedure, call.today, hearing?.date) : null;

  await setKeyDate(call, nextAction, { ...origin, source: 'next_action' }, procedure.nextActionDate);
  await setKeyDate(call, hearing, { ...origin, source: 'hearing_ahead' }, hearingDate);
}

/** The dates that a case stores so that lists can show, filter and sort by them without a join. */
export function datesOfCase(
  { db }: Call,
  caseId: string,
): Promise<Pick<CaseRow, 'nextActionDate' | 'dueDate' | 'dueKind' | 'dueLabel'>> {
  return db.one(sql`
    SELECT furthest.date AS next_action_date, due.date AS due_date, due.procedure_kind AS due_kind, due.label AS due_label
    FROM (SELECT max(next_action_date) AS date FROM procedures WHERE case_id = ${caseId} AND deleted_at IS NULL) furthest
    LEFT JOIN (
      SELECT k.date, k.procedure_kind, k.label FROM key_dates k
      WHERE k.case_id = ${caseId} AND ${ON_AGENDA} ORDER BY k.date, k.time NULLS FIRST, k.id LIMIT 1
    ) due ON true`);
}
