import { changeOf, type User, type UserInput } from '@docketwell/domain';
import { searchTextOf, sql, type Sql } from '../../db/sql';
import type { Services } from '../../services';
import { audit, type AuditDraft } from '../audit/record';

export type Account = Pick<User, 'id'> & UserInput;

export interface AccountChange {
  before: Account;
  after: Account;
}

// The form saves one account through these, and an import thousands. The caller has checked the rules.

export function formFieldsOf({ email, fullName, roles, managerId, active }: Account): UserInput {
  return { email, fullName, roles, managerId, active };
}

function asRows(accounts: readonly Account[]): Sql {
  const rows = accounts.map((account) => ({ ...account, searchText: searchTextOf(account.fullName, account.email) }));
  return sql`json_to_recordset(${JSON.stringify(rows)})
    AS a (id uuid, email text, "fullName" text, roles text[], "managerId" uuid, active boolean, "searchText" text)`;
}

async function managerNames({ db }: Services, accounts: readonly Account[]): Promise<(of: Account) => string | null> {
  const ids = [...new Set(accounts.flatMap(({ managerId }) => managerId ?? []))];
  const managers = await db.all<Account>(sql`SELECT id, full_name FROM users WHERE id = ANY (${ids})`);
  const names = new Map<string | null, string>(managers.map(({ id, fullName }) => [id, fullName]));
  return ({ managerId }) => names.get(managerId) ?? null;
}

export async function insertAccounts(
  services: Services,
  accounts: readonly Account[],
  idempotencyKey: string | null = null,
): Promise<void> {
  // One statement, so that an account may name a manager who comes later in it.
  await services.db.run(sql`
    INSERT INTO users (id, email, full_name, roles, manager_id, active, search_text, created_at, idempotency_key)
    SELECT a.*, ${services.clock()}::timestamptz, ${idempotencyKey} FROM ${asRows(accounts)}`);

  const managerName = await managerNames(services, accounts);
  const entries = accounts.map((account): AuditDraft => {
    const after = { ...formFieldsOf(account), managerName: managerName(account) };
    return { entity: 'user', entityId: account.id, subjectId: account.id, action: 'create', after };
  });
  await audit(services, entries);
}

export async function updateAccounts(services: Services, changes: readonly AccountChange[]): Promise<void> {
  await services.db.run(sql`
    UPDATE users u
    SET email = a.email, full_name = a."fullName", roles = a.roles, manager_id = a."managerId", active = a.active,
      search_text = a."searchText"
    FROM ${asRows(changes.map(({ after }) => after))} WHERE u.id = a.id`);

  const managerName = await managerNames(
    services,
    changes.flatMap(({ before, after }) => [before, after]),
  );
  const entries = changes.map(({ before, after }): AuditDraft => {
    const change = changeOf(before, formFieldsOf(after));
    if (change && after.managerId !== before.managerId) {
      change.before.managerName = managerName(before);
      change.after.managerName = managerName(after);
    }
    return { entity: 'user', entityId: after.id, subjectId: after.id, action: 'update', ...change };
  });
  await audit(services, entries);
}
