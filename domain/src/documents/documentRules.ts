import { hasRole, type Actor } from '../accounts';
import { forbidden, invalid, type Problem } from '../common';
import { closedProblem } from '../legal/caseRules';
import type { Case } from '../legal/cases';
import type { Document } from './records';

export const MAX_DOCUMENT_BYTES = 26_214_400;

export const DOCUMENT_TOO_LARGE: Problem = {
  status: 413,
  code: 'too_large',
  message: 'This file is larger than 25 MB.',
};

export const UNSUPPORTED_DOCUMENT: Problem = {
  status: 415,
  code: 'unsupported_type',
  message: 'This file is not a PDF, an image or a Word document.',
};

export function documentSizeProblem(sizeBytes: number): Problem | null {
  if (sizeBytes === 0) return invalid('file', 'This file is empty.');
  return sizeBytes > MAX_DOCUMENT_BYTES ? DOCUMENT_TOO_LARGE : null;
}

export function caseDocumentDeletionProblem(
  actor: Actor,
  document: Pick<Document, 'uploadedBy'>,
  legalCase: Pick<Case, 'status'>,
): Problem | null {
  const allowed = hasRole(actor, 'legal_officer') || document.uploadedBy === actor.id;
  return allowed ? closedProblem(legalCase) : forbidden('A lawyer can delete only their own documents.');
}

export function certificateKeeperProblem(actor: Actor, request: { userId: string }): Problem | null {
  return request.userId === actor.id ? null : forbidden('Only the employee can change their certificate.');
}

export function reportKeeperProblem(actor: Actor): Problem | null {
  return hasRole(actor, 'admin') ? null : forbidden('Only an admin can change a report.');
}
