import { countOf, refuse } from '@docketwell/domain';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';
import { ConnectionError } from 'sequelize';
import { sql } from '../db/sql';
import type { Services } from '../services';

const WINDOW_SECONDS = 15 * 60;

/** A count that all server processes share. It starts afresh 15 minutes after its first use. */
export interface Allowance {
  /** Refuses with 429 if nothing is left. Resolves with how much is spent. */
  check(): Promise<number>;
  /** Spends one, or refuses with 429. Resolves with how much is then spent. */
  spend(): Promise<number>;
  refund(): Promise<unknown>;
  reset(): Promise<unknown>;
}

function refuseUntilRenewed({ msBeforeNext }: RateLimiterRes): never {
  const seconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
  return refuse({
    status: 429,
    code: 'rate_limited',
    message: `Too many requests. Try again in ${countOf(Math.ceil(seconds / 60), 'minute')}.`,
    retryAfterSeconds: seconds,
  });
}

/** The limiter borrows a connection from Sequelize, and so throws the driver's bare errors. */
function asDatabaseError(cause: Error): never {
  throw new ConnectionError(cause);
}

export function allowance({ db }: Services, key: string, points: number): Allowance {
  const limiter = new RateLimiterPostgres({
    storeClient: db.sequelize,
    storeType: 'sequelize',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: '',
    duration: WINDOW_SECONDS,
    points,
  });

  return {
    async check() {
      const count = await limiter.get(key).catch(asDatabaseError);
      if (!count) return 0;
      return count.consumedPoints < points ? count.consumedPoints : refuseUntilRenewed(count);
    },
    async spend() {
      const count = await limiter.penalty(key).catch(asDatabaseError);
      return count.consumedPoints <= points ? count.consumedPoints : refuseUntilRenewed(count);
    },
    refund: () => limiter.reward(key).catch(asDatabaseError),
    reset: () => limiter.delete(key).catch(asDatabaseError),
  };
}

export function dropLapsedAllowances({ db }: Services): Promise<void> {
  return db.run(sql`DELETE FROM rate_limits WHERE expire < ${Date.now()}`);
}
