import type { ImportOptions } from '@docketwell/domain';
import type { Call } from '../../../call';
import { takeTurn } from '../../../db/locks';
import type { ImportReport } from '../report';
import { courtRefClaims } from './courtRefs';
import { insertCases } from './insert';
import { lawyerFinder } from './lawyers';
import { planNewCases } from './newCases';
import { saveUpdates } from './saveUpdates';
import { planUpdates } from './updates';

export async function importCases(call: Call, report: ImportReport<'cases'>, { dryRun }: ImportOptions): Promise<void> {
  // The second of two identical imports must see the rows of the first.
  await takeTurn(call.db, 'case imports');
  const context = { call, report, lawyers: await lawyerFinder(call), claimCourtRef: await courtRefClaims(call) };

  const updates = await planUpdates(context);
  const added = await planNewCases(context);
  // Planning finds every problem of a case, so a preview need not wait for the writes.
  if (report.hasProblems || dryRun) return;

  await saveUpdates(call, updates);
  if (added.length > 0) await insertCases(call, added);
}
