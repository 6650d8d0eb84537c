import { setImmediate } from 'node:timers/promises';
import {
  ProblemError,
  type ImportChange,
  type ImportKind,
  type ImportProblem,
  type ImportResult,
  type Problem,
} from '@docketwell/domain';
import { SHEETS, type Columns, type SheetValues } from '../spreadsheets/columns';
import { damageIn } from '../spreadsheets/damage';
import type { Sheet, SheetRow } from '../spreadsheets/readSheet';

const MOST_LISTED = 200;
const ROWS_BETWEEN_PAUSES = 200;

function firstByRow<Item extends { row: number }>(items: Item[]): Item[] {
  return items.sort((a, b) => a.row - b.row).slice(0, MOST_LISTED);
}

/** Hands out a sheet's rows, and collects what becomes of each. */
export class ImportReport<Kind extends ImportKind> {
  private readonly columns: Columns;
  private readonly problems = new Map<number, ImportProblem[]>();
  private readonly valuesByRow: Map<number, object>;
  private readonly changes: ImportChange[] = [];

  constructor(
    kind: Kind,
    readonly sheet: Sheet<Kind>,
  ) {
    this.columns = SHEETS[kind];
    this.valuesByRow = new Map(sheet.rows.map(({ row, values }) => [row, values]));
    for (const problem of sheet.problems) this.add(problem);
  }

  get hasProblems(): boolean {
    return this.problems.size > 0;
  }

  /** Pauses now and then, so that other requests are answered while a long file is checked. */
  async *rows(): AsyncIterable<SheetRow<Kind>> {
    for (const [index, row] of this.sheet.rows.entries()) {
      if (index % ROWS_BETWEEN_PAUSES === 0) await setImmediate();
      yield row;
    }
  }

  isSound(row: number): boolean {
    return !this.problems.has(row);
  }

  reject(row: number, field: keyof SheetValues<Kind> & string, problem: Pick<Problem, 'message'> | null): void {
    if (problem) this.addForField(row, field, problem.message);
  }

  /** A form's refusal becomes the row's problems, and gives no result. */
  async attempt<Result>(row: number, work: () => Result | Promise<Result>): Promise<Result | undefined> {
    try {
      return await work();
    } catch (error) {
      if (!(error instanceof ProblemError)) throw error;
      const { fields = {}, message } = error.problem;
      for (const [field, complaint] of Object.entries(fields)) this.addForField(row, field, complaint);
      if (Object.keys(fields).length === 0) this.add({ row, column: null, message });
      return undefined;
    }
  }

  created(row: number, name: string): void {
    this.rejectDamaged(row, this.columns);
    this.changes.push({ row, action: 'create', name, columns: [] });
  }

  /** With no changed field, the row counts as unchanged. */
  updated(row: number, name: string, changed: object): void {
    this.rejectDamaged(row, changed);
    const columns = Object.entries(this.columns).flatMap(([field, { heading }]) => (field in changed ? heading : []));
    if (columns.length > 0) this.changes.push({ row, action: 'update', name, columns });
  }

  result(): ImportResult {
    const { rows, ignoredColumns, ambiguousDate } = this.sheet;
    const problems = [...this.problems.values()].flat();
    const changes = this.changes.filter(({ row }) => this.isSound(row));
    const created = changes.filter(({ action }) => action === 'create').length;
    return {
      created,
      updated: changes.length - created,
      unchanged: rows.filter(({ row }) => this.isSound(row)).length - changes.length,
      problems: firstByRow(problems),
      problemCount: problems.length,
      changes: firstByRow(changes),
      ignoredColumns: ignoredColumns.slice(0, MOST_LISTED),
      ambiguousDate,
    };
  }

  /** Only of text that is about to be saved, so that any text that a record already holds can be imported again. */
  private rejectDamaged(row: number, saved: object): void {
    for (const [field, value] of Object.entries(this.valuesByRow.get(row) ?? {})) {
      const damage = field in saved && typeof value === 'string' && damageIn(value);
      if (damage) this.addForField(row, field, damage);
    }
  }

  private addForField(row: number, field: string, message: string): void {
    const column = this.columns[field]?.heading ?? null;
    const missing = column && !this.sheet.fields.includes(field);
    this.add({ row, column, message: missing ? `${message} The file has no "${column}" column.` : message });
  }

  /** A cell's first problem is its cause. An unreadable one would otherwise be reported as missing too. */
  private add(problem: ImportProblem): void {
    const known = this.problems.get(problem.row) ?? [];
    if (!known.some(({ column }) => column === problem.column)) this.problems.set(problem.row, [...known, problem]);
  }
}
