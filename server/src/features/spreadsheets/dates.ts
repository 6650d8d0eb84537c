import { calendarDateField, foldText, type CalendarDate, type ImportOptions } from '@docketwell/domain';
import { CellError, type Cell } from './cells';

type DateOrder = NonNullable<ImportOptions['dateOrder']>;

/** What a cell means if days come first, and if months do. Most ways of writing a date give the same for both. */
type Readings = Partial<Record<DateOrder, CalendarDate>>;

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');
const ORDER_WORDS: Record<DateOrder, string> = { dmy: 'day', mdy: 'month' };
const LONGEST_DATE = 60;

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /;
const TIME_OF_DAY = /(t|,? )\d\d?:\d\d(:\d\d(\.\d+)?)? ?([ap]m|z|utc|[+-]\d\d:?\d\d)?$/;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const DAY_COUNT = /^\d{5}([.,]\d+)?$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
// With dashes, a short year could stand at either end: 25-11-23.
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)(?:[/.] ?|-(?=\d{4}))(\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(?<day>\d\d?)(?:st|nd|rd|th)?[-/. ]*(?<name>[a-z]{3,})[-/., ]*(?<year>\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^(?<name>[a-z]{3,})[-/. ]*(?<day>\d\d?)(?:st|nd|rd|th)?[-/, ]+(?<year>\d{4}|\d\d)$/;

function dateOf(year = '', month = '', day = ''): CalendarDate | undefined {
  const fullYear = year.padStart(4, year < '70' ? '20' : '19');
  return calendarDateField.safeParse(`${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data;
}

function certainDate(written: string): CalendarDate | undefined {
  const numbers = YEAR_FIRST.exec(written) ?? COMPACT.exec(written);
  if (numbers) return dateOf(numbers[1], numbers[2], numbers[3]);
  const { year, name, day } = (DAY_THEN_NAME.exec(written) ?? NAME_THEN_DAY.exec(written))?.groups ?? {};
  return name && dateOf(year, String(MONTH_NAMES.findIndex((month) => month.startsWith(name)) + 1), day);
}

function readingsOf(cell: Cell): Readings {
  // The workbook reader gives a date cell as that day in UTC.
  const whole = String(cell instanceof Date ? cell.toJSON() : cell).slice(0, LONGEST_DATE);
  const written = foldText(whole).replace(WEEKDAY, '').replace(TIME_OF_DAY, '');

  const [, first, second, year] = YEAR_LAST.exec(written) ?? [];
  if (year) return { dmy: dateOf(year, second, first), mdy: dateOf(year, first, second) };
  const certain = certainDate(written);
  return { dmy: certain, mdy: certain };
}

/** One 23/11/2025 settles how the file's 03/02/2026 is meant, unless another date says the opposite. */
function orderShownBy(cells: readonly Cell[]): DateOrder | undefined {
  const readings = [...new Set(cells)].map(readingsOf);
  const dayFirst = readings.some(({ dmy, mdy }) => dmy && !mdy);
  const monthFirst = readings.some(({ dmy, mdy }) => mdy && !dmy);
  if (dayFirst === monthFirst) return undefined;
  return dayFirst ? 'dmy' : 'mdy';
}

export class AmbiguousDateError extends CellError {}

/** `cells` are all the dates of one file. */
export function dateReader(cells: readonly Cell[], chosen?: DateOrder): (cell: Cell) => CalendarDate {
  const order = chosen ?? orderShownBy(cells);

  return (cell) => {
    const readings = readingsOf(cell);
    const { dmy, mdy } = readings;
    if (!order && dmy && mdy && dmy !== mdy) {
      throw new AmbiguousDateError(
        `${String(cell)} can be read two ways. Choose whether the day or the month comes first.`,
      );
    }
    const reading = order ? readings[order] : (dmy ?? mdy);
    if (reading) return reading;
    if (DAY_COUNT.test(String(cell))) {
      throw new CellError(`${String(cell)} is a number. Format the column as Date and save the file again.`);
    }
    throw new CellError(
      order && (dmy ?? mdy)
        ? `${String(cell)} is not a date when the ${ORDER_WORDS[order]} comes first.`
        : 'Enter a date that exists, such as 2027-03-04 or 4 March 2027.',
    );
  };
}
