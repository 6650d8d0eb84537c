const LEGAL = ['officer', 'lawyer', 'otherLawyer', 'formerLawyer'];
const APPROVERS = ['manager', 'otherManager', 'formerManager'];
const STAFF = ['employee', 'colleague', ...APPROVERS];

/** Those who hold a role for the route. Anybody else who is signed in gets 403. */
const roleHolders = (...holders) => ({
  holders,
  allowed: holders,
  /** To the other holders, the record does not exist. */
  only: (...allowed) => ({ holders, allowed }),
  /** This person sees the record but may not change it, and so gets 403. */
  barring: (reader) => roleHolders(...holders.filter((name) => name !== reader)),
});

export const SIGNED_IN = roleHolders(...LEGAL, ...STAFF, 'admin');
export const PUBLIC = { ...SIGNED_IN, isPublic: true };
export const OFFICERS = roleHolders('officer');
export const LEGAL_ROLES = roleHolders(...LEGAL);
export const CASE_TEAM = LEGAL_ROLES.only('officer', 'lawyer');
export const ADMINS = roleHolders('admin');
export const EMPLOYEES = roleHolders(...STAFF);
export const EMPLOYEES_AND_ADMINS = roleHolders(...STAFF, 'admin');
export const MANAGERS = roleHolders(...APPROVERS);

/** `name` is one of the company's people, or null for a caller who is not signed in. */
export function expectedAnswer({ isPublic, holders, allowed }, name) {
  if (isPublic || allowed.includes(name)) return 'ok';
  if (!name) return 401;
  return holders.includes(name) ? 404 : 403;
}
