import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { API_PATH, MINUTE_MS } from '@docketwell/domain';
import { onlineManager } from '@tanstack/react-query';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { endSessionsOf } from '../../server/src/features/auth/sessions';
import { createApi } from '../../src/services/api';
import { acceptsToken, mailedCode } from '../testing/signIn';
import { startTestServer } from '../testing/testServer';
import { gives, key, lists, refused } from './testing/contract';
import { createDevice, deviceFile } from './testing/device';

const server = await startTestServer();
afterAll(server.stop);

const expireAccessTokens = () => server.travelTo(server.runtime.clock().getTime() + 16 * MINUTE_MS);

function forward(req, res) {
  const { method, headers } = req;
  req.pipe(
    request(server.origin + req.url, { method, headers }, (answer) =>
      answer.pipe(res.writeHead(answer.statusCode, answer.headers)),
    ),
  );
}

/** An officer's phone, behind a proxy that lists the paths called and lets a test answer any of them in `faults`. */
async function signedInPhone() {
  const [paths, faults, watcher, device] = [[], {}, vi.fn(), createDevice()];
  const proxy = createServer((req, res) => {
    paths.push(req.url.slice(API_PATH.length));
    (faults[paths.at(-1)] ?? forward)(req, res.setHeader('Connection', 'close'));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => proxy.close().closeAllConnections());

  const { id, email } = await server.person(['legal_officer']);
  const { api, records } = createApi(`http://127.0.0.1:${proxy.address().port}`, device);
  await api.auth.verify({ email, code: await mailedCode(server, { email }) });
  api.auth.watch(watcher);
  paths.length = 0;
  return { id, api, records, tokens: device.tokens, paths, faults, watcher };
}

async function uploader(api) {
  const { id: caseId } = await api.cases.create({ title: 'Claim' }, key());
  return (transfer = {}) =>
    api.documents.upload({ caseId, title: 'Scan', fileName: 'scan.png' }, deviceFile(), key(), transfer);
}

test('calls that find their token expired share one refresh, and then all succeed', async () => {
  const { id, api, paths } = await signedInPhone();
  const upload = await uploader(api);
  const document = await upload();
  expireAccessTokens();

  const answers = await Promise.all([api.me.get(), api.me.get(), upload(), api.documents.download(document)]);
  expect(answers).toMatchObject([{ id }, { id }, { uploadedBy: id }, { name: 'scan.png' }]);
  expect(paths.filter((path) => path === '/auth/refresh')).toHaveLength(1);
});

test('a token that is about to expire is replaced before any call goes out', async () => {
  const { api, paths } = await signedInPhone();
  onTestFinished(() => void vi.useRealTimers());
  vi.setSystemTime(Date.now() + 14.75 * MINUTE_MS);

  await Promise.all([api.me.get(), api.me.get()]);
  expect(paths).toEqual(['/auth/refresh', '/me', '/me']);
});

test('a refused refresh signs out, once', async () => {
  const { id, api, tokens, watcher } = await signedInPhone();
  await endSessionsOf(server.runtime, id);

  await Promise.all([refused(api.me.get(), 'signed_out'), refused(api.me.homeCounts(), 'signed_out')]);
  expect(watcher.mock.calls).toEqual([[null]]);
  expect(await tokens.load()).toBeNull();
});

test.each([
  ['a broken connection', 'no_answer', (req) => req.socket.destroy()],
  ['a lost reply', 'no_answer', (req, res) => forward(req, { writeHead: () => res.destroy() })],
  ['a proxy’s error page', 'server', (req, res) => res.writeHead(502).end('<h1>Bad gateway</h1>')],
  ['a proxy’s own 401', 'server', (req, res) => res.writeHead(401).end('<h1>Who are you?</h1>')],
  ['a network’s welcome page', 'no_answer', (req, res) => res.end('<h1>Guest Wi-Fi</h1>')],
])('a refresh that meets %s signs nobody out', async (_, code, fault) => {
  const { id, api, faults, watcher } = await signedInPhone();
  expireAccessTokens();
  faults['/auth/refresh'] = fault;
  await refused(api.me.get(), code);

  delete faults['/auth/refresh'];
  await gives(api.me.get(), { id });
  expect(watcher).not.toHaveBeenCalledWith(null);
});

test('offline, a call is refused without being sent, and signing out still works', async () => {
  const { api, tokens, paths } = await signedInPhone();
  onlineManager.setOnline(false);
  onTestFinished(() => onlineManager.setOnline(true));

  await refused(api.me.get(), 'offline');
  expect(await tokens.load()).not.toBeNull();
  await api.auth.signOut();
  expect([await tokens.load(), paths]).toEqual([null, []]);
});

test('signing out ends the session on the server', async () => {
  const { api, tokens } = await signedInPhone();
  const signedIn = await tokens.load();
  await api.auth.signOut();
  expect(await acceptsToken(server, signedIn)).toBe(false);
});

test('a sign-out stands although a refresh is still being saved', async () => {
  const { api, tokens, watcher } = await signedInPhone();
  const { save } = tokens;
  tokens.save = (signedIn) => save(signedIn).then(api.auth.signOut);

  await api.auth.refresh();
  expect(watcher).not.toHaveBeenCalled();
  expect(await tokens.load()).toBeNull();
});

test('a refusal keeps its fields and its wait', async () => {
  const { api } = await signedInPhone();
  await expect(api.cases.create({}, key())).rejects.toMatchObject({ problem: { fields: { title: 'Enter a title.' } } });

  const { email } = await api.me.get();
  await api.auth.requestCode({ email });
  await expect(api.auth.requestCode({ email })).rejects.toMatchObject({
    problem: { status: 429, retryAfterSeconds: expect.any(Number) },
  });
});

test('an id from a mangled link reaches no other route', async () => {
  const { api } = await signedInPhone();
  for (const id of ['', '.', 'counts', '../me', '\ud800']) await refused(api.cases.get(id), 'not_found');
});

test('an upload that was cancelled before it began is not sent', async () => {
  const { api, paths } = await signedInPhone();
  const upload = await uploader(api);
  await refused(upload({ signal: AbortSignal.abort() }), 'stalled');
  expect(paths).not.toContain('/documents');
});

test('search, the overview and the server’s files come through the client', async () => {
  const { api, records } = await signedInPhone();
  const legalCase = await api.cases.create({ title: 'Quarry lease', firstHearingDate: '2027-06-01' }, key());
  const [hearing] = (await api.keyDates.list(legalCase.id, {})).items;
  const textOf = async (file) => (await fetch((await file).uri)).text();

  await lists(records.search({ q: 'quarry' }), { caseId: legalCase.id });
  expect((await records.overview()).byMonth).toHaveLength(12);
  expect(await textOf(records.caseFile(legalCase))).toContain(`${legalCase.number}.html`);
  expect(await textOf(records.calendarFile({ kind: 'key_date', id: hearing.id }))).toContain('20270601');
  expect(await textOf(records.template('cases', 'csv'))).toContain('Title');

  const bytes = Buffer.from(await textOf(records.exportFile('cases', 'csv', { q: 'quarry' })));
  const sheet = deviceFile({ name: 'cases.csv', bytes }, 'text/csv');
  await gives(records.importFile('cases', sheet, { dryRun: true }, {}), { unchanged: 1, problems: [] });
});
