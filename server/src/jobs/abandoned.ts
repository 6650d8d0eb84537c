import { sql } from '../db/sql';
import type { Services } from '../services';

/** No job here runs for five minutes, so its process must have died. The runner by itself would wait four hours. */
export function freeAbandonedJobs({ db }: Services): Promise<void> {
  return db.run(sql`
    SELECT graphile_worker.force_unlock_workers(ARRAY(
      SELECT locked_by FROM graphile_worker.jobs WHERE locked_at < now() - interval '5 minutes'))`);
}
