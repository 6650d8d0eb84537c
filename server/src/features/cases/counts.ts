import {
  CASE_STATUSES,
  type CaseCounts,
  type CaseFilter,
  type CaseStatus,
  type DepartmentCounts,
  type LawyerCounts,
} from '@docketwell/domain';
import type { Call } from '../../call';
import { sql, type Sql } from '../../db/sql';
import { unreadMessageTotal } from '../messages/unread';
import { casesMatching } from './filters';

export async function countCasesByStatus(call: Call, filter: CaseFilter): Promise<CaseCounts> {
  const rows = await call.db.all<{ status: CaseStatus; count: number }>(
    sql`SELECT c.status, count(*)::int FROM cases c WHERE ${casesMatching(call, filter)} GROUP BY c.status`,
  );
  const counts = CASE_STATUSES.map((status) => [status, rows.find((row) => row.status === status)?.count ?? 0]);
  return Object.fromEntries(counts) as CaseCounts;
}

export const countOfCases = (where: Sql): Sql => sql`(SELECT count(*)::int FROM cases c WHERE ${where})`;

function overdueAndUnread(call: Call, mine: boolean): Sql {
  return sql`
    ${countOfCases(casesMatching(call, { mine, view: 'overdue' }))} AS overdue,
    ${unreadMessageTotal(call.caller, casesMatching(call, { mine }))} AS unread_messages`;
}

export function countForDepartment(call: Call): Promise<DepartmentCounts> {
  return call.db.one(sql`
    SELECT ${countOfCases(casesMatching(call, { view: 'needs_lawyer' }))} AS needs_lawyer, ${overdueAndUnread(call, false)}`);
}

export function countForLawyer(call: Call): Promise<LawyerCounts> {
  const unopened = sql`${casesMatching(call, { mine: true })} AND c.lawyer_seen_at IS NULL`;
  return call.db.one(sql`SELECT ${countOfCases(unopened)} AS new_cases, ${overdueAndUnread(call, true)}`);
}
