import type { ImportOptions } from '@docketwell/domain';
import type { Call } from '../../../call';
import { lockAccounts } from '../../users/locks';
import type { ImportReport } from '../report';
import { changedFieldsOf, planAccounts, savePlannedAccounts } from './accounts';
import { planBenefits, savePlannedBenefits } from './benefits';
import { lockPeopleIn } from './stored';

export async function importPeople(call: Call, report: ImportReport<'people'>, options: ImportOptions): Promise<void> {
  await lockAccounts(call);
  const stored = await lockPeopleIn(call, report.sheet);
  const accounts = await planAccounts(call, report, stored);
  const benefits = await planBenefits(call, report, stored);

  for (const { row, before, after } of accounts) {
    if (before)
      report.updated(row, after.fullName, { ...changedFieldsOf(before, after), ...benefits.get(row)?.changed });
    else report.created(row, after.fullName);
  }
  if (report.hasProblems) return;

  await savePlannedAccounts(call, accounts, options);
  await savePlannedBenefits(call, report, accounts, benefits);
}
