import { wallClock, type AuditEntry, type Page, type PageQuery } from '@docketwell/domain';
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
