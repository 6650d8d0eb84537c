import { afterAll, expect, test } from 'vitest';
import { BENEFIT, booking, leaveInMarch, setUpMedical } from '../../../../dev/testing/medical';
import { statusCounts } from '../../../../dev/testing/races';
import { startTestServer } from '../../../../dev/testing/testServer';

const server = await startTestServer();
afterAll(server.stop);

const { admin, manager, addEmployee, addAppointment, addProvider, setBenefit } = await setUpMedical(server);

const insuranceOf = async (employee, query = '') => (await employee.get(`/medical/summary${query}`)).insurance;
const trySetting = (employee, fields) =>
  admin.raw.put(`/users/${employee.id}/benefits/2027`, { ...BENEFIT, ...fields });

async function charge(employee, cost, start?) {
  const { id } = await addAppointment(employee, start);
  await admin.put(`/appointments/${id}/outcome`, { status: 'Attended', cost });
}

test('a limit of 5000 and an attended visit of 1200 leave 3800', async () => {
  const employee = await addEmployee();
  await charge(employee, '1200');

  expect(await insuranceOf(employee)).toEqual({
    limit: '5000.00',
    used: '1200.00',
    remaining: '3800.00',
    currency: 'USD',
  });
});

test.each([
  ['USD', '300.30', ['100.10', '200.20'], '300.30', '0.00'],
  ['KWD', '10', ['1.005', '2,5'], '3.505', '6.495'],
  ['JPY', '1,000', ['1500', '1'], '1501', '0'],
])('in %s, %s less %j is %s used and %s left', async (currency, insuranceLimit, costs, used, remaining) => {
  const employee = await addEmployee({ currency, insuranceLimit });
  for (const cost of costs) await charge(employee, cost);

  expect(await insuranceOf(employee)).toMatchObject({ used, remaining });
});

test('without a benefit there are no figures, but booking works', async () => {
  const employee = await server.person(['employee']);
  await addAppointment(employee, '2027-03-09T14:00:00Z');
  const sooner = await addAppointment(employee);

  expect(await employee.get('/medical/summary')).toEqual({
    year: 2027,
    insurance: null,
    sickDays: null,
    nextAppointment: sooner,
    approverName: null,
  });
});

test('recorded costs are never relabelled or rounded by a benefit', async () => {
  const employee = await server.person(['employee']);
  await charge(employee, '10.50');

  expect((await trySetting(employee, { currency: 'JPY' })).body.fields).toHaveProperty('currency');
  expect((await admin.raw.post('/benefits/2027/fill', { ...BENEFIT, currency: 'JPY' })).status).toBe(409);
  expect(await insuranceOf(employee)).toBeNull();
  await setBenefit(employee);
  expect((await trySetting(employee, { currency: 'EUR' })).status).toBe(409);
  expect(await insuranceOf(employee)).toMatchObject({ used: '10.50', currency: 'USD' });
});

test('an allowance cannot be set below the days approved, also while one is being approved', async () => {
  const employee = await addEmployee();
  const [first, second] = [
    await employee.post('/leave-requests', leaveInMarch(1, 3)),
    await employee.post('/leave-requests', leaveInMarch(8)),
  ];
  await manager.post(`/leave-requests/${first.id}/approve`);

  expect(await trySetting(employee, { sickDaysAllowed: 2 })).toMatchObject({
    status: 409,
    body: { fields: { sickDaysAllowed: expect.stringContaining('3 days') } },
  });
  expect(
    await statusCounts([
      trySetting(employee, { sickDaysAllowed: 3 }),
      manager.raw.post(`/leave-requests/${second.id}/approve`),
    ]),
  ).toEqual({ 200: 1, 409: 1 });
});

test.each([
  ['insuranceLimit', '-1'],
  ['insuranceLimit', 'NaN'],
  ['insuranceLimit', 1e21],
  ['insuranceLimit', '5000.001'],
  ['currency', 'XAU'],
  ['sickDaysAllowed', 1.5],
  ['sickDaysAllowed', 367],
])('%s of %j gets a message at its field and saves nothing', async (field, value) => {
  const { status, body } = await trySetting(manager, { [field]: value });

  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  expect(await insuranceOf(manager)).toBeNull();
});

test("a manager cannot list an employee's benefit", async () => {
  const path = `/benefits?userId=${(await addEmployee()).id}`;

  expect((await admin.get(path)).items).toMatchObject([{ insuranceLimit: '5000.00' }]);
  expect((await manager.get(path)).items).toEqual([]);
});

test("the organization's clock decides the benefit year, and a cost counts in the year of its appointment", async () => {
  const employee = await addEmployee();
  await setBenefit(employee, {}, 2028);
  const provider = await addProvider({ openHours: '00:00-24:00' });
  const { id } = await employee.post('/appointments', booking(provider, '2028-01-01T04:00:00Z'));

  server.travelTo('2028-01-01T04:55Z');
  expect((await employee.get('/medical/summary')).year).toBe(2027);
  server.travelTo('2028-01-01T05:05Z');
  await admin.put(`/appointments/${id}/outcome`, { status: 'Attended', cost: '80' });

  expect((await insuranceOf(employee)).used).toBe('0.00');
  expect((await insuranceOf(employee, '?year=2027')).used).toBe('80.00');
});
