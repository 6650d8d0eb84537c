import type { Case, Document, Message, Procedure, SearchHit } from '@docketwell/domain';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import { storedWords } from './words';

export interface SearchEntry extends Pick<SearchHit, 'kind' | 'id' | 'caseId'> {
  words: string;
}

export function caseEntry(
  legalCase: Pick<Case, 'id' | 'number' | 'title' | 'courtRef' | 'opposingParty' | 'description'>,
): SearchEntry {
  const { id, number, title, courtRef, opposingParty, description } = legalCase;
  return { kind: 'case', id, caseId: id, words: storedWords(number, title, courtRef, opposingParty, description) };
}

export function procedureEntry({
  id,
  caseId,
  description,
}: Pick<Procedure, 'id' | 'caseId' | 'description'>): SearchEntry {
  return { kind: 'procedure', id, caseId, words: storedWords(description) };
}

export function messageEntry({ id, caseId, body }: Pick<Message, 'id' | 'caseId' | 'body'>): SearchEntry {
  return { kind: 'message', id, caseId, words: storedWords(body) };
}

/** It takes a case, so a medical document can have no entry. The text inside is added once it has been read. */
export function documentEntry(caseId: string, { id, title }: Pick<Document, 'id' | 'title'>): SearchEntry {
  return { kind: 'document', id, caseId, words: storedWords(title) };
}

// Call these inside the change's transaction.

export function addToSearch(db: Queries, entries: readonly SearchEntry[]): Promise<void> {
  return db.run(sql`
    INSERT INTO search_entries (kind, record_id, case_id, words)
    SELECT * FROM json_to_recordset(${JSON.stringify(entries)}) AS entry (kind text, id uuid, "caseId" uuid, words text)`);
}

export function updateInSearch(db: Queries, { id, caseId, words }: SearchEntry): Promise<void> {
  return db.run(sql`
    UPDATE search_entries SET words = ${words} WHERE case_id = ${caseId} AND record_id = ${id} AND words <> ${words}`);
}

export function removeFromSearch(db: Queries, caseId: string, id: string): Promise<void> {
  return db.run(sql`
    WITH passages AS (DELETE FROM document_passages WHERE document_id = ${id})
    DELETE FROM search_entries WHERE case_id = ${caseId} AND record_id = ${id}`);
}
