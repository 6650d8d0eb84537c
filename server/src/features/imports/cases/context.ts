import type { Call } from '../../../call';
import type { ImportReport } from '../report';
import type { ClaimCourtRef } from './courtRefs';
import type { LawyerFinder } from './lawyers';

export interface CaseImport {
  call: Call;
  report: ImportReport<'cases'>;
  lawyers: LawyerFinder;
  claimCourtRef: ClaimCourtRef;
}
