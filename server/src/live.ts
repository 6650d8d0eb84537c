import type { Server as HttpServer } from 'node:http';
import { LIVE_PATH, ProblemError, type LiveEvents } from '@docketwell/domain';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import { Server } from 'socket.io';
import type { Live } from './call';
import { openPool } from './db/pool';
import { authenticate } from './http/authenticate';
import { ACCESS_TOKEN_SECONDS } from './http/tokens';
import type { Services } from './services';

export interface LiveServer extends Live {
  attach(http: HttpServer): void;
  close(): Promise<void>;
}

/** The adapter calls `connect` for the one connection that it listens on, and again whenever that is lost. */
function adapterPool(pool: Pool, onListening: () => void): Pool {
  async function connect(): Promise<PoolClient> {
    const client = await pool.connect();
    onListening();
    // The adapter never hands a lost connection back, so a few outages would use the pool up.
    return client.once('end', () => client.release(true));
  }
  return { connect, query: pool.query.bind(pool) } as Pool;
}

export function createLiveServer(services: Services): LiveServer {
  const { db, log, settings } = services;
  const pool = openPool(settings.databaseUrl, 3, log);
  const io = new Server<Record<string, never>, LiveEvents>({
    path: LIVE_PATH,
    // Polling would need sticky routing between processes.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
    adapter: createAdapter(adapterPool(pool, reconnectEverybody), {
      errorHandler: (err) => log.warn({ err }, 'live hint lost'),
    }),
  });

  /** While it was not listening, this process missed hints and sign-outs. An app that reconnects shows its token and reads again. */
  function reconnectEverybody(): void {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  }

  io.use((socket, next) => {
    authenticate(services, socket.handshake.auth.token)
      .then((caller) => socket.join([caller.id, caller.sessionId]))
      .then(
        () => next(),
        // An app that is refused gives up, but one whose connection closes tries again.
        (error: unknown) => (error instanceof ProblemError ? next(new Error(error.problem.code)) : socket.conn.close()),
      );
  });

  io.on('connection', (socket) => {
    // A socket must show a fresh token as often as a request does.
    const expiry = setTimeout(() => socket.disconnect(), ACCESS_TOKEN_SECONDS * 1000);
    socket.once('disconnect', () => clearTimeout(expiry));
    // A sign-out that came between the check above and this moment found no socket to end.
    authenticate(services, socket.handshake.auth.token).catch(() => socket.conn.close());
  });

  return {
    hint(userIds, hint) {
      const rooms = userIds.filter((id) => id !== null);
      // With no room named, socket.io would tell everybody.
      if (rooms.length > 0) db.afterCommit(() => io.to(rooms).emit('hint', hint));
    },
    disconnect(room) {
      db.afterCommit(() => io.in(room).disconnectSockets());
    },
    attach(http) {
      io.attach(http);
    },
    async close() {
      // It would wait half a minute for the goodbye of a phone that has lost its signal.
      void io.close();
      await pool.end();
    },
  };
}
