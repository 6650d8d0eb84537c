import { DEFAULT_PAGE_SIZE, type PageQuery } from '@docketwell/domain';
import type { Call } from '../../call';
import { allOf, sql, type Sql } from '../../db/sql';
import { pageSql, type Order } from '../../http/paging';
import { amongVisibleCases, visibleCases } from '../cases/scope';
import { filedUnder, holdsTerms, type Term } from './terms';

export const NEWEST_FIRST: Order<{ position: string }> = {
  direction: 'DESC',
  keys: [[sql`e.position`, 'bigint', 'position']],
};

/** Below this, reading all of a person's entries costs less than sifting everybody's matches for theirs. */
const MANY_CASES = 500;

// OFFSET 0 keeps the planner from merging a subquery into its parent, and so from choosing the other way in.

function caseByCase({ caller }: Call, terms: Term[], query: PageQuery): Sql {
  const select = sql`SELECT e.* FROM cases c, LATERAL (SELECT * FROM search_entries WHERE case_id = c.id OFFSET 0) e`;
  return pageSql(
    { select, where: allOf(visibleCases(caller), holdsTerms(sql`e.words`, terms)), order: NEWEST_FIRST },
    query,
  );
}

/** Opens the text index's volumes from the cursor backwards, and stops once the page is full. */
function volumeByVolume({ caller }: Call, terms: Term[], query: PageQuery): Sql {
  const firstVolume = pageSql(
    { select: sql`SELECT search_volume(e.position) FROM search_entries e`, where: sql`true`, order: NEWEST_FIRST },
    { ...query, limit: 0 },
  );
  const select = sql`SELECT e.* FROM (SELECT * FROM search_entries e WHERE ${filedUnder(sql`volume`, terms)} OFFSET 0) e`;
  const inOneVolume = pageSql(
    {
      select,
      where: allOf(holdsTerms(sql`e.words`, terms), amongVisibleCases(caller, sql`e.case_id`)),
      order: NEWEST_FIRST,
    },
    query,
  );
  return sql`
    SELECT e.* FROM generate_series((${firstVolume}), 0, -1) AS volume, LATERAL (${inOneVolume}) e
    LIMIT ${(query.limit ?? DEFAULT_PAGE_SIZE) + 1}`;
}

/** The query for one page of the entries that hold the terms and that the caller may see. */
export async function matchingEntries(call: Call, terms: Term[], query: PageQuery): Promise<Sql> {
  const seesMany = await call.db.first(
    sql`SELECT true FROM cases c WHERE ${visibleCases(call.caller)} OFFSET ${MANY_CASES} LIMIT 1`,
  );
  return (seesMany ? volumeByVolume : caseByCase)(call, terms, query);
}
