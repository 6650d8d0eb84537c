import {
  CASE_STATUSES,
  caseChanges,
  caseInput,
  caseNumber,
  changeOf,
  enforce,
  handoverInput,
  handoverProblem,
  isNewFor,
  LAWYER_NEVER_CLEARED,
  lawyerProblem,
  LEGAL_ROLES,
  parseInput,
  ROLES,
  staleProblem,
  statusMoveProblem,
  statusOnceAssigned,
  yearOf,
  type CaseChanges,
  type CaseCounts,
  type CaseInput,
  type HandoverInput,
} from '@docketwell/domain';
import type { Api } from '../../../src/types/api';
import { markNoticesRead, notify, retractNotices } from '../agenda/notices';
import { auditPage } from '../audit';
import { createOnce, type Call, type Routes } from '../call';
import { byId, pageOf, where } from '../lists';
import { inCase, nameOf, requireCase, requireLiveCase, visibleCases } from '../scopes';
import { insert, type CaseRow } from '../tables';
import { recordActivity, setStatus } from './activity';
import { listCases, listLawyers, liveCasesOf, readCase } from './caseReads';
import { setKeyDate } from './keyDates';

function syncFirstHearing(call: Call, { id: caseId, firstHearingDate }: CaseRow): void {
  setKeyDate(call, { caseId, procedureId: null, source: 'first_hearing', procedureKind: 'hearing' }, firstHearingDate);
}

function assign(call: Call, legalCase: CaseRow, lawyerId: string): void {
  const status = statusOnceAssigned(legalCase.status);
  const change = changeOf(readCase(call, legalCase.id), { lawyerId, lawyerName: nameOf(call, lawyerId), status });
  Object.assign(legalCase, { lawyerId, lawyerSeenAt: null, status });
  recordActivity(call, legalCase, { action: 'assign', ...change });

  const notice = { kind: 'case_assigned', caseId: legalCase.id } as const;
  retractNotices(call, notice);
  notify(call, lawyerId, notice);
}

function openCase(call: Call, { lawyerId, ...fields }: CaseInput): CaseRow {
  const { cases, caller, now, today, users } = call;
  if (lawyerId) enforce(lawyerProblem(byId(users, lawyerId)));
  const year = yearOf(today);
  const number = caseNumber(year, cases.filter(({ openedOn }) => yearOf(openedOn) === year).length + 1);
  const legalCase = insert(cases, {
    ...fields,
    number,
    status: 'Open',
    lawyerId: null,
    lawyerSeenAt: null,
    openedOn: today,
    closedOn: null,
    version: 1,
    createdBy: caller.id,
    createdAt: now,
    updatedAt: now,
  });
  recordActivity(call, legalCase, { action: 'create', after: { number, ...fields } });
  syncFirstHearing(call, legalCase);
  if (lawyerId) assign(call, legalCase, lawyerId);
  return legalCase;
}

function editCase(call: Call, legalCase: CaseRow, { version, lawyerId, ...fields }: CaseChanges): void {
  const change = changeOf(legalCase, fields);
  const reassigns = lawyerId !== undefined && lawyerId !== legalCase.lawyerId;
  if (!change && !reassigns) return;
  enforce(staleProblem('case', legalCase, { version }));
  if (reassigns) enforce(lawyerId ? lawyerProblem(byId(call.users, lawyerId)) : LAWYER_NEVER_CLEARED);

  Object.assign(legalCase, fields, { version: version + 1 });
  if (change) recordActivity(call, legalCase, { action: 'update', ...change });
  syncFirstHearing(call, legalCase);
  if (reassigns && lawyerId) assign(call, legalCase, lawyerId);
}

function handOver(call: Call, { fromLawyerId, toLawyerId, caseIds }: HandoverInput): { moved: number } {
  const cases = liveCasesOf(call, fromLawyerId).filter(({ id }) => caseIds?.includes(id) ?? true);
  enforce(handoverProblem(cases.length, caseIds) ?? lawyerProblem(byId(call.users, toLawyerId)));
  for (const legalCase of cases) {
    assign(call, legalCase, toLawyerId);
    legalCase.version += 1;
  }
  return { moved: cases.length };
}

export const caseCalls = ({ read, write }: Routes): Api['cases'] => ({
  list: read(LEGAL_ROLES, (call, query) => pageOf(listCases(call, query), query)),
  counts: read(LEGAL_ROLES, (call, filter) => {
    const counts = CASE_STATUSES.map((status) => [status, where(listCases(call, filter), { status }).length]);
    return Object.fromEntries(counts) as CaseCounts;
  }),
  get: read(LEGAL_ROLES, readCase),
  history: read(LEGAL_ROLES, (call, id, query) => auditPage(call, inCase(call, call.auditEntries, id), query)),
  granted: read(ROLES, (call, ids) => ({ caseIds: ids.filter((id) => byId(visibleCases(call), id)) })),
  lawyers: read(['legal_officer'], (call, query) => pageOf(listLawyers(call, query), query)),
  create: write(['legal_officer'], (call, input, key) => {
    const id = createOnce(call, key, () => openCase(call, parseInput(caseInput, input)));
    return readCase(call, id);
  }),
  update: write(['legal_officer'], (call, id, changes) => {
    editCase(call, requireLiveCase(call, id), parseInput(caseChanges, changes));
    return readCase(call, id);
  }),
  move: write(['legal_officer'], (call, id, status) => {
    const legalCase = requireCase(call, id);
    enforce(statusMoveProblem(legalCase.status, status));
    setStatus(call, legalCase, status, { kind: 'case_status', detail: status });
    return readCase(call, id);
  }),
  markSeen: write(LEGAL_ROLES, (call, id) => {
    const legalCase = requireCase(call, id);
    if (isNewFor(call.caller, legalCase)) legalCase.lawyerSeenAt = call.now;
    markNoticesRead(call, { kind: 'case_assigned', caseId: id });
    return readCase(call, id);
  }),
  handOver: write(['legal_officer'], (call, input) => handOver(call, parseInput(handoverInput, input))),
});
