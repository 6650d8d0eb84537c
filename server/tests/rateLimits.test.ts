import { expect, test } from 'vitest';
import { startLegalTeam } from '../../dev/testing/legalTeam';
import { statusCounts } from '../../dev/testing/races';
import { signIn } from '../../dev/testing/signIn';
import { sql } from '../src/db/sql';
import { dropLapsedAllowances } from '../src/http/rateLimits';
import { FAILING_EMAILS_PER_ADDRESS } from '../src/http/signInLimits';
import { USER_LIMITS } from '../src/http/userLimits';
import { ROUTES } from '../src/routes';

const { server, db, officer, assignedCase } = await startLegalTeam({ env: { TRUST_PROXY: '1' } });

const from = (address) => ({ 'X-Forwarded-For': address });
const askForCode = (email, address) => server.anonymous.raw.post('/auth/code', { email }, from(address));
const spentInAll = async () =>
  (await db.one(sql`SELECT coalesce(sum(points), 0)::int AS spent FROM rate_limits`)).spent;

/** Ten at a time. */
async function repeat(times, call) {
  const answers = [];
  for (let index = 0; index < times; index++) {
    answers.push(call(index));
    if (index % 10 === 9) await Promise.all(answers);
  }
  return statusCounts(answers);
}

test('signing in spends nothing of an office’s allowance, even after a wrong code, so any number of people can', async () => {
  const office = from('192.0.2.1');
  const before = await spentInAll();

  const answers = await repeat(30, async () => {
    const { email } = await server.person(['employee']);
    await server.anonymous.raw.post('/auth/verify', { email, code: '000000' }, office);
    return signIn(server, { email }, office);
  });

  expect(answers).toEqual({ 200: 30 });
  expect(await spentInAll()).toBe(before);
});

test('ordinary reads and writes are not counted', async () => {
  const before = await spentInAll();

  const { lawyer, path } = await assignedCase();
  await lawyer.post(`${path}/messages`, { body: 'Noted' });
  for (const read of ['/home', '/cases', '/search?q=claim', path]) await lawyer.get(read);

  expect(await spentInAll()).toBe(before);
});

test('a network that tries one e-mail after another is stopped, whatever address it claims, and no other is', async () => {
  const tries = await repeat(FAILING_EMAILS_PER_ADDRESS, (index) =>
    askForCode(`guess${index}@example.com`, `2001:db8::${index + 1}`),
  );

  expect(tries).toEqual({ 403: FAILING_EMAILS_PER_ADDRESS });
  expect(await askForCode(officer.email, '2001:db8:0:0:ffff::1')).toMatchObject({ status: 429 });
  expect(await askForCode(officer.email, '192.0.2.7, 2001:db8::1')).toMatchObject({ status: 429 });
  expect(await officer.raw.get('/me', from('2001:db8::1'))).toMatchObject({ status: 200 });
  expect(await askForCode(officer.email, '2001:db8:0:1::1')).toMatchObject({ status: 200 });
});

test('a costly route stops one user, says for how long, and opens again by itself', async () => {
  const limit = USER_LIMITS['GET /exports/:kind'];
  const eager = await server.person(['legal_officer']);
  const exportCases = (person) => person.raw.get('/exports/cases');
  expect(await repeat(limit, () => exportCases(eager))).toEqual({ 200: limit });

  const refusal = await exportCases(eager);

  expect(refusal).toMatchObject({ status: 429, body: { message: expect.stringMatching(/Try again in \d+ minutes/) } });
  expect(Number(refusal.headers.get('Retry-After'))).toBeGreaterThan(0);
  expect(await exportCases(officer)).toMatchObject({ status: 200 });

  await db.run(sql`UPDATE rate_limits SET expire = expire - 15 * 60 * 1000`);
  expect(await exportCases(eager)).toMatchObject({ status: 200 });
  await dropLapsedAllowances(server.runtime);
  expect(await spentInAll()).toBe(1);
});

test('every limit names a route that exists', () => {
  expect(ROUTES.map(({ name }) => name)).toEqual(expect.arrayContaining(Object.keys(USER_LIMITS)));
});
