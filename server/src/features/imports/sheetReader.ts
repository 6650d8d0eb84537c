// The entry of the isolated process that reads one uploaded spreadsheet.
import { ProblemError, type ImportKind } from '@docketwell/domain';
import { serveIsolated } from '../../isolation/serveIsolated';
import { readSheet, type SheetSource } from '../spreadsheets/readSheet';

await serveIsolated(async (source: SheetSource<ImportKind>) => {
  try {
    return await readSheet(source);
  } catch (error) {
    if (error instanceof ProblemError) return error.problem;
    throw error;
  }
});
