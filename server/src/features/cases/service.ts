import {
  changeOf,
  enforce,
  isNewFor,
  LAWYER_NEVER_CLEARED,
  refuse,
  staleProblem,
  statusMoveProblem,
  yearOf,
  type Case,
  type CaseChanges,
  type CaseInput,
  type CaseStatus,
} from '@docketwell/domain';
import type { Call } from '../../call';
import type { CaseRow } from '../../db/models/legal';
import { searchTextOf, sql } from '../../db/sql';
import { createOnce } from '../../http/idempotency';
import { audit, type AuditDraft } from '../audit/record';
import { datesOfCase, syncFirstHearing } from '../key-dates/sync';
import { markNoticesRead } from '../notices/notify';
import { addToSearch, caseEntry, updateInSearch } from '../search/entries';
import { recordActivity } from './activity';
import { assignCases } from './assignment';
import { takeCaseNumbers } from './numbers';
import { readCase } from './presenter';
import { lockCase, lockLiveCase } from './scope';

export function caseSearchText(fields: Pick<Case, 'number' | 'title' | 'courtRef' | 'opposingParty'>): string {
  return searchTextOf(fields.number, fields.title, fields.courtRef, fields.opposingParty);
}

function auditCase(call: Call, { id }: CaseRow, entry: Pick<AuditDraft, 'action' | 'before' | 'after'>): Promise<void> {
  return audit(call, { entity: 'case', entityId: id, caseId: id, ...entry });
}

export async function openCase(call: Call, { lawyerId, ...fields }: CaseInput): Promise<Case> {
  const { db, caller, clock, today, idempotencyKey } = call;
  const id = await createOnce(call, db.Case, async () => {
    const [number] = await takeCaseNumbers(db, yearOf(today), 1);
    const now = clock();
    const legalCase = await db.Case.create({
      ...fields,
      number,
      status: 'Open',
      openedOn: today,
      searchText: caseSearchText({ ...fields, number }),
      createdBy: caller.id,
      createdAt: now,
      updatedAt: now,
      idempotencyKey,
    });
    await auditCase(call, legalCase, { action: 'create', after: { number, ...fields } });
    await addToSearch(db, [caseEntry(legalCase)]);
    await syncFirstHearing(call, legalCase);
    await recordActivity(call, legalCase, await datesOfCase(call, legalCase.id));
    if (lawyerId) await assignCases(call, [legalCase], lawyerId);
    return legalCase;
  });
  return readCase(call, id);
}

export async function editCase(call: Call, id: string, { version, lawyerId, ...fields }: CaseChanges): Promise<Case> {
  await call.db.transaction(async () => {
    const legalCase = await lockLiveCase(call, id);
    const change = changeOf(legalCase, fields);
    const reassigns = lawyerId !== undefined && lawyerId !== legalCase.lawyerId;
    // Checked before the version, so that repeating a save whose reply was lost succeeds.
    if (!change && !reassigns) return;
    enforce(staleProblem('case', legalCase, { version }));

    legalCase.set(fields);
    if (change) await auditCase(call, legalCase, { action: 'update', ...change });
    await updateInSearch(call.db, caseEntry(legalCase));
    await syncFirstHearing(call, legalCase);
    const dates = await datesOfCase(call, id);
    await recordActivity(call, legalCase, { ...dates, searchText: caseSearchText(legalCase), version: version + 1 });
    if (reassigns) await assignCases(call, [legalCase], lawyerId ?? refuse(LAWYER_NEVER_CLEARED));
  });
  return readCase(call, id);
}

export async function moveCase(call: Call, id: string, status: CaseStatus, closedOn = call.today): Promise<Case> {
  await call.db.transaction(async () => {
    const legalCase = await lockCase(call, id);
    enforce(statusMoveProblem(legalCase.status, status));

    const closing = status === 'Closed';
    await call.db.KeyDate.update({ shelved: closing }, { where: { caseId: id, shelved: !closing } });
    await auditCase(call, legalCase, { action: 'status', ...changeOf(legalCase, { status }) });
    const changes = { ...(await datesOfCase(call, id)), status, closedOn: closing ? closedOn : null };
    await recordActivity(call, legalCase, changes, { kind: 'case_status', detail: status });
  });
  return readCase(call, id);
}

export async function markCaseSeen(call: Call, id: string): Promise<Case> {
  await call.db.transaction(async () => {
    const legalCase = await lockCase(call, id);
    if (!isNewFor(call.caller, legalCase)) return;
    await legalCase.update({ lawyerSeenAt: call.clock() });
    await markNoticesRead(call, sql`n.case_id = ${id} AND n.kind = 'case_assigned'`);
    call.live.hint([call.caller.id], { topic: 'legal', caseId: id });
  });
  return readCase(call, id);
}
