import {
  actsAs,
  DAY_MS,
  QUIET_DAYS,
  type Case,
  type CaseFilter,
  type CaseView,
  type Lawyer,
  type LawyerQuery,
} from '@docketwell/domain';
import type { Call } from '../call';
import { ascending, byId, descending, matchesSearch, where } from '../lists';
import { nameOf, requireCase, userOf, visibleCases } from '../scopes';
import type { CaseRow } from '../tables';
import { openKeyDates } from './keyDates';

const isLive = ({ status }: Pick<Case, 'status'>): boolean => status !== 'Closed';

export const liveCasesOf = ({ cases }: Call, lawyerId: string): CaseRow[] => where(cases, { lawyerId }).filter(isLive);

export function readCase(call: Call, caseId: string): Case {
  const { caller, messages, procedures, today, users } = call;
  const row = requireCase(call, caseId);
  const { closedOn: _, ...stored } = row;
  const [due] = openKeyDates(call, row);
  const furthest = descending(where(procedures, { caseId }), (procedure) => procedure.nextActionDate)[0]
    ?.nextActionDate;
  const unread = where(messages, { caseId }).filter(
    ({ readBy, sentAt }) => !readBy.includes(caller.id) && sentAt >= caller.createdAt,
  );

  return {
    ...stored,
    lawyerName: nameOf(call, row.lawyerId),
    createdByName: userOf(call, row.createdBy).fullName,
    needsLawyer: isLive(row) && !actsAs(byId(users, row.lawyerId), 'lawyer'),
    nextActionDate: furthest && furthest >= today ? furthest : null,
    dueDate: due?.date ?? null,
    dueKind: due?.procedureKind ?? null,
    dueLabel: due?.label ?? null,
    unreadMessages: unread.length,
  };
}

const VIEWS: Record<CaseView, (legalCase: Case, call: Call) => boolean> = {
  live: isLive,
  overdue: ({ dueDate }, { today }) => !!dueDate && dueDate < today,
  undated: (legalCase) => isLive(legalCase) && !legalCase.dueDate,
  needs_lawyer: ({ needsLawyer }) => needsLawyer,
  quiet: (legalCase, { now }) =>
    isLive(legalCase) && Date.parse(now) - Date.parse(legalCase.updatedAt) > QUIET_DAYS * DAY_MS,
  unread: ({ unreadMessages }) => unreadMessages > 0,
};

export function listCases(call: Call, filter: CaseFilter): Case[] {
  const { q, status, lawyerId, type, view, openedIn = '', closedIn = '', mine } = filter;
  const cases = descending(where(visibleCases(call), { status, lawyerId, type }), ({ updatedAt }) => updatedAt)
    .filter((row) => matchesSearch(q, row.number, row.title, row.courtRef, row.opposingParty))
    .filter(({ openedOn, closedOn }) => openedOn.startsWith(openedIn) && (closedOn ?? '').startsWith(closedIn))
    .map(({ id }) => readCase(call, id))
    .filter((legalCase) => !view || VIEWS[view](legalCase, call));
  if (!mine) return cases;

  const held = actsAs(call.caller, 'lawyer') ? where(cases, { lawyerId: call.caller.id }) : [];
  return ascending(held, ({ nextActionDate }) => nextActionDate ?? 'undated');
}

export function listLawyers(call: Call, { q, withFormer }: LawyerQuery): Lawyer[] {
  return ascending(call.users, ({ fullName }) => fullName)
    .map((user) => ({ id: user.id, fullName: user.fullName, assignable: actsAs(user, 'lawyer') }))
    .filter(({ id, assignable }) => assignable || (withFormer && liveCasesOf(call, id).length > 0))
    .filter(({ fullName }) => matchesSearch(q, fullName));
}
