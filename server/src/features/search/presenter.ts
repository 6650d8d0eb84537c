import {
  PROCEDURE_KIND_LABELS,
  type Page,
  type ProcedureKind,
  type SearchHit,
  type SearchQuery,
} from '@docketwell/domain';
import type { Call } from '../../call';
import { join, sql, type Sql } from '../../db/sql';
import { mapPage, readPage } from '../../http/paging';
import { visibleCases } from '../cases/scope';
import { excerptOf } from './excerpt';
import { matchingEntries, NEWEST_FIRST } from './matching';
import { holdsTerms, singleWordsOf, termsOf, type Term } from './terms';

interface Selected extends Omit<SearchHit, 'excerpt' | 'matches'> {
  position: string;
  procedureKind: ProcedureKind | null;
  text: string;
}

/** The earliest passage of the document `d` that holds the most of what was typed, if any holds some. */
function bestPassage(terms: Term[]): Sql {
  const held = [...terms, ...singleWordsOf(terms)].map((term) => sql`${holdsTerms(sql`part.words`, [term])}::int`);
  return sql`
    SELECT part.page, part.text FROM document_passages part, LATERAL (SELECT ${join(held, ' + ')} AS held) score
    WHERE part.document_id = d.id AND score.held > 0 ORDER BY score.held DESC, part.position LIMIT 1`;
}

export async function search(call: Call, query: SearchQuery): Promise<Page<SearchHit>> {
  const terms = termsOf(query.q);
  if (terms.length === 0) return { items: [], nextCursor: null };

  const page = await readPage<Selected>(call.db, query, {
    select: sql`
      SELECT e.position, e.kind, e.record_id AS id, e.case_id, c.number AS case_number, c.title AS case_title,
        p.kind AS procedure_kind, passage.page,
        coalesce(d.title, (SELECT full_name FROM users WHERE id = m.sender_id), c.title) AS title,
        coalesce(p.created_at, m.sent_at, d.uploaded_at, c.created_at) AS at,
        coalesce(p.description, m.body, passage.text, d.title,
          concat_ws(' · ', c.number, c.title, c.court_ref, c.opposing_party, nullif(c.description, ''))) AS text
      FROM (${await matchingEntries(call, terms, query)}) e
      JOIN cases c ON c.id = e.case_id
      LEFT JOIN procedures p ON e.kind = 'procedure' AND p.id = e.record_id
      LEFT JOIN messages m ON e.kind = 'message' AND m.id = e.record_id
      LEFT JOIN documents d ON e.kind = 'document' AND d.id = e.record_id
      LEFT JOIN LATERAL (${bestPassage(terms)}) passage ON true`,
    where: visibleCases(call.caller),
    order: NEWEST_FIRST,
  });
  return mapPage(page, ({ position: _, procedureKind, text, ...hit }) => ({
    ...hit,
    title: procedureKind ? PROCEDURE_KIND_LABELS[procedureKind] : hit.title,
    ...excerptOf(text, terms),
  }));
}
