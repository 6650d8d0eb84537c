import { plusDays } from '@docketwell/domain';
import { expect, test } from 'vitest';
import { USER_LIMITS } from '../src/http/userLimits';
import { listenForHints } from './testing/hints';
import { launch } from './testing/processes';
import { scanFile } from './testing/scan';
import { openSite } from './testing/site';

async function startPair() {
  const site = await openSite();
  const [east, west] = await Promise.all([launch(site.env), launch(site.env)]);
  /** Makes all the calls at once, each process taking every other one. */
  const race = (length, call) =>
    Promise.all(Array.from({ length }, (_, index) => call(index % 2 ? east : west, index)));
  return { site, east, west, race, person: (roles, fields?) => site.person(east, roles, fields) };
}

const statusesOf = (answers) => answers.map(({ status }) => status).sort();

test('two processes that start together on an empty database migrate once and number cases without gaps', async () => {
  const { east, west, race, person } = await startPair();
  const officer = await person(['legal_officer']);

  const cases = await race(40, (server) => officer.at(server).post('/cases', { title: 'Claim' }));

  expect(new Set(cases.map(({ number }) => Number(number.slice(-4))))).toEqual(
    new Set(cases.map((_, index) => index + 1)),
  );
  expect([...east.logs, ...west.logs].filter(({ err }) => err)).toEqual([]);
});

test('one slot goes to one person, one request is decided once, and one balance covers one approval', async () => {
  const { race, person } = await startPair();
  const boss = await person(['admin', 'manager']);
  const employees = await race(10, () => person(['employee'], { managerId: boss.id }));
  const clinic = { name: 'Clinic', type: 'clinic', city: 'Albany', slotMinutes: 30, openHours: '08:00-16:00' };
  const { id: providerId } = await boss.post('/providers', clinic);
  const [{ start }] = (await boss.get(`/providers/${providerId}/slots?date=${plusDays(boss.today, 7)}`)).items;

  const bookings = await race(10, (server, index) =>
    employees[index].at(server).raw.post('/appointments', { providerId, start, reason: 'Check-up' }),
  );
  expect(statusesOf(bookings)).toEqual([201, ...Array(9).fill(409)]);

  const [employee] = employees;
  await boss.put(`/users/${employee.id}/benefits/2027`, { insuranceLimit: '100', currency: 'USD', sickDaysAllowed: 3 });
  const requests = [
    await employee.post('/leave-requests', { startDate: '2027-03-01', endDate: '2027-03-02', reason: 'Flu' }),
    await employee.post('/leave-requests', { startDate: '2027-03-08', endDate: '2027-03-09', reason: 'Flu' }),
  ];
  const approvals = await race(8, (server, index) =>
    boss.at(server).raw.post(`/leave-requests/${requests[index >> 2].id}/approve`),
  );
  expect(statusesOf(approvals)).toEqual([200, ...Array(7).fill(409)]);
  expect(await employee.get('/medical/summary?year=2027')).toMatchObject({ sickDays: { taken: 2, remaining: 1 } });
});

test('an idempotency key and a rate limit hold across processes', async () => {
  const { site, race, person } = await startPair();
  const officer = await person(['legal_officer']);
  const key = { 'Idempotency-Key': 'once' };

  const cases = await race(10, (server) => officer.at(server).post('/cases', { title: 'Claim' }, key));
  const [fields, file] = [{ caseId: cases[0].id, title: 'Scan' }, scanFile()];
  const documents = await race(10, (server) => officer.at(server).upload('/documents', fields, file, key));

  expect(new Set([...cases, ...documents].map(({ id }) => id)).size).toBe(2);
  expect(await site.query('SELECT id FROM cases UNION ALL SELECT id FROM documents')).toHaveLength(2);

  const limit = USER_LIMITS['GET /cases/:id/file'];
  const files = await race(limit + 2, (server) => officer.at(server).raw.get(`/cases/${cases[0].id}/file`));
  expect(statusesOf(files)).toEqual([...Array(limit).fill(200), 429, 429]);
});

test('hints cross processes, and stop at once for whoever loses access', async () => {
  const { west, person } = await startPair();
  const boss = await person(['legal_officer', 'admin']);
  const successor = await person(['lawyer']);
  const witness = await listenForHints(west, boss);
  const losses = {
    reassigned: (_, { id, version }) => boss.patch(`/cases/${id}`, { version, lawyerId: successor.id }),
    'no longer a lawyer': ({ id }) => boss.patch(`/users/${id}`, { roles: ['employee'] }),
    deactivated: ({ id }) => boss.patch(`/users/${id}`, { active: false }),
    'signed out': ({ post, refreshToken }) => post('/auth/sign-out', { refreshToken }),
  };

  for (const [how, lose] of Object.entries(losses)) {
    const lawyer = await person(['lawyer']);
    const legalCase = await boss.post('/cases', { title: 'Claim', lawyerId: lawyer.id });
    const heardBy = ({ hints }) => hints.filter(({ caseId }) => caseId === legalCase.id).length;
    await expect.poll(() => heardBy(witness)).toBe(1);
    const line = await listenForHints(west, lawyer);
    const write = () => boss.post(`/cases/${legalCase.id}/messages`, { body: 'News' });

    await write();
    await expect.poll(() => heardBy(line)).toBe(1);
    await lose(lawyer, legalCase);
    await write();
    await write();

    await expect.poll(() => heardBy(witness)).toBe(4);
    expect(heardBy(line), how).toBe(1);
  }
});
