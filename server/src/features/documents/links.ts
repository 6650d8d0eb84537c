import { sql, type Sql } from '../../db/sql';

/** The document `d` as a DocumentLink. */
export const DOCUMENT_LINK: Sql = sql`json_build_object('id', d.id, 'title', d.title, 'fileName', d.file_name, 'mimeType', d.mime_type)`;

/** The link for the id in this column, or null when there is none or the document is deleted. */
export function documentLinkFor(idColumn: Sql): Sql {
  return sql`(SELECT ${DOCUMENT_LINK} FROM documents d WHERE d.id = ${idColumn} AND NOT d.deleted)`;
}
