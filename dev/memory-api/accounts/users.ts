import {
  actsAs,
  changeOf,
  EMAIL_TAKEN,
  enforce,
  hasRole,
  lastAdminProblem,
  LEGAL_ROLES,
  managerProblem,
  parseInput,
  refuse,
  userChanges,
  userInput,
  type ManagedUser,
  type UserChanges,
  type UserInput,
  type UserQuery,
} from '@docketwell/domain';
import type { Api } from '../../../src/types/api';
import { notify } from '../agenda/notices';
import { audit } from '../audit';
import { createOnce, type Call, type Moment, type Routes } from '../call';
import { ascending, byId, matchesSearch, pageOf, where } from '../lists';
import { cancelUpcoming } from '../medical/appointments';
import { changeLeave } from '../medical/leave';
import { approverOf, nameOf, userOf } from '../scopes';
import { insert, type UserRow } from '../tables';
import { endSessions, voidCodes } from './signIn';

function readUser(call: Call, id: string): ManagedUser {
  const user = userOf(call, id);
  // Only the server counts guesses, so nobody is ever locked here.
  return { ...user, managerName: nameOf(call, user.managerId), signInLocked: false };
}

export function listUsers(call: Call, { q, role, active, withoutManager }: UserQuery): ManagedUser[] {
  return ascending(where(call.users, { active }), ({ fullName }) => fullName)
    .filter((user) => matchesSearch(q, user.fullName, user.email) && (!role || hasRole(user, role)))
    .filter((user) => !withoutManager || (actsAs(user, 'employee') && !approverOf(call, user.id)))
    .map(({ id }) => readUser(call, id));
}

function checkReferences({ users }: Moment, userId: string | null, { email, managerId }: UserChanges): void {
  if (users.some((user) => user.email === email)) refuse(EMAIL_TAKEN);
  if (managerId) enforce(managerProblem(userId, byId(users, managerId)));
}

export function insertUser(moment: Moment, input: UserInput): UserRow {
  checkReferences(moment, null, input);
  return insert(moment.users, { ...input, createdAt: moment.now });
}

function announceLegalRoles(call: Call, before: UserRow | null, user: UserRow): void {
  const officers = call.users.filter((other) => hasRole(other, 'legal_officer') && (before ?? other !== user));
  for (const detail of LEGAL_ROLES.filter((role) => actsAs(user, role) && !actsAs(before, role))) {
    for (const { id } of officers) notify(call, id, { kind: 'legal_role_granted', targetId: user.id, detail });
  }
}

function inviteUser(call: Call, input: UserInput): UserRow {
  const user = insertUser(call, input);
  audit(call, { entity: 'user', entityId: user.id, subjectId: user.id, action: 'create', after: input });
  announceLegalRoles(call, null, user);
  return user;
}

function followChange(call: Call, before: UserRow, user: UserRow): void {
  const { id: userId, managerId } = user;
  const pending = where(call.leave, { userId, status: 'Pending' });
  if (!user.active || user.email !== before.email) {
    endSessions(call, userId);
    voidCodes(call, before.email);
  }
  if (user.email !== before.email) notify(call, userId, { kind: 'email_changed' });
  if (managerId !== before.managerId) notify(call, userId, { kind: 'manager_changed', targetId: managerId });
  if (!user.active) cancelUpcoming(call, { userId });
  for (const request of pending) {
    if (!user.active) changeLeave(call, request, 'cancel', { status: 'Cancelled' });
    else if (managerId && managerId !== before.managerId) changeLeave(call, request, 'assign', { managerId });
  }
  announceLegalRoles(call, before, user);
}

function editUser(call: Call, user: UserRow, changes: UserChanges): void {
  const change = changeOf(user, changes);
  if (!change) return;
  checkReferences(call, user.id, change.after);
  enforce(lastAdminProblem(user, { ...user, ...changes }, listUsers(call, { role: 'admin', active: true }).length));

  if ('managerId' in change.after) {
    change.before.managerName = nameOf(call, user.managerId);
    change.after.managerName = nameOf(call, changes.managerId ?? null);
  }
  audit(call, { entity: 'user', entityId: user.id, subjectId: user.id, action: 'update', ...change });
  followChange(call, { ...user }, Object.assign(user, changes));
}

export const userCalls = ({ read, write }: Routes): Api['users'] => ({
  list: read(['admin'], (call, query) => pageOf(listUsers(call, query), query)),
  get: read(['admin'], readUser),
  invite: write(['admin'], (call, input, key) => {
    const id = createOnce(call, key, () => inviteUser(call, parseInput(userInput, input)));
    return readUser(call, id);
  }),
  update: write(['admin'], (call, id, changes) => {
    editUser(call, userOf(call, id), parseInput(userChanges, changes));
    return readUser(call, id);
  }),
  unlock: write(['admin'], (call, id) => {
    voidCodes(call, userOf(call, id).email);
    audit(call, { entity: 'user', entityId: id, subjectId: id, action: 'unlock' });
    return readUser(call, id);
  }),
  // Codes are the only mail that is kept, so all that is left to do is to find the user.
  resendInvitation: read(['admin'], (call, id) => void userOf(call, id)),
});
