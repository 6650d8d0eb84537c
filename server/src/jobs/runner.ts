import { setTimeout } from 'node:timers/promises';
import { run, type TaskList } from 'graphile-worker';
import type { Runtime } from '../call';
import { openPool } from '../db/pool';
import { dropExpiredSessions } from '../features/auth/sessions';
import { queueMorningDigests } from '../features/notices/digest';
import { dropOldNotices } from '../features/notices/inbox';
import { indexDocumentText } from '../features/search/documentText';
import { dropLapsedAllowances } from '../http/rateLimits';
import { freeAbandonedJobs } from './abandoned';
import { jobLogger } from './jobLogger';
import type { JobPayloads } from './queue';

type Tasks = { [Name in keyof JobPayloads]: (payload: JobPayloads[Name]) => Promise<void> };

// The crontab is in UTC, so the digest looks often and decides by the organization's clock.
const CRONTAB = `
*/15 * * * * queue_digests
*/5 * * * * recover ?max=1
17 * * * * tidy_up ?max=1
`;

/** Resolves with the function that stops the runner. A failed job is retried, ever more slowly, for days. */
export async function startJobs(runtime: Runtime): Promise<() => Promise<void>> {
  const tasks: Tasks = {
    send_mail: (mail) => runtime.mailer.send(mail),
    index_document: ({ id }) => indexDocumentText(runtime, id),
  };

  const pgPool = openPool(runtime.settings.databaseUrl, 4, runtime.log);
  const runner = await run({
    pgPool,
    concurrency: 3,
    noHandleSignals: true,
    logger: jobLogger(runtime.log),
    crontab: CRONTAB,
    taskList: {
      ...(tasks as TaskList),
      queue_digests: () => queueMorningDigests(runtime),
      async recover() {
        await Promise.all([freeAbandonedJobs(runtime), runtime.files.sweep()]);
      },
      async tidy_up() {
        await Promise.all([dropLapsedAllowances(runtime), dropExpiredSessions(runtime), dropOldNotices(runtime)]);
      },
    },
  });
  await runner.addJob('recover', {}, { maxAttempts: 1 });

  return async () => {
    await runner.stop();
    // The runner does not wait to record a job's end. Ending the pool would drop that, and the job would run again.
    do await setTimeout(10);
    while (pgPool.waitingCount > 0);
    await pgPool.end();
  };
}
