import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Order } from './runIsolated';

// Parsing blocks its thread, and a heap limit does not count unpacked bytes, so another thread watches the whole process.
const WATCHDOG = `
  const { maxSeconds, maxBytes } = require('node:worker_threads').workerData;
  setInterval(() => {
    if (process.uptime() > maxSeconds || process.memoryUsage.rss() > maxBytes) process.kill(process.pid, 'SIGKILL');
  }, 20);`;

/** The other side of `runIsolated`: does the work within the limits, answers, and ends the process. */
export async function serveIsolated<Input>(work: (input: Input) => Promise<object>): Promise<void> {
  // Ctrl-C and most supervisors signal every process, but a stopping server waits for this answer.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
  const [{ input, limits }] = (await once(process, 'message')) as [Order<Input>];
  new Worker(WATCHDOG, { eval: true, workerData: limits, execArgv: [] });
  process.send?.(await work(input), () => process.exit());
}
