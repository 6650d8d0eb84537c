import type { AuditAction, AuditChange, AuditEntity } from '@docketwell/domain';
import type { Caller } from '../../call';
import { sql } from '../../db/sql';
import type { Services } from '../../services';

export interface AuditDraft extends Partial<AuditChange> {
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
