import { isIPv6 } from 'node:net';
import { codeRequest, parseInput, ProblemError } from '@docketwell/domain';
import type { Request } from 'express';
import type { Services } from '../services';
import { allowance } from './rateLimits';
import { keyedHash } from './tokens';

export const FAILURES_PER_EMAIL = 30;
export const FAILING_EMAILS_PER_ADDRESS = 500;

/** The routes where there is something to guess. Refreshing and signing out take a signed token, and are never refused. */
const SIGN_IN_STEPS: Readonly<Record<string, { signsIn: boolean }>> = {
  'POST /auth/code': { signsIn: false },
  'POST /auth/verify': { signsIn: true },
};

/** One IPv6 subscriber holds a whole /64. */
function networkOf(address: string): string {
  if (!isIPv6(address) || address.includes('.')) return address;
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  return [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail].slice(0, 4).join(':');
}

const isWrongGuess = (error: unknown): boolean =>
  error instanceof ProblemError && [401, 403].includes(error.problem.status);

/**
 * A whole office may share one address, so an address is charged only for e-mails that fail: once for each, however
 * often it fails, and refunded when its owner signs in. What runs out is trying one e-mail after another.
 */
export async function limitSignIn<Result>(
  services: Services,
  routeName: string,
  req: Request,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const step = SIGN_IN_STEPS[routeName];
  if (!step) return attempt();

  const network = networkOf(req.ip ?? '');
  const { email } = parseInput(codeRequest, req.body ?? {});
  const ofAddress = allowance(services, keyedHash(services, 'limit', network), FAILING_EMAILS_PER_ADDRESS);
  const ofEmail = allowance(services, keyedHash(services, 'limit', `${network} ${email}`), FAILURES_PER_EMAIL);
  await ofAddress.check();
  const failedBefore = (await ofEmail.check()) > 0;

  const result = await attempt().catch(async (error: unknown) => {
    if (isWrongGuess(error) && (await ofEmail.spend()) === 1) await ofAddress.spend();
    throw error;
  });
  if (step.signsIn && failedBefore) await Promise.all([ofEmail.reset(), ofAddress.refund()]);
  return result;
}
