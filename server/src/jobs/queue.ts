import type { Queries } from '../db/queries';
import { sql } from '../db/sql';
import type { Mail } from '../services/mailer';

export interface JobPayloads {
  send_mail: Mail;
  index_document: { id: string };
}

/** The lower number runs first, so a pile of uploads does not hold mail back. */
const PRIORITIES: Record<keyof JobPayloads, number> = { send_mail: 0, index_document: 1 };

/** Joins the open transaction, so a change that rolls back leaves no job behind. */
export async function addJobs<Name extends keyof JobPayloads>(
  db: Queries,
  name: Name,
  payloads: readonly JobPayloads[Name][],
): Promise<void> {
  if (payloads.length === 0) return;
  await db.run(sql`
    SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
      SELECT json_populate_recordset(
        NULL::graphile_worker.job_spec,
        ${JSON.stringify(payloads.map((payload) => ({ identifier: name, priority: PRIORITIES[name], payload })))}
      )
    ))`);
}
