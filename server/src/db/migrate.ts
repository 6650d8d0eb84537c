import { runMigrations } from 'graphile-worker';
import { SequelizeStorage, Umzug } from 'umzug';
import { jobLogger } from '../jobs/jobLogger';
import type { Services } from '../services';
import { SetupError } from '../settings';
import { takeTurn } from './locks';
import { accounts } from './migrations/001-accounts';
import { cases } from './migrations/002-cases';
import { medical } from './migrations/003-medical';
import { documents } from './migrations/004-documents';
import { audit } from './migrations/005-audit';
import { notices } from './migrations/006-notices';
import { search } from './migrations/007-search';
import { imports } from './migrations/008-imports';
import { openPool } from './pool';
import type { Queries } from './queries';
import { sql } from './sql';

/** A released migration never changes: add another. */
const MIGRATIONS: Record<string, string> = {
  '001-accounts': accounts,
  '002-cases': cases,
  '003-medical': medical,
  '004-documents': documents,
  '005-audit': audit,
  '006-notices': notices,
  '007-search': search,
  '008-imports': imports,
};

async function refuseUnfitDatabase(db: Queries, timeZone: string): Promise<void> {
  const { encoding, mayCreate, knowsZone } = await db.one<{
    encoding: string;
    mayCreate: boolean;
    knowsZone: boolean;
  }>(sql`
    SELECT current_setting('server_encoding') AS encoding,
      has_database_privilege(current_database(), 'CREATE') AND has_schema_privilege(current_schema(), 'CREATE') AS may_create,
      EXISTS (SELECT FROM pg_timezone_names WHERE lower(name) = lower(${timeZone})) AS knows_zone`);
  if (encoding !== 'UTF8') throw new SetupError('DATABASE_URL must name a database whose encoding is UTF8.');
  if (!mayCreate) throw new SetupError('DATABASE_URL must name a database that its user owns.');
  if (!knowsZone) throw new SetupError(`PostgreSQL does not know ${timeZone}: set TIME_ZONE to its current name.`);
}

function refuseNewerDatabase(executed: string[]): void {
  const unknown = executed.find((name) => !(name in MIGRATIONS));
  if (unknown) throw new SetupError(`A newer release has migrated this database (${unknown}): run that release.`);
}

/** Processes that start together take turns, and a failed migration leaves the tables as they were. */
export async function migrate({ db, settings, log }: Services): Promise<void> {
  const { sequelize } = db;
  const storage = new SequelizeStorage({ sequelize, tableName: 'migrations' });
  const umzug = new Umzug({
    migrations: Object.entries(MIGRATIONS).map(([name, statements]) => ({
      name,
      up: () => sequelize.query(statements),
    })),
    storage,
    logger: undefined,
  });

  const pgPool = openPool(settings.databaseUrl, 2, log);
  try {
    await db.transaction(async () => {
      await takeTurn(db, 'migrate');
      await refuseUnfitDatabase(db, settings.timeZone);
      refuseNewerDatabase(await storage.executed());
      await runMigrations({ pgPool, logger: jobLogger(log) });
      await umzug.up();
    });
  } finally {
    await pgPool.end();
  }
}
