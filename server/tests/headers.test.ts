import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { attach, startLegalTeam } from '../../dev/testing/legalTeam';

const webFolder = await mkdtemp(join(tmpdir(), 'docketwell-web-'));
afterAll(() => rm(webFolder, { recursive: true }));
await mkdir(join(webFolder, '_expo/static'), { recursive: true });
for (const name of ['index.html', '_expo/static/app.js', '.env']) await writeFile(join(webFolder, name), name);

const { server, officer, assignedCase } = await startLegalTeam({ webFolder });
const open = (path, options?) => fetch(server.origin + path, options);

test.for([
  ['/', 200],
  ['/cases/42', 200],
  ['/_expo/static/app.js', 200],
  ['/missing.js', 404],
  ['/.env', 404],
  ['/api/v1/health', 200],
  ['/api/v1/cases', 401],
  ['/api/v1/cases/%', 400],
  ['/api/v1/missing', 404],
])('%s answers %i with the security headers', async ([path, status]) => {
  const answer = await open(path, { headers: { Origin: 'https://elsewhere.example' } });
  const headers = Object.fromEntries(answer.headers);

  expect(answer.status).toBe(status);
  expect(headers['content-security-policy'].split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'self'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "object-src 'none'",
      "base-uri 'none'",
      "frame-ancestors 'none'",
    ]),
  );
  expect(headers['content-security-policy'], 'no other site is named').not.toMatch(/https?:|\*/);
  expect(headers).toMatchObject({
    'strict-transport-security': expect.stringContaining('max-age=31536000'),
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
    'referrer-policy': 'no-referrer',
    'cross-origin-resource-policy': 'same-origin',
  });
  expect(headers).not.toHaveProperty('access-control-allow-origin');
  expect(headers).not.toHaveProperty('x-powered-by');
});

test('a browser keeps the app’s scripts, checks its page, and stores no data', async () => {
  const cachingOf = ({ headers }) => headers.get('Cache-Control');

  expect(cachingOf(await open('/_expo/static/app.js'))).toContain('immutable');
  expect(cachingOf(await open('/cases/42'))).toBe('no-cache');
  expect(cachingOf(await officer.raw.get('/cases'))).toBe('no-store');
});

test('a download is saved and never shown as a page of this site', async () => {
  const { caseId, path } = await assignedCase();
  const { id } = await attach(officer, { caseId });

  for (const download of [`/documents/${id}/content`, `${path}/file`, '/exports/cases']) {
    expect(Object.fromEntries((await officer.raw.get(download)).headers)).toMatchObject({
      'content-disposition': expect.stringMatching(/^attachment;/),
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  }
});
