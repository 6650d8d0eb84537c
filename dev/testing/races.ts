import { vi } from 'vitest';
import { sql } from '../../server/src/db/sql';

/** How many of these answers had each status. */
export async function statusCounts(answers) {
  const counts = {};
  for (const { status } of await Promise.all(answers)) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

/** Holds a database lock until all the requests wait behind it in the order given, then resolves with their answers. */
export async function queueBehind({ runtime: { db } }, takeLock, requests) {
  const answers = [];

  async function allWaiting() {
    await db.run(sql`SELECT pg_stat_clear_snapshot()`);
    const waiting = await db.all(
      sql`SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return waiting.length >= answers.length;
  }

  await db.transaction(async () => {
    await takeLock();
    for (const request of requests) {
      answers.push(request());
      await vi.waitUntil(allWaiting, { timeout: 20_000 });
    }
  });
  return Promise.all(answers);
}
