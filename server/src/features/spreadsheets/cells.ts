import { EVERY_WEEKDAY, foldText, WEEKDAY_LABELS, type CalendarDate, type Money } from '@docketwell/domain';
import { onOneLine } from './cellText';
import { damageIn } from './damage';

export type Cell = string | number | boolean | Date;

/** Why one cell cannot be read, in words fit to show. */
export class CellError extends Error {}

/** What a cell alone does not tell. */
export interface SheetHabits {
  readDate(cell: Cell): CalendarDate;
  /** Spreadsheets separate by semicolons in the countries where a point groups thousands. */
  semicolons: boolean;
}

/** How one kind of value travels to a cell and back. The forms' schemas validate what it reads. */
export interface CellType<Value> {
  storedAs: 'text' | 'number' | 'date';
  read(cell: Cell, habits: SheetHabits): Value;
  write(value: Value): string;
}

/** The form in which headings and choices are compared: "In progress", "IN_PROGRESS" and "InProgress" are one. */
export function spellingOf(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}]/gu, '');
}

function textOf(cell: Cell): string {
  if (cell instanceof Date) {
    throw new CellError('The spreadsheet turned this into a date. Format the column as Text and type it again.');
  }
  if (typeof cell !== 'number') return String(cell);
  // A spreadsheet keeps 15 digits. Further decimals are the noise of its arithmetic, and a longer number has lost its end.
  return cell < 1e15 ? String(Number(cell.toPrecision(15))) : cell.toExponential();
}

function numeralOf(cell: Cell): string {
  const written = textOf(cell);
  const damage = damageIn(written);
  if (damage) throw new CellError(damage);
  return written;
}

/** People break a name or a title only to fit it into its column. */
export const text: CellType<string> = { storedAs: 'text', read: (cell) => onOneLine(textOf(cell)), write: String };

export const paragraphs: CellType<string> = { storedAs: 'text', read: textOf, write: String };

export const wholeNumber: CellType<number | string> = {
  storedAs: 'number',
  read: (cell) => numeralOf(cell).replace(/[.,]00?$/, ''),
  write: String,
};

export const amount: CellType<Money> = {
  storedAs: 'number',
  read(cell, { semicolons }) {
    const written = numeralOf(cell);
    if (semicolons && /^[1-9]\d{0,2}\.\d{3}$/.test(written)) {
      throw new CellError(`${written} can be read two ways. Write ${written.replace('.', '')} or ${written}0.`);
    }
    return written;
  },
  write: String,
};

export const date: CellType<CalendarDate> = {
  storedAs: 'date',
  read: (cell, habits) => habits.readDate(cell),
  write: String,
};

const EITHER = new Intl.ListFormat('en-GB', { type: 'disjunction' });

export function choice<Value extends string>(
  labels: Record<Value, string>,
  synonyms: Record<string, NoInfer<Value>> = {},
): CellType<Value> {
  const values = Object.keys(labels) as Value[];
  const spellings = new Map([
    ...values.map((value) => [spellingOf(labels[value]), value] as const),
    ...Object.entries(synonyms),
  ]);
  const message = `Use ${EITHER.format(Object.values(labels))}.`;
  return {
    storedAs: 'text',
    read(cell) {
      const value = spellings.get(spellingOf(textOf(cell)));
      if (!value) throw new CellError(message);
      return value;
    },
    write: (value) => labels[value],
  };
}

const answer = choice(
  { yes: 'Yes', no: 'No' },
  { y: 'yes', true: 'yes', 1: 'yes', active: 'yes', n: 'no', false: 'no', 0: 'no', inactive: 'no', deactivated: 'no' },
);

export const yesOrNo: CellType<boolean> = {
  storedAs: 'text',
  read: (cell, habits) => answer.read(cell, habits) === 'yes',
  write: (value) => answer.write(value ? 'yes' : 'no'),
};

function partsOf(cell: Cell): string[] {
  return textOf(cell)
    .split(/[,;/|+&\n،]|\band\b/i)
    .filter((part) => part.trim());
}

export function listOf<Value>(item: CellType<Value>): CellType<Value[]> {
  return {
    storedAs: 'text',
    read: (cell, habits) => partsOf(cell).map((part) => item.read(part, habits)),
    write: (values) => values.map((value) => item.write(value)).join(', '),
  };
}

const WEEKDAY_NAMES = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

function weekdayNamed(written: string): number {
  const start = spellingOf(written);
  const day = WEEKDAY_NAMES.findIndex((name) => start.length > 1 && name.startsWith(start)) + 1;
  if (!day) throw new CellError('Name the days, such as Mon-Fri or Sun, Tue, Thu.');
  return day;
}

/** A range may run over the end of the week, as Sun-Thu does. "Mon-Wed-Fri" is three days. */
function weekdaysIn(written: string): number[] {
  const days = written.split(/[-–—]|\bto\b/i).map(weekdayNamed);
  const [first, last] = days;
  if (!first || !last || days.length > 2) return days;
  const sinceFirst = (day: number): number => (day - first + 7) % 7;
  return EVERY_WEEKDAY.filter((day) => sinceFirst(day) <= sinceFirst(last));
}

export const weekdays: CellType<number[]> = {
  storedAs: 'text',
  read: (cell) =>
    /^(daily|every day|all)$/i.test(textOf(cell)) ? [...EVERY_WEEKDAY] : partsOf(cell).flatMap(weekdaysIn),
  write: (days) => days.map((day) => WEEKDAY_LABELS[day]).join(', '),
};
