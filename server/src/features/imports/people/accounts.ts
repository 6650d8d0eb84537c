import { randomUUID } from 'node:crypto';
import {
  actsAs,
  lastAdminProblem,
  managerProblem,
  parseInput,
  userInput,
  type ImportOptions,
} from '@docketwell/domain';
import type { Call } from '../../../call';
import { announceNewUsers, followUserChanges, mailInvitations } from '../../users/consequences';
import { idsActingAs } from '../../users/standing';
import { insertAccounts, updateAccounts, type Account } from '../../users/writes';
import { batchesOf } from '../batches';
import { differences, isEmpty } from '../differences';
import { repeatFinder } from '../repeats';
import type { ImportReport } from '../report';
import type { StoredPeople } from './stored';

type Report = ImportReport<'people'>;

export interface PlannedAccount {
  row: number;
  before?: Account;
  after: Account;
}

const NO_SUCH_MANAGER = { message: 'Nobody has this e-mail address, in this file or among the users.' };

export function changedFieldsOf(before: Account, after: Account): object {
  const { managerId, ...fields } = differences(before, after);
  return managerId ? { ...fields, managerEmail: managerId } : fields;
}

async function planOwnFields(report: Report, stored: StoredPeople): Promise<Map<number, PlannedAccount>> {
  const planned = new Map<number, PlannedAccount>();
  const repeatOf = repeatFinder('e-mail address');

  for await (const { row, values } of report.rows()) {
    if (values.email) report.reject(row, 'email', repeatOf(values.email.toLowerCase(), row));
    const before = stored(values.email);
    const wanted = before ? { ...before, ...differences(before, values) } : values;
    const input = await report.attempt(row, () => parseInput(userInput, wanted));
    if (input) planned.set(row, { row, before, after: { ...input, id: before?.id ?? randomUUID() } });
  }
  return planned;
}

/** A manager is judged as the whole file leaves them, so the order of the rows does not matter. */
async function planManagers(report: Report, stored: StoredPeople, planned: Map<number, PlannedAccount>): Promise<void> {
  const rowOf = new Map(report.sheet.rows.map(({ row, values }) => [values.email?.toLowerCase(), row]));

  for await (const { row, values } of report.rows()) {
    if (!values.managerEmail) continue;
    const managersRow = rowOf.get(values.managerEmail.toLowerCase());
    const manager = managersRow ? planned.get(managersRow)?.after : stored(values.managerEmail);
    // A fault in the manager's own row is reported there, and not again for each of their reports.
    if (!manager && !managersRow) report.reject(row, 'managerEmail', NO_SUCH_MANAGER);

    const person = planned.get(row)?.after;
    if (!person || !manager || manager.id === person.managerId) continue;
    report.reject(row, 'managerEmail', managerProblem(person.id, manager));
    person.managerId = manager.id;
  }
}

async function keepAnAdmin({ db }: Call, report: Report, accounts: PlannedAccount[]): Promise<void> {
  const staying = new Set(await idsActingAs(db, 'admin'));
  for (const { after } of accounts) {
    if (actsAs(after, 'admin')) staying.add(after.id);
    else staying.delete(after.id);
  }
  for (const { row, before, after } of accounts) {
    if (before)
      report.reject(row, after.active ? 'roles' : 'active', lastAdminProblem(before, after, staying.size + 1));
  }
}

export async function planAccounts(call: Call, report: Report, stored: StoredPeople): Promise<PlannedAccount[]> {
  const planned = await planOwnFields(report, stored);
  await planManagers(report, stored, planned);
  const accounts = [...planned.values()];
  await keepAnAdmin(call, report, accounts);
  return accounts;
}

export async function savePlannedAccounts(
  call: Call,
  accounts: PlannedAccount[],
  options: ImportOptions,
): Promise<void> {
  const added = accounts.flatMap(({ before, after }) => (before ? [] : after));
  if (added.length > 0) {
    // Managers go in first and together, since anybody may refer to them, and they to each other.
    const managers = added.filter((account) => actsAs(account, 'manager'));
    const others = added.filter((account) => !actsAs(account, 'manager'));
    for (const batch of [managers, ...batchesOf(others)]) await insertAccounts(call, batch);
    await announceNewUsers(call, added);
  }
  if (options.sendInvitations) for (const batch of batchesOf(added)) await mailInvitations(call, batch);

  const changes = accounts.flatMap(({ before, after }) =>
    before && !isEmpty(differences(before, after)) ? { before, after } : [],
  );
  for (const batch of batchesOf(changes)) await updateAccounts(call, batch);
  if (changes.length > 0) await followUserChanges(call, changes);
}
