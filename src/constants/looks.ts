import {
  PDF,
  type AgendaItem,
  type AppointmentStatus,
  type CaseStatus,
  type LeaveStatus,
  type ProcedureKind,
  type ProviderType,
  type Role,
} from '@docketwell/domain';
import type { Look, Tint } from '../types/ui';

export const STATUS_TINTS: Record<CaseStatus | AppointmentStatus | LeaveStatus, Tint> = {
  Open: 'blue',
  Booked: 'blue',
  Assigned: 'violet',
  Pending: 'violet',
  InProgress: 'amber',
  NoShow: 'amber',
  Closed: 'green',
  Approved: 'green',
  Attended: 'green',
  Rejected: 'red',
  Suspended: 'grey',
  Cancelled: 'grey',
};

export const ROLE_TINTS: Record<Role, Tint> = {
  legal_officer: 'blue',
  lawyer: 'teal',
  employee: 'green',
  manager: 'amber',
  admin: 'violet',
};

export const PROCEDURE_LOOKS: Record<ProcedureKind, Look> = {
  hearing: { icon: 'people', tint: 'blue' },
  filing: { icon: 'documents', tint: 'violet' },
  'follow-up': { icon: 'call', tint: 'green' },
  judgement: { icon: 'ribbon', tint: 'amber' },
  settlement: { icon: 'checkmark-done', tint: 'teal' },
  other: { icon: 'ellipsis-horizontal', tint: 'grey' },
};

export const PROVIDER_LOOKS: Record<ProviderType, Look> = {
  clinic: { icon: 'business', tint: 'green' },
  radiology: { icon: 'scan', tint: 'blue' },
  laboratory: { icon: 'flask', tint: 'violet' },
};

export const AGENDA_TINTS: Record<AgendaItem['kind'], Tint> = {
  key_date: 'teal',
  appointment: 'green',
  leave: 'amber',
  away: 'amber',
};

const DOCUMENT_LOOKS = {
  pdf: { icon: 'document-text', tint: 'red', label: 'PDF' },
  image: { icon: 'image', tint: 'green', label: 'Image' },
  word: { icon: 'document', tint: 'blue', label: 'Word' },
} as const;

export function documentLook(mimeType: string): Look & { label: string } {
  if (mimeType.startsWith('image/')) return DOCUMENT_LOOKS.image;
  return mimeType === PDF ? DOCUMENT_LOOKS.pdf : DOCUMENT_LOOKS.word;
}
