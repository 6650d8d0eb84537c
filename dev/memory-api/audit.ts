import {
  wallClock,
  type AuditEntry,
  type AuditValue,
  type AuditValues,
  type Page,
  type PageQuery,
} from '@docketwell/domain';
import type { Api } from '../../src/types/api';
import type { Call, Routes } from './call';
import { pageOf, where } from './lists';
import { nameOf } from './scopes';
import { insert, type AuditRow } from './tables';

export type AuditDraft = Pick<AuditRow, 'entity' | 'entityId' | 'action'> & Partial<AuditRow>;

export function audit({ auditEntries, caller, now }: Call, draft: AuditDraft): void {
  insert(auditEntries, {
    caseId: null,
    subjectId: null,
    before: null,
    after: null,
    userId: caller.id,
    at: now,
    ...draft,
  });
}

/** The old and new values of the fields that really change, or null when none does. */
export function changeOf<Field extends string>(
  stored: NoInfer<Record<Field, AuditValue>>,
  wanted: Partial<Record<Field, AuditValue>>,
): { before: AuditValues; after: AuditValues } | null {
  const fields = (Object.keys(wanted) as Field[]).filter(
    (field) => JSON.stringify(wanted[field]) !== JSON.stringify(stored[field]),
  );
  const valuesIn = (source: typeof wanted): AuditValues =>
    Object.fromEntries(fields.map((field) => [field, source[field] ?? null]));
  return fields.length > 0 ? { before: valuesIn(stored), after: valuesIn(wanted) } : null;
}

export function auditPage(call: Call, rows: AuditRow[], query: PageQuery): Page<AuditEntry> {
  const entries = rows.map(({ caseId: _, ...row }) => ({
    ...row,
    userName: nameOf(call, row.userId),
    subjectName: nameOf(call, row.subjectId),
  }));
  return pageOf(entries.reverse(), query);
}

export const auditCalls = ({ read }: Routes): Api['audit'] => ({
  list: read(['admin'], (call, { from, to, cursor, limit, ...values }) => {
    const rows = where(call.auditEntries, { ...values, caseId: null }).filter(({ at }) => {
      const { date } = wallClock(new Date(at), call.timeZone);
      return date >= (from ?? date) && date <= (to ?? date);
    });
    return auditPage(call, rows, { cursor, limit });
  }),
});
