import { DAY_MS, HOUR_MS, refuse, SIGNED_OUT, type SignedIn } from '@docketwell/domain';
import { Op } from 'sequelize';
import type { Runtime } from '../../call';
import { FOR_WRITING } from '../../db/locks';
import type { SessionRow } from '../../db/models/accounts';
import { keyedHash, sameSecret, signAccessToken } from '../../http/tokens';
import type { Services } from '../../services';
import { readMe } from '../users/presenter';

export type Client = SessionRow['client'];

export const IDLE_LIMIT_MS: Record<Client, number> = { phone: 30 * DAY_MS, browser: 12 * HOUR_MS };

type TokenPlace = Pick<SessionRow, 'id' | 'generation'>;

/** Derived rather than stored, so that a token presented again can be given the same successor. */
function refreshTokenFor(services: Services, { id, generation }: TokenPlace): string {
  const place = `${id}.${generation}`;
  return `${place}.${keyedHash(services, 'refresh', place)}`;
}

function readRefreshToken(services: Services, token: string): TokenPlace | null {
  const [id = '', generation] = token.split('.');
  const place = { id, generation: Number(generation) };
  return sameSecret(token, refreshTokenFor(services, place)) ? place : null;
}

const idleDeadline = ({ clock }: Services, client: Client): Date => new Date(clock().getTime() + IDLE_LIMIT_MS[client]);

async function tokensFor(services: Services, session: SessionRow): Promise<SignedIn> {
  const user = await readMe(services, session.userId);
  if (!user.active) refuse(SIGNED_OUT);
  return {
    accessToken: signAccessToken(services, { sub: user.id, sid: session.id, roles: user.roles }),
    refreshToken: refreshTokenFor(services, session),
    user,
  };
}

export async function startSession(services: Services, userId: string, client: Client): Promise<SignedIn> {
  return tokensFor(
    services,
    await services.db.Session.create({ userId, client, expiresAt: idleDeadline(services, client) }),
  );
}

async function dropSession({ db, live }: Runtime, id: string): Promise<void> {
  await db.Session.destroy({ where: { id } });
  live.disconnect(id);
}

export async function refreshSession(runtime: Runtime, token: string): Promise<SignedIn> {
  const { db, clock } = runtime;
  const { id, generation } = readRefreshToken(runtime, token) ?? refuse(SIGNED_OUT);

  const renewed = await db.transaction(async () => {
    const session = await db.Session.findByPk(id, FOR_WRITING);
    if (!session) return null;
    // One generation behind is a lost reply. Further behind, the successor was used, so this token is a copy.
    const copied = generation < session.generation - 1;
    if (copied || session.expiresAt <= clock()) {
      await dropSession(runtime, id);
      return null;
    }
    return session.update({ generation: generation + 1, expiresAt: idleDeadline(runtime, session.client) });
  });
  return tokensFor(runtime, renewed ?? refuse(SIGNED_OUT));
}

export async function endSession(runtime: Runtime, token: string): Promise<void> {
  const place = readRefreshToken(runtime, token);
  if (place) await dropSession(runtime, place.id);
}

export async function endSessionsOf({ db, live }: Runtime, userIds: string[]): Promise<void> {
  await db.Session.destroy({ where: { userId: userIds } });
  for (const userId of userIds) live.disconnect(userId);
}

export async function dropExpiredSessions({ db, clock }: Services): Promise<void> {
  await db.Session.destroy({ where: { expiresAt: { [Op.lt]: clock() } } });
}
