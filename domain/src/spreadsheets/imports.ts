import { z } from 'zod';
import type { Role } from '../accounts';
import { flagField, type Problem } from '../common';

export const IMPORT_KINDS = ['people', 'providers', 'cases'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_ROLES: Record<ImportKind, Role> = { people: 'admin', providers: 'admin', cases: 'legal_officer' };

export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;

function tooLarge(reason: string): Problem {
  return { status: 413, code: 'too_large', message: `${reason} Split it and import each part.` };
}

export const IMPORT_TOO_LARGE = tooLarge('This file is larger than 10 MB.');
export const TOO_MANY_ROWS = tooLarge('This file has more than 50,000 rows.');
export const WORKBOOK_TOO_LARGE = tooLarge('This file holds too much once it is unpacked.');

export const UNREADABLE_SHEET: Problem = {
  status: 415,
  code: 'unreadable_sheet',
  message:
    'This file cannot be read. In your spreadsheet program, choose Save As, then "CSV UTF-8" or "Excel Workbook (.xlsx)", without a password.',
};

export const importOptions = z.object({
  dryRun: flagField.optional(),
  dateOrder: z.enum(['dmy', 'mdy'], 'Use dmy or mdy.').optional(),
  sendInvitations: flagField.optional(),
});
export type ImportOptions = z.output<typeof importOptions>;

export interface ImportProblem {
  /** As the spreadsheet numbers it. */
  row: number;
  column: string | null;
  message: string;
}

export interface ImportChange {
  row: number;
  action: 'create' | 'update';
  /** The person, provider or case. */
  name: string;
  /** The columns that an update changes. */
  columns: string[];
}

/** Any problem means that nothing was saved. */
export interface ImportResult {
  created: number;
  updated: number;
  unchanged: number;
  /** The first 200 of `problemCount`. */
  problems: ImportProblem[];
  problemCount: number;
  /** The first 200. */
  changes: ImportChange[];
  /** Headings in the file that were not read, so that a misspelt one loses nothing unnoticed. */
  ignoredColumns: string[];
  /** A date whose day and month could be either way round. It is a problem until `dateOrder` is given. */
  ambiguousDate: string | null;
}
