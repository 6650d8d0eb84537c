import type { Lawyer, LawyerQuery, Page } from '@docketwell/domain';
import type { Call } from '../../call';
import { allOf, anyOf, matchesSearch, sql } from '../../db/sql';
import { readPageByName } from '../../http/paging';
import { actingAs } from '../users/standing';
import { LIVE } from './filters';

export function listLawyers({ db }: Call, query: LawyerQuery): Promise<Page<Lawyer>> {
  const assignable = actingAs('u', 'lawyer');
  return readPageByName<Lawyer>(db, query, {
    columns: sql`u.id, u.full_name, ${assignable} AS assignable`,
    // Officers get names only, so the e-mail that ends the search text can be neither searched nor read from a cursor.
    from: sql`(SELECT id, full_name, active, roles, regexp_replace(search_text, ' [^ ]+\\Z', '') AS search_text FROM users) u`,
    table: 'u',
    where: allOf(
      anyOf(assignable, query.withFormer && sql`EXISTS (SELECT FROM cases c WHERE c.lawyer_id = u.id AND ${LIVE})`),
      matchesSearch(sql`u.search_text`, query.q),
    ),
  });
}
