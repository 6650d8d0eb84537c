import { refuse, SIGNED_OUT } from '@docketwell/domain';
import type { Caller } from '../call';
import { sql } from '../db/sql';
import type { Services } from '../services';
import { readAccessToken } from './tokens';

/** The token only names the session. Roles and the active flag are read afresh, so a change bites at once. */
export async function authenticate(services: Services, token: unknown): Promise<Caller> {
  const claims = (typeof token === 'string' && readAccessToken(services, token)) || refuse(SIGNED_OUT);
  const caller = await services.db.first<Caller>(sql`
    SELECT u.id, u.roles, u.created_at, s.id AS session_id
    FROM sessions s JOIN users u ON u.id = s.user_id
    WHERE s.id = ${claims.sid} AND u.active`);
  return caller ?? refuse(SIGNED_OUT);
}
