import { randomUUID } from 'node:crypto';
import {
  benefitChangeProblem,
  benefitInput,
  earlierCostProblem,
  enforce,
  parseInput,
  yearOf,
  type BenefitInput,
} from '@docketwell/domain';
import type { Call } from '../../../call';
import { readBenefitsInUse, readEarlierCosts, type BenefitInUse } from '../../benefits/usage';
import { benefitFieldsOf, saveBenefits, type BenefitChange } from '../../benefits/writes';
import type { SheetRow } from '../../spreadsheets/readSheet';
import { batchesOf } from '../batches';
import { differences, isEmpty } from '../differences';
import type { ImportReport } from '../report';
import type { PlannedAccount } from './accounts';
import type { StoredPeople } from './stored';

interface PlannedBenefit extends Omit<BenefitChange, 'userId'> {
  changed: Partial<BenefitInput>;
}

type BenefitsByRow = Map<number, PlannedBenefit>;

function planBenefit({ values }: SheetRow<'people'>, before: BenefitInUse | undefined): PlannedBenefit | undefined {
  // A currency filled down the whole column gives nobody a benefit.
  if (!before && values.insuranceLimit === undefined && values.sickDaysAllowed === undefined) return undefined;

  const held = before && benefitFieldsOf(before);
  const after = parseInput(benefitInput, { ...held, ...values });
  const changed = differences(held ?? {}, after);
  if (isEmpty(changed)) return undefined;
  if (before) enforce(benefitChangeProblem(before, after));
  return { id: before?.id ?? randomUUID(), before, after, changed };
}

export async function planBenefits(
  call: Call,
  report: ImportReport<'people'>,
  stored: StoredPeople,
): Promise<BenefitsByRow> {
  const userIds = report.sheet.rows.flatMap(({ values }) => stored(values.email)?.id ?? []);
  const benefits = await readBenefitsInUse(call.db, userIds, yearOf(call.today));
  const byUser = new Map<string | undefined, BenefitInUse>(benefits.map((benefit) => [benefit.userId, benefit]));

  const planned: BenefitsByRow = new Map();
  for await (const line of report.rows()) {
    const benefit = await report.attempt(line.row, () => planBenefit(line, byUser.get(stored(line.values.email)?.id)));
    if (benefit) planned.set(line.row, benefit);
  }
  return planned;
}

export async function savePlannedBenefits(
  call: Call,
  report: ImportReport<'people'>,
  accounts: PlannedAccount[],
  planned: BenefitsByRow,
): Promise<void> {
  const changes = accounts.flatMap(({ row, after: { id: userId } }) => {
    const benefit = planned.get(row);
    return benefit ? { ...benefit, row, userId } : [];
  });

  for (const batch of batchesOf(changes)) {
    await saveBenefits(call, yearOf(call.today), batch);
    const costs = await readEarlierCosts(
      call.db,
      batch.flatMap(({ id, before }) => (before ? [] : id)),
    );
    for (const cost of costs) {
      const change = batch.find(({ userId }) => userId === cost.userId);
      if (change) report.reject(change.row, 'currency', earlierCostProblem(cost));
    }
  }
}
