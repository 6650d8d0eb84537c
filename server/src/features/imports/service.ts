import type { ImportKind, ImportOptions, ImportResult } from '@docketwell/domain';
import type { Call } from '../../call';
import type { Sheet } from '../spreadsheets/readSheet';
import { importCases } from './cases';
import { withHintsGathered } from './hints';
import { importPeople } from './people';
import { importProviders } from './providers';
import { ImportReport } from './report';

type Importer<Kind extends ImportKind> = (
  call: Call,
  report: ImportReport<Kind>,
  options: ImportOptions,
) => Promise<void>;

const IMPORTERS: { [Kind in ImportKind]: Importer<Kind> } = {
  people: importPeople,
  providers: importProviders,
  cases: importCases,
};

class RollBack extends Error {}

/** A dry run, like a run with a problem, is rolled back. Mails, notices and hints all wait for a commit. */
export async function runImport<Kind extends ImportKind>(
  call: Call,
  kind: Kind,
  sheet: Sheet<Kind>,
  options: ImportOptions,
): Promise<ImportResult> {
  const report = new ImportReport(kind, sheet);
  try {
    await call.db.transaction(async () => {
      await withHintsGathered(call, (gathering) => IMPORTERS[kind](gathering, report, options));
      if (options.dryRun || report.hasProblems) throw new RollBack();
    });
  } catch (error) {
    if (!(error instanceof RollBack)) throw error;
  }
  return report.result();
}
