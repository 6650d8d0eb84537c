import { endOfDay, startOfDay, type AuditEntry, type AuditQuery, type Page, type PageQuery } from '@docketwell/domain';
import type { Call } from '../../call';
import { allOf, sql, type Sql } from '../../db/sql';
import { mapPage, readPage } from '../../http/paging';

/** Newest first. `where` speaks of the entry `a`, and the caller has checked access to what it selects. */
export async function listAuditEntries({ db }: Call, query: PageQuery, where: Sql): Promise<Page<AuditEntry>> {
  const page = await readPage<AuditEntry & { position: string }>(db, query, {
    select: sql`
      SELECT a.position, a.id, a.entity, a.entity_id, a.action, a.at, a.before, a.after,
        a.user_id, actor.full_name AS user_name, a.subject_id, subject.full_name AS subject_name
      FROM audit_entries a
      LEFT JOIN users actor ON actor.id = a.user_id
      LEFT JOIN users subject ON subject.id = a.subject_id`,
    where,
    order: { direction: 'DESC', keys: [[sql`a.position`, 'bigint', 'position']] },
  });
  return mapPage(page, ({ position: _, ...entry }) => entry);
}

export function listAdminAudit(call: Call, query: AuditQuery): Promise<Page<AuditEntry>> {
  const { entity, entityId, userId, subjectId, from, to } = query;
  const { timeZone } = call.settings;
  return listAuditEntries(
    call,
    query,
    allOf(
      sql`a.case_id IS NULL`,
      entity && sql`a.entity = ${entity}`,
      entityId && sql`a.entity_id = ${entityId}`,
      userId && sql`a.user_id = ${userId}`,
      subjectId && sql`a.subject_id = ${subjectId}`,
      from && sql`a.at >= ${startOfDay(from, timeZone)}`,
      to && sql`a.at < ${endOfDay(to, timeZone)}`,
    ),
  );
}
