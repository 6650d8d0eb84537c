import type { CaseStatus, CaseType } from '../legal';

/** Each figure equals the length of the case list under the matching filter. */
export interface CaseOverview {
  live: number;
  overdue: number;
  quiet: number;
  needsLawyer: number;
  /** Of live cases. */
  byStatus: { status: CaseStatus; count: number }[];
  byType: { type: CaseType; count: number }[];
  /** Busiest first. */
  byLawyer: { lawyerId: string; lawyerName: string; count: number }[];
  /** The last twelve months as `YYYY-MM`, oldest first. */
  byMonth: { month: string; opened: number; closed: number }[];
}
