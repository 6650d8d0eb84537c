import { afterAll, expect, test } from 'vitest';
import { leaveInMarch, setUpMedical } from '../../../../dev/testing/medical';
import { queuedMail } from '../../../../dev/testing/queuedMail';
import { queueBehind } from '../../../../dev/testing/races';
import { acceptsToken, mailedCode, signIn } from '../../../../dev/testing/signIn';
import { startTestServer } from '../../../../dev/testing/testServer';
import { lockUser } from './locks';

const server = await startTestServer();
afterAll(server.stop);

const { admin, manager, addEmployee, addAppointment } = await setUpMedical(server);

const edit = (person, changes) => admin.patch(`/users/${person.id}`, changes);
const noticesOf = async (person) => (await person.get('/notices')).items;

test('a changed e-mail ends the sessions, is audited, and is announced to the old address', async () => {
  const person = await addEmployee();
  const { body: tokens } = await signIn(server, person);

  await edit(person, { email: 'moved@example.com' });

  expect(await acceptsToken(server, tokens)).toBe(false);
  expect((await server.anonymous.raw.post('/auth/refresh', tokens)).status).toBe(401);
  expect((await queuedMail(server, person.email, /changed/)).text).toContain('moved@example.com');
  expect((await admin.get(`/audit?entityId=${person.id}`)).items[0]).toMatchObject({
    userId: admin.id,
    before: { email: person.email },
    after: { email: 'moved@example.com' },
  });
});

test('a sign-in that races a change of e-mail does not outlive it', async () => {
  const person = await addEmployee();
  const code = await mailedCode(server, person);

  const [tokens] = await queueBehind(server, () => lockUser(server.runtime, person.id), [
    () => server.anonymous.post('/auth/verify', { email: person.email, code }),
    () => edit(person, { email: 'raced@example.com' }),
  ]);

  expect(await acceptsToken(server, tokens)).toBe(false);
});

test('a code dies with its address, even if the address comes back', async () => {
  const person = await addEmployee();
  const code = await mailedCode(server, person);

  await edit(person, { email: 'meanwhile@example.com' });
  await edit(person, { email: person.email });

  expect((await server.anonymous.raw.post('/auth/verify', { email: person.email, code })).status).toBe(401);
});

test('an admin who becomes a manager for a moment leaves both changes in the inbox', async () => {
  const employee = await addEmployee();
  const curious = await server.person(['admin', 'manager']);

  await curious.patch(`/users/${employee.id}`, { managerId: curious.id });
  await curious.patch(`/users/${employee.id}`, { managerId: manager.id });

  expect(await noticesOf(employee)).toMatchObject([
    { kind: 'manager_changed', targetId: manager.id },
    { kind: 'manager_changed', targetId: curious.id, actorName: curious.fullName },
  ]);
});

test.each([
  [{ active: false }, { active: true }],
  [{ roles: ['employee'] }, { roles: ['manager'] }],
])('a manager who returns after %j is announced to their reports', async (departure, comeback) => {
  const returning = await server.person(['manager']);
  const employee = await addEmployee({ managerId: returning.id });

  await edit(returning, departure);
  await edit(returning, comeback);

  expect(await noticesOf(employee)).toMatchObject([{ kind: 'manager_changed', targetId: returning.id }]);
});

test('legal access by a role, an invitation or a reactivation is announced to the officers', async () => {
  const officer = await server.person(['legal_officer']);
  const curious = await server.person(['admin']);
  const departed = await server.person(['lawyer'], { active: false });

  await curious.patch(`/users/${curious.id}`, { roles: ['admin', 'legal_officer'] });
  const invited = await admin.post('/users', { email: 'new@example.com', fullName: 'New', roles: ['lawyer'] });
  await edit(departed, { active: true });

  expect(await noticesOf(officer)).toMatchObject(
    [departed, invited, curious].map(({ id }) => ({ kind: 'legal_role_granted', targetId: id })),
  );
});

test('an officer who was deactivated while a legal role was granted still hears of it', async () => {
  const officer = await server.person(['legal_officer']);
  const curious = await server.person(['admin']);

  await edit(officer, { active: false });
  await edit(curious, { roles: ['admin', 'legal_officer'] });
  await edit(officer, { active: true });

  const { accessToken } = (await signIn(server, officer)).body;
  const { items } = await server.anonymous.get('/notices', { Authorization: `Bearer ${accessToken}` });
  expect(items).toMatchObject([{ targetId: officer.id }, { targetId: curious.id }]);
});

test('a request that waited behind a deactivation is not filed', async () => {
  const employee = await addEmployee();

  const [, filed] = await queueBehind(server, () => lockUser(server.runtime, employee.id), [
    () => edit(employee, { active: false }),
    () => employee.raw.post('/leave-requests', leaveInMarch(8)),
  ]);

  expect(filed.status).toBe(401);
});

test('deactivation ends access, cancels what lies ahead and keeps history; reactivation revives none of it', async () => {
  const employee = await addEmployee();
  await addAppointment(employee, '2027-03-02T14:00:00Z');
  await addAppointment(employee, '2027-03-09T14:00:00Z');
  await manager.post(`/leave-requests/${(await employee.post('/leave-requests', leaveInMarch(2))).id}/approve`);
  await employee.post('/leave-requests', leaveInMarch(9));
  server.travelTo('2027-03-05T14:00Z');

  await edit(employee, { active: false });
  expect((await employee.raw.get('/me')).status).toBe(401);
  await edit(employee, { active: true });
  expect((await employee.raw.get('/me')).status).toBe(401);

  const headers = { Authorization: `Bearer ${(await signIn(server, employee)).body.accessToken}` };
  expect((await server.anonymous.get('/appointments', headers)).items).toMatchObject([
    { status: 'Cancelled' },
    { status: 'Booked' },
  ]);
  expect((await server.anonymous.get('/leave-requests', headers)).items).toMatchObject([
    { status: 'Cancelled' },
    { status: 'Approved' },
  ]);
});
