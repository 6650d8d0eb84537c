import {
  notFound,
  refuse,
  type AuditEntry,
  type Case,
  type CaseQuery,
  type Page,
  type PageQuery,
} from '@docketwell/domain';
import type { Call } from '../../call';
import { allOf, isoText, sql, type Sql } from '../../db/sql';
import { readPage, readPageInTwoParts, type Order } from '../../http/paging';
import { listAuditEntries } from '../audit/presenter';
import { unreadMessageCount } from '../messages/unread';
import { CASE_VIEW_CONDITIONS, casesMatching } from './filters';
import { readPageOfCase, visibleCases } from './scope';

function selectCases(call: Call): Sql {
  return sql`
    SELECT c.id, c.number, c.court_ref, c.title, c.type, c.opposing_party, c.description, c.status,
      c.lawyer_id, (SELECT full_name FROM users WHERE id = c.lawyer_id) AS lawyer_name,
      ${CASE_VIEW_CONDITIONS.needs_lawyer(call)} AS needs_lawyer, c.opened_on, c.first_hearing_date,
      CASE WHEN c.next_action_date >= ${call.today} THEN c.next_action_date END AS next_action_date,
      c.due_date, c.due_kind, c.due_label, ${unreadMessageCount(call.caller)} AS unread_messages, c.version,
      c.created_by, (SELECT full_name FROM users WHERE id = c.created_by) AS created_by_name,
      ${isoText(sql`c.lawyer_seen_at`)} AS lawyer_seen_at,
      ${isoText(sql`c.created_at`)} AS created_at, ${isoText(sql`c.updated_at`)} AS updated_at
    FROM cases c`;
}

const LATEST_ACTIVITY: Order<Case> = {
  direction: 'DESC',
  keys: [
    [sql`c.updated_at`, 'timestamptz', 'updatedAt'],
    [sql`c.id`, 'uuid', 'id'],
  ],
};

const SOONEST_ACTION: Order<Case> = {
  direction: 'ASC',
  keys: [
    [sql`c.next_action_date`, 'date', 'nextActionDate'],
    [sql`c.id`, 'uuid', 'id'],
  ],
};

export async function readCase(call: Call, id: string): Promise<Case> {
  const found = await call.db.first<Case>(
    sql`${selectCases(call)} WHERE c.id = ${id} AND ${visibleCases(call.caller)}`,
  );
  return found ?? refuse(notFound('case'));
}

export function listCases(call: Call, query: CaseQuery): Promise<Page<Case>> {
  const [select, where] = [selectCases(call), casesMatching(call, query)];
  if (!query.mine) return readPage(call.db, query, { select, where, order: LATEST_ACTIVITY });

  const dated = sql`c.next_action_date >= ${call.today}`;
  return readPageInTwoParts(
    call.db,
    query,
    { select, where: allOf(where, dated), order: SOONEST_ACTION },
    { select, where: allOf(where, sql`(${dated}) IS NOT TRUE`), order: LATEST_ACTIVITY },
  );
}

export function listCaseHistory(call: Call, id: string, query: PageQuery): Promise<Page<AuditEntry>> {
  return readPageOfCase(call, id, (allowed) => listAuditEntries(call, query, sql`a.case_id = ${id} AND ${allowed}`));
}

export function listGrantedCases({ db, caller }: Call, caseIds: string[]): Promise<{ caseIds: string[] }> {
  return db.one(
    sql`SELECT ARRAY(SELECT c.id FROM cases c WHERE c.id = ANY (${caseIds}) AND ${visibleCases(caller)}) AS case_ids`,
  );
}
