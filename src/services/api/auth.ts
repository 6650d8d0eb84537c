import { refuse, SIGNED_OUT, type AccessClaims, type SignedIn } from '@docketwell/domain';
import { jwtDecode } from 'jwt-decode';
import type { Api, SessionUser } from '../../types/api';
import type { Device } from '../../types/device';
import { isPassing, problemOf } from '../../utils/problems';
import type { Send } from './connection';

const EXPIRY_MARGIN_MS = 30_000;

/** Runs the request with a live access token, and once more with a new one if the server refuses that. */
export type WithToken = <Result>(request: (accessToken: string) => Promise<Result>) => Promise<Result>;

type Held = Partial<SignedIn & { user: SessionUser }>;

export function createAuth(
  send: Send,
  { tokens, tabs }: Pick<Device, 'tokens' | 'tabs'>,
): { auth: Api['auth']; withToken: WithToken } {
  const listeners = new Set<(user: SessionUser | null) => void>();
  let held: Held | null = null;
  let refreshing: Promise<void> | null = null;

  async function adopt(answer: SignedIn): Promise<void> {
    const { roles, iat } = jwtDecode<AccessClaims & { iat: number }>(answer.accessToken);
    const signedIn = { ...answer, user: { ...answer.user, roles, clockSkewMs: iat * 1000 - Date.now() } };
    held = signedIn;
    await tokens.save(signedIn);
    if (held === signedIn) listeners.forEach((listener) => listener(signedIn.user));
  }

  async function exchangeRefreshToken(): Promise<void> {
    const asked = held ?? refuse(SIGNED_OUT);
    try {
      const answer = await send<SignedIn>({
        method: 'post',
        url: '/auth/refresh',
        data: { refreshToken: asked.refreshToken },
      });
      // A sign-out while the answer is on its way, or being saved, stands.
      if (held === asked) await adopt(answer);
    } catch (error) {
      // Only our server ends a sign-in, not a proxy that answers 401 in its place.
      if (problemOf(error).code !== SIGNED_OUT.code) throw error;
      if (held !== asked) return;
      held = null;
      await tokens.clear();
      listeners.forEach((listener) => listener(null));
    }
  }

  /** One refresh runs at a time, across tabs too, and every other call waits for it. */
  function refresh(): Promise<void> {
    refreshing ??= (tabs?.inTurn('refresh', exchangeRefreshToken) ?? exchangeRefreshToken()).finally(
      () => (refreshing = null),
    );
    return refreshing;
  }

  function liveToken(): string | undefined {
    const serverNow = Date.now() + (held?.user?.clockSkewMs ?? 0);
    const token = held?.accessToken;
    return token && jwtDecode<AccessClaims>(token).exp * 1000 > serverNow + EXPIRY_MARGIN_MS ? token : undefined;
  }

  const withToken: WithToken = async (request) => {
    const userId = held?.user?.id;
    // Tabs share the cookie, so a refresh may bring somebody else's token. This user's request must not go out under it.
    const ownToken = (): string => (held?.user?.id === userId && held?.accessToken) || refuse(SIGNED_OUT);

    if (!liveToken()) await refresh();
    const token = ownToken();
    try {
      return await request(token);
    } catch (error) {
      if (problemOf(error).status !== 401) throw error;
      if (token === ownToken()) await refresh();
      return request(ownToken());
    }
  };

  const auth: Api['auth'] = {
    refresh,
    async restore() {
      held = await tokens.load();
      if (held && !held.user) await refresh();
      return held?.user ?? null;
    },
    async requestCode(data) {
      await send({ method: 'post', url: '/auth/code', data });
    },
    verify: async (data) => adopt(await send({ method: 'post', url: '/auth/verify', data })),
    async signOut() {
      const data = { refreshToken: held?.refreshToken };
      held = null;
      await tokens.clear();
      await send({ method: 'post', url: '/auth/sign-out', data }).catch((error: unknown) => {
        if (!isPassing(problemOf(error))) throw error;
      });
    },
    watch(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return { auth, withToken };
}
