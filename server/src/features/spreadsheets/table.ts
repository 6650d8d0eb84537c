import { invalid, MAX_IMPORT_ROWS, refuse, TOO_MANY_ROWS, type ImportKind } from '@docketwell/domain';
import { spellingOf, type Cell } from './cells';
import { IDENTIFYING_FIELDS, SHEETS, type Column, type Columns } from './columns';
import { readGrids, type Grid, type Line } from './grids';

export interface PlacedColumn extends Column {
  field: string;
  index: number;
}

/** A grid's lines below its header, and where each known column stands in them. */
export interface Table extends Grid {
  header: Line;
  columns: PlacedColumn[];
}

const LINES_SEARCHED_FOR_HEADER = 30;

const headingOf = (cell: Cell | null | undefined): string => spellingOf(String(cell ?? ''));
const spellingsOf = ({ heading, aliases = [] }: Column): string[] => [heading, ...aliases].map(spellingOf);

function placeColumns(columns: Columns, { cells }: Line): PlacedColumn[] {
  const headings = cells.map(headingOf);
  return Object.entries(columns).flatMap(([field, column]) => {
    const spelling = spellingsOf(column).find((candidate) => headings.includes(candidate));
    return spelling ? [{ ...column, field, index: headings.indexOf(spelling) }] : [];
  });
}

/** The header is the first line with the most known headings, so a title or notes may stand above it. */
function tableIn(grid: Grid, kind: ImportKind): Table | undefined {
  const [best] = grid.lines
    .slice(0, LINES_SEARCHED_FOR_HEADER)
    .map((header) => ({ header, columns: placeColumns(SHEETS[kind], header) }))
    .filter(({ columns }) =>
      IDENTIFYING_FIELDS[kind].some((fields) =>
        fields.every((needed) => columns.some(({ field }) => field === needed)),
      ),
    )
    .sort((a, b) => b.columns.length - a.columns.length);
  if (!best) return undefined;

  const { header, columns } = best;
  const repeatsHeader = ({ cells }: Line): boolean =>
    columns.every(({ index }) => cells[index] === header.cells[index]);
  return { ...grid, ...best, lines: grid.lines.filter((line) => line.row > header.row && !repeatsHeader(line)) };
}

function refuseWithoutHeader(kind: ImportKind): never {
  const columns: Columns = SHEETS[kind];
  const needed = IDENTIFYING_FIELDS[kind]
    .map((fields) => fields.map((field) => `"${columns[field]?.heading}"`).join(' and '))
    .join(' or ');
  return refuse(invalid('file', `This file has no row of headings with ${needed}. Use the headings of the template.`));
}

export async function readTable(path: string, kind: ImportKind): Promise<Table> {
  const known = new Set(Object.values<Column>(SHEETS[kind]).flatMap(spellingsOf));
  const grids = await readGrids(path, (cell) => known.has(headingOf(cell)));
  const tables = grids.flatMap((grid) => tableIn(grid, kind) ?? []);

  const [table = tables[0] ?? refuseWithoutHeader(kind), rival] = tables.filter(({ lines }) => lines.length > 0);
  if (rival) {
    refuse(
      invalid(
        'file',
        `The sheets "${table.name}" and "${rival.name}" both list ${kind}. Save each as a file of its own.`,
      ),
    );
  }
  if (table.lines.length > MAX_IMPORT_ROWS) refuse(TOO_MANY_ROWS);

  const headings = table.header.cells.map(headingOf);
  const doubled = table.columns.find(({ index }) => headings.includes(headings[index] ?? '', index + 1));
  if (doubled) refuse(invalid('file', `Two columns are headed "${doubled.heading}". Remove or rename one of them.`));
  return table;
}
