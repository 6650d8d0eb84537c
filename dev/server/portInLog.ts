import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

/** Waits until a server process logs the port that it listens on. */
export async function portInLog(log: Readable): Promise<number> {
  for await (const line of createInterface(log)) {
    const { port } = JSON.parse(line) as { port?: number };
    if (port) return port;
  }
  throw new Error('The server did not start.');
}
