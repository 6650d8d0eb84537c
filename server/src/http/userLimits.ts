import type { Call } from '../call';
import { allowance } from './rateLimits';

/** How often one user may call each costly route in 15 minutes. Counting is a write, so no other route is counted. */
export const USER_LIMITS: Readonly<Record<string, number>> = {
  'POST /documents': 600,
  'GET /cases/:id/file': 60,
  'POST /imports/:kind': 100,
  'GET /exports/:kind': 100,
  'POST /users': 5000,
  'POST /users/:id/invitation': 100,
};

export async function limitUser(call: Call, routeName: string): Promise<void> {
  const limit = USER_LIMITS[routeName];
  if (limit) await allowance(call, `${routeName} ${call.caller.id}`, limit).spend();
}
