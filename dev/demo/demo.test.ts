import { CASE_STATUSES, LEAVE_STATUSES } from '@docketwell/domain';
import { expect, onTestFinished, test } from 'vitest';
import { DEMO_LOGINS, seedDemoCompany } from '.';
import { signInCodeIn } from '../server/mailbox';
import { clientFor } from '../testing/client';
import { startTestServer } from '../testing/testServer';

const SEEDING = { timeout: 120_000 };

async function signIn(server, { email }) {
  await server.anonymous.post('/auth/code', { email });
  const code = server.mails.map(signInCodeIn).findLast(Boolean);
  const { accessToken } = await server.anonymous.post('/auth/verify', { email, code });
  return clientFor(server.origin, () => accessToken);
}

test.for([
  ['the first minutes of a year, on a Saturday', '2028-01-01T00:05:00+13:00', 'Pacific/Auckland'],
  ['the last evening of a year', '2029-12-31T23:00:00-05:00', 'America/New_York'],
  ['the Sunday when the clocks change', '2027-03-28T12:00:00+02:00', 'Europe/Paris'],
])('the demo company is whole on %s', SEEDING, async ([, startAt, TIME_ZONE]) => {
  const server = await startTestServer({ startAt, env: { TIME_ZONE } });
  onTestFinished(server.stop);

  await seedDemoCompany(server.runtime);

  const lena = await signIn(server, DEMO_LOGINS.everyRole);
  const cases = (await lena.get('/cases')).items;
  const leave = (await lena.get('/leave-requests')).items;
  const homeCounts = Object.values(await lena.get('/home')).flatMap(Object.values);
  expect(new Set(cases.map(({ status }) => status))).toEqual(new Set(CASE_STATUSES));
  expect(new Set(leave.map(({ status }) => status))).toEqual(new Set(LEAVE_STATUSES));
  expect(homeCounts).not.toContain(0);
  expect(Date.parse(cases[0].updatedAt)).toBeLessThan(Date.parse(startAt));
  expect((await lena.get('/agenda')).items.filter(({ clash }) => clash)).toHaveLength(2);
  expect(server.mails.filter(({ subject }) => /invited|assigned|leave/.test(subject))).toEqual([]);
});

test('a seed that fails half-way leaves no record', SEEDING, async () => {
  const { runtime, stop } = await startTestServer();
  onTestFinished(stop);
  const fullDisk = { ...runtime.files, keep: () => Promise.reject(new Error('disk full')) };

  await expect(seedDemoCompany({ ...runtime, files: fullDisk })).rejects.toThrow('disk full');

  expect(await runtime.db.User.count()).toBe(0);
});
