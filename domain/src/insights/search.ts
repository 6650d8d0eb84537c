import type { z } from 'zod';
import { pageQuery, searchField, type Instant } from '../common';

export interface SearchHit {
  kind: 'case' | 'procedure' | 'message' | 'document';
  id: string;
  caseId: string;
  caseNumber: string;
  caseTitle: string;
  /** The case's or document's title, the procedure's kind, or the message's sender. */
  title: string;
  /** Plain text around the match, as it was written. */
  excerpt: string;
  /** Where the search words stand in the excerpt, in order, for `slice`. */
  matches: [start: number, end: number][];
  /** The page of a PDF that holds the match. */
  page: number | null;
  at: Instant;
}

export const searchQuery = pageQuery.extend({ q: searchField.default('') });
export type SearchQuery = z.output<typeof searchQuery>;
