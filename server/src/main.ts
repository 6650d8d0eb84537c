import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { runCommand } from './command';
import { startServer } from './server';
import { openServices } from './services';
import { createLog } from './services/log';
import { readSettings } from './settings';

/** Shorter than the 30 seconds after which most supervisors kill. */
const STOP_DEADLINE_MS = 25_000;

await runCommand(async () => {
  const log = createLog('info');
  const services = await openServices(readSettings(process.env), log);
  const server = await startServer(services, { folder: fileURLToPath(new URL('../../dist/web', import.meta.url)) });

  // The job runner records a job's end without awaiting it, so a lost database would otherwise end the process.
  process.on('unhandledRejection', (err) => log.error({ err }, 'background work failed'));
  // Node's own report would print the error's message and fields.
  process.on('uncaughtException', (err) => {
    log.error({ err }, 'crashed');
    process.exit(1);
  });
  // The listeners stay, because a signal often comes twice: from the supervisor and from npm.
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  log.info({ port: server.port, publicUrl: services.settings.publicUrl }, 'listening');

  log.info({ signal: await stopSignal }, 'stopping');
  const finished = await Promise.race([server.stop().then(() => true), setTimeout(STOP_DEADLINE_MS, false)]);
  log.info({ finished }, 'stopped');
  process.exit(finished ? 0 : 1);
});
