import { runCommand } from './command';
import { migrate } from './db/migrate';
import { findDamagedFiles } from './features/documents/integrity';
import { ensureAdmin } from './features/users/firstAdmin';
import { openServices, type Services } from './services';
import { createLog } from './services/log';
import { readSettings, SetupError } from './settings';

const USAGE = `Use one of:
  npm run admin -- invite EMAIL "FULL NAME"
  npm run admin -- verify-files`;

async function invite(services: Services, email: string, fullName: string): Promise<void> {
  const admin = await ensureAdmin(services, { email, fullName });
  console.log(`${admin.email} is an admin, and can sign in at ${services.settings.publicUrl}`);
}

async function verifyFiles(services: Services): Promise<void> {
  const { checked, damaged } = await findDamagedFiles(services);
  for (const { id, storageKey, fault } of damaged) console.log(`${fault}: ${storageKey} (document ${id})`);
  console.log(`${checked} checked, ${damaged.length} damaged`);
  if (damaged.length > 0) process.exitCode = 1;
}

function chooseTask([name, email, fullName, ...extra]: string[]): (services: Services) => Promise<void> {
  if (name === 'invite' && email && fullName && extra.length === 0)
    return (services) => invite(services, email, fullName);
  if (name === 'verify-files' && !email) return verifyFiles;
  throw new SetupError(USAGE);
}

await runCommand(async () => {
  const task = chooseTask(process.argv.slice(2));
  const services = await openServices(readSettings(process.env), createLog('warn'));
  await migrate(services);
  await task(services);
  await services.db.sequelize.close();
});
