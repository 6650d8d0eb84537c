import { z } from 'zod';
import type { Instant } from '../common';
import { LINKS } from './links';

export type NoticeKind =
  | 'case_assigned'
  | 'case_status'
  | 'procedure_added'
  | 'document_added'
  | 'message_sent'
  | 'leave_requested'
  | 'leave_decided'
  | 'report_ready'
  | 'appointment_cancelled'
  | 'email_changed'
  | 'manager_changed'
  | 'legal_role_granted';

/** A notice stores ids alone. Names and titles are read with it, under the reader's access of that moment. */
export interface Notice {
  id: string;
  kind: NoticeKind;
  actorName: string | null;
  caseId: string | null;
  caseNumber: string | null;
  caseTitle: string | null;
  /** The procedure, document, message, request, appointment or user that it tells of. */
  targetId: string | null;
  /** Set when the target is a user. */
  targetName: string | null;
  /** A status, a procedure's kind or a role. */
  detail: string | null;
  createdAt: Instant;
  readAt: Instant | null;
}

export function noticeLink({ kind, caseId, targetId }: Pick<Notice, 'kind' | 'caseId' | 'targetId'>): string | null {
  switch (kind) {
    case 'case_assigned':
    case 'case_status':
      return caseId && LINKS.case(caseId);
    case 'procedure_added':
      return caseId && LINKS.case(caseId, 'procedures');
    case 'document_added':
      return caseId && LINKS.case(caseId, 'documents');
    case 'message_sent':
      return caseId && LINKS.case(caseId, 'messages');
    case 'leave_requested':
      return LINKS.approvals;
    case 'leave_decided':
      return LINKS.leave;
    case 'report_ready':
    case 'appointment_cancelled':
      return targetId && LINKS.appointment(targetId);
    case 'email_changed':
    case 'manager_changed':
      return LINKS.account;
    case 'legal_role_granted':
      return null;
  }
}

const wanted = z.boolean('Use true or false.');

/** Which kinds of e-mail a person gets. */
export const mailPreferences = z.object({
  assignments: wanted,
  leaveRequests: wanted,
  leaveDecisions: wanted,
  cancelledAppointments: wanted,
  digest: wanted,
});
export type MailPreferences = z.output<typeof mailPreferences>;
export type MailKind = keyof MailPreferences;
export const MAIL_KINDS: readonly MailKind[] = mailPreferences.keyof().options;
