import { plusDays } from '@docketwell/domain';
import { expect, test } from 'vitest';
import { clientFor } from '../../dev/testing/client';
import { statusCounts } from '../../dev/testing/races';
import { FAILURES_PER_EMAIL } from '../src/http/signInLimits';
import { USER_LIMITS } from '../src/http/userLimits';
import { listenForHints } from './testing/hints';
import { launch } from './testing/processes';
import { scanFile } from './testing/scan';
import { openSite } from './testing/site';

const site = await openSite();
const [east, west] = await Promise.all([launch(site.env), launch(site.env)]);
const person = (roles, fields?) => site.person(east, roles, fields);

/** Makes all the calls at once, each process taking every other one. */
const race = (length, call) => Promise.all(Array.from({ length }, (_, index) => call(index % 2 ? east : west, index)));

test('two processes that start together on an empty database migrate once and number cases without gaps', async () => {
  const officer = await person(['legal_officer']);

  const cases = await race(40, (server) => officer.at(server).post('/cases', { title: 'Claim' }));

  expect(new Set(cases.map(({ number }) => Number(number.slice(-4))))).toEqual(
    new Set(cases.map((_, index) => index + 1)),
  );
  expect([...east.logs, ...west.logs].filter(({ err }) => err)).toEqual([]);
});

test('one slot goes to one person, one request is decided once, and one balance covers one approval', async () => {
  const boss = await person(['admin', 'manager']);
  const employees = await race(10, () => person(['employee'], { managerId: boss.id }));
  const clinic = { name: 'Clinic', type: 'clinic', city: 'Albany', slotMinutes: 30, openHours: '08:00-16:00' };
  const { id: providerId } = await boss.post('/providers', clinic);
  const [{ start }] = (await boss.get(`/providers/${providerId}/slots?date=${plusDays(boss.today, 7)}`)).items;

  const bookings = await race(10, (server, index) =>
    employees[index].at(server).raw.post('/appointments', { providerId, start, reason: 'Check-up' }),
  );
  expect(await statusCounts(bookings)).toEqual({ 201: 1, 409: 9 });

  const [employee] = employees;
  await boss.put(`/users/${employee.id}/benefits/2027`, { insuranceLimit: '100', currency: 'USD', sickDaysAllowed: 3 });
  const requests = [
    await employee.post('/leave-requests', { startDate: '2027-03-01', endDate: '2027-03-02', reason: 'Flu' }),
    await employee.post('/leave-requests', { startDate: '2027-03-08', endDate: '2027-03-09', reason: 'Flu' }),
  ];
  const approvals = await race(8, (server, index) =>
    boss.at(server).raw.post(`/leave-requests/${requests[index >> 2].id}/approve`),
  );
  expect(await statusCounts(approvals)).toEqual({ 200: 1, 409: 7 });
  expect(await employee.get('/medical/summary?year=2027')).toMatchObject({ sickDays: { taken: 2, remaining: 1 } });
});

test('an idempotency key and a rate limit hold across processes', async () => {
  const officer = await person(['legal_officer']);
  const key = { 'Idempotency-Key': 'once' };

  const cases = await race(10, (server) => officer.at(server).post('/cases', { title: 'Claim' }, key));
  const [fields, file] = [{ caseId: cases[0].id, title: 'Scan' }, scanFile()];
  const documents = await race(10, (server) => officer.at(server).upload('/documents', fields, file, key));

  expect(new Set([...cases, ...documents].map(({ id }) => id)).size).toBe(2);
  expect(
    await site.query(`SELECT id FROM cases WHERE created_by = '${officer.id}' UNION ALL SELECT id FROM documents`),
  ).toHaveLength(2);

  const limit = USER_LIMITS['GET /cases/:id/file'];
  const files = await race(limit + 2, (server) => officer.at(server).raw.get(`/cases/${cases[0].id}/file`));
  expect(await statusCounts(files)).toEqual({ 200: limit, 429: 2 });
});

test('wrong codes and failed sign-ins are counted once for both processes', async () => {
  const { email } = await person(['employee']);
  const attempt = (path, body) => (server) => clientFor(server.origin).raw.post(path, body);

  const guesses = await race(12, attempt('/auth/verify', { email, code: '000000' }));
  const requests = await race(FAILURES_PER_EMAIL + 4, attempt('/auth/code', { email: 'stranger@example.com' }));

  expect(await statusCounts(guesses)).toEqual({ 401: 5, 429: 7 });
  expect(await statusCounts(requests)).toEqual({ 403: FAILURES_PER_EMAIL, 429: 4 });
});

const editOfAccount =
  (changes) =>
  ({ boss, lawyer }) =>
    boss.patch(`/users/${lawyer.id}`, changes);

test.for([
  {
    how: 'replaced on the case',
    lose: ({ boss, legalCase: { id, version } }) => boss.patch(`/cases/${id}`, { version, lawyerId: boss.id }),
    staysSignedIn: true,
  },
  { how: 'no longer a lawyer', lose: editOfAccount({ roles: ['employee'] }), staysSignedIn: true },
  { how: 'deactivated', lose: editOfAccount({ active: false }) },
  { how: 'given another e-mail', lose: editOfAccount({ email: 'another@example.com' }) },
  { how: 'signed out', lose: ({ lawyer: { post, refreshToken } }) => post('/auth/sign-out', { refreshToken }) },
])('hints cross processes, and stop at once for a lawyer who is $how', async ({ lose, staysSignedIn = false }) => {
  const [boss, lawyer] = [await person(['legal_officer', 'lawyer', 'admin']), await person(['lawyer'])];
  const [witness, line] = [await listenForHints(west, boss), await listenForHints(west, lawyer)];
  const legalCase = await boss.post('/cases', { title: 'Claim', lawyerId: lawyer.id });

  async function allHintsSoFar() {
    const { id } = await boss.post('/cases', { title: 'Marker' });
    await expect.poll(() => witness.hints).toContainEqual({ topic: 'legal', caseId: id });
    await boss.at(west).get('/me');
    return line.hints.splice(0);
  }

  async function hintsOfAMessage() {
    await allHintsSoFar();
    await boss.post(`/cases/${legalCase.id}/messages`, { body: 'News' });
    return allHintsSoFar();
  }

  expect(await hintsOfAMessage()).toContainEqual({ topic: 'legal', caseId: legalCase.id });
  await lose({ boss, lawyer, legalCase });

  expect(await hintsOfAMessage()).toEqual([]);
  expect(line.socket.connected).toBe(staysSignedIn);
});
