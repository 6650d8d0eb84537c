import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { afterAll, expect, test } from 'vitest';
import { runIsolated } from './runIsolated';

const folder = await mkdtemp(join(tmpdir(), 'docketwell-isolated-'));
afterAll(() => rm(folder, { recursive: true }));

async function run(work, limits = {}) {
  const entry = join(folder, 'entry.mjs');
  const library = JSON.stringify(new URL('serveIsolated.ts', import.meta.url));
  await writeFile(
    entry,
    `import { serveIsolated } from ${library}; await serveIsolated(async (input) => { ${work} });`,
  );
  return runIsolated(pathToFileURL(entry), { input: 'hello', limits: { maxSeconds: 25, maxBytes: 300e6, ...limits } });
}

test('the work gets its input and none of the server’s environment', async () => {
  expect(await run('return { input, path: process.env.PATH }')).toEqual({ input: 'hello' });
});

test('work that never ends is stopped', async () => {
  expect(await run('for (;;);', { maxSeconds: 1 })).toBeNull();
});

test('work that takes too much memory is stopped, also outside the heap', async () => {
  expect(await run('const bytes = Buffer.alloc(400e6, 1); while (bytes[0]);', { maxSeconds: 60 })).toBeNull();
});

test('work that fails is an error, not an empty answer', async () => {
  await expect(run('throw new Error()')).rejects.toThrow('ended with 1');
});

test('work outlasts a signal that asks the server to stop', async () => {
  const work = `process.kill(process.pid, 'SIGTERM'); process.kill(process.pid, 'SIGINT'); return { input }`;
  expect(await run(work)).toEqual({ input: 'hello' });
});

test('runs of one kind take turns', async () => {
  const work =
    'const start = Date.now(); await new Promise((done) => setTimeout(done, 500)); return { start, end: Date.now() }';
  const runs = await Promise.all([run(work), run(work)]);
  const [first, second] = runs.sort((one, other) => one.start - other.start);
  expect(second.start).toBeGreaterThanOrEqual(first.end);
});
