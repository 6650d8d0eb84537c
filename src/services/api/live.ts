import { LIVE_PATH, type LiveEvents } from '@docketwell/domain';
import { io, type Socket } from 'socket.io-client';
import type { LiveListener } from '../../types/api';
import type { WithToken } from './auth';

const RETRY_MS = 5000;

export function listenForHints(
  serverUrl: string,
  withToken: WithToken,
  { onHint, onConnect }: LiveListener,
): () => void {
  const socket: Socket<LiveEvents> = io(serverUrl, {
    path: LIVE_PATH,
    transports: ['websocket'],
    // Without a token the server refuses, and the retry below takes over.
    auth: (answer) => void withToken((token) => Promise.resolve({ token })).then(answer, () => answer({})),
  });

  // socket.io reconnects by itself after a lost connection, but not after the server has refused or ended one.
  const retry = setInterval(() => socket.active || socket.connect(), RETRY_MS);

  socket.on('hint', onHint).on('connect', onConnect);
  socket.on('disconnect', (reason) => {
    // The server ends a socket when its token or its sign-in ends. Reading the account again tells which.
    if (reason === 'io server disconnect') onHint({ topic: 'accounts' });
  });

  return () => {
    clearInterval(retry);
    socket.disconnect();
  };
}
