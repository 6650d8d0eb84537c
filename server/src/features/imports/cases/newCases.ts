import { createHash } from 'node:crypto';
import {
  caseInput,
  foldText,
  parseInput,
  statusOnceAssigned,
  type CalendarDate,
  type CaseInput,
  type CaseStatus,
} from '@docketwell/domain';
import { sql } from '../../../db/sql';
import type { SheetRow } from '../../spreadsheets/readSheet';
import { repeatFinder } from '../repeats';
import { closingProblem } from './closing';
import type { CaseImport } from './context';

export interface NewCase {
  fingerprint: string;
  fields: CaseInput & { status: CaseStatus; openedOn: CalendarDate; closedOn: CalendarDate | null };
  lawyerName: string | null;
  nextDate: CalendarDate | null;
}

/** The same for the same values, whatever the file's format, column order or way of writing dates. It is stored. */
function fingerprintOf({ values: { lawyerEmail, lawyerName, ...values } }: SheetRow<'cases'>): string {
  const content = { ...values, lawyer: lawyerEmail ?? lawyerName };
  return createHash('sha256')
    .update(foldText(JSON.stringify(content, Object.keys(content).sort())))
    .digest('hex');
}

async function planNewCase(
  { call: { today }, report, lawyers, claimCourtRef }: CaseImport,
  { row, values }: SheetRow<'cases'>,
): Promise<Omit<NewCase, 'fingerprint'> | undefined> {
  const { status = 'Open', openedOn = today, closedOn = null, nextDate = null, courtRef } = values;
  const input = await report.attempt(row, () => parseInput(caseInput, values));
  const lawyer = await report.attempt(row, () => lawyers.forNewCase(values));

  if (courtRef) report.reject(row, 'courtRef', claimCourtRef(courtRef, row));
  if (status === 'Assigned' && !values.lawyerEmail && !values.lawyerName) {
    report.reject(row, 'status', { message: 'An Assigned case needs a lawyer.' });
  }
  if (openedOn > today) report.reject(row, 'openedOn', { message: 'The opening date cannot be in the future.' });
  report.reject(row, 'closedOn', closingProblem({ status, openedOn, closedOn }, today));
  if (!input || !report.isSound(row)) return undefined;

  const assignment = lawyer ? { lawyerId: lawyer.id, status: statusOnceAssigned(status) } : { status };
  return { fields: { ...input, ...assignment, openedOn, closedOn }, lawyerName: lawyer?.fullName ?? null, nextDate };
}

/** A row without a case number is a new case, unless an equal row was imported before. */
export async function planNewCases(context: CaseImport): Promise<NewCase[]> {
  const { call, report } = context;
  const earlier = await call.db.all<{ fingerprint: string }>(sql`SELECT fingerprint FROM imported_case_rows`);
  const imported = new Set(earlier.map(({ fingerprint }) => fingerprint));
  const repeatOf = repeatFinder('values. Remove one row, or add something that tells the two cases apart');

  const added: NewCase[] = [];
  for await (const line of report.rows()) {
    if (line.values.number) continue;
    const fingerprint = fingerprintOf(line);
    report.reject(line.row, 'title', repeatOf(fingerprint, line.row));
    const planned = !imported.has(fingerprint) && (await planNewCase(context, line));
    if (!planned) continue;
    added.push({ ...planned, fingerprint });
    report.created(line.row, planned.fields.title);
  }
  return added;
}
