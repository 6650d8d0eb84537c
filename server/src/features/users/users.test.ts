import { afterAll, expect, test } from 'vitest';
import { queuedMail } from '../../../../dev/testing/queuedMail';
import { statusCounts } from '../../../../dev/testing/races';
import { signIn } from '../../../../dev/testing/signIn';
import { startTestServer } from '../../../../dev/testing/testServer';

const server = await startTestServer();
afterAll(server.stop);

const admin = await server.person(['admin']);
const invitation = (email, fields = {}) => ({ email, fullName: 'Dana Reed', roles: ['lawyer'], ...fields });

test("an invited person is mailed the app's address and can sign in", async () => {
  const invited = await admin.post('/users', invitation(' Dana@Example.com '));

  expect((await queuedMail(server, 'dana@example.com', /invited/)).text).toContain('http://localhost');
  expect((await signIn(server, invited)).body.user).toMatchObject({ id: invited.id, roles: ['lawyer'] });
});

test('an address is invited once, also in parallel and in another case', async () => {
  const answers = ['twin@example.com', 'TWIN@example.com', 'Twin@example.com'].map((email) =>
    admin.raw.post('/users', invitation(email)),
  );

  expect(await statusCounts(answers)).toEqual({ 201: 1, 409: 2 });
  expect((await admin.raw.patch(`/users/${admin.id}`, { email: 'twin@example.com' })).body.fields).toHaveProperty(
    'email',
  );
});

test('the manager role brings the employee role', async () => {
  expect((await admin.post('/users', invitation('boss@example.com', { roles: ['manager'] }))).roles).toEqual([
    'employee',
    'manager',
  ]);
});

test('a manager is an active manager, and never oneself', async () => {
  const person = await server.person(['manager']);
  const departed = await server.person(['manager'], { active: false });

  for (const managerId of [person.id, departed.id, admin.id, crypto.randomUUID()]) {
    expect(await admin.raw.patch(`/users/${person.id}`, { managerId })).toMatchObject({
      status: 400,
      body: { fields: { managerId: expect.any(String) } },
    });
  }
  expect((await person.get('/me')).managerId).toBeNull();
});

test('an edit leaves alone the fields that it does not name', async () => {
  const manager = await server.person(['manager']);
  const { id } = await server.person(['employee'], { managerId: manager.id, active: false });

  expect(await admin.patch(`/users/${id}`, { fullName: 'Zoë Müller' })).toMatchObject({
    managerId: manager.id,
    active: false,
  });
  expect((await admin.get('/users?q=zoe muller')).items).toMatchObject([{ id }]);
});

test('roles are read on every request, whatever the token says', async () => {
  const person = await server.person(['admin']);

  await admin.patch(`/users/${person.id}`, { roles: ['employee'] });

  expect((await person.raw.get('/users')).status).toBe(403);
  expect((await person.raw.get('/medical/summary')).status).toBe(200);
});

test('each bad field of an invitation gets its message', async () => {
  const { status, body } = await admin.raw.post('/users', { email: 'dana', fullName: ' ', roles: ['owner'] });

  expect([status, Object.keys(body.fields)]).toEqual([400, ['email', 'fullName', 'roles']]);
});
