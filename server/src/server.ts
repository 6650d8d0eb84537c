import { createApp, type WebAppSource } from './app';
import type { Runtime } from './call';
import { migrate } from './db/migrate';
import { listen } from './http/listener';
import { startJobs } from './jobs/runner';
import { createLiveServer } from './live';
import type { Services } from './services';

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
  const { http, port, drain } = await listen(createApp(runtime, webApp), services.settings);
  live.attach(http);
  const stopJobs = await startJobs(runtime);

  return {
    runtime,
    port,
    async stop() {
      await Promise.all([drain(), stopJobs()]);
      await live.close();
      await services.db.sequelize.close();
    },
  };
}
