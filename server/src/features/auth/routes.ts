import { API_PATH, codeAnswer, codeRequest, CODE_RESEND_SECONDS, ROLES, type SignedIn } from '@docketwell/domain';
import type { CookieOptions } from 'express';
import { z } from 'zod';
import type { Runtime } from '../../call';
import { publicRoute, route, type Input, type Route } from '../../http/route';
import { readMe } from '../users/presenter';
import { redeemCode, sendCode } from './codes';
import { endSession, IDLE_LIMIT_MS, refreshSession, startSession, type Client } from './sessions';

const COOKIE = 'docketwell_refresh';
const tokenBody = z.object({ refreshToken: z.string('Send the refresh token as it was given.').max(200).nullish() });

const clientOf = ({ req }: Input): Client => (req.get('X-Client') === 'browser' ? 'browser' : 'phone');

function cookieOptions({ settings }: Runtime): CookieOptions {
  return {
    httpOnly: true,
    sameSite: 'strict',
    secure: settings.publicUrl.startsWith('https:'),
    path: `${API_PATH}/auth`,
  };
}

function refreshTokenOf(input: Input): string {
  const token: unknown = clientOf(input) === 'browser' ? input.req.cookies[COOKIE] : input.body(tokenBody).refreshToken;
  return typeof token === 'string' ? token : '';
}

function handOverTokens(runtime: Runtime, input: Input, { refreshToken, ...rest }: SignedIn): SignedIn {
  if (clientOf(input) === 'phone') return { refreshToken, ...rest };
  input.res.cookie(COOKIE, refreshToken, { ...cookieOptions(runtime), maxAge: IDLE_LIMIT_MS.browser });
  return rest;
}

export const authRoutes: Route[] = [
  publicRoute('POST /auth/code', async (runtime, { body }) => {
    await sendCode(runtime, body(codeRequest));
    return { resendAfterSeconds: CODE_RESEND_SECONDS };
  }),

  publicRoute('POST /auth/verify', async (runtime, input) => {
    const signedIn = await redeemCode(runtime, input.body(codeAnswer), (userId) =>
      startSession(runtime, userId, clientOf(input)),
    );
    return handOverTokens(runtime, input, signedIn);
  }),

  publicRoute('POST /auth/refresh', async (runtime, input) =>
    handOverTokens(runtime, input, await refreshSession(runtime, refreshTokenOf(input))),
  ),

  publicRoute('POST /auth/sign-out', async (runtime, input) => {
    await endSession(runtime, refreshTokenOf(input));
    if (clientOf(input) === 'browser') input.res.clearCookie(COOKIE, cookieOptions(runtime));
  }),

  route('GET /me', ROLES, (call) => readMe(call, call.caller.id)),
];
