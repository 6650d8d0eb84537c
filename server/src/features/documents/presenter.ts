import { notFound, refuse, type AuditEntry, type Document, type Page, type PageQuery } from '@docketwell/domain';
import type { Call } from '../../call';
import { anyOf, sql, type Sql } from '../../db/sql';
import { readPage } from '../../http/paging';
import { visibleAppointments } from '../appointments/scope';
import { listAuditEntries } from '../audit/presenter';
import { readPageOfCase, visibleCases } from '../cases/scope';
import { LEAVE_REQUESTS, visibleLeave } from '../leave/scope';

const select = sql`
  SELECT d.id, d.case_id, d.procedure_id, d.owner_user_id, d.leave_request_id, d.appointment_id,
    d.title, d.file_name, d.mime_type, d.size_bytes, d.sha256, d.storage_key, d.text_state, d.uploaded_at, d.deleted,
    d.uploaded_by, (SELECT full_name FROM users WHERE id = d.uploaded_by) AS uploaded_by_name
  FROM documents d`;

/** A document is seen by whoever sees the case, appointment or leave request that it belongs to. */
function visibleDocuments({ caller }: Call): Sql {
  return anyOf(
    sql`EXISTS (SELECT FROM cases c WHERE c.id = d.case_id AND ${visibleCases(caller)})`,
    sql`EXISTS (SELECT FROM appointments a WHERE a.id = d.appointment_id AND ${visibleAppointments(caller)})`,
    sql`EXISTS (SELECT FROM ${LEAVE_REQUESTS}
      WHERE r.id = d.leave_request_id AND ${visibleLeave(caller)})`,
  );
}

export async function readDocument(call: Call, id: string): Promise<Document> {
  const found = await call.db.first<Document>(
    sql`${select} WHERE d.id = ${id} AND NOT d.deleted AND ${visibleDocuments(call)}`,
  );
  return found ?? refuse(notFound('document'));
}

export function listCaseDocuments(call: Call, caseId: string, query: PageQuery): Promise<Page<Document>> {
  return readPageOfCase(call, caseId, (allowed) =>
    readPage<Document>(call.db, query, {
      select,
      where: sql`d.case_id = ${caseId} AND NOT d.deleted AND ${allowed}`,
      order: {
        direction: 'DESC',
        keys: [
          [sql`d.uploaded_at`, 'timestamptz', 'uploadedAt'],
          [sql`d.id`, 'uuid', 'id'],
        ],
      },
    }),
  );
}

export async function listOpenings(call: Call, id: string, query: PageQuery): Promise<Page<AuditEntry>> {
  await readDocument(call, id);
  return listAuditEntries(call, query, sql`a.case_id IS NULL AND a.entity_id = ${id} AND a.action = 'open'`);
}
