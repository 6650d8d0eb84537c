import {
  changeOf,
  enforce,
  KEY_DATE_GONE,
  notFound,
  refuse,
  staleProblem,
  statusAfterProcedure,
  type AuditValues,
  type Procedure,
  type ProcedureChanges,
  type ProcedureInput,
} from '@docketwell/domain';
import type { Call } from '../../call';
import type { CaseRow, ProcedureRow } from '../../db/models/legal';
import { createOnce } from '../../http/idempotency';
import { audit, type AuditDraft } from '../audit/record';
import { recordActivity } from '../cases/activity';
import { lockLiveCase } from '../cases/scope';
import { setDone } from '../key-dates/service';
import { datesOfCase, keyDatesOf, syncProcedureDates } from '../key-dates/sync';
import { correctNotices, retractNotices } from '../notices/notify';
import { addToSearch, procedureEntry, removeFromSearch, updateInSearch } from '../search/entries';
import { readProcedure } from './presenter';

function valuesOf({ kind, date, description, nextActionDate }: ProcedureRow): AuditValues {
  return { kind, date, description, nextActionDate };
}

function entryFor({ id, caseId }: ProcedureRow, entry: Pick<AuditDraft, 'action' | 'before' | 'after'>): AuditDraft {
  return { entity: 'procedure', entityId: id, caseId, ...entry };
}

async function closeKeyDate(call: Call, caseId: string, id: string): Promise<void> {
  const keyDate = await call.db.KeyDate.findOne({ where: { id, caseId } });
  await setDone(call, keyDate ?? refuse(KEY_DATE_GONE), true);
}

export async function addProcedure(call: Call, caseId: string, input: ProcedureInput): Promise<Procedure> {
  const { db, caller, clock, idempotencyKey } = call;
  const { nextActionTime: time, nextActionLabel: label, closesKeyDateId, ...fields } = input;

  const id = await createOnce(call, db.Procedure, async () => {
    const legalCase = await lockLiveCase(call, caseId);
    const procedure = await db.Procedure.create({
      ...fields,
      caseId,
      authorId: caller.id,
      createdAt: clock(),
      idempotencyKey,
    });

    const status = statusAfterProcedure(legalCase.status);
    const move = changeOf(legalCase, { status });
    const entries = [entryFor(procedure, { action: 'create', after: valuesOf(procedure) })];
    if (move) entries.push({ entity: 'case', entityId: caseId, caseId, action: 'status', ...move });
    await audit(call, entries);
    await addToSearch(db, [procedureEntry(procedure)]);

    if (closesKeyDateId) await closeKeyDate(call, caseId, closesKeyDateId);
    // A procedure that records a date's outcome is not itself a hearing to come.
    await syncProcedureDates(call, procedure, { held: [], mayAnnounce: !closesKeyDateId });
    if (time ?? label)
      await db.KeyDate.update({ time, label }, { where: { caseId, procedureId: procedure.id, source: 'next_action' } });

    const changes = { ...(await datesOfCase(call, caseId)), status };
    await recordActivity(call, legalCase, changes, {
      kind: 'procedure_added',
      targetId: procedure.id,
      detail: procedure.kind,
    });
    return procedure;
  });
  return readProcedure(call, id);
}

async function lockProcedure(call: Call, { id, caseId }: Procedure): Promise<[ProcedureRow, CaseRow]> {
  const legalCase = await lockLiveCase(call, caseId, 'procedure');
  const procedure = await call.db.Procedure.findOne({ where: { id, deletedAt: null } });
  return [procedure ?? refuse(notFound('procedure')), legalCase];
}

export async function editProcedure(
  call: Call,
  id: string,
  { version, ...fields }: ProcedureChanges,
): Promise<Procedure> {
  await call.db.transaction(async () => {
    const [procedure, legalCase] = await lockProcedure(call, await readProcedure(call, id));
    const change = changeOf(procedure, fields);
    if (!change) return;
    enforce(staleProblem('procedure', procedure, { version }));

    await procedure.update({ ...fields, version: version + 1, editedAt: call.clock() });
    await audit(call, entryFor(procedure, { action: 'update', ...change }));
    const mayAnnounce = 'date' in change.after || 'kind' in change.after;
    await syncProcedureDates(call, procedure, { held: await keyDatesOf(call, procedure), mayAnnounce });
    await updateInSearch(call.db, procedureEntry(procedure));
    await correctNotices(call, id, procedure.kind);
    await recordActivity(call, legalCase, await datesOfCase(call, legalCase.id));
  });
  return readProcedure(call, id);
}

/** The audit entry keeps the procedure readable in the history, and its documents stay on the case. */
export function deleteProcedure(call: Call, id: string): Promise<Procedure> {
  return call.db.transaction(async () => {
    const record = await readProcedure(call, id);
    const [procedure, legalCase] = await lockProcedure(call, record);

    await procedure.update({ deletedAt: call.clock() });
    await audit(
      call,
      entryFor(procedure, { action: 'delete', before: { ...valuesOf(procedure), authorName: record.authorName } }),
    );
    await call.db.KeyDate.destroy({ where: { caseId: legalCase.id, procedureId: id } });
    await removeFromSearch(call.db, legalCase.id, id);
    await retractNotices(call, id);
    await recordActivity(call, legalCase, await datesOfCase(call, legalCase.id));
    return record;
  });
}
