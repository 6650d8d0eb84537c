import type { Call } from '../../../call';
import { takeTurn } from '../../../db/locks';
import type { ImportReport } from '../report';
import { courtRefClaims } from './courtRefs';
import { insertCases } from './insert';
import { lawyerFinder } from './lawyers';
import { planNewCases } from './newCases';
import { updateCases } from './updates';

export async function importCases(call: Call, report: ImportReport<'cases'>): Promise<void> {
  // The second of two identical imports must see the rows of the first.
  await takeTurn(call.db, 'case imports');
  const context = { call, report, lawyers: await lawyerFinder(call), claimCourtRef: await courtRefClaims(call) };

  await updateCases(context);
  const added = await planNewCases(context);
  if (!report.hasProblems && added.length > 0) await insertCases(call, added);
}
