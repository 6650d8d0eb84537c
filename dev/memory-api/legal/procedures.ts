import {
  changeOf,
  enforce,
  hearingAheadDate,
  KEY_DATE_GONE,
  LEGAL_ROLES,
  parseInput,
  procedureChanges,
  procedureInput,
  refuse,
  staleProblem,
  statusAfterProcedure,
  type KeyDateDetails,
  type Procedure,
  type ProcedureChanges,
  type ProcedureInput,
} from '@docketwell/domain';
import type { Api } from '../../../src/types/api';
import { retractNotices } from '../agenda/notices';
import { createOnce, type Call, type Routes } from '../call';
import { byId, descending, pageOf, required, where } from '../lists';
import { documentLinks, inCase, inVisibleCases, requireLiveCase, userOf } from '../scopes';
import { insert, removeWhere, type ProcedureRow } from '../tables';
import { recordActivity, setStatus } from './activity';
import { changeKeyDate, setKeyDate } from './keyDates';

export function requireProcedure(call: Call, id: string): ProcedureRow {
  return required(inVisibleCases(call, call.procedures), id, 'procedure');
}

function readProcedure(call: Call, id: string): Procedure {
  const row = requireProcedure(call, id);
  return {
    ...row,
    authorName: userOf(call, row.authorId).fullName,
    documents: documentLinks(call, { procedureId: id }),
  };
}

/** Unless `mayAnnounce`, the procedure gains no hearing to come. */
function syncDates(call: Call, procedure: ProcedureRow, mayAnnounce: boolean, nextAction?: KeyDateDetails): void {
  const origin = { caseId: procedure.caseId, procedureId: procedure.id, procedureKind: procedure.kind };
  const [held] = where(call.keyDates, { procedureId: procedure.id, source: 'hearing_ahead' });
  const hearingDate = held || mayAnnounce ? hearingAheadDate(procedure, call.today, held?.date) : null;
  setKeyDate(call, { ...origin, ...nextAction, source: 'next_action' }, procedure.nextActionDate);
  setKeyDate(call, { ...origin, source: 'hearing_ahead' }, hearingDate);
}

function addProcedure(call: Call, caseId: string, input: ProcedureInput): ProcedureRow {
  const { nextActionTime: time, nextActionLabel: label, closesKeyDateId, ...fields } = input;
  const legalCase = requireLiveCase(call, caseId);
  if (closesKeyDateId && byId(call.keyDates, closesKeyDateId)?.caseId !== caseId) refuse(KEY_DATE_GONE);

  const row = insert(call.procedures, {
    ...fields,
    caseId,
    authorId: call.caller.id,
    version: 1,
    createdAt: call.now,
    editedAt: null,
  });
  recordActivity(
    call,
    legalCase,
    { entity: 'procedure', entityId: row.id, action: 'create', after: fields },
    { kind: 'procedure_added', targetId: row.id, detail: row.kind },
  );
  setStatus(call, legalCase, statusAfterProcedure(legalCase.status));
  if (closesKeyDateId) changeKeyDate(call, closesKeyDateId, 'done');
  syncDates(call, row, !closesKeyDateId, { time, label });
  return row;
}

function editProcedure(call: Call, row: ProcedureRow, { version, ...fields }: ProcedureChanges): void {
  const legalCase = requireLiveCase(call, row.caseId);
  const change = changeOf(row, fields);
  if (!change) return;
  enforce(staleProblem('procedure', row, { version }));

  Object.assign(row, fields, { version: version + 1, editedAt: call.now });
  recordActivity(call, legalCase, { entity: 'procedure', entityId: row.id, action: 'update', ...change });
  syncDates(call, row, 'date' in change.after || 'kind' in change.after);
  for (const notice of where(call.notices, { targetId: row.id })) notice.detail = row.kind;
}

function deleteProcedure(call: Call, id: string): Procedure {
  const procedure = readProcedure(call, id);
  const { caseId, kind, date, description, nextActionDate, authorName } = procedure;
  const before = { kind, date, description, nextActionDate, authorName };
  recordActivity(call, requireLiveCase(call, caseId), { entity: 'procedure', entityId: id, action: 'delete', before });
  removeWhere(call.procedures, { id });
  removeWhere(call.keyDates, { procedureId: id });
  retractNotices(call, { targetId: id });
  return procedure;
}

export const procedureCalls = ({ read, write }: Routes): Api['procedures'] => ({
  list: read(LEGAL_ROLES, (call, caseId, query) => {
    const timeline = descending(inCase(call, call.procedures, caseId), ({ date }) => date).map(({ id }) =>
      readProcedure(call, id),
    );
    return pageOf(timeline, query);
  }),
  get: read(LEGAL_ROLES, readProcedure),
  create: write(LEGAL_ROLES, (call, caseId, input, key) => {
    const id = createOnce(call, key, () => addProcedure(call, caseId, parseInput(procedureInput, input)));
    return readProcedure(call, id);
  }),
  update: write(['legal_officer'], (call, id, changes) => {
    editProcedure(call, requireProcedure(call, id), parseInput(procedureChanges, changes));
    return readProcedure(call, id);
  }),
  remove: write(['legal_officer'], deleteProcedure),
});
