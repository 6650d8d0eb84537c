import {
  notFound,
  refuse,
  utcOffsetMinutes,
  type ManagedUser,
  type Me,
  type Page,
  type User,
  type UserQuery,
} from '@docketwell/domain';
import { todayFor } from '../../call';
import { allOf, matchesSearch, sql, type Condition, type Sql } from '../../db/sql';
import { readPageByName } from '../../http/paging';
import type { Services } from '../../services';
import { signInLocked } from '../auth/codes';
import { EMPLOYEE_WITHOUT_MANAGER } from './standing';

const USER_COLUMNS = sql`
  u.id, u.email, u.full_name, u.roles, u.manager_id, manager.full_name AS manager_name, u.active, u.created_at`;
const USERS = sql`users u LEFT JOIN users manager ON manager.id = u.manager_id`;

const managedColumns = (services: Services): Sql => sql`${USER_COLUMNS}, ${signInLocked(services)} AS sign_in_locked`;

export async function readMe(services: Services, id: string): Promise<Me> {
  const { timeZone } = services.settings;
  const user = await services.db.one<User>(sql`SELECT ${USER_COLUMNS} FROM ${USERS} WHERE u.id = ${id}`);
  return {
    ...user,
    today: todayFor(services),
    timeZone,
    utcOffsetMinutes: utcOffsetMinutes(services.clock(), timeZone),
  };
}

export async function readUser(services: Services, id: string): Promise<ManagedUser> {
  const user = await services.db.first<ManagedUser>(
    sql`SELECT ${managedColumns(services)} FROM ${USERS} WHERE u.id = ${id}`,
  );
  return user ?? refuse(notFound('user'));
}

export function usersMatching({ q, role, active, withoutManager }: UserQuery): Sql {
  return allOf(
    matchesSearch(sql`u.search_text`, q),
    role && sql`${role} = ANY (u.roles)`,
    active !== undefined && sql`u.active = ${active}`,
    withoutManager && EMPLOYEE_WITHOUT_MANAGER,
  );
}

/** `narrowedBy` speaks of the user `u`. */
export function listUsers(services: Services, query: UserQuery, narrowedBy?: Condition): Promise<Page<ManagedUser>> {
  return readPageByName<ManagedUser>(services.db, query, {
    columns: managedColumns(services),
    from: USERS,
    table: 'u',
    where: allOf(usersMatching(query), narrowedBy),
  });
}
