import type { AgendaDay, AgendaDaysQuery, AgendaItem, AgendaQuery, Page } from '@docketwell/domain';
import type { Call } from '../../call';
import { join, sql } from '../../db/sql';
import { mapPage, pageSql, readPage, type Order } from '../../http/paging';
import { agendaSources } from './sources';

interface Selected extends Pick<AgendaItem, 'id' | 'kind' | 'date'> {
  time: string;
  facts: object;
}

const order: Order<Selected> = {
  direction: 'ASC',
  keys: [
    [sql`item.date`, 'date', 'date'],
    [sql`item.time`, 'text', 'time'],
    [sql`item.id`, 'uuid', 'id'],
  ],
};

const NOTHING: Page<never> = { items: [], nextCursor: null };

export async function listAgenda(call: Call, query: AgendaQuery): Promise<Page<AgendaItem>> {
  const sources = agendaSources(call, { ...query, from: query.from ?? call.today });
  if (sources.length === 0) return NOTHING;

  const where = sql`true`;
  // Paging each source before they merge lets each stop early on its own index.
  const heads = sources.map(
    (source) => sql`(${pageSql({ select: sql`SELECT * FROM (${source}) item`, where, order }, query)})`,
  );
  const page = await readPage(call.db, query, {
    select: sql`SELECT * FROM (${join(heads, ' UNION ALL ')}) item`,
    where,
    order,
  });
  return mapPage(
    page,
    ({ id, kind, date, time, facts }) => ({ id, kind, date, time: time || null, ...facts }) as AgendaItem,
  );
}

export async function listAgendaDays(call: Call, query: AgendaDaysQuery): Promise<Page<AgendaDay>> {
  const sources = agendaSources(call, { ...query, overdue: false });
  if (sources.length === 0) return NOTHING;

  const spans = sources.map((source) => sql`SELECT DISTINCT kind, date, last_date FROM (${source}) item`);
  const items = await call.db.all<AgendaDay>(sql`
    SELECT span.date + step AS date, array_agg(DISTINCT span.kind) AS kinds
    FROM (${join(spans, ' UNION ALL ')}) span, generate_series(0, least(span.last_date, ${query.to}) - span.date) AS step
    GROUP BY 1 ORDER BY 1`);
  return { items, nextCursor: null };
}
