import { randomUUID } from 'node:crypto';
import { yearOf } from '@docketwell/domain';
import type { CreationAttributes } from 'sequelize';
import type { Call } from '../../../call';
import type { CaseRow, KeyDateRow } from '../../../db/models/legal';
import { sql } from '../../../db/sql';
import { audit } from '../../audit/record';
import { takeCaseNumbers } from '../../cases/numbers';
import { caseSearchText } from '../../cases/service';
import { addToSearch, caseEntry } from '../../search/entries';
import { idsActingAs } from '../../users/standing';
import { batchesOf } from '../batches';
import type { NewCase } from './newCases';
import { IMPORTED_DATE } from './nextDates';

type NumberedCase = NewCase & { id: string; number: string };

async function withNumbers({ db }: Call, cases: NewCase[]): Promise<NumberedCase[]> {
  const openingYear = ({ fields }: NewCase): number => yearOf(fields.openedOn);
  const numbered: NumberedCase[][] = [];
  for (const year of [...new Set(cases.map(openingYear))].sort()) {
    const ofYear = cases.filter((newCase) => openingYear(newCase) === year);
    const numbers = await takeCaseNumbers(db, year, ofYear.length);
    numbered.push(ofYear.map((newCase, index) => ({ ...newCase, id: randomUUID(), number: String(numbers[index]) })));
  }
  return numbered.flat();
}

/** Soonest first. A first hearing that lies in the past has been held, whereas a past next date is overdue. */
function startingKeyDates(
  { clock, today }: Call,
  { id, fields, nextDate }: NumberedCase,
): CreationAttributes<KeyDateRow>[] {
  const { firstHearingDate: hearing, status } = fields;
  const common = { caseId: id, shelved: status === 'Closed' };
  const dates: CreationAttributes<KeyDateRow>[] = [];
  if (hearing) {
    const doneAt = hearing < today && hearing !== nextDate ? clock() : null;
    dates.push({ ...common, source: 'first_hearing', procedureKind: 'hearing', date: hearing, doneAt });
  }
  if (nextDate && nextDate !== hearing) dates.push({ ...common, ...IMPORTED_DATE, date: nextDate });
  return dates.sort((a, b) => a.date.localeCompare(b.date));
}

function caseRowOf(call: Call, newCase: NumberedCase): CreationAttributes<CaseRow> {
  const { id, number, fields } = newCase;
  const due = startingKeyDates(call, newCase).find(({ shelved, doneAt }) => !shelved && !doneAt);
  const now = call.clock();
  return {
    ...fields,
    id,
    number,
    // The lawyer already knows a case that arrives this way, so it is not New to them.
    lawyerSeenAt: fields.lawyerId ? now : null,
    dueDate: due?.date,
    dueKind: due?.procedureKind,
    searchText: caseSearchText({ ...fields, number }),
    createdBy: call.caller.id,
    createdAt: now,
    updatedAt: now,
  };
}

async function insertBatch(call: Call, cases: NumberedCase[]): Promise<void> {
  const { db } = call;
  const rows = cases.map((newCase) => caseRowOf(call, newCase));
  const keyDates = cases.flatMap((newCase) => startingKeyDates(call, newCase));
  const entries = cases.map(({ id, number, fields }) => caseEntry({ ...fields, id, number }));
  const fingerprints = cases.map(({ fingerprint }) => fingerprint);

  await db.Case.bulkCreate(rows, { returning: false });
  await db.KeyDate.bulkCreate(keyDates, { returning: false });
  await addToSearch(db, entries);
  await db.run(sql`INSERT INTO imported_case_rows SELECT unnest(${fingerprints}::text[])`);
  await audit(
    call,
    cases.map(({ id, number, fields, lawyerName, nextDate }) => ({
      entity: 'case',
      entityId: id,
      caseId: id,
      action: 'create',
      after: { number, ...fields, lawyerName, nextActionDate: nextDate },
    })),
  );
}

export async function insertCases(call: Call, cases: NewCase[]): Promise<void> {
  for (const batch of batchesOf(await withNumbers(call, cases))) await insertBatch(call, batch);
  const lawyerIds = new Set(cases.map(({ fields }) => fields.lawyerId));
  call.live.hint([...lawyerIds, ...(await idsActingAs(call.db, 'legal_officer'))], { topic: 'legal' });
}
