import { DAY_MS, hasRole, type Notice, type Page, type PageQuery } from '@docketwell/domain';
import type { Call } from '../../call';
import { allOf, sql, type Sql } from '../../db/sql';
import { readPage } from '../../http/paging';
import type { Services } from '../../services';
import { visibleCases } from '../cases/scope';
import { LEAVE_REQUESTS, routedToCaller } from '../leave/scope';
import { markNoticesRead } from './notify';

const KEEP_DAYS = 180;

/** A notice goes when the access that it came with goes. */
function visibleNotices({ caller }: Call): Sql {
  const isOfficer = hasRole(caller, 'legal_officer');
  return allOf(
    sql`n.user_id = ${caller.id}`,
    !isOfficer && sql`n.kind <> 'legal_role_granted'`,
    !isOfficer &&
      sql`n.case_id IS NULL OR EXISTS (SELECT FROM cases c WHERE c.id = n.case_id AND ${visibleCases(caller)})`,
    !hasRole(caller, 'employee') && sql`n.kind NOT IN ('leave_decided', 'report_ready', 'appointment_cancelled')`,
    sql`n.kind <> 'leave_requested' OR EXISTS (
      SELECT FROM ${LEAVE_REQUESTS} WHERE r.id = n.target_id AND ${routedToCaller(caller)})`,
  );
}

export function listNotices(call: Call, query: PageQuery): Promise<Page<Notice>> {
  return readPage<Notice>(call.db, query, {
    select: sql`
      SELECT n.id, n.kind, actor.full_name AS actor_name, n.case_id, about.number AS case_number, about.title AS case_title,
        n.target_id, target.full_name AS target_name, n.detail, n.created_at, n.read_at
      FROM notices n
      LEFT JOIN users actor ON actor.id = n.actor_id
      LEFT JOIN users target ON target.id = n.target_id
      LEFT JOIN cases about ON about.id = n.case_id`,
    where: visibleNotices(call),
    order: {
      direction: 'DESC',
      keys: [
        [sql`n.created_at`, 'timestamptz', 'createdAt'],
        [sql`n.id`, 'uuid', 'id'],
      ],
    },
  });
}

export function countUnreadNotices(call: Call): Promise<{ unread: number }> {
  return call.db.one(
    sql`SELECT count(*)::int AS unread FROM notices n WHERE n.read_at IS NULL AND ${visibleNotices(call)}`,
  );
}

/** Without an id, marks all of them. */
export async function readNotices(call: Call, id?: string): Promise<void> {
  await markNoticesRead(call, id ? sql`n.id = ${id}` : undefined);
  call.live.hint([call.caller.id], { topic: 'inbox' });
}

export function dropOldNotices({ db, clock }: Services): Promise<void> {
  return db.run(sql`DELETE FROM notices WHERE created_at < ${new Date(clock().getTime() - KEEP_DAYS * DAY_MS)}`);
}
