import { readFile } from 'node:fs/promises';
import {
  invalid,
  MAX_IMPORT_ROWS,
  MAX_UNPACKED_BYTES,
  ProblemError,
  refuse,
  TOO_MANY_ROWS,
  UNREADABLE_SHEET,
  WORKBOOK_TOO_LARGE,
} from '@docketwell/domain';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import yauzl from 'yauzl';
import type { Cell } from './cells';
import { tidyText, unguardFormula } from './cellText';

export interface Line {
  /** As the spreadsheet numbers it. */
  row: number;
  cells: (Cell | null)[];
}

/** The lines that hold anything, of a CSV file or of one sheet in a workbook. */
export interface Grid {
  name: string;
  lines: Line[];
  semicolons: boolean;
}

const DELIMITERS = [',', ';', '\t', '|'];
const ROOM_FOR_HEADINGS = 32 * 1024;
// Reading stops at these. The exact limit is applied once the headings, which may repeat on each page, are told apart.
const MOST_LINES = 2 * MAX_IMPORT_ROWS;
const LAST_ROW_OF_A_SPREADSHEET = 2 ** 20 + 1;

function addLine(lines: Line[], row: number, written: (Cell | null)[]): void {
  const cells = written.map((cell) => (typeof cell === 'string' ? tidyText(cell) || null : cell));
  if (cells.some((cell) => cell !== null)) lines.push({ row, cells });
}

/** The headings tell the delimiter. Counting commas would be misled by decimal commas and by a title. */
function delimiterOf(text: string, isHeading: (cell: string) => boolean): string {
  const lines = text.slice(0, ROOM_FOR_HEADINGS).split('\n');
  const headingCounts = DELIMITERS.map((delimiter) =>
    lines.reduce((most, line) => Math.max(most, line.split(delimiter).filter(isHeading).length), 0),
  );
  return DELIMITERS[headingCounts.indexOf(Math.max(...headingCounts))] ?? ',';
}

function csvGrid(bytes: Buffer, isHeading: (cell: string) => boolean): Grid {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) refuse(UNREADABLE_SHEET);

  const delimiter = delimiterOf(text, isHeading);
  const lines: Line[] = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      row += 1;
      if (lines.length > MOST_LINES || row > LAST_ROW_OF_A_SPREADSHEET) refuse(TOO_MANY_ROWS);
      if (errors.length > 0) {
        refuse(
          invalid('file', `Row ${row} has a quotation mark (") out of place. Remove it, or save the file as XLSX.`),
        );
      }
      addLine(lines, row, data.map(unguardFormula));
    },
  });
  return { name: '', lines, semicolons: delimiter === ';' };
}

async function workbookGrids(bytes: Buffer): Promise<Grid[]> {
  let unpackedBytes = 0;
  for await (const entry of (await yauzl.fromBufferPromise(bytes)).eachEntry()) unpackedBytes += entry.uncompressedSize;
  if (unpackedBytes > MAX_UNPACKED_BYTES) refuse(WORKBOOK_TOO_LARGE);

  return (await readWorkbook(bytes)).map(({ sheet, data }) => {
    const lines: Line[] = [];
    data.forEach((cells, index) => addLine(lines, index + 1, cells));
    return { name: sheet, lines, semicolons: false };
  });
}

const ZIP_SIGNATURE = 'PK\x03\x04';

/** The bytes decide the format, since phones and browsers name and label these files in many ways. */
export async function readGrids(path: string, isHeading: (cell: string) => boolean): Promise<Grid[]> {
  const bytes = await readFile(path);
  try {
    return bytes.toString('latin1', 0, 4) === ZIP_SIGNATURE ? await workbookGrids(bytes) : [csvGrid(bytes, isHeading)];
  } catch (cause) {
    throw cause instanceof ProblemError ? cause : new ProblemError(UNREADABLE_SHEET, { cause });
  }
}
