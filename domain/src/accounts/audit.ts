import { z } from 'zod';
import { calendarDateField, idField, pageQuery, type Instant } from '../common';

/** What the admins' log covers. Entries on a case are read in that case's history alone. */
export const ADMIN_AUDIT_ENTITIES = [
  'user',
  'benefit',
  'provider',
  'appointment',
  'leave_request',
  'document',
  'export',
] as const;
export type AdminAuditEntity = (typeof ADMIN_AUDIT_ENTITIES)[number];
export type AuditEntity = AdminAuditEntity | 'case' | 'procedure' | 'key_date';

export type AuditAction =
  | 'create'
  | 'update'
  | 'delete'
  | 'status'
  | 'assign'
  | 'done'
  | 'reopen'
  | 'open'
  | 'export'
  | 'unlock'
  | 'outcome'
  | 'approve'
  | 'reject'
  | 'cancel'
  | 'withdraw';

export type AuditValue = string | number | boolean | null | readonly string[] | readonly number[];
export type AuditValues = Record<string, AuditValue>;

export interface AuditEntry {
  id: string;
  entity: AuditEntity;
  entityId: string;
  action: AuditAction;
  /** Null when the operator acted from the command line. */
  userId: string | null;
  userName: string | null;
  /** The person whose account or medical record this concerns. */
  subjectId: string | null;
  subjectName: string | null;
  at: Instant;
  before: AuditValues | null;
  after: AuditValues | null;
}

export interface AuditChange {
  before: AuditValues;
  after: AuditValues;
}

/** The old and new values of the fields that really change, or null when none does. */
export function changeOf<Wanted extends { [Field in keyof Wanted]?: AuditValue }>(
  stored: NoInfer<Record<keyof Wanted, AuditValue>>,
  wanted: Wanted,
): AuditChange | null {
  const change: AuditChange = { before: {}, after: {} };
  for (const field of Object.keys(wanted) as (keyof Wanted & string)[]) {
    const value = wanted[field];
    if (value === undefined || JSON.stringify(value) === JSON.stringify(stored[field])) continue;
    change.before[field] = stored[field];
    change.after[field] = value;
  }
  return Object.keys(change.after).length > 0 ? change : null;
}

export const auditQuery = pageQuery.extend({
  entity: z.enum(ADMIN_AUDIT_ENTITIES, 'Choose a kind of record from the list.').optional(),
  entityId: idField().optional(),
  userId: idField().optional(),
  subjectId: idField().optional(),
  from: calendarDateField.optional(),
  to: calendarDateField.optional(),
});
export type AuditQuery = z.output<typeof auditQuery>;
