import type { ImportKind, ImportOptions, ImportProblem, ImportResult } from '@docketwell/domain';
import { CellError, type SheetHabits } from './cells';
import type { SheetValues } from './columns';
import { AmbiguousDateError, dateReader } from './dates';
import { readTable, type Table } from './table';

export interface SheetRow<Kind extends ImportKind> {
  row: number;
  /** A blank cell gives no value, and neither does one that could not be read. */
  values: Partial<SheetValues<Kind>>;
}

export interface Sheet<Kind extends ImportKind> extends Pick<ImportResult, 'ignoredColumns' | 'ambiguousDate'> {
  /** Those that the file has a column for. */
  fields: string[];
  rows: SheetRow<Kind>[];
  problems: ImportProblem[];
}

export interface SheetSource<Kind extends ImportKind> extends Pick<ImportOptions, 'dateOrder'> {
  path: string;
  kind: Kind;
}

const SHIFTED =
  'This row has more cells than there are headings. Put quotation marks around text that holds a separator.';

function ignoredColumnsOf({ header, columns, lines }: Table): string[] {
  const filled = new Set(lines.flatMap(({ cells }) => cells.flatMap((cell, index) => (cell === null ? [] : index))));
  return header.cells.flatMap((heading, index) => {
    if (columns.some((column) => column.index === index)) return [];
    if (heading !== null) return String(heading);
    return filled.has(index) ? `Column ${index + 1} (no heading)` : [];
  });
}

function habitsOf({ columns, lines, semicolons }: Table, dateOrder: ImportOptions['dateOrder']): SheetHabits {
  const dates = columns
    .filter(({ type }) => type.storedAs === 'date')
    .flatMap(({ index }) => lines.flatMap(({ cells }) => cells[index] ?? []));
  return { readDate: dateReader(dates, dateOrder), semicolons };
}

export async function readSheet<Kind extends ImportKind>({
  path,
  kind,
  dateOrder,
}: SheetSource<Kind>): Promise<Sheet<Kind>> {
  const table = await readTable(path, kind);
  const habits = habitsOf(table, dateOrder);
  const sheet: Sheet<Kind> = {
    fields: table.columns.map(({ field }) => field),
    rows: [],
    problems: [],
    ignoredColumns: ignoredColumnsOf(table),
    ambiguousDate: null,
  };

  for (const { row, cells } of table.lines) {
    if (cells.slice(table.header.cells.length).some((cell) => cell !== null)) {
      sheet.problems.push({ row, column: null, message: SHIFTED });
      continue;
    }
    const values: Record<string, unknown> = {};
    for (const { field, index, heading, type } of table.columns) {
      const cell = cells[index] ?? null;
      try {
        if (cell !== null) values[field] = type.read(cell, habits);
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        if (error instanceof AmbiguousDateError) sheet.ambiguousDate ??= String(cell);
        sheet.problems.push({ row, column: heading, message: error.message });
      }
    }
    if (Object.keys(values).length > 0) sheet.rows.push({ row, values: values as SheetRow<Kind>['values'] });
  }
  return sheet;
}
