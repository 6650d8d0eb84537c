import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { HOUR_MS, MINUTE_MS } from '@docketwell/domain';
import { createApp, type WebAppSource } from './app';
import type { Runtime } from './call';
import { migrate } from './db/migrate';
import { startJobs } from './jobs/runner';
import { createLiveServer } from './live';
import type { Services } from './services';
import { SetupError } from './settings';

export interface RunningServer {
  runtime: Runtime;
  port: number;
  /** Finishes the requests and jobs in flight, then lets go of the database. */
  stop(): Promise<void>;
}

export async function startServer(services: Services, webApp: WebAppSource): Promise<RunningServer> {
  await migrate(services);

  const live = createLiveServer(services);
  const runtime: Runtime = { ...services, live };
  // An upload over a poor connection may take long, but may not fall silent.
  const http = createServer({ requestTimeout: HOUR_MS }, createApp(runtime, webApp)).setTimeout(2 * MINUTE_MS);
  live.attach(http);

  const { port, host } = services.settings;
  await once(http.listen(port, host), 'listening').catch((cause: unknown) => {
    throw new SetupError(`Port ${port} on ${host} cannot be used: stop what is using it, or set PORT or HOST.`, {
      cause,
    });
  });
  const stopJobs = await startJobs(runtime);

  return {
    runtime,
    port: (http.address() as AddressInfo).port,
    async stop() {
      await stopJobs();
      await live.close();
      await services.db.sequelize.close();
    },
  };
}
