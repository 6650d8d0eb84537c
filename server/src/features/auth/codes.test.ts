import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { openMailbox, signInCodeIn } from '../../../../dev/server/mailbox';
import { statusCounts } from '../../../../dev/testing/races';
import { mailedCode, signIn } from '../../../../dev/testing/signIn';
import { startTestServer } from '../../../../dev/testing/testServer';

const server = await startTestServer();
afterAll(server.stop);

const admin = await server.person(['admin']);
let user;

const at = (time) => server.travelTo(`2027-03-01T${time}-05:00`);
const ask = (email = user.email) => server.anonymous.raw.post('/auth/code', { email });
const verify = (code, email = user.email) => server.anonymous.raw.post('/auth/verify', { email, code });
const guessWrong = (code, times) =>
  statusCounts(Array.from({ length: times }, () => verify(code === '000000' ? '111111' : '000000')));

async function leaveTenCodesUnused() {
  for (let minute = 10; minute < 20; minute++) {
    at(`09:${minute}`);
    await mailedCode(server, user);
  }
}

beforeEach(async () => {
  user = await server.person(['lawyer']);
  at('09:00');
});

test('an unknown or deactivated address is not invited, and gets no mail', async () => {
  const { email } = await server.person(['employee'], { active: false });

  for (const address of ['stranger@example.com', email]) {
    expect(await ask(address)).toMatchObject({
      status: 403,
      body: { message: 'Not invited; contact your administrator' },
    });
    expect(server.mails.filter(({ to }) => to === address)).toEqual([]);
  }
});

test('an address matches whatever its case and surrounding spaces', async () => {
  const typed = ` ${user.email.toUpperCase()} `;
  await ask(typed);

  const { body } = await verify(signInCodeIn(server.mails.find(({ to }) => to === user.email)), typed);

  expect(body).toMatchObject({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
    user: { id: user.id, roles: ['lawyer'], today: '2027-03-01', utcOffsetMinutes: -300 },
  });
});

test('a code works once, also in parallel, and only for its own address', async () => {
  const code = await mailedCode(server, user);

  expect((await verify(code, admin.email)).status).toBe(401);
  expect(await statusCounts([verify(code), verify(code), verify(code)])).toEqual({ 200: 1, 401: 2 });
});

test('a code is neither stored nor logged', async () => {
  const code = await mailedCode(server, user);
  const gate = await server.runtime.db.SignInGate.findByPk(user.id);

  expect(gate.codeHash).toHaveLength(43);
  expect(JSON.stringify([gate, server.logs])).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test.each([
  ['09:09:30', 200],
  ['09:10:30', 401],
])('a code from 09:00 used at %s gives %i', async (time, status) => {
  const code = await mailedCode(server, user);
  at(time);

  expect((await verify(code)).status).toBe(status);
});

test('of twenty parallel wrong guesses exactly five are tried', async () => {
  expect(await guessWrong(await mailedCode(server, user), 20)).toEqual({ 401: 5, 429: 15 });
});

test('a new code does not reset wrong guesses, but signing in does', async () => {
  const first = await mailedCode(server, user);
  await guessWrong(first, 4);
  await verify(first);

  expect(await guessWrong(await mailedCode(server, user), 4)).toEqual({ 401: 4 });
  at('09:02');
  expect(await guessWrong(await mailedCode(server, user), 2)).toEqual({ 401: 1, 429: 1 });
});

test('a lock lasts 15 minutes, voids the code and leaves signed-in devices alone', async () => {
  const code = await mailedCode(server, user);
  await guessWrong(code, 5);

  expect(await verify(code)).toMatchObject({ status: 429, body: { code: 'locked' } });
  expect((await server.runtime.db.SignInGate.findByPk(user.id)).codeHash).toBeNull();
  expect((await user.raw.get('/me')).status).toBe(200);
  at('09:14');
  expect(Number((await ask()).headers.get('Retry-After'))).toBeGreaterThan(0);
  at('09:16');
  expect((await signIn(server, user)).status).toBe(200);
});

test('while a code is unused the next waits 30 seconds, and then replaces it', async () => {
  expect(await statusCounts([ask(), ask(), ask()])).toEqual({ 200: 1, 429: 2 });
  const first = signInCodeIn(server.mails.find(({ to }) => to === user.email));
  at('09:00:50');
  const second = await mailedCode(server, user);

  expect((await verify(first)).status).toBe(401);
  expect((await verify(second)).status).toBe(200);
});

test("ten unused codes pause an address until the organization's next day", async () => {
  await leaveTenCodesUnused();

  at('23:58');
  expect(await ask()).toMatchObject({ status: 429, body: { code: 'paused' } });
  server.travelTo('2027-03-02T00:00-05:00');
  expect((await ask()).status).toBe(200);
});

test('codes that were used pause nothing', async () => {
  for (let count = 0; count < 11; count++) expect((await signIn(server, user)).status).toBe(200);
});

test.each([
  ['pause', leaveTenCodesUnused],
  ['lock', () => guessWrong('', 5)],
])('an admin sees a %s and lifts it, on the record', async (_, shutOut) => {
  await shutOut();

  expect((await admin.get(`/users/${user.id}`)).signInLocked).toBe(true);
  expect((await admin.post(`/users/${user.id}/unlock`)).signInLocked).toBe(false);
  expect((await signIn(server, user)).status).toBe(200);
  expect((await admin.get(`/audit?subjectId=${user.id}`)).items[0]).toMatchObject({
    action: 'unlock',
    userId: admin.id,
  });
});

test('a code that cannot be mailed gives 503, is void, and does not delay the next', async () => {
  const { port, close } = await openMailbox();
  const cutOff = await startTestServer({ env: { SMTP_URL: `smtp://127.0.0.1:${port}` } });
  onTestFinished(cutOff.stop);
  const { id, email } = await cutOff.person(['employee']);
  await close();

  expect((await cutOff.anonymous.raw.post('/auth/code', { email })).status).toBe(503);
  expect(await cutOff.runtime.db.SignInGate.findByPk(id, { raw: true })).toMatchObject({
    codeHash: null,
    unusedCodes: 0,
  });

  const mailbox = await openMailbox({ port });
  onTestFinished(mailbox.close);
  expect((await signIn({ ...cutOff, mails: mailbox.mails }, { email })).status).toBe(200);
});
