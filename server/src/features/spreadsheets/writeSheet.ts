import type { ExportKind, SheetFormat } from '@docketwell/domain';
import Papa from 'papaparse';
import writeWorkbook, { type Cell as WorkbookCell } from 'write-excel-file/node';
import { SHEETS, type Column, type SheetValues } from './columns';
import { guardFormula } from './cellText';

export type SheetRecord<Kind extends ExportKind> = {
  [Field in keyof SheetValues<Kind>]?: SheetValues<Kind>[Field] | null;
};

export interface SheetContent {
  kind: ExportKind;
  purpose: NonNullable<Column['onlyIn']>;
  format: SheetFormat;
  records: readonly Record<string, unknown>[];
}

// Without it, Excel reads the file in the computer's own code page.
const BYTE_ORDER_MARK = '\ufeff';
const COLUMN_WIDTHS = { text: 28, number: 16, date: 14 };

function csvOf(columns: Column[], rows: string[][]): Buffer {
  const lines = [columns.map(({ heading }) => heading), ...rows.map((row) => row.map(guardFormula))];
  return Buffer.from(`${BYTE_ORDER_MARK}${Papa.unparse(lines, { quotes: (text: string) => /[;\t]/.test(text) })}\r\n`);
}

function workbookCell({ type }: Column, text = ''): WorkbookCell {
  if (!text) return null;
  if (type.storedAs === 'text') return { type: String, value: text, format: '@' };
  if (type.storedAs === 'date') return { type: Date, value: new Date(text), format: 'yyyy-mm-dd' };
  // The format shows as many decimals as the text has.
  return { type: Number, value: Number(text), format: text.replace(/^\d+|\d/g, '0') };
}

function workbookOf(name: string, columns: Column[], rows: string[][]): Promise<Buffer> {
  return writeWorkbook(
    [
      columns.map(({ heading }): WorkbookCell => ({ value: heading, fontWeight: 'bold' })),
      ...rows.map((row) => columns.map((column, index) => workbookCell(column, row[index]))),
    ],
    { sheet: name, stickyRowsCount: 1, columns: columns.map(({ type }) => ({ width: COLUMN_WIDTHS[type.storedAs] })) },
  ).toBuffer();
}

export async function writeSheet({ kind, purpose, format, records }: SheetContent): Promise<Uint8Array> {
  const written = Object.entries<Column>(SHEETS[kind]).filter(([, { onlyIn = purpose }]) => onlyIn === purpose);
  const columns = written.map(([, column]) => column);
  const rows = records.map((record) =>
    written.map(([field, { type }]) => ((record[field] ?? null) === null ? '' : type.write(record[field]))),
  );
  return format === 'csv' ? csvOf(columns, rows) : await workbookOf(kind, columns, rows);
}
