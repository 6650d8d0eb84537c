import type { Role } from '@docketwell/domain';
import type { Call } from '../../call';
import type { Queries } from '../../db/queries';
import { raw, sql, type Sql } from '../../db/sql';

/** The user under this alias is active and holds the role. The role is written out so that partial indexes match. */
export function actingAs(alias: string, role: Role): Sql {
  return raw(`(${alias}.active AND ${alias}.roles @> '{${role}}')`);
}

const FROM_APPROVER = sql`FROM users approver WHERE approver.id = u.manager_id AND ${actingAs('approver', 'manager')}`;

/** The name of the active manager who approves the leave of user `u`, or null. */
export const APPROVER_NAME: Sql = sql`(SELECT approver.full_name ${FROM_APPROVER})`;

export const WITHOUT_APPROVER: Sql = sql`NOT EXISTS (SELECT ${FROM_APPROVER})`;

export const EMPLOYEE_WITHOUT_MANAGER: Sql = sql`${actingAs('u', 'employee')} AND ${WITHOUT_APPROVER}`;

/** `where` speaks of the user `u`. */
export async function idsOfUsers(db: Queries, where: Sql): Promise<string[]> {
  const users = await db.all<{ id: string }>(sql`SELECT u.id FROM users u WHERE ${where}`);
  return users.map(({ id }) => id);
}

export function idsActingAs(db: Queries, role: Role): Promise<string[]> {
  return idsOfUsers(db, actingAs('u', role));
}

/** Tells these people, and the admins, to read their medical screens again. */
export async function hintMedicalChange({ db, live }: Call, userIds: readonly string[]): Promise<void> {
  live.hint([...userIds, ...(await idsActingAs(db, 'admin'))], { topic: 'medical' });
}
