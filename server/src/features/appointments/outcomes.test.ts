import { afterAll, beforeEach, expect, test } from 'vitest';
import { setUpMedical } from '../../../../dev/testing/medical';
import { statusCounts } from '../../../../dev/testing/races';
import { startTestServer } from '../../../../dev/testing/testServer';

const server = await startTestServer();
afterAll(server.stop);

const { admin, manager, addEmployee, addAppointment } = await setUpMedical(server);
let employee, appointment, path;

const record = (outcome, person = admin) => person.raw.put(`${path}/outcome`, outcome);

beforeEach(async () => {
  employee = await addEmployee();
  appointment = await addAppointment(employee);
  path = `/appointments/${appointment.id}`;
});

test('a corrected outcome corrects the insurance used, and the audit keeps what it was', async () => {
  for (const [status, cost, used] of [
    ['Attended', '1,200.50', '1200.50'],
    ['Attended', '120,50', '120.50'],
    ['NoShow', '120,50', '0.00'],
  ]) {
    await record({ status, cost });
    expect((await employee.get('/medical/summary')).insurance.used).toBe(used);
  }

  expect((await admin.get(`/audit?entityId=${appointment.id}`)).items).toMatchObject([
    { before: { status: 'Attended', cost: '120.50' }, after: { status: 'NoShow', cost: null } },
    { before: { cost: '1200.50' } },
    { before: { status: 'Booked' } },
    { action: 'create' },
  ]);
});

test.each([
  ['cost', '-5'],
  ['cost', '1.200'],
  ['cost', 'free'],
  ['status', 'Booked'],
])('%s of %j gets a message at its field and saves nothing', async (field, value) => {
  const { status, body } = await record({ status: 'Attended', [field]: value });

  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  expect(await employee.get(path)).toEqual(appointment);
});

test('an outcome against a cancellation has one winner', async () => {
  expect(await statusCounts([record({ status: 'Attended' }), employee.raw.post(`${path}/cancel`)])).toEqual({
    200: 1,
    409: 1,
  });
});

test('an employee cannot record their own outcome', async () => {
  expect((await record({ status: 'Attended' }, employee)).status).toBe(403);
});

test('no answer to an admin holds the reason', async () => {
  const other = await addAppointment(employee, '2027-03-03T14:00:00Z');

  const answers = [
    await admin.get(path),
    ...(await admin.get(`/outcomes?providerId=${appointment.providerId}&date=2027-03-02`)).items,
    (await record({ status: 'Attended' })).body,
    await admin.post(`/appointments/${other.id}/cancel`),
  ];

  expect(answers).toMatchObject(Array(4).fill({ userId: employee.id }));
  expect(JSON.stringify(answers)).not.toContain(appointment.reason);
});

test("a manager sees nothing of a report's appointments", async () => {
  expect((await manager.raw.get(path)).status).toBe(404);
  expect((await manager.get(`/appointments?q=${employee.email}`)).items).toEqual([]);
});
