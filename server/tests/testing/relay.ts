import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** A stretch of network that a test can break. It ends with the test. */
async function openRelay(target) {
  const sockets = new Set();
  let state = 'open';
  let waiting = [];

  function pass(near) {
    const far = connect({ ...target, noDelay: true }).on('error', () => near.destroy());
    near.once('close', () => far.destroy());
    near.pipe(far).pipe(near);
  }

  const listener = createServer({ noDelay: true }, (near) => {
    sockets.add(near.on('error', () => {}).once('close', () => sockets.delete(near)));
    if (state === 'open') pass(near);
    else if (state === 'stalled') waiting.push(near);
    else near.resetAndDestroy();
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const relay = {
    port: listener.address().port,
    /** Drops every connection, and refuses new ones. */
    cut() {
      state = 'cut';
      waiting = [];
      for (const socket of sockets) socket.destroy();
    },
    /** New connections hear nothing until `restore`. */
    stall() {
      state = 'stalled';
    },
    stalledConnections: () => waiting.length,
    restore() {
      state = 'open';
      waiting.splice(0).forEach(pass);
    },
  };
  onTestFinished(() => {
    relay.cut();
    listener.close();
  });
  return relay;
}

export async function relayDatabase({ DATABASE_URL }) {
  const { host, port } = new pg.Client(DATABASE_URL);
  const relay = await openRelay(host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });
  const url = new URL(DATABASE_URL);
  url.host = `127.0.0.1:${relay.port}`;
  for (const name of ['host', 'port']) url.searchParams.delete(name);
  return { ...relay, url: url.href };
}

export async function relayMail({ SMTP_URL }) {
  const relay = await openRelay({ host: '127.0.0.1', port: new URL(SMTP_URL).port });
  return { ...relay, url: `smtp://127.0.0.1:${relay.port}` };
}
