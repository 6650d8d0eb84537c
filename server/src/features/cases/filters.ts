import { DAY_MS, QUIET_DAYS, type CaseFilter, type CaseView } from '@docketwell/domain';
import type { Call } from '../../call';
import { allOf, matchesSearch, sql, type Sql } from '../../db/sql';
import { hasUnreadMessages } from '../messages/unread';
import { actingAs } from '../users/standing';
import { assignedTo, visibleCases } from './scope';

// Everything here speaks of the case `c`.

export const LIVE: Sql = sql`c.status <> 'Closed'`;

export const CASE_VIEW_CONDITIONS: Record<CaseView, (call: Call) => Sql> = {
  live: () => LIVE,
  overdue: ({ today }) => sql`c.due_date < ${today}`,
  undated: () => sql`${LIVE} AND c.due_date IS NULL`,
  needs_lawyer: () =>
    sql`${LIVE} AND NOT EXISTS (SELECT FROM users u WHERE u.id = c.lawyer_id AND ${actingAs('u', 'lawyer')})`,
  quiet: ({ clock }) => sql`${LIVE} AND c.updated_at < ${new Date(clock().getTime() - QUIET_DAYS * DAY_MS)}`,
  unread: ({ caller }) => hasUnreadMessages(caller),
};

function inMonth(column: Sql, month: string): Sql {
  const first = `${month}-01`;
  return sql`${column} >= ${first}::date AND ${column} < ${first}::date + interval '1 month'`;
}

/** Includes the caller's access. */
export function casesMatching(call: Call, filter: CaseFilter): Sql {
  const { q, status, lawyerId, type, view, openedIn, closedIn, mine } = filter;
  return allOf(
    mine ? assignedTo(call.caller) : visibleCases(call.caller),
    q && matchesSearch(sql`c.search_text`, q),
    status && sql`c.status = ${status}`,
    lawyerId && sql`c.lawyer_id = ${lawyerId}`,
    type && sql`c.type = ${type}`,
    view && CASE_VIEW_CONDITIONS[view](call),
    openedIn && inMonth(sql`c.opened_on`, openedIn),
    closedIn && inMonth(sql`c.closed_on`, closedIn),
  );
}
