import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { leaveInMarch, setUpMedical } from '../../../../dev/testing/medical';
import { queuedMail } from '../../../../dev/testing/queuedMail';
import { statusCounts } from '../../../../dev/testing/races';
import { startTestServer } from '../../../../dev/testing/testServer';

const server = await startTestServer();
afterAll(server.stop);

const { manager, addEmployee, setBenefit } = await setUpMedical(server);

const ask = (employee, request, headers?) => employee.raw.post('/leave-requests', request, headers);

test('a request counts Monday to Friday and reaches the manager, whose mail holds no detail', async () => {
  const employee = await addEmployee();

  const { body } = await ask(employee, leaveInMarch(5, 8));

  expect(body).toMatchObject({ ...leaveInMarch(5, 8), status: 'Pending', workingDays: 2, balance: { remaining: 10 } });
  expect((await manager.get('/approvals')).items).toContainEqual(body);
  expect(JSON.stringify(await queuedMail(server, manager.email, /leave request/))).not.toMatch(/Migraine|2027/);
});

test.each(['Asia/Riyadh', 'America/Toronto'])(
  '1 March stays 1 March on a server whose own clock is in %s',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    onTestFinished(vi.unstubAllEnvs);
    const employee = await addEmployee();

    const { body } = await ask(employee, leaveInMarch(1));

    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
    expect(body).toMatchObject({ startDate: '2027-03-01', endDate: '2027-03-01', workingDays: 1 });
    expect((await ask(employee, leaveInMarch(1))).body.code).toBe('overlap');
  },
);

test('with a balance of 3 days, Monday to Friday is refused and Monday to Wednesday is not', async () => {
  const employee = await addEmployee({ sickDaysAllowed: 3 });

  expect(await ask(employee, leaveInMarch(8, 12))).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('balance of 3 days') },
  });
  expect((await ask(employee, leaveInMarch(8, 10))).status).toBe(201);
});

test.each([10, 3])('with %i days allowed and 10–12 March approved, 11–13 March overlaps', async (sickDaysAllowed) => {
  const employee = await addEmployee({ sickDaysAllowed });
  await manager.post(`/leave-requests/${(await ask(employee, leaveInMarch(10, 12))).body.id}/approve`);

  expect(await ask(employee, leaveInMarch(11, 13))).toMatchObject({ status: 409, body: { code: 'overlap' } });
});

test('simultaneous overlapping requests give one', async () => {
  const employee = await addEmployee();

  const answers = Array.from({ length: 10 }, (_, index) => ask(employee, leaveInMarch(1 + index, 10)));

  expect(await statusCounts(answers)).toEqual({ 201: 1, 409: 9 });
});

test('a request sent twice under one key does not overlap itself', async () => {
  const employee = await addEmployee();
  const send = () => ask(employee, leaveInMarch(8), { 'Idempotency-Key': 'once' });

  expect(await statusCounts([send(), send()])).toEqual({ 201: 2 });
  expect((await employee.get('/leave-requests')).items).toHaveLength(1);
});

test('without a manager the answer is "No approver assigned"', async () => {
  expect(await ask(await addEmployee({ managerId: null }), leaveInMarch(8))).toMatchObject({
    status: 409,
    body: { message: 'No approver assigned' },
  });
});

test('a request for past dates draws on the benefit of its own year', async () => {
  const employee = await addEmployee();
  const lastYear = { startDate: '2026-12-30', endDate: '2026-12-31', reason: 'Flu' };
  expect((await ask(employee, lastYear)).body.message).toBe('Benefits not yet set');

  await setBenefit(employee, { sickDaysAllowed: 2 }, 2026);
  const approved = await manager.post(`/leave-requests/${(await ask(employee, lastYear)).body.id}/approve`);

  expect(approved.balance.remaining).toBe(0);
  expect((await employee.get('/medical/summary')).sickDays.remaining).toBe(10);
});

test.each([
  ['a date that does not exist', { startDate: '2027-02-29' }, 'startDate'],
  ['an end before the start', leaveInMarch(9, 8), 'endDate'],
  ['a weekend', leaveInMarch(6, 7), 'endDate'],
  ['two calendar years', { startDate: '2027-12-30', endDate: '2028-01-03' }, 'endDate'],
  ['a blank reason', { reason: ' ' }, 'reason'],
])('%s gets a message at its field and saves nothing', async (_, fields, field) => {
  const employee = await addEmployee();

  const { status, body } = await ask(employee, { ...leaveInMarch(8), ...fields });

  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  expect((await employee.get('/leave-requests')).items).toEqual([]);
});
