import { afterAll, beforeEach, expect, test } from 'vitest';
import { acceptsToken, signIn } from '../../../../dev/testing/signIn';
import { startTestServer } from '../../../../dev/testing/testServer';

const server = await startTestServer({ env: { PUBLIC_URL: 'https://docketwell.example.com' } });
afterAll(server.stop);

const BROWSER = { 'X-Client': 'browser' };
let user;

const refresh = ({ refreshToken }) => server.anonymous.raw.post('/auth/refresh', { refreshToken });
const cookieOf = ({ headers }) => ({ Cookie: headers.get('Set-Cookie').split(';')[0] });
const refreshInBrowser = (answer) =>
  server.anonymous.raw.post('/auth/refresh', {}, { ...BROWSER, ...cookieOf(answer) });

beforeEach(async () => {
  server.travelTo('2027-03-01T00:00Z');
  user = await server.person(['employee']);
});

test('an access token lasts 15 minutes', async () => {
  const { body } = await signIn(server, user);

  server.travelTo('2027-03-01T00:14Z');
  expect(await acceptsToken(server, body)).toBe(true);
  server.travelTo('2027-03-01T00:16Z');
  expect(await acceptsToken(server, body)).toBe(false);
  expect(await acceptsToken(server, (await refresh(body)).body)).toBe(true);
});

test('a refresh token presented again gets the same successor, also in parallel', async () => {
  const { body } = await signIn(server, user);

  const successors = await Promise.all([refresh(body), refresh(body), refresh(body)]);

  const [token] = successors.map((answer) => answer.body.refreshToken);
  expect(token).not.toBe(body.refreshToken);
  expect(successors).toMatchObject(Array(3).fill({ status: 200, body: { refreshToken: token } }));
});

test('a token presented after its successor was used ends that session, and no other', async () => {
  const { body: otherDevice } = await signIn(server, user);
  const { body: first } = await signIn(server, user);
  const { body: third } = await refresh((await refresh(first)).body);

  expect((await refresh(first)).status).toBe(401);
  expect((await refresh(third)).status).toBe(401);
  expect(await acceptsToken(server, third)).toBe(false);
  expect((await refresh(otherDevice)).status).toBe(200);
});

test('a damaged token is refused and ends nothing', async () => {
  const { body } = await signIn(server, user);

  for (const refreshToken of [
    undefined,
    '',
    'a.b.c',
    body.refreshToken.replace('.1.', '.2.'),
    body.refreshToken.slice(0, -1),
  ]) {
    expect((await refresh({ refreshToken })).status).toBe(401);
    await server.anonymous.post('/auth/sign-out', { refreshToken });
  }
  expect(await acceptsToken(server, body)).toBe(true);
});

test('signing out ends both tokens at once', async () => {
  const { body } = await signIn(server, user);

  await server.anonymous.post('/auth/sign-out', { refreshToken: body.refreshToken });

  expect(await acceptsToken(server, body)).toBe(false);
  expect((await refresh(body)).status).toBe(401);
});

test('a phone stays signed in until it has been idle for 30 days', async () => {
  let answer = await signIn(server, user);
  expect(answer.headers.has('Set-Cookie')).toBe(false);

  for (const [day, status] of [
    ['03-30', 200],
    ['04-28', 200],
    ['05-29', 401],
  ]) {
    server.travelTo(`2027-${day}T12:00Z`);
    answer = await refresh(answer.body);
    expect(answer.status).toBe(status);
  }
});

test('a browser stays signed in until it has been idle for 12 hours', async () => {
  let answer = await signIn(server, user, BROWSER);

  for (const [moment, status] of [
    ['01T11:55', 200],
    ['01T23:50', 200],
    ['02T11:55', 401],
  ]) {
    server.travelTo(`2027-03-${moment}Z`);
    answer = await refreshInBrowser(answer);
    expect(answer.status).toBe(status);
  }
});

test("a browser's refresh token is a cookie that scripts and other sites cannot use", async () => {
  const signedIn = await signIn(server, user, BROWSER);

  expect((await server.anonymous.raw.post('/auth/refresh', {}, cookieOf(signedIn))).status).toBe(401);
  for (const { body, headers } of [signedIn, await refreshInBrowser(signedIn)]) {
    expect(Object.keys(body)).toEqual(['accessToken', 'user']);
    expect(headers.get('Set-Cookie').split('; ')).toEqual(
      expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict', 'Path=/api/v1/auth']),
    );
  }
});

test('signing out of a browser clears the cookie and ends its session', async () => {
  const signedIn = await signIn(server, user, BROWSER);

  const signedOut = await server.anonymous.raw.post('/auth/sign-out', {}, { ...BROWSER, ...cookieOf(signedIn) });

  expect(cookieOf(signedOut)).toEqual({ Cookie: 'docketwell_refresh=' });
  expect((await refreshInBrowser(signedIn)).status).toBe(401);
});
