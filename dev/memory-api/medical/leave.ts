import {
  commentProblem,
  countWorkingDays,
  decisionInput,
  enforce,
  LEAVE_MOVES,
  leaveActionProblem,
  leaveInput,
  leaveProblem,
  NO_APPROVER,
  notFound,
  parseInput,
  refuse,
  yearOf,
  type AuditAction,
  type DecisionInput,
  type LeaveAction,
  type LeaveDates,
  type LeaveInput,
  type LeaveRequest,
  type Page,
  type PageQuery,
} from '@docketwell/domain';
import type { Api } from '../../../src/types/api';
import { notify, retractNotices } from '../agenda/notices';
import { audit } from '../audit';
import { createOnce, type Call, type Routes } from '../call';
import { ascending, descending, pageOf, required, where } from '../lists';
import { approverOf, documentLinks, own, routedLeave, userOf, visibleLeave } from '../scopes';
import { insert, type LeaveRow } from '../tables';
import { sickDaysOf } from './balances';

const requireLeave = (call: Call, id: string): LeaveRow => required(visibleLeave(call), id, 'request');

export function leaveDatesOf(
  call: Call,
  { id, userId, startDate, endDate, workingDays, status }: LeaveRow,
): LeaveDates {
  return { id, userId, userName: userOf(call, userId).fullName, startDate, endDate, workingDays, status };
}

export function readLeave(call: Call, id: string): LeaveRequest {
  const row = requireLeave(call, id);
  const [certificate = null] = documentLinks(call, { leaveRequestId: id });
  return {
    ...row,
    ...leaveDatesOf(call, row),
    managerName: userOf(call, row.managerId).fullName,
    certificate,
    certificateDocumentId: certificate?.id ?? null,
    balance: sickDaysOf(call, row.userId, yearOf(row.startDate)) ?? refuse(notFound('request')),
  };
}

function leavePage(call: Call, rows: LeaveRow[], query: PageQuery): Page<LeaveRequest> {
  const requests = rows.map(({ id }) => readLeave(call, id));
  return pageOf(requests, query);
}

export function strandedLeave(call: Call): LeaveDates[] {
  const stranded = where(call.leave, { status: 'Pending' }).filter(({ userId }) => !approverOf(call, userId));
  return ascending(stranded, ({ startDate }) => startDate).map((row) => leaveDatesOf(call, row));
}

/** Also audits the request, and tells whoever must act on it or know of it. */
export function changeLeave(call: Call, row: LeaveRow, action: AuditAction, changes?: Partial<LeaveRow>): LeaveRow {
  const { id, userId, managerId, startDate, endDate, workingDays, status } = Object.assign(row, changes);
  const after = { startDate, endDate, workingDays, status };
  audit(call, { entity: 'leave_request', entityId: id, subjectId: userId, action, after });
  retractNotices(call, { targetId: id });
  if (status === 'Pending') notify(call, managerId, { kind: 'leave_requested', targetId: id });
  else notify(call, userId, { kind: 'leave_decided', targetId: id, detail: status });
  return row;
}

function requestLeave(call: Call, input: LeaveInput): LeaveRow {
  const userId = call.caller.id;
  const approver = approverOf(call, userId);
  const balance = sickDaysOf(call, userId, yearOf(input.startDate));
  enforce(leaveProblem(input, { hasApprover: !!approver, balance, requests: own(call, call.leave) }));

  const row = insert(call.leave, {
    ...input,
    userId,
    workingDays: countWorkingDays(input.startDate, input.endDate),
    status: 'Pending',
    managerId: approver?.id ?? refuse(NO_APPROVER),
    managerComment: null,
    createdAt: call.now,
    decidedAt: null,
  });
  return changeLeave(call, row, 'create');
}

function actOnLeave(call: Call, id: string, action: LeaveAction, input: DecisionInput): LeaveRequest {
  const { comment } = parseInput(decisionInput, input);
  enforce(leaveActionProblem(call.caller.id, action, readLeave(call, id)) ?? commentProblem(action, comment));
  const decision = action === 'cancel' ? {} : { managerComment: comment, decidedAt: call.now };
  changeLeave(call, requireLeave(call, id), action, { status: LEAVE_MOVES[action].to, ...decision });
  return readLeave(call, id);
}

export const leaveCalls = ({ read, write }: Routes): Api['leave'] => ({
  own: read(['employee'], (call, query) => {
    const rows = descending(where(own(call, call.leave), { status: query.status }), ({ startDate }) => startDate);
    const inYear = rows.filter(({ startDate }) => !query.year || yearOf(startDate) === query.year);
    return leavePage(call, inYear, query);
  }),
  approvals: read(['manager'], (call, query) => {
    const decided = descending(routedLeave(call), ({ decidedAt }) => decidedAt).filter(({ decidedAt }) => decidedAt);
    return leavePage(call, query.decided ? decided : where(routedLeave(call), { status: 'Pending' }), query);
  }),
  stranded: read(['admin'], (call, query) => pageOf(strandedLeave(call), query)),
  request: write(['employee'], (call, input, key) => {
    const id = createOnce(call, key, () => requestLeave(call, parseInput(leaveInput, input)));
    return readLeave(call, id);
  }),
  act: write(['employee'], (call, id, action, input) => {
    const byApprover = action === 'cancel' && requireLeave(call, id).userId !== call.caller.id;
    return actOnLeave(call, id, byApprover ? 'withdraw' : action, input);
  }),
});
