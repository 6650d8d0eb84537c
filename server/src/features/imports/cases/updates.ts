import {
  caseChanges,
  closedProblem,
  parseInput,
  statusMoveProblem,
  statusOnceAssigned,
  type CalendarDate,
  type Case,
  type CaseChanges,
  type CaseInput,
  type CaseStatus,
} from '@docketwell/domain';
import { sql } from '../../../db/sql';
import { visibleCases } from '../../cases/scope';
import type { SheetRow } from '../../spreadsheets/readSheet';
import { differences, isEmpty } from '../differences';
import { repeatFinder } from '../repeats';
import { closingProblem } from './closing';
import type { CaseImport } from './context';
import { lawyerFieldOf } from './lawyers';

interface StoredCase extends CaseInput, Pick<Case, 'id' | 'number' | 'status' | 'openedOn' | 'version'> {
  closedOn: CalendarDate | null;
  /** Done ones too, so that importing a file again reopens nothing. */
  keyDates: CalendarDate[];
}

export interface CaseUpdate {
  stored: StoredCase;
  edit?: CaseChanges;
  lawyerId?: string;
  nextDate?: CalendarDate;
  status?: CaseStatus;
  closedOn?: CalendarDate;
}

const NO_SUCH_CASE = {
  message:
    'No case has this number. For a new case leave it blank, and put a number of your own under "Court reference".',
};
const FIXED_OPENING = { message: 'The opening date cannot be changed once the case exists.' };

async function lockNumberedCases({ call, report }: CaseImport): Promise<Map<string, StoredCase>> {
  const numbers = report.sheet.rows.flatMap(({ values }) => values.number?.toUpperCase() ?? []);
  const cases = await call.db.all<StoredCase>(sql`
    SELECT c.id, c.number, c.title, c.court_ref, c.type, c.opposing_party, c.description, c.status, c.lawyer_id,
      c.opened_on, c.closed_on, c.first_hearing_date, c.version,
      ARRAY(SELECT to_char(k.date, 'YYYY-MM-DD') FROM key_dates k WHERE k.case_id = c.id) AS key_dates
    FROM cases c WHERE c.number = ANY (${numbers}) AND ${visibleCases(call.caller)} ORDER BY c.id FOR NO KEY UPDATE`);
  return new Map(cases.map((stored) => [stored.number, stored]));
}

async function planUpdate(
  context: CaseImport,
  stored: StoredCase,
  { row, values }: SheetRow<'cases'>,
): Promise<CaseUpdate> {
  const { call, report, lawyers, claimCourtRef } = context;
  const { number, lawyerEmail, lawyerName, status, nextDate, openedOn, closedOn, ...fields } = differences(
    stored,
    values,
  );
  const lawyer = await report.attempt(row, () => lawyers.replacing(stored.lawyerId, values));

  const update: Omit<CaseUpdate, 'stored'> = {};
  if (lawyer) update.lawyerId = lawyer.id;
  if (!isEmpty(fields)) {
    update.edit = await report.attempt(row, () => parseInput(caseChanges, { ...fields, version: stored.version }));
  }
  if (nextDate && nextDate !== fields.firstHearingDate && !stored.keyDates.includes(nextDate)) {
    update.nextDate = nextDate;
  }

  // "Open" beside a lawyer means Assigned, so a row that gave an Open case its lawyer can be imported again.
  const withLawyer = (given: CaseStatus): CaseStatus => (lawyer || stored.lawyerId ? statusOnceAssigned(given) : given);
  if (status && withLawyer(status) !== withLawyer(stored.status)) {
    update.status = status;
    report.reject(row, 'status', statusMoveProblem(withLawyer(stored.status), status));
  } else if (!isEmpty(update)) {
    report.reject(row, 'number', closedProblem(stored));
  }

  if (fields.courtRef) report.reject(row, 'courtRef', claimCourtRef(fields.courtRef, row, stored.number));
  if (openedOn) report.reject(row, 'openedOn', FIXED_OPENING);
  const closing = { status: status ?? stored.status, openedOn: stored.openedOn, closedOn: values.closedOn };
  report.reject(row, 'closedOn', closingProblem(closing, call.today));
  if (closedOn && !update.status) report.reject(row, 'closedOn', closedProblem(stored));
  if (closedOn) update.closedOn = closedOn;

  const changed = { ...fields, ...update, ...(lawyer && { [lawyerFieldOf(values)]: lawyer }) };
  report.updated(row, `${stored.number} ${stored.title}`, changed);
  return { ...update, stored };
}

export async function planUpdates(context: CaseImport): Promise<CaseUpdate[]> {
  const { report } = context;
  const byNumber = await lockNumberedCases(context);
  const repeatOf = repeatFinder('case number');

  const updates: CaseUpdate[] = [];
  for await (const line of report.rows()) {
    const number = line.values.number?.toUpperCase();
    if (!number) continue;
    const stored = byNumber.get(number);
    report.reject(line.row, 'number', stored ? repeatOf(number, line.row) : NO_SUCH_CASE);
    if (stored) updates.push(await planUpdate(context, stored, line));
  }
  return updates;
}
