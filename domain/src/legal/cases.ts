import { z } from 'zod';
import {
  calendarDateField,
  flagField,
  freeText,
  idField,
  orBlank,
  pageQuery,
  requiredText,
  searchField,
  versionField,
  type CalendarDate,
  type Instant,
} from '../common';
import { orDefault } from '../common/fields';
import type { ProcedureKind } from './procedures';

export const CASE_STATUSES = ['Open', 'Assigned', 'InProgress', 'Suspended', 'Closed'] as const;
export type CaseStatus = (typeof CASE_STATUSES)[number];

export const CASE_STATUS_LABELS: Record<CaseStatus, string> = {
  Open: 'Open',
  Assigned: 'Assigned',
  InProgress: 'In progress',
  Suspended: 'Suspended',
  Closed: 'Closed',
};

export const CASE_TYPES = ['civil', 'labour', 'commercial', 'criminal', 'administrative'] as const;
export type CaseType = (typeof CASE_TYPES)[number];

export const CASE_TYPE_LABELS: Record<CaseType, string> = {
  civil: 'Civil',
  labour: 'Labour',
  commercial: 'Commercial',
  criminal: 'Criminal',
  administrative: 'Administrative',
};

export const QUIET_DAYS = 30;

/** Ways to narrow the list. All but `unread` leave Closed cases out. */
export const CASE_VIEWS = ['live', 'overdue', 'undated', 'needs_lawyer', 'quiet', 'unread'] as const;
export type CaseView = (typeof CASE_VIEWS)[number];

export const CASE_VIEW_LABELS: Record<CaseView, string> = {
  live: 'Live cases',
  overdue: 'Overdue',
  undated: 'No next date',
  needs_lawyer: 'Needs lawyer',
  quiet: `Quiet for ${QUIET_DAYS} days`,
  unread: 'Unread messages',
};

export interface Case {
  id: string;
  number: string;
  courtRef: string | null;
  title: string;
  type: CaseType;
  opposingParty: string | null;
  description: string;
  status: CaseStatus;
  lawyerId: string | null;
  lawyerName: string | null;
  /** The case is live, and its lawyer is missing, deactivated or no longer a lawyer. */
  needsLawyer: boolean;
  lawyerSeenAt: Instant | null;
  openedOn: CalendarDate;
  firstHearingDate: CalendarDate | null;
  /** The furthest next-action date that is today or later. */
  nextActionDate: CalendarDate | null;
  /** The earliest open key date, overdue included. */
  dueDate: CalendarDate | null;
  dueKind: ProcedureKind | null;
  dueLabel: string | null;
  unreadMessages: number;
  version: number;
  createdBy: string;
  createdByName: string;
  createdAt: Instant;
  /** The last activity: a change to the case, or a procedure, document or message in it. */
  updatedAt: Instant;
}

export type CaseCounts = Record<CaseStatus, number>;

export interface Lawyer {
  id: string;
  fullName: string;
  /** False for a former lawyer who still holds live cases. */
  assignable: boolean;
}

const lawyerField = idField('Choose a lawyer from the list.');
const typeField = z.enum(CASE_TYPES, 'Choose a type from the list.');
export const caseStatusField = z.enum(CASE_STATUSES, 'Choose a status from the list.');

const caseFields = {
  title: requiredText(200, 'Enter a title.'),
  courtRef: orBlank(freeText(100)),
  opposingParty: orBlank(freeText(200)),
  type: typeField,
  description: freeText(10_000)
    .nullable()
    .transform((text) => text ?? ''),
  firstHearingDate: orBlank(calendarDateField),
  lawyerId: orBlank(lawyerField),
};

export const caseInput = z.object({
  title: caseFields.title,
  courtRef: caseFields.courtRef.default(null),
  opposingParty: caseFields.opposingParty.default(null),
  type: orDefault(caseFields.type, 'civil'),
  description: caseFields.description.default(''),
  firstHearingDate: caseFields.firstHearingDate.default(null),
  lawyerId: caseFields.lawyerId.default(null),
});
export type CaseInput = z.output<typeof caseInput>;

export const caseChanges = z.object(caseFields).partial().extend({ version: versionField });
export type CaseChanges = z.output<typeof caseChanges>;

export const statusMove = z.object({ status: caseStatusField });

export const MAX_CHOSEN_FOR_HANDOVER = 1000;

export const handoverInput = z
  .object({
    fromLawyerId: lawyerField,
    toLawyerId: lawyerField,
    /** All of the lawyer's live cases unless set. */
    caseIds: z
      .array(idField(), 'Choose at least one case.')
      .min(1, 'Choose at least one case.')
      .max(MAX_CHOSEN_FOR_HANDOVER, 'Choose at most 1,000 cases, or hand over all of them.')
      .nullish(),
  })
  .refine((input) => input.fromLawyerId !== input.toLawyerId, {
    path: ['toLawyerId'],
    error: 'Choose another lawyer.',
  });
export type HandoverInput = z.output<typeof handoverInput>;

const monthField = z.string().regex(/^(19|2[01])\d\d-(0[1-9]|1[0-2])$/, 'Give a month such as 2027-03.');

export const caseFilter = z.object({
  q: searchField.optional(),
  status: caseStatusField.optional(),
  lawyerId: lawyerField.optional(),
  type: typeField.optional(),
  view: z.enum(CASE_VIEWS, 'Choose a view from the list.').optional(),
  openedIn: monthField.optional(),
  closedIn: monthField.optional(),
  mine: flagField.optional(),
});
export type CaseFilter = z.output<typeof caseFilter>;

export const caseQuery = caseFilter.extend(pageQuery.shape);
export type CaseQuery = z.output<typeof caseQuery>;

export const lawyerQuery = pageQuery.extend({ q: searchField.optional(), withFormer: flagField.optional() });
export type LawyerQuery = z.output<typeof lawyerQuery>;

export const MAX_CACHED_CASES = 2000;

/** A device names the cases in its cache, and purges those that the answer leaves out. */
export const cachedCases = z.object({
  caseIds: z.array(idField(), 'Send a list of case ids.').max(MAX_CACHED_CASES, 'Send at most 2,000 case ids.'),
});
