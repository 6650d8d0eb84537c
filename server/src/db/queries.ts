import { QueryTypes, Utils, type Sequelize } from 'sequelize';
import type { Sql } from 'sql-template-tag';

/** Reads skip model instances. Their rows come in the API's form: camelCase names, and instants as ISO text. */
export interface Queries {
  all<Row>(query: Sql): Promise<Row[]>;
  first<Row>(query: Sql): Promise<Row | undefined>;
  /** For a query that always gives a row, such as a count. */
  one<Row>(query: Sql): Promise<Row>;
  run(query: Sql): Promise<void>;
}

type RawRow = Record<string, unknown>;

const fieldNames: Record<string, string> = {};
const fieldOf = (column: string): string => (fieldNames[column] ??= Utils.camelize(column));

function toRecords(rows: RawRow[]): RawRow[] {
  const columns = Object.keys(rows[0] ?? {}).map((column) => [column, fieldOf(column)] as const);
  // An object that gains many fields one by one becomes a hash table, which is slower to fill and to serialize.
  const blank: RawRow = Object.fromEntries(columns.map(([, field]) => [field, null]));
  return rows.map((row) => {
    const record = { ...blank };
    for (const [column, field] of columns) {
      const value = row[column];
      record[field] = value instanceof Date ? value.toISOString() : value;
    }
    return record;
  });
}

export function queriesOf(sequelize: Sequelize): Queries {
  async function all<Row>({ text, values }: Sql): Promise<Row[]> {
    return toRecords(await sequelize.query<RawRow>(text, { bind: values, type: QueryTypes.SELECT })) as Row[];
  }

  return {
    all,
    first: async <Row>(query: Sql) => (await all<Row>(query))[0],
    async one<Row>(query: Sql) {
      const [row] = await all<Row>(query);
      if (!row) throw new Error('The query gave no row.');
      return row;
    },
    async run(query) {
      await all(query);
    },
  };
}
