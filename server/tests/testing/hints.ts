import { LIVE_PATH } from '@docketwell/domain';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** A live connection like the app's, which ends with the test. Rejects if the server refuses it. */
export async function listenForHints({ origin }, { token }) {
  const socket = io(origin, {
    path: LIVE_PATH,
    transports: ['websocket'],
    auth: { token: token() },
    forceNew: true,
    reconnectionDelay: 200,
    reconnectionDelayMax: 200,
  });
  onTestFinished(() => void socket.close());

  const line = { socket, hints: [], connections: 0 };
  socket.on('hint', (hint) => line.hints.push(hint)).on('connect', () => line.connections++);
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return line;
}
