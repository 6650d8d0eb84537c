import {
  calendarDateField,
  DEFAULT_PAGE_SIZE,
  idField,
  invalid,
  LOST_PLACE,
  refuse,
  type Page,
  type PageQuery,
} from '@docketwell/domain';
import { z } from 'zod';
import type { Queries } from '../db/queries';
import { allOf, join, raw, sql, type Sql } from '../db/sql';

const CURSOR_VALUES = {
  timestamptz: z.iso.datetime({ precision: 3 }).regex(/^[12]/),
  date: calendarDateField,
  uuid: idField(),
  text: z.string().regex(/^[^\0]*$/),
  bigint: z.union([z.int(), z.string().regex(/^\d{1,18}$/)]),
};

type SortKey<Row> = [column: Sql, type: keyof typeof CURSOR_VALUES, field: keyof Row];

/** A total order: its last key is unique. An index in the same order makes a deep page as quick as the first. */
export interface Order<Row> {
  direction: 'ASC' | 'DESC';
  keys: SortKey<Row>[];
}

function cursorValues<Row>({ keys }: Order<Row>, cursor: string): (string | number)[] {
  try {
    const values = z.array(z.unknown()).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return keys.map(([, type], index) => CURSOR_VALUES[type].parse(values[index]));
  } catch {
    return refuse(invalid('cursor', LOST_PLACE));
  }
}

function afterCursor<Row>(order: Order<Row>, cursor: string): Sql {
  const values = cursorValues(order, cursor);
  const columns = join(order.keys.map(([column]) => column));
  const position = join(order.keys.map(([, type], index) => sql`${values[index]}::${raw(type)}`));
  return sql`(${columns}) ${raw(order.direction === 'ASC' ? '>' : '<')} (${position})`;
}

export interface Listing<Row> {
  /** `SELECT … FROM …`, giving every field of the order. */
  select: Sql;
  where: Sql;
  order: Order<Row>;
}

/** Asks for one row more than the page holds, which tells whether another page follows. */
export function pageSql<Row>(
  { select, where, order }: Listing<Row>,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Sql {
  return sql`
    ${select}
    WHERE ${allOf(where, cursor && afterCursor(order, cursor))}
    ORDER BY ${join(order.keys.map(([column]) => sql`${column} ${raw(order.direction)}`))}
    LIMIT ${limit + 1}`;
}

export async function readPage<Row>(db: Queries, query: PageQuery, listing: Listing<Row>): Promise<Page<Row>> {
  const rows = await db.all<Row>(pageSql(listing, query));
  const items = rows.slice(0, query.limit ?? DEFAULT_PAGE_SIZE);
  const last = rows.length > items.length ? items.at(-1) : undefined;
  const position = last && JSON.stringify(listing.order.keys.map(([, , field]) => last[field]));
  return { items, nextCursor: position ? Buffer.from(position).toString('base64url') : null };
}

// Not a base64url character.
const SECOND_PART = '.';

/** One list made of two, each in an order that its own index serves. */
export async function readPageInTwoParts<Row>(
  db: Queries,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
  first: Listing<Row>,
  second: Listing<Row>,
): Promise<Page<Row>> {
  const inSecond = cursor?.startsWith(SECOND_PART);
  const head = inSecond ? { items: [], nextCursor: null } : await readPage(db, { cursor, limit }, first);
  if (head.nextCursor) return head;

  const room = limit - head.items.length;
  const tail = await readPage(
    db,
    { cursor: inSecond ? cursor?.slice(1) : undefined, limit: Math.max(room, 1) },
    second,
  );
  if (room === 0) return { items: head.items, nextCursor: tail.items.length > 0 ? SECOND_PART : null };
  return { items: [...head.items, ...tail.items], nextCursor: tail.nextCursor && SECOND_PART + tail.nextCursor };
}

export function mapPage<Row, Item>({ items, nextCursor }: Page<Row>, present: (row: Row) => Item): Page<Item> {
  return { items: items.map(present), nextCursor };
}

/** Lists people or providers alphabetically, whatever their case or accents. `columns` and `from` select them as `table`. */
export async function readPageByName<Item extends { id: string }>(
  db: Queries,
  query: PageQuery,
  { columns, from, table, where }: { columns: Sql; from: Sql; table: string; where: Sql },
): Promise<Page<Item>> {
  const [name, id] = [raw(`${table}.search_text`), raw(`${table}.id`)];
  const page = await readPage<Item & { sortName?: string; sortId?: string }>(db, query, {
    select: sql`SELECT ${columns}, ${name} AS sort_name, ${id} AS sort_id FROM ${from}`,
    where,
    order: {
      direction: 'ASC',
      keys: [
        [name, 'text', 'sortName'],
        [id, 'uuid', 'sortId'],
      ],
    },
  });
  return mapPage(page, (row) => ({ ...row, sortName: undefined, sortId: undefined }));
}
