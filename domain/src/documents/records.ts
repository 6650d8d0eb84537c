import { z } from 'zod';
import { idField, requiredText, type Instant } from '../common';

/** Enough of a document to draw its chip and open it. */
export interface DocumentLink {
  id: string;
  title: string;
  fileName: string;
  mimeType: string;
}

/** Whether search sees the text inside. A scan, a locked file and every medical document are `none`. */
export type TextState = 'pending' | 'indexed' | 'none';

export interface Document extends DocumentLink {
  caseId: string | null;
  procedureId: string | null;
  ownerUserId: string | null;
  leaveRequestId: string | null;
  appointmentId: string | null;
  sizeBytes: number;
  sha256: string;
  storageKey: string;
  textState: TextState;
  uploadedBy: string;
  uploadedByName: string;
  uploadedAt: Instant;
  deleted: boolean;
}

export const documentTitleField = requiredText(200, 'Enter a title.');

const documentPlace = z.object({
  caseId: idField().optional(),
  procedureId: idField().optional(),
  ownerUserId: idField().optional(),
  leaveRequestId: idField().optional(),
  appointmentId: idField().optional(),
});
/** Where a document goes: a case or one of its procedures, or a person's leave request or appointment. */
export type DocumentPlace = z.output<typeof documentPlace>;

function isOnePlace({ caseId, procedureId, ownerUserId, leaveRequestId, appointmentId }: DocumentPlace): boolean {
  if (caseId ?? procedureId) return !(ownerUserId ?? leaveRequestId ?? appointmentId);
  return !!ownerUserId && !leaveRequestId !== !appointmentId;
}

export const documentInput = documentPlace
  .extend({ title: documentTitleField, fileName: requiredText(255, 'The file needs a name.') })
  .refine(isOnePlace, {
    path: ['caseId'],
    error: 'Attach the document either to a case or procedure, or to a person’s leave request or appointment.',
  });
export type DocumentInput = z.output<typeof documentInput>;
