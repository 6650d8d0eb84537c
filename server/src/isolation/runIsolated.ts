import { fork } from 'node:child_process';
import { once } from 'node:events';
import { oneAtATime } from '@docketwell/domain';

export interface Limits {
  maxSeconds: number;
  /** Of the whole process, which takes about 100 MB before it starts work. */
  maxBytes: number;
}

export interface Order<Input> {
  input: Input;
  limits: Limits;
}

async function runInChild<Input, Output>(entry: URL, order: Order<Input>): Promise<Output | null> {
  let output: Output | null = null;
  const child = fork(entry, {
    env: {},
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  child.on('message', (message) => (output = message as Output));
  child.send(order);

  await once(child, 'close');
  if (child.signalCode === 'SIGKILL') return null;
  if (child.exitCode !== 0) throw new Error(`An isolated process ended with ${child.exitCode ?? child.signalCode}.`);
  return output;
}

// One process of each kind at a time, or twenty uploads at once would take a gigabyte.
const turns: Record<string, ReturnType<typeof oneAtATime>> = {};

/**
 * Does untrusted or long work in a process that holds no setting or secret. Resolves with null when it passes a limit.
 * The entry calls `serveIsolated` and is listed in build.ts. Named without an extension, as in
 * `new URL('reader', import.meta.url)`, it is found beside the source and beside the bundle alike.
 */
export function runIsolated<Input, Output>(entry: URL, order: Order<Input>): Promise<Output | null> {
  const inTurn = (turns[entry.href] ??= oneAtATime());
  return inTurn(() => runInChild<Input, Output>(entry, order));
}
