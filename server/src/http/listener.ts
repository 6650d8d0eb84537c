import { once } from 'node:events';
import { createServer, type RequestListener, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { HOUR_MS, MINUTE_MS } from '@docketwell/domain';
import { SetupError, type Settings } from '../settings';

export interface Listener {
  http: Server;
  port: number;
  /** Takes no new connection, and resolves once the requests in flight are answered. */
  drain(): Promise<void>;
}

/** Longer than a proxy's usual minute, so that no proxy sends a request down a connection that is being closed. */
const KEEP_ALIVE_MS = 75_000;

export async function listen(app: RequestListener, { port, host }: Settings): Promise<Listener> {
  const inFlight = new Set<ServerResponse>();
  const http = createServer({ requestTimeout: HOUR_MS, keepAliveTimeout: KEEP_ALIVE_MS }, (req, res) => {
    inFlight.add(res.once('close', () => inFlight.delete(res)));
    if (!http.listening) res.setHeader('Connection', 'close');
    app(req, res);
  });
  // An upload over a poor connection may take long, but may not fall silent.
  http.setTimeout(2 * MINUTE_MS);

  await once(http.listen(port, host), 'listening').catch((cause: unknown) => {
    throw new SetupError(`Port ${port} on ${host} cannot be used: stop what is using it, or set PORT or HOST.`, {
      cause,
    });
  });

  return {
    http,
    port: (http.address() as AddressInfo).port,
    async drain() {
      http.close();
      for (const res of inFlight) if (!res.headersSent) res.setHeader('Connection', 'close');
      for (const res of inFlight) await new Promise((resolve) => res.once('close', resolve));
      // Browsers open connections ahead of need, and close() alone would wait for those.
      http.closeAllConnections();
    },
  };
}
