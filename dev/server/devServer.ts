import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Runtime } from '../../server/src/call';
import { findDamagedFiles } from '../../server/src/features/documents/integrity';
import { ensureAdmin } from '../../server/src/features/users/firstAdmin';
import { startServer } from '../../server/src/server';
import { openServices } from '../../server/src/services';
import { openFileStore } from '../../server/src/services/fileStore';
import { createLog } from '../../server/src/services/log';
import { readSettings } from '../../server/src/settings';
import { DEMO_LOGINS, seedDemoCompany, type Login } from '../demo';
import { dropDatabase, ensureDatabase } from './databases';
import type { DevOptions } from './options';

export interface DevServer {
  logins: Login[];
  stop(): Promise<void>;
}

const STORAGE = fileURLToPath(new URL('../storage', import.meta.url));

/** Kept between runs, so that a restart signs nobody out. */
async function readSecretKey(): Promise<string> {
  const path = join(STORAGE, 'secret-key');
  await mkdir(STORAGE, { recursive: true });
  if (!existsSync(path)) await writeFile(path, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFile(path, 'utf8');
}

async function seed(runtime: Runtime, { empty }: DevOptions): Promise<void> {
  // With no user there is no document, so any file here is from a dropped database or an interrupted seed.
  await rm(runtime.files.root, { recursive: true });
  const fresh = { ...runtime, files: await openFileStore(runtime.files.root) };
  console.log(empty ? 'Inviting the first admin…' : 'Writing the demo company…');
  await (empty ? ensureAdmin(fresh, DEMO_LOGINS.admin) : seedDemoCompany(fresh));
}

async function warnOfLostFiles(runtime: Runtime): Promise<void> {
  const { damaged } = await findDamagedFiles(runtime);
  if (damaged.length > 0) console.warn('Some documents’ files are not in dev/storage: add --reset to start afresh.');
}

/** The real server, on a database and a storage folder of its own, mailing to the local mailbox. */
export async function startDevServer(options: DevOptions, smtpPort: number): Promise<DevServer> {
  const { empty, reset, lanAddress, timeZone, ports } = options;
  const name = empty ? 'docketwell_dev_empty' : 'docketwell_dev';
  if (reset) await dropDatabase(name);

  const settings = readSettings({
    DATABASE_URL: await ensureDatabase(name),
    STORAGE_DIR: join(STORAGE, name),
    SECRET_KEY: await readSecretKey(),
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    MAIL_FROM: 'Docketwell <docketwell@example.com>',
    PUBLIC_URL: `http://localhost:${ports.app}`,
    TIME_ZONE: timeZone,
    PORT: String(ports.api),
    HOST: lanAddress ? '0.0.0.0' : '127.0.0.1',
  });
  const services = await openServices(settings, createLog('warn'));
  const { runtime, stop } = await startServer(services, { origin: settings.publicUrl });
  await ((await runtime.db.User.count()) === 0 ? seed(runtime, options) : warnOfLostFiles(runtime));

  return { logins: empty ? [DEMO_LOGINS.admin] : Object.values(DEMO_LOGINS), stop };
}
