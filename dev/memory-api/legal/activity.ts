import { changeOf, type AuditAction, type CaseStatus } from '@docketwell/domain';
import { notify, type NoticeDraft } from '../agenda/notices';
import { audit, type AuditDraft } from '../audit';
import type { Call } from '../call';
import { seesCase } from '../scopes';
import type { CaseRow } from '../tables';

type Entry = { action: AuditAction } & Partial<AuditDraft>;

/** Part of every write inside a case. The entry is on the case itself unless it names another record. */
export function recordActivity(call: Call, legalCase: CaseRow, entry: Entry | null, notice?: NoticeDraft): void {
  const caseId = legalCase.id;
  legalCase.updatedAt = call.now;
  if (entry) audit(call, { entity: 'case', entityId: caseId, caseId, ...entry });
  for (const user of call.users) {
    if (notice && seesCase(user, legalCase)) notify(call, user.id, { ...notice, caseId });
  }
}

export function setStatus(call: Call, legalCase: CaseRow, status: CaseStatus, notice?: NoticeDraft): void {
  const change = changeOf(legalCase, { status });
  if (!change) return;
  Object.assign(legalCase, { status, closedOn: status === 'Closed' ? call.today : null });
  recordActivity(call, legalCase, { action: 'status', ...change }, notice);
}
