import { z } from 'zod';
import {
  calendarDateField,
  clockTimeField,
  freeText,
  idField,
  orBlank,
  requiredText,
  versionField,
  type CalendarDate,
  type Instant,
} from '../common';
import type { DocumentLink } from '../documents/records';

export const PROCEDURE_KINDS = ['hearing', 'filing', 'follow-up', 'judgement', 'settlement', 'other'] as const;
export type ProcedureKind = (typeof PROCEDURE_KINDS)[number];

export const PROCEDURE_KIND_LABELS: Record<ProcedureKind, string> = {
  hearing: 'Hearing',
  filing: 'Filing',
  'follow-up': 'Follow-up',
  judgement: 'Judgement',
  settlement: 'Settlement',
  other: 'Other',
};

export interface Procedure {
  id: string;
  caseId: string;
  kind: ProcedureKind;
  date: CalendarDate;
  description: string;
  nextActionDate: CalendarDate | null;
  documents: DocumentLink[];
  authorId: string;
  authorName: string;
  version: number;
  createdAt: Instant;
  editedAt: Instant | null;
}

export const keyDateDetails = z.object({
  time: orBlank(clockTimeField).default(null),
  label: orBlank(freeText(60)).default(null),
});
export type KeyDateDetails = z.output<typeof keyDateDetails>;

const procedureFields = {
  kind: z.enum(PROCEDURE_KINDS, 'Choose a kind from the list.'),
  date: calendarDateField,
  description: requiredText(10_000, 'Describe what happened.'),
  nextActionDate: orBlank(calendarDateField),
};

export const procedureInput = z
  .object({
    ...procedureFields,
    nextActionDate: procedureFields.nextActionDate.default(null),
    nextActionTime: keyDateDetails.shape.time,
    nextActionLabel: keyDateDetails.shape.label,
    /** The key date whose outcome this records. */
    closesKeyDateId: orBlank(idField()).default(null),
  })
  .refine((input) => input.nextActionDate ?? !(input.nextActionTime ?? input.nextActionLabel), {
    path: ['nextActionDate'],
    error: 'Choose the date that this time or label belongs to.',
  });
export type ProcedureInput = z.output<typeof procedureInput>;

export const procedureChanges = z.object(procedureFields).partial().extend({ version: versionField });
export type ProcedureChanges = z.output<typeof procedureChanges>;
