import { createHmac, createSecretKey, timingSafeEqual, type KeyObject } from 'node:crypto';
import type { AccessClaims } from '@docketwell/domain';
import jwt from 'jsonwebtoken';
import type { Services } from '../services';

export const ACCESS_TOKEN_SECONDS = 15 * 60;

// Given a string, jsonwebtoken first tries to read it as a public key, which takes longer than the rest of a request.
const keyOf = ({ settings }: Services): KeyObject => createSecretKey(settings.secretKey, 'utf8');

const secondsNow = ({ clock }: Services): number => Math.floor(clock().getTime() / 1000);

/** The purpose keeps a hash made for one job from passing as another's. */
export function keyedHash(services: Services, purpose: 'code' | 'refresh' | 'limit', text: string): string {
  return createHmac('sha256', keyOf(services)).update(`${purpose}:${text}`).digest('base64url');
}

export function sameSecret(given: string, expected: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}

export function signAccessToken(services: Services, claims: Omit<AccessClaims, 'exp'>): string {
  return jwt.sign({ ...claims, iat: secondsNow(services) }, keyOf(services), { expiresIn: ACCESS_TOKEN_SECONDS });
}

export function readAccessToken(services: Services, token: string): AccessClaims | null {
  try {
    return jwt.verify(token, keyOf(services), {
      algorithms: ['HS256'],
      clockTimestamp: secondsNow(services),
    }) as AccessClaims;
  } catch {
    return null;
  }
}
