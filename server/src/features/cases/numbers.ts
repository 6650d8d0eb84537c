import { caseNumber } from '@docketwell/domain';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';

/** A row rather than a sequence: it rolls back with a failed create, so the numbers have no gaps. */
export async function takeCaseNumber(db: Queries, year: number): Promise<string> {
  const { lastSerial } = await db.one<{ lastSerial: number }>(sql`
    INSERT INTO case_serials AS serials VALUES (${year}, 1)
    ON CONFLICT (year) DO UPDATE SET last_serial = serials.last_serial + 1
    RETURNING last_serial`);
  return caseNumber(year, lastSerial);
}
