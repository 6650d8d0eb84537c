import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { atEnd } from './atEnd';

const DIST = fileURLToPath(new URL('../../dist', import.meta.url));

/** Runs in the build's folder, where there is no `.env`. `shellSetup` is a command such as `ulimit`. */
function spawnBuilt(script, args, env, shellSetup = 'true') {
  const child = spawn('sh', ['-c', `${shellSetup} && exec "$@"`, 'sh', process.execPath, script, ...args], {
    cwd: DIST,
    env: { ...process.env, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exited = once(child, 'close').then(([code]) => ({ code, output }));
  const signal = (name) => {
    child.kill(name);
    return exited;
  };
  atEnd(() => signal('SIGKILL'));
  return { stdout: child.stdout, exited, signal };
}

export const runAdmin = (env, ...args) => spawnBuilt('admin.js', args, env).exited;

export const failToStart = (env) => spawnBuilt('main.js', [], env).exited;

/** The built server as a process of its own. */
export function launch(env, shellSetup?) {
  const { stdout, exited, signal } = spawnBuilt('main.js', [], env, shellSetup);
  const logs = [];
  return new Promise((resolve, reject) => {
    createInterface(stdout).on('line', (line) => {
      const entry = JSON.parse(line);
      logs.push(entry);
      if (entry.msg === 'listening') resolve({ origin: `http://127.0.0.1:${entry.port}`, logs, exited, signal });
    });
    exited.then(({ output }) => reject(new Error(`The server did not start:\n${output}`)));
  });
}
