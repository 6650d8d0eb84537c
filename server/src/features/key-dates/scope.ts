import { sql, type Sql } from '../../db/sql';

/** The key date `k` is open, in a live case. */
export const ON_AGENDA: Sql = sql`k.done_at IS NULL AND NOT k.shelved`;
