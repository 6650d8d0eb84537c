import { foldText, type Problem } from '@docketwell/domain';
import type { Call } from '../../../call';
import { sql } from '../../../db/sql';
import { repeatFinder } from '../repeats';

/** Takes a court reference for a row, or says which case or row has it. */
export type ClaimCourtRef = (courtRef: string, row: number, ownNumber?: string) => Pick<Problem, 'message'> | null;

export async function courtRefClaims({ db }: Call): Promise<ClaimCourtRef> {
  const cases = await db.all<{ number: string; courtRef: string }>(
    sql`SELECT number, court_ref FROM cases WHERE court_ref IS NOT NULL`,
  );
  const holders = new Map(cases.map(({ number, courtRef }) => [foldText(courtRef), number]));
  const repeatOf = repeatFinder('court reference');

  return (courtRef, row, ownNumber) => {
    const holder = holders.get(foldText(courtRef));
    return holder && holder !== ownNumber
      ? {
          message: `Case ${holder} has this court reference. To update that case, put its number in a "Case number" column.`,
        }
      : repeatOf(foldText(courtRef), row);
  };
}
