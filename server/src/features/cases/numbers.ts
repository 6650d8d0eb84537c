import { caseNumber } from '@docketwell/domain';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';

/** A row rather than a sequence: it rolls back with a failed create, so the numbers have no gaps. */
export async function takeCaseNumbers(db: Queries, year: number, count: number): Promise<[string, ...string[]]> {
  const { first } = await db.one<{ first: number }>(sql`
    INSERT INTO case_serials AS serials VALUES (${year}, ${count})
    ON CONFLICT (year) DO UPDATE SET last_serial = serials.last_serial + excluded.last_serial
    RETURNING last_serial - ${count} + 1 AS first`);
  const rest = Array.from({ length: count - 1 }, (_, index) => caseNumber(year, first + index + 1));
  return [caseNumber(year, first), ...rest];
}
