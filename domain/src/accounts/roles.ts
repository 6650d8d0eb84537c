export const ROLES = ['legal_officer', 'lawyer', 'employee', 'manager', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const LEGAL_ROLES: readonly Role[] = ['legal_officer', 'lawyer'];

export const ROLE_LABELS: Record<Role, string> = {
  legal_officer: 'Legal officer',
  lawyer: 'Lawyer',
  employee: 'Employee',
  manager: 'Manager',
  admin: 'Admin',
};

/** Whoever a rule is asked about. */
export interface Actor {
  id: string;
  roles: readonly Role[];
}

export function hasRole(person: Pick<Actor, 'roles'>, ...anyOf: readonly Role[]): boolean {
  return anyOf.some((role) => person.roles.includes(role));
}

/** Each role once, in the usual order. A manager is also an employee. */
export function completeRoles(roles: readonly Role[]): Role[] {
  return ROLES.filter((role) => roles.includes(role) || (role === 'employee' && roles.includes('manager')));
}
