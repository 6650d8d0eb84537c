import {
  actsAs,
  conflict,
  EMAIL_TAKEN,
  enforce,
  forbidden,
  lastAdminProblem,
  managerProblem,
  refuse,
  type ManagedUser,
  type UserChanges,
  type UserInput,
} from '@docketwell/domain';
import type { Call, Caller } from '../../call';
import { takeTurn } from '../../db/locks';
import type { UserRow } from '../../db/models/accounts';
import { searchTextOf } from '../../db/sql';
import { createOnce } from '../../http/idempotency';
import type { Services } from '../../services';
import { audit, changeOf, type Change } from '../audit/record';
import { resetSignIn } from '../auth/codes';
import { announceNewUsers, followUserChange, mailInvitations } from './consequences';
import { readUser } from './presenter';
import { idsActingAs, lockUser } from './standing';

/**
 * Admins' changes to accounts and benefits, and those that touch many people, take this turn before any row lock.
 * So two of them can neither deadlock nor each count on the other's admin or e-mail.
 */
export async function lockAccounts({ db, caller }: Services & { caller?: Caller }): Promise<void> {
  await takeTurn(db, 'accounts');
  // An admin whose request waited behind their own removal could otherwise undo it.
  if (caller && !actsAs(await db.User.findByPk(caller.id), 'admin')) refuse(forbidden());
}

async function checkReferences(
  { db }: Services,
  userId: string | null,
  { email, managerId }: UserChanges,
): Promise<void> {
  if (email && (await db.User.count({ where: { email } })) > 0) refuse(EMAIL_TAKEN);
  if (managerId) enforce(managerProblem(userId, await db.User.findByPk(managerId)));
}

async function nameOf({ db }: Services, userId: string | null): Promise<string | null> {
  return userId && ((await db.User.findByPk(userId))?.fullName ?? null);
}

export async function insertUser(
  services: Services,
  input: UserInput,
  idempotencyKey: string | null = null,
): Promise<UserRow> {
  await checkReferences(services, null, input);
  const searchText = searchTextOf(input.fullName, input.email);
  const user = await services.db.User.create({ ...input, searchText, createdAt: services.clock(), idempotencyKey });
  const after = { ...input, managerName: await nameOf(services, input.managerId) };
  await audit(services, { entity: 'user', entityId: user.id, subjectId: user.id, action: 'create', after });
  return user;
}

/** Resolves with what really changed, if anything. */
export async function updateUser(services: Services, user: UserRow, changes: UserChanges): Promise<Change | null> {
  const change = changeOf(user, changes);
  if (!change) return null;

  const next = { ...user.get(), ...changes };
  await checkReferences(services, user.id, change.after);
  enforce(lastAdminProblem(user, next, (await idsActingAs(services.db, 'admin')).length));
  if (next.managerId !== user.managerId) {
    change.before.managerName = await nameOf(services, user.managerId);
    change.after.managerName = await nameOf(services, next.managerId);
  }

  await user.update({ ...changes, searchText: searchTextOf(next.fullName, next.email) });
  await audit(services, { entity: 'user', entityId: user.id, subjectId: user.id, action: 'update', ...change });
  return change;
}

export async function inviteUser(call: Call, input: UserInput): Promise<ManagedUser> {
  const id = await createOnce(call, call.db.User, async () => {
    await lockAccounts(call);
    const user = await insertUser(call, input, call.idempotencyKey);
    await mailInvitations(call, [user]);
    await announceNewUsers(call, [user]);
    return user;
  });
  return readUser(call, id);
}

export async function editUser(call: Call, id: string, changes: UserChanges): Promise<ManagedUser> {
  await call.db.transaction(async () => {
    await lockAccounts(call);
    const user = await lockUser(call, id);
    const before = user.toJSON();
    if (await updateUser(call, user, changes)) await followUserChange(call, before, user);
  });
  return readUser(call, id);
}

export async function unlockUser(call: Call, id: string): Promise<ManagedUser> {
  await call.db.transaction(async () => {
    await lockUser(call, id);
    await resetSignIn(call, id);
    await audit(call, { entity: 'user', entityId: id, subjectId: id, action: 'unlock' });
  });
  return readUser(call, id);
}

export async function resendInvitation(call: Call, id: string): Promise<void> {
  const user = await readUser(call, id);
  if (!user.active) refuse(conflict('inactive', 'Reactivate this user before inviting them again.'));
  await mailInvitations(call, [user]);
}
