import { afterAll, beforeEach, expect, test } from 'vitest';
import { booking, setUpMedical } from '../../../../dev/testing/medical';
import { statusCounts } from '../../../../dev/testing/races';
import { startTestServer } from '../../../../dev/testing/testServer';

const server = await startTestServer();
afterAll(server.stop);

const { admin, addEmployee, addProvider } = await setUpMedical(server);
let employee, provider;

const slotsOn = (date) => employee.get(`/providers/${provider.id}/slots?date=${date}`);
const takenTimes = async () => (await slotsOn('2027-03-02')).items.filter(({ free }) => !free).map(({ time }) => time);
const book = (start?, person = employee) => person.raw.post('/appointments', booking(provider, start));

beforeEach(async () => {
  server.travelTo('2027-03-01T09:10-05:00');
  [employee, provider] = await Promise.all([addEmployee(), addProvider()]);
});

test('a free 09:00 slot is booked, and a second user gets "Slot just taken"', async () => {
  expect(await book()).toMatchObject({
    status: 201,
    body: { status: 'Booked', time: '09:00', end: '2027-03-02T14:30:00.000Z' },
  });

  expect(await book('2027-03-02T09:00:00-05:00', await addEmployee())).toMatchObject({
    status: 409,
    body: { message: 'Slot just taken' },
  });
  expect(await takenTimes()).toEqual(['09:00']);
});

test('100 simultaneous bookings of a slot give one Booked and 99 refusals', async () => {
  const people = await Promise.all(Array.from({ length: 100 }, () => server.person(['employee'])));

  expect(await statusCounts(people.map((person) => book(undefined, person)))).toEqual({ 201: 1, 409: 99 });
  expect((await admin.get(`/outcomes?providerId=${provider.id}`)).items).toMatchObject([{ status: 'Booked' }]);
});

test("retrying one's own booking returns it, even after the provider has changed", async () => {
  const [first, second] = await Promise.all([book(), book()]);
  await admin.patch(`/providers/${provider.id}`, { slotMinutes: 45, active: false });

  expect(first.body.status).toBe('Booked');
  expect([second.body, (await book()).body]).toEqual([first.body, first.body]);
});

test('one person cannot hold overlapping appointments, also in parallel, but can hold adjacent ones', async () => {
  const other = await addProvider({ slotMinutes: 15 });

  expect(
    await statusCounts([book(), employee.raw.post('/appointments', booking(other, '2027-03-02T14:15:00Z'))]),
  ).toEqual({ 201: 1, 409: 1 });
  expect((await book('2027-03-02T14:30:00Z')).status).toBe(201);
});

test('when slots become 15 minutes, a booking from 09:00 to 09:30 still holds 09:15', async () => {
  await book();
  await admin.patch(`/providers/${provider.id}`, { slotMinutes: 15 });

  expect(await takenTimes()).toEqual(['09:00', '09:15']);
  expect((await book('2027-03-02T14:15:00Z', await addEmployee())).body.code).toBe('slot_taken');
});

test.each([
  ['2027-03-13', '18:00'],
  ['2027-03-14', '17:00'],
])('13:00 in New York on %s is %sZ', async (date, utc) => {
  const { start } = (await slotsOn(date)).items.find(({ time }) => time === '13:00');

  expect((await book(start)).body).toMatchObject({ start: `${date}T${utc}:00.000Z`, date, time: '13:00' });
});

test.each([
  ['has begun', '2027-03-01T14:00:00Z', 409],
  ['lies between slots', '2027-03-02T14:10:00Z', 409],
  ['is closing time', '2027-03-02T21:00:00Z', 409],
  ['does not exist', '2027-02-30T14:00:00Z', 400],
  ['has an impossible hour', '2027-03-02T25:00:00Z', 400],
  ['has no zone', '2027-03-02T09:00:00', 400],
  ['is in the year 9999', '9999-12-31T14:00:00Z', 400],
])('a start that %s gets a message at its field and books nothing', async (_, start, status) => {
  expect(await book(start)).toMatchObject({ status, body: { fields: { start: expect.any(String) } } });
  expect((await employee.get('/appointments')).items).toEqual([]);
});

test('a day that is over, closed or full says so and names the next free day', async () => {
  provider = await addProvider({ openHours: '09:00-09:30', openWeekdays: [1, 2, 5] });
  await book();

  for (const [date, unavailable] of [
    ['2020-01-06', 'over'],
    ['2027-03-01', 'over'],
    ['2027-03-02', 'full'],
    ['2027-03-03', 'closed'],
  ]) {
    expect(await slotsOn(date)).toMatchObject({ unavailable, nextFreeDate: '2027-03-05' });
  }
  expect((await book('2027-03-03T14:00:00Z')).body.code).toBe('slot_not_offered');
});

test('a cancelled appointment moves to history and frees its slot', async () => {
  const { id } = (await book()).body;
  server.travelTo('2027-03-02T06:59-05:00');

  await employee.post(`/appointments/${id}/cancel`);

  expect((await employee.get('/appointments?view=history')).items).toMatchObject([{ id, status: 'Cancelled' }]);
  expect((await employee.raw.post(`/appointments/${id}/cancel`)).status).toBe(409);
  expect((await book(undefined, await addEmployee())).status).toBe(201);
});

test('within two hours of its start, only an admin can cancel an appointment', async () => {
  const path = `/appointments/${(await book()).body.id}/cancel`;
  server.travelTo('2027-03-02T07:01-05:00');

  expect(await employee.raw.post(path)).toMatchObject({ status: 409, body: { code: 'too_late' } });
  expect((await (await addEmployee()).raw.post(path)).status).toBe(404);
  expect((await admin.post(path)).status).toBe('Cancelled');
});
