import { userInfo } from 'node:os';
import pg from 'pg';
import type { Log } from '../services/log';

// Like psql, and unlike pg by itself, sign in as the operating system's user even where $USER is unset.
pg.defaults.user ??= userInfo().username;

export const CONNECT_TIMEOUT_MS = 10_000;

/** Connections for the libraries that cannot use Sequelize's: the job runner and the live adapter. */
export function openPool(databaseUrl: string, max: number, log: Log): pg.Pool {
  const onError = (err: Error): void => log.warn({ err }, 'database connection lost');
  return new pg.Pool({
    connectionString: databaseUrl,
    max,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // A connection that only listens would never notice that a firewall has dropped it.
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
  })
    .on('error', onError)
    .on('connect', (client) => client.on('error', onError));
}
