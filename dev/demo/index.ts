import { userInput } from '@docketwell/domain';
import type { Runtime } from '../../server/src/call';
import { sql } from '../../server/src/db/sql';
import { insertUser } from '../../server/src/features/users/service';
import { addCases } from './cases';
import { createHistory } from './history';
import { addLeave } from './leave';
import { PEOPLE } from './people';
import { addStaff, FIRST_DAY } from './staff';
import { addVisits } from './visits';

export { DEMO_LOGINS, type Login } from './people';

const NOTICES_UNREAD_SINCE = -3;

/** Writes fourteen months of a company's life through the real services, all or nothing, into a database without it. */
export async function seedDemoCompany(runtime: Runtime): Promise<void> {
  const { db } = runtime;
  // Nobody is connected to the past.
  const history = createHistory({ ...runtime, live: { hint: () => undefined, disconnect: () => undefined } });
  for (const addChapter of [addStaff, addCases, addVisits, addLeave]) addChapter(history);

  await db.transaction(async () => {
    await insertUser(
      { ...runtime, clock: () => history.instantOf(FIRST_DAY, '08:00') },
      userInput.parse(PEOPLE.ingrid),
    );
    await history.replay();

    const unreadSince = history.instantOf(NOTICES_UNREAD_SINCE, '00:00');
    await db.run(sql`UPDATE notices SET read_at = created_at WHERE read_at IS NULL AND created_at < ${unreadSince}`);
    // That mail would have gone out at the time.
    await db.run(sql`
      SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'send_mail'))`);
  });
}
