import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { runCommand } from './command';
import { startServer } from './server';
import { openServices } from './services';
import { createLog } from './services/log';
import { readSettings } from './settings';

await runCommand(async () => {
  const log = createLog('info');
  const services = await openServices(readSettings(process.env), log);
  const server = await startServer(services, { folder: fileURLToPath(new URL('../../dist/web', import.meta.url)) });
  log.info({ port: server.port, publicUrl: services.settings.publicUrl }, 'listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await server.stop();
});
