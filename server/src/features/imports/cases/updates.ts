import {
  caseChanges,
  parseInput,
  statusMoveProblem,
  statusOnceAssigned,
  type CalendarDate,
  type Case,
  type CaseChanges,
  type CaseInput,
  type CaseStatus,
} from '@docketwell/domain';
import type { Call } from '../../../call';
import { sql } from '../../../db/sql';
import { visibleCases } from '../../cases/scope';
import { editCase, moveCase } from '../../cases/service';
import type { SheetRow } from '../../spreadsheets/readSheet';
import { differences, isEmpty } from '../differences';
import { repeatFinder } from '../repeats';
import type { CaseImport } from './context';
import { lawyerFieldOf } from './lawyers';
import { setNextDate } from './nextDates';

interface StoredCase extends CaseInput, Pick<Case, 'id' | 'number' | 'status' | 'openedOn' | 'version'> {
  closedOn: CalendarDate | null;
  /** Done ones too, so that importing a file again reopens nothing. */
  keyDates: CalendarDate[];
}

interface CaseUpdate {
  edit?: CaseChanges;
  nextDate?: CalendarDate;
  status?: CaseStatus;
}

const NO_SUCH_CASE = {
  message:
    'No case has this number. For a new case leave it blank, and put a number of your own under "Court reference".',
};
const FIXED_DATE = { message: 'This date cannot be changed once the case exists.' };

async function lockNumberedCases({ call, report }: CaseImport): Promise<Map<string, StoredCase>> {
  const numbers = report.sheet.rows.flatMap(({ values }) => values.number?.toUpperCase() ?? []);
  const cases = await call.db.all<StoredCase>(sql`
    SELECT c.id, c.number, c.title, c.court_ref, c.type, c.opposing_party, c.description, c.status, c.lawyer_id,
      c.opened_on, c.closed_on, c.first_hearing_date, c.version,
      ARRAY(SELECT to_char(k.date, 'YYYY-MM-DD') FROM key_dates k WHERE k.case_id = c.id) AS key_dates
    FROM cases c WHERE c.number = ANY (${numbers}) AND ${visibleCases(call.caller)} ORDER BY c.id FOR NO KEY UPDATE`);
  return new Map(cases.map((stored) => [stored.number, stored]));
}

/** A Closed case is read-only, so reopening comes before the other changes and closing after them. */
async function saveUpdate(
  call: Call,
  { id, status: was }: StoredCase,
  { edit, nextDate, status }: CaseUpdate,
): Promise<void> {
  if (status && was === 'Closed') await moveCase(call, id, status);
  if (edit) await editCase(call, id, edit);
  // An import flags nothing New.
  if (edit?.lawyerId) await call.db.Case.update({ lawyerSeenAt: call.clock() }, { where: { id } });
  if (nextDate) await setNextDate(call, id, nextDate);
  if (status && was !== 'Closed') await moveCase(call, id, status);
}

async function updateCase(context: CaseImport, stored: StoredCase, { row, values }: SheetRow<'cases'>): Promise<void> {
  const { call, report, lawyers, claimCourtRef } = context;
  const { number, lawyerEmail, lawyerName, status, nextDate, openedOn, closedOn, ...fields } = differences(
    stored,
    values,
  );
  if (openedOn) report.reject(row, 'openedOn', FIXED_DATE);
  if (closedOn) report.reject(row, 'closedOn', FIXED_DATE);
  if (fields.courtRef) report.reject(row, 'courtRef', claimCourtRef(fields.courtRef, row, stored.number));

  const update: CaseUpdate = {};
  const lawyer = await report.attempt(row, () => lawyers.replacing(stored.lawyerId, values));
  if (lawyer || !isEmpty(fields)) {
    const edit = { ...fields, lawyerId: lawyer?.id, version: stored.version };
    update.edit = await report.attempt(row, () => parseInput(caseChanges, edit));
  }
  if (nextDate && nextDate !== fields.firstHearingDate && !stored.keyDates.includes(nextDate))
    update.nextDate = nextDate;

  // "Open" beside a lawyer means Assigned, so a row that gave an Open case its lawyer can be imported again.
  const withLawyer = (given: CaseStatus): CaseStatus => (lawyer || stored.lawyerId ? statusOnceAssigned(given) : given);
  if (status && withLawyer(status) !== withLawyer(stored.status)) {
    update.status = status;
    report.reject(row, 'status', statusMoveProblem(withLawyer(stored.status), status));
  }

  if (report.isSound(row)) await report.attempt(row, () => saveUpdate(call, stored, update));
  const changed = { ...fields, ...update, ...(lawyer && { [lawyerFieldOf(values)]: lawyer }) };
  report.updated(row, `${stored.number} ${stored.title}`, changed);
}

/** Rows with a case number go through the same services as the case screens. */
export async function updateCases(context: CaseImport): Promise<void> {
  const { report } = context;
  const byNumber = await lockNumberedCases(context);
  const repeatOf = repeatFinder('case number');

  for await (const line of report.rows()) {
    const number = line.values.number?.toUpperCase();
    if (!number) continue;
    const stored = byNumber.get(number);
    report.reject(line.row, 'number', stored ? repeatOf(number, line.row) : NO_SUCH_CASE);
    if (stored) await updateCase(context, stored, line);
  }
}
