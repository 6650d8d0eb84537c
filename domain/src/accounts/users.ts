import { z } from 'zod';
import {
  conflict,
  emailField,
  flagField,
  idField,
  invalid,
  orBlank,
  pageQuery,
  requiredText,
  searchField,
  type Instant,
  type Problem,
} from '../common';
import { orDefault } from '../common/fields';
import { completeRoles, hasRole, ROLES, type Role } from './roles';

export interface User {
  id: string;
  email: string;
  fullName: string;
  roles: Role[];
  managerId: string | null;
  managerName: string | null;
  active: boolean;
  createdAt: Instant;
}

/** A user as admins see them. */
export interface ManagedUser extends User {
  /** Locked by wrong codes, or paused by unused ones. */
  signInLocked: boolean;
}

const roleField = z.enum(ROLES, 'Choose a role from the list.');

const userFields = {
  email: emailField,
  fullName: requiredText(120, 'Enter the full name.'),
  roles: z
    .array(roleField, 'Choose at least one role.')
    .min(1, 'Choose at least one role.')
    .max(20, 'Name each role once.')
    .transform(completeRoles),
  managerId: orBlank(idField('Choose a manager from the list.')),
  active: z.boolean('Use true or false.'),
};

export const userInput = z.object({
  ...userFields,
  managerId: userFields.managerId.default(null),
  active: orDefault(userFields.active, true),
});
export type UserInput = z.output<typeof userInput>;

export const userChanges = z.object(userFields).partial();
export type UserChanges = z.output<typeof userChanges>;

export const userQuery = pageQuery.extend({
  q: searchField.optional(),
  role: roleField.optional(),
  active: flagField.optional(),
  /** Active employees whom no active manager approves. */
  withoutManager: flagField.optional(),
});
export type UserQuery = z.output<typeof userQuery>;

type Standing = Pick<User, 'active' | 'roles'>;

export function actsAs(person: Standing | null | undefined, role: Role): boolean {
  return !!person?.active && hasRole(person, role);
}

export const EMAIL_TAKEN = conflict('email_taken', 'Somebody already has this e-mail address.', 'email');

export function managerProblem(userId: string | null, manager: (Standing & { id: string }) | null): Problem | null {
  if (manager?.id === userId) return invalid('managerId', 'Nobody can be their own manager.');
  return actsAs(manager, 'manager') ? null : invalid('managerId', 'Choose an active user who has the manager role.');
}

export function lastAdminProblem(before: Standing, after: Standing, activeAdmins: number): Problem | null {
  const stepsDown = actsAs(before, 'admin') && !actsAs(after, 'admin');
  return stepsDown && activeAdmins <= 1
    ? conflict('last_admin', 'This is the last active admin. Make somebody else an admin first.')
    : null;
}
