import {
  CASE_STATUS_LABELS,
  CASE_TYPE_LABELS,
  PROVIDER_TYPE_LABELS,
  ROLE_LABELS,
  type ExportKind,
  type ImportKind,
} from '@docketwell/domain';
import { amount, choice, date, listOf, paragraphs, text, weekdays, wholeNumber, yesOrNo, type CellType } from './cells';

export interface Column<Value = unknown> {
  heading: string;
  type: CellType<Value>;
  /** Other headings that people give this column. The first one that a file has is read. */
  aliases?: string[];
  /** Every column is read from a file, but some are written to just one kind of file. */
  onlyIn?: 'template' | 'export';
}

export type Columns = Record<string, Column>;

const employee = {
  fullName: { heading: 'Full name', type: text, aliases: ['Name', 'Employee name'] },
  email: { heading: 'E-mail', type: text, aliases: ['E-mail address', 'Work e-mail'] },
} satisfies Columns;

const benefit = {
  insuranceLimit: { heading: 'Insurance limit', type: amount },
  currency: { heading: 'Currency', type: text },
  sickDaysAllowed: { heading: 'Sick days', type: wholeNumber, aliases: ['Sick days allowed'] },
} satisfies Columns;

const active = { heading: 'Active', type: yesOrNo } satisfies Column;

/** A column's key is the form's name for the field, so a form's complaint finds its column. */
export const SHEETS = {
  people: {
    ...employee,
    roles: { heading: 'Roles', type: listOf(choice(ROLE_LABELS, { administrator: 'admin' })), aliases: ['Role'] },
    managerEmail: { heading: 'Manager e-mail', type: text, aliases: ["Manager's e-mail", 'Manager'] },
    ...benefit,
    active,
  },

  providers: {
    name: { heading: 'Name', type: text, aliases: ['Provider', 'Provider name'] },
    type: { heading: 'Type', type: choice(PROVIDER_TYPE_LABELS, { lab: 'laboratory' }), aliases: ['Provider type'] },
    city: { heading: 'City', type: text },
    slotMinutes: { heading: 'Slot minutes', type: wholeNumber },
    openHours: { heading: 'Open hours', type: text, aliases: ['Opening hours'] },
    openWeekdays: { heading: 'Open days', type: weekdays, aliases: ['Opening days', 'Open weekdays'] },
    active,
  },

  cases: {
    number: { heading: 'Case number', type: text, aliases: ['Case no.', 'Number'], onlyIn: 'export' },
    title: { heading: 'Title', type: text, aliases: ['Case title'] },
    courtRef: { heading: 'Court reference', type: text, aliases: ['Court ref.', 'Reference'] },
    type: { heading: 'Type', type: choice(CASE_TYPE_LABELS, { labor: 'labour' }), aliases: ['Case type'] },
    opposingParty: { heading: 'Opposing party', type: text },
    status: { heading: 'Status', type: choice(CASE_STATUS_LABELS) },
    // Officers may know lawyers' names but not read their addresses.
    lawyerEmail: { heading: 'Lawyer e-mail', type: text, aliases: ["Lawyer's e-mail"], onlyIn: 'template' },
    lawyerName: { heading: 'Lawyer', type: text, aliases: ['Lawyer name'], onlyIn: 'export' },
    openedOn: { heading: 'Opened', type: date, aliases: ['Opened on', 'Opening date', 'Date opened'] },
    firstHearingDate: { heading: 'First hearing', type: date, aliases: ['First hearing date'] },
    nextDate: { heading: 'Next date', type: date, aliases: ['Next action date'] },
    closedOn: { heading: 'Closed on', type: date, aliases: ['Closing date', 'Date closed'] },
    description: { heading: 'Description', type: paragraphs },
  },

  bookings: {
    providerName: { heading: 'Provider', type: text },
    date: { heading: 'Date', type: date },
    time: { heading: 'Time', type: text },
    fullName: employee.fullName,
  },

  leave: {
    ...employee,
    startDate: { heading: 'From', type: date },
    endDate: { heading: 'To', type: date },
    workingDays: { heading: 'Working days', type: wholeNumber },
    status: { heading: 'Status', type: text },
  },

  insurance: {
    ...employee,
    year: { heading: 'Year', type: wholeNumber },
    currency: benefit.currency,
    limit: { heading: 'Limit', type: amount },
    used: { heading: 'Used', type: amount },
    remaining: { heading: 'Remaining', type: amount },
  },
} satisfies Record<ExportKind, Columns>;

type Sheets = typeof SHEETS;

export type SheetValues<Kind extends ExportKind> = {
  [Field in keyof Sheets[Kind]]: Sheets[Kind][Field] extends Column<infer Value> ? Value : never;
};

/** A file needs every column of one of these sets, since they tell which record a row is. */
export const IDENTIFYING_FIELDS: { [Kind in ImportKind]: (keyof Sheets[Kind])[][] } = {
  people: [['email']],
  providers: [['name', 'city']],
  cases: [['title'], ['number']],
};
