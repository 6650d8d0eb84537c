import { forbidden, hasRole, notFound, refuse, type Role } from '@docketwell/domain';
import type { Call } from '../../call';
import type { Input } from '../../http/route';

/** The `:kind` in the path, provided that the caller holds the role for it. */
export function permittedKind<Kind extends string>({ caller }: Call, { req }: Input, roles: Record<Kind, Role>): Kind {
  const kind = (Object.keys(roles) as Kind[]).find((known) => known === req.params.kind) ?? refuse(notFound('list'));
  return hasRole(caller, roles[kind]) ? kind : refuse(forbidden());
}
