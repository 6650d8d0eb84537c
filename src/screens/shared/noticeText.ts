import {
  CASE_STATUS_LABELS,
  PROCEDURE_KIND_LABELS,
  ROLE_LABELS,
  type Notice,
  type NoticeKind,
} from '@docketwell/domain';
import type { Look } from '../../types/ui';
import { isolated } from '../../utils/text';

const DETAIL_LABELS: Record<string, string> = {
  ...CASE_STATUS_LABELS,
  ...PROCEDURE_KIND_LABELS,
  ...ROLE_LABELS,
  other: 'Procedure',
};

const KINDS: Record<NoticeKind, Look & { title(detail: string, name: string | null): string }> = {
  case_assigned: { icon: 'briefcase', tint: 'teal', title: () => 'Case assigned to you' },
  case_status: { icon: 'swap-horizontal', tint: 'amber', title: (status) => `Case is now ${status.toLowerCase()}` },
  procedure_added: { icon: 'git-commit', tint: 'violet', title: (kind) => `${kind} added` },
  document_added: { icon: 'document-text', tint: 'red', title: () => 'Document added' },
  message_sent: { icon: 'chatbubble', tint: 'blue', title: () => 'New message' },
  leave_requested: { icon: 'bed', tint: 'amber', title: () => 'Leave request to decide' },
  leave_decided: { icon: 'bed', tint: 'teal', title: (status) => `Your leave was ${status.toLowerCase()}` },
  report_ready: { icon: 'medkit', tint: 'green', title: () => 'Your report is ready' },
  appointment_cancelled: { icon: 'calendar', tint: 'red', title: () => 'Your appointment was cancelled' },
  email_changed: { icon: 'mail', tint: 'grey', title: () => 'Your e-mail address was changed' },
  manager_changed: {
    icon: 'person',
    tint: 'grey',
    title: (_, name) => (name ? `Your manager is now ${name}` : 'You no longer have a manager'),
  },
  legal_role_granted: { icon: 'key', tint: 'violet', title: (role, name) => `${role} role given to ${name}` },
};

export function describeNotice({ kind, detail, targetName }: Notice): Look & { title: string } {
  const { title, ...look } = KINDS[kind];
  return { ...look, title: title(DETAIL_LABELS[detail ?? ''] ?? detail ?? '', targetName && isolated(targetName)) };
}
