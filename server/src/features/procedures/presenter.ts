import { notFound, refuse, type Page, type PageQuery, type Procedure } from '@docketwell/domain';
import type { Call } from '../../call';
import { sql } from '../../db/sql';
import { readPage } from '../../http/paging';
import { readPageOfCase, visibleCases } from '../cases/scope';
import { DOCUMENT_LINK } from '../documents/links';

const select = sql`
  SELECT p.id, p.case_id, p.kind, p.date, p.description, p.next_action_date, p.version, p.created_at, p.edited_at,
    p.author_id, (SELECT full_name FROM users WHERE id = p.author_id) AS author_name,
    (SELECT coalesce(json_agg(${DOCUMENT_LINK} ORDER BY d.uploaded_at), '[]')
      FROM documents d WHERE d.procedure_id = p.id AND NOT d.deleted) AS documents
  FROM procedures p`;

export async function readProcedure({ db, caller }: Call, id: string): Promise<Procedure> {
  const found = await db.first<Procedure>(sql`
    ${select} JOIN cases c ON c.id = p.case_id WHERE p.id = ${id} AND p.deleted_at IS NULL AND ${visibleCases(caller)}`);
  return found ?? refuse(notFound('procedure'));
}

export function listProcedures(call: Call, caseId: string, query: PageQuery): Promise<Page<Procedure>> {
  return readPageOfCase(call, caseId, (allowed) =>
    readPage<Procedure>(call.db, query, {
      select,
      where: sql`p.case_id = ${caseId} AND p.deleted_at IS NULL AND ${allowed}`,
      order: {
        direction: 'DESC',
        keys: [
          [sql`p.date`, 'date', 'date'],
          [sql`p.created_at`, 'timestamptz', 'createdAt'],
          [sql`p.id`, 'uuid', 'id'],
        ],
      },
    }),
  );
}
