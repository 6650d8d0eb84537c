import { hasRole, notFound, refuse, type Page, type Provider, type ProviderQuery } from '@docketwell/domain';
import type { Call } from '../../call';
import { allOf, matchesSearch, sql, type Sql } from '../../db/sql';
import { readPageByName } from '../../http/paging';

const columns = sql`p.id, p.name, p.type, p.city, p.slot_minutes, p.open_hours, p.open_weekdays, p.active`;

export async function readProvider({ db, caller }: Call, id: string): Promise<Provider> {
  const visible = allOf(sql`p.id = ${id}`, !hasRole(caller, 'admin') && sql`p.active`);
  return (
    (await db.first<Provider>(sql`SELECT ${columns} FROM providers p WHERE ${visible}`)) ?? refuse(notFound('provider'))
  );
}

export function providersMatching({ q, type }: ProviderQuery): Sql {
  return allOf(type && sql`p.type = ${type}`, matchesSearch(sql`p.search_text`, q));
}

export function listProviders({ db, caller }: Call, query: ProviderQuery): Promise<Page<Provider>> {
  const withInactive = query.withInactive && hasRole(caller, 'admin');
  return readPageByName<Provider>(db, query, {
    columns,
    from: sql`providers p`,
    table: 'p',
    where: allOf(!withInactive && sql`p.active`, providersMatching(query)),
  });
}
