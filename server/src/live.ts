import type { Server as HttpServer } from 'node:http';
import { LIVE_PATH, type LiveEvents } from '@docketwell/domain';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import type { Live } from './call';
import { openPool } from './db/pool';
import { authenticate } from './http/authenticate';
import { ACCESS_TOKEN_SECONDS } from './http/tokens';
import type { Services } from './services';

export interface LiveServer extends Live {
  attach(http: HttpServer): void;
  /** Ends every socket, then closes the HTTP server once its requests in flight are answered. */
  close(): Promise<void>;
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
    adapter: createAdapter(pool, { errorHandler: (err) => log.warn({ err }, 'live hint lost') }),
  });

  io.use((socket, next) => {
    authenticate(services, socket.handshake.auth.token)
      .then((caller) => socket.join([caller.id, caller.sessionId]))
      .then(
        () => next(),
        () => next(new Error('signed_out')),
      );
  });

  io.on('connection', (socket) => {
    // A socket must show a fresh token as often as a request does.
    const expiry = setTimeout(() => socket.disconnect(), ACCESS_TOKEN_SECONDS * 1000);
    socket.once('disconnect', () => clearTimeout(expiry));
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
      await io.close();
      await pool.end();
    },
  };
}
