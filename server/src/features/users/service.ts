import { randomUUID } from 'node:crypto';
import {
  changeOf,
  conflict,
  EMAIL_TAKEN,
  enforce,
  lastAdminProblem,
  managerProblem,
  refuse,
  type ManagedUser,
  type UserChanges,
  type UserInput,
} from '@docketwell/domain';
import type { Call } from '../../call';
import { createOnce } from '../../http/idempotency';
import type { Services } from '../../services';
import { audit } from '../audit/record';
import { resetSignIn } from '../auth/codes';
import { announceNewUsers, followUserChanges, mailInvitations } from './consequences';
import { lockAccounts, lockUser } from './locks';
import { readUser } from './presenter';
import { idsActingAs } from './standing';
import { formFieldsOf, insertAccounts, updateAccounts, type Account, type AccountChange } from './writes';

async function checkReferences(
  { db }: Services,
  userId: string | null,
  { email, managerId }: UserChanges,
): Promise<void> {
  if (email && (await db.User.count({ where: { email } })) > 0) refuse(EMAIL_TAKEN);
  if (managerId) enforce(managerProblem(userId, await db.User.findByPk(managerId)));
}

export async function insertUser(
  services: Services,
  input: UserInput,
  idempotencyKey: string | null = null,
): Promise<Account> {
  await checkReferences(services, null, input);
  const account = { ...input, id: randomUUID() };
  await insertAccounts(services, [account], idempotencyKey);
  return account;
}

/** Resolves with null when nothing really changes. */
export async function updateUser(
  services: Services,
  user: Account,
  changes: UserChanges,
): Promise<AccountChange | null> {
  const change = changeOf(user, changes);
  if (!change) return null;

  const before = { ...formFieldsOf(user), id: user.id };
  const after = { ...before, ...changes };
  await checkReferences(services, user.id, change.after);
  enforce(lastAdminProblem(before, after, (await idsActingAs(services.db, 'admin')).length));
  await updateAccounts(services, [{ before, after }]);
  return { before, after };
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
    const change = await updateUser(call, await lockUser(call, id), changes);
    if (change) await followUserChanges(call, [change]);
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
