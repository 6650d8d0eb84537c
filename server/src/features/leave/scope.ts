import { hasRole, type Actor } from '@docketwell/domain';
import { anyOf, sql, type Sql } from '../../db/sql';
import { WITHOUT_APPROVER } from '../users/standing';

// Everything here speaks of the request `r` and its employee `u`.

export const LEAVE_REQUESTS: Sql = sql`leave_requests r JOIN users u ON u.id = r.user_id`;

export function ownLeave(actor: Actor): Sql {
  return anyOf(hasRole(actor, 'employee') && sql`r.user_id = ${actor.id}`);
}

/** A manager keeps what they have decided, but loses any other request when its employee stops reporting to them. */
export function routedToCaller(actor: Actor): Sql {
  return anyOf(
    hasRole(actor, 'manager') &&
      sql`r.manager_id = ${actor.id} AND (r.decided_at IS NOT NULL OR u.manager_id = r.manager_id)`,
  );
}

export function visibleLeave(actor: Actor): Sql {
  return anyOf(ownLeave(actor), routedToCaller(actor));
}

export const STRANDED: Sql = sql`r.status = 'Pending' AND ${WITHOUT_APPROVER}`;
