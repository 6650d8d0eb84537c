import { foldText } from '@docketwell/domain';
import sql, { join, raw, type Sql } from 'sql-template-tag';

export { join, raw, sql, type Sql };

/** A filter that was not asked for is passed as a falsy value, and drops out. */
export type Condition = Sql | false | null | undefined | '' | 0;

function combine(conditions: Condition[], operator: string, whenNone: Sql): Sql {
  const given = conditions.flatMap((condition) => (condition ? [sql`(${condition})`] : []));
  return given.length > 0 ? sql`(${join(given, operator)})` : whenNone;
}

export function allOf(...conditions: Condition[]): Sql {
  return combine(conditions, ' AND ', sql`true`);
}

export function anyOf(...conditions: Condition[]): Sql {
  return combine(conditions, ' OR ', sql`false`);
}

/** An instant as the API writes it. Any read gives that; on the busiest lists this saves making a Date on the way. */
export function isoText(instant: Sql): Sql {
  return sql`to_char(${instant} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** What a `search_text` column stores. */
export function searchTextOf(...fields: (string | null)[]): string {
  return foldText(fields.join(' '));
}

/** Every typed word stands somewhere in the `search_text` column. */
export function matchesSearch(column: Sql, typed = ''): Sql {
  const words = foldText(typed).split(' ').filter(Boolean);
  return allOf(...words.map((word) => sql`${column} LIKE ${`%${word.replace(/[\\%_]/g, '\\$&')}%`}`));
}
