import { afterAll, expect, test } from 'vitest';
import { booking, setUpMedical } from '../../../../dev/testing/medical';
import { queuedMail } from '../../../../dev/testing/queuedMail';
import { statusCounts } from '../../../../dev/testing/races';
import { startTestServer } from '../../../../dev/testing/testServer';

const server = await startTestServer();
afterAll(server.stop);

const { admin, addEmployee, addProvider } = await setUpMedical(server);

const tryEditing = (provider, changes) => admin.raw.patch(`/providers/${provider.id}`, changes);

test('a provider is open all week unless set, and its hours are read as people type them', async () => {
  expect(await addProvider({ openHours: '8:00 – 24:00' })).toMatchObject({
    openHours: '08:00-24:00',
    openWeekdays: [1, 2, 3, 4, 5, 6, 7],
  });
});

test.each([
  ['openHours', '16:00-08:00'],
  ['openHours', '08:00-08:00'],
  ['openHours', '08:00-25:00'],
  ['openHours', 'all day'],
  ['slotMinutes', 0],
  ['slotMinutes', 90],
  ['openWeekdays', []],
  ['openWeekdays', [8]],
  ['type', 'dentist'],
])('%s of %j gets a message at its field and saves nothing', async (field, value) => {
  const provider = await addProvider({ openHours: '08:00-09:00' });

  const { status, body } = await tryEditing(provider, { city: 'Troy', [field]: value });

  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  expect(await admin.get(`/providers/${provider.id}`)).toEqual(provider);
});

test('two providers of one city cannot take the same name, also in parallel', async () => {
  const [first, second] = [await addProvider(), await addProvider()];

  expect(await statusCounts([tryEditing(first, { name: 'Santé' }), tryEditing(second, { name: 'SANTE' })])).toEqual({
    200: 1,
    409: 1,
  });
});

test('a deactivated provider is hidden from employees and takes no bookings, but keeps those it has', async () => {
  const [employee, provider] = [await addEmployee(), await addProvider({ type: 'radiology' })];
  const { id } = await employee.post('/appointments', booking(provider));

  await tryEditing(provider, { active: false });

  const list = '/providers?type=radiology&withInactive=true';
  expect((await employee.get(list)).items).toEqual([]);
  expect((await admin.get(list)).items).toMatchObject([{ id: provider.id }]);
  expect((await employee.raw.get(`/providers/${provider.id}/slots?date=2027-03-03`)).status).toBe(404);
  expect((await employee.raw.post('/appointments', booking(provider, '2027-03-03T14:00:00Z'))).body.code).toBe(
    'provider_inactive',
  );
  expect((await admin.get(`/outcomes?view=upcoming&providerId=${provider.id}`)).items).toMatchObject([{ id }]);
});

test("cancelling a provider's bookings tells each employee, in a mail without details", async () => {
  const [employee, provider] = [await addEmployee(), await addProvider({ name: 'Oncology Centre' })];
  const { id } = await employee.post('/appointments', booking(provider));
  const elsewhere = await employee.post('/appointments', booking(await addProvider(), '2027-03-03T14:00:00Z'));

  expect(await admin.post(`/providers/${provider.id}/cancel-bookings`)).toEqual({ cancelled: 1 });

  expect((await employee.get('/appointments?view=upcoming')).items).toEqual([elsewhere]);
  expect((await employee.get('/notices')).items).toMatchObject([{ kind: 'appointment_cancelled', targetId: id }]);
  expect(JSON.stringify(await queuedMail(server, employee.email, /cancelled/))).not.toMatch(/Oncology|Chest/);
});

test('a provider can close while its patients are being deactivated', async () => {
  const provider = await addProvider();
  const employees = await Promise.all([addEmployee(), addEmployee(), addEmployee()]);
  for (const [index, employee] of employees.entries()) {
    for (const day of [2, 3])
      await employee.post('/appointments', booking(provider, `2027-03-0${day}T1${4 + index}:00:00Z`));
  }

  const deactivations = employees.map(({ id, email }) =>
    admin.raw.patch(`/users/${id}`, { active: false, email: `former.${email}` }),
  );

  expect(await statusCounts([...deactivations, admin.raw.post(`/providers/${provider.id}/cancel-bookings`)])).toEqual({
    200: 4,
  });
  expect((await admin.get(`/outcomes?providerId=${provider.id}`)).items).toMatchObject(
    Array(6).fill({ status: 'Cancelled' }),
  );
});
