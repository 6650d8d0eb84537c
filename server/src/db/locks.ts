import { Transaction } from 'sequelize';
import type { Queries } from './queries';
import { sql } from './sql';

/** Makes other writers of the row wait, but not the inserts that merely refer to it. */
export const FOR_WRITING = { lock: Transaction.LOCK.NO_KEY_UPDATE };

/** Holds a lock of this name, across server processes, until the open transaction ends. */
export function takeTurn(db: Queries, name: string): Promise<void> {
  return db.run(sql`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
