import { notFound, refuse, type Message, type Page, type PageQuery } from '@docketwell/domain';
import type { Call } from '../../call';
import { sql } from '../../db/sql';
import { readPage } from '../../http/paging';
import { readPageOfCase, visibleCases } from '../cases/scope';
import { DOCUMENT_LINK } from '../documents/links';

const select = sql`
  SELECT m.id, m.case_id, m.position, m.body, m.sent_at,
    m.sender_id, (SELECT full_name FROM users WHERE id = m.sender_id) AS sender_name,
    d.id AS document_id, CASE WHEN d.id IS NOT NULL THEN ${DOCUMENT_LINK} END AS document,
    ARRAY(SELECT user_id FROM read_positions seen WHERE seen.case_id = m.case_id AND seen.position >= m.position) AS read_by
  FROM messages m LEFT JOIN documents d ON d.id = m.document_id AND NOT d.deleted`;

export async function readMessage({ db, caller }: Call, id: string): Promise<Message> {
  const found = await db.first<Message>(
    sql`${select} JOIN cases c ON c.id = m.case_id WHERE m.id = ${id} AND ${visibleCases(caller)}`,
  );
  return found ?? refuse(notFound('message'));
}

/** The first page ends with the latest message, and the cursor leads to older ones. Each page is in the order sent. */
export async function listMessages(call: Call, caseId: string, query: PageQuery): Promise<Page<Message>> {
  const { items, nextCursor } = await readPageOfCase(call, caseId, (allowed) =>
    readPage<Message>(call.db, query, {
      select,
      where: sql`m.case_id = ${caseId} AND ${allowed}`,
      order: { direction: 'DESC', keys: [[sql`m.position`, 'bigint', 'position']] },
    }),
  );
  return { items: items.reverse(), nextCursor };
}
