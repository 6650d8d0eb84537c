import { existsSync } from 'node:fs';
import pg from 'pg';
import { CONNECT_TIMEOUT_MS } from '../../server/src/db/pool';
import { POSTGRES_ADDRESS, SetupError } from '../../server/src/settings';

// Debian signs a local user in through its socket, and asks for a password over TCP.
const DEBIAN_SOCKET_DIR = '/var/run/postgresql';
const LOCAL_SERVER = `postgres://localhost/postgres${existsSync(DEBIAN_SOCKET_DIR) ? `?host=${DEBIAN_SOCKET_DIR}` : ''}`;

/** The address of a database of this name on the server in DATABASE_URL, or on the local one. */
export function databaseUrl(name: string): string {
  const server = process.env.DATABASE_URL || LOCAL_SERVER;
  if (!POSTGRES_ADDRESS.test(server) || !URL.canParse(server)) {
    throw new SetupError('DATABASE_URL must be like postgres://user:password@host, with the password percent-encoded.');
  }
  const url = new URL(server);
  url.pathname = name;
  return url.href;
}

export async function onServer<Result>(work: (client: pg.Client) => Promise<Result>): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl('postgres'),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await work(client);
  } catch (cause) {
    const reason = cause instanceof Error && cause.message ? cause.message : 'no answer';
    throw new SetupError(
      `PostgreSQL cannot be used (${reason}): start it, or set DATABASE_URL to a server where you may create databases.`,
      { cause },
    );
  } finally {
    await client.end();
  }
}

/** Resolves with the database's address. */
export function ensureDatabase(name: string): Promise<string> {
  return onServer(async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (!rowCount)
      await client.query(`CREATE DATABASE ${client.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`);
    return databaseUrl(name);
  });
}

/** WITH (FORCE) would fail for anybody but a superuser whenever autovacuum is visiting the database. */
export function dropDatabase(name: string): Promise<void> {
  return onServer(async (client) => {
    await client.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
      [name],
    );
    await client.query(`DROP DATABASE IF EXISTS ${client.escapeIdentifier(name)}`);
  });
}
