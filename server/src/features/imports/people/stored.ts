import { emailField } from '@docketwell/domain';
import type { Call } from '../../../call';
import { sql } from '../../../db/sql';
import type { Sheet } from '../../spreadsheets/readSheet';
import type { Account } from '../../users/writes';

/** Finds an account by an address as a cell has it. */
export type StoredPeople = (email: string | undefined) => Account | undefined;

/** Everybody whom the sheet names, as a person or as a manager. Their bookings and leave wait for the import. */
export async function lockPeopleIn({ db }: Call, { rows }: Sheet<'people'>): Promise<StoredPeople> {
  const written = new Set(rows.flatMap(({ values }) => [values.email, values.managerEmail]));
  const emails = [...written].flatMap((email) => emailField.safeParse(email).data ?? []);
  const accounts = await db.all<Account>(sql`
    SELECT id, email, full_name, roles, manager_id, active FROM users WHERE email = ANY (${emails}) FOR NO KEY UPDATE`);
  const byEmail = new Map(accounts.map((account) => [account.email, account]));
  return (email = '') => byEmail.get(email.toLowerCase());
}
