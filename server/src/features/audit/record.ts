import { isDeepStrictEqual } from 'node:util';
import type { AuditAction, AuditEntity, AuditValue, AuditValues } from '@docketwell/domain';
import type { Caller } from '../../call';
import { sql } from '../../db/sql';
import type { Services } from '../../services';

export interface Change {
  before: AuditValues;
  after: AuditValues;
}

export interface AuditDraft extends Partial<Change> {
  entity: AuditEntity;
  entityId: string;
  action: AuditAction;
  /** An entry with a case is read in that case's history. Any other is read by admins, so it holds no medical text. */
  caseId?: string | null;
  subjectId?: string | null;
}

/** Call it inside the change's transaction. Without a caller, the entry is the operator's. */
export async function audit(
  { db, clock, caller }: Services & { caller?: Caller },
  entries: AuditDraft | readonly AuditDraft[],
): Promise<void> {
  await db.run(sql`
    INSERT INTO audit_entries (entity, entity_id, action, case_id, subject_id, before, after, user_id, at)
    SELECT entry.*, ${caller?.id ?? null}::uuid, ${clock()}::timestamptz
    FROM json_to_recordset(${JSON.stringify([entries].flat())})
      AS entry (entity text, "entityId" uuid, action text, "caseId" uuid, "subjectId" uuid, before json, after json)`);
}

/** The old and new values of the fields that really change, or null when none does. */
export function changeOf<Wanted extends { [Field in keyof Wanted]?: AuditValue }>(
  stored: NoInfer<Record<keyof Wanted, AuditValue>>,
  wanted: Wanted,
): Change | null {
  const change: Change = { before: {}, after: {} };
  for (const field of Object.keys(wanted) as (keyof Wanted & string)[]) {
    const value = wanted[field];
    if (value === undefined || isDeepStrictEqual(value, stored[field])) continue;
    change.before[field] = stored[field];
    change.after[field] = value;
  }
  return Object.keys(change.after).length > 0 ? change : null;
}
