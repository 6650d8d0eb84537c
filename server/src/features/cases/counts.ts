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

/** `own` selects the tile's other figure. The unread total takes longest, so it runs beside the rest. */
async function withOverdueAndUnread<Counts>(call: Call, mine: boolean, own: Sql): Promise<Counts> {
  const [counts, unread] = await Promise.all([
    call.db.one<Counts>(sql`SELECT ${own}, ${countOfCases(casesMatching(call, { mine, view: 'overdue' }))} AS overdue`),
    call.db.one<object>(
      sql`SELECT ${unreadMessageTotal(call.caller, casesMatching(call, { mine }))} AS unread_messages`,
    ),
  ]);
  return { ...counts, ...unread };
}

export function countForDepartment(call: Call): Promise<DepartmentCounts> {
  const needsLawyer = casesMatching(call, { view: 'needs_lawyer' });
  return withOverdueAndUnread(call, false, sql`${countOfCases(needsLawyer)} AS needs_lawyer`);
}

export function countForLawyer(call: Call): Promise<LawyerCounts> {
  const unopened = sql`${casesMatching(call, { mine: true })} AND c.lawyer_seen_at IS NULL`;
  return withOverdueAndUnread(call, true, sql`${countOfCases(unopened)} AS new_cases`);
}
