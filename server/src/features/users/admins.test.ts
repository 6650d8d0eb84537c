import { afterAll, beforeEach, expect, test } from 'vitest';
import { queuedMail } from '../../../../dev/testing/queuedMail';
import { queueBehind, statusCounts } from '../../../../dev/testing/races';
import { signIn } from '../../../../dev/testing/signIn';
import { startTestServer } from '../../../../dev/testing/testServer';
import { ensureAdmin } from './firstAdmin';
import { lockAccounts } from './locks';

const server = await startTestServer();
afterAll(server.stop);

beforeEach(async () => {
  await server.runtime.db.User.update({ active: false }, { where: {} });
});

test.each([{ active: false }, { roles: ['employee'] }])(
  'the last active admin cannot be changed to %j',
  async (changes) => {
    const admin = await server.person(['admin']);
    await server.person(['admin'], { active: false });

    expect(await admin.raw.patch(`/users/${admin.id}`, changes)).toMatchObject({
      status: 409,
      body: { code: 'last_admin' },
    });
  },
);

test('when all admins step down at once, one stays', async () => {
  const admins = await Promise.all(Array.from({ length: 5 }, () => server.person(['admin'])));

  const answers = admins.map((admin) => admin.raw.patch(`/users/${admin.id}`, { roles: ['employee'] }));

  expect(await statusCounts(answers)).toEqual({ 200: 4, 409: 1 });
});

test('a request that waited behind the removal of its admin cannot undo it', async () => {
  const [staying, leaving] = [await server.person(['admin']), await server.person(['admin'])];

  const answers = await queueBehind(server, () => lockAccounts(server.runtime), [
    () => staying.raw.patch(`/users/${leaving.id}`, { active: false }),
    () => leaving.raw.patch(`/users/${leaving.id}`, { active: true }),
  ]);

  expect(answers).toMatchObject([{ status: 200 }, { status: 403 }]);
  expect((await staying.get(`/users/${leaving.id}`)).active).toBe(false);
});

test('the operator creates an admin once, who is invited and can sign in', async () => {
  const person = { email: 'First@Example.com', fullName: 'First Admin' };

  const [admin, again] = await Promise.all([ensureAdmin(server.runtime, person), ensureAdmin(server.runtime, person)]);

  expect(again.id).toBe(admin.id);
  await queuedMail(server, 'first@example.com', /invited/);
  expect((await signIn(server, admin)).body.user.roles).toEqual(['admin']);
});

test('the operator restores a locked, deactivated user as an admin, on the record', async () => {
  const observer = await server.person(['admin']);
  const { id, email, fullName } = await server.person(['employee'], { active: false });
  await server.runtime.db.SignInGate.create({ userId: id, lockedUntil: new Date('2199-01-01') });

  await ensureAdmin(server.runtime, { email, fullName });

  expect((await signIn(server, { email })).body.user).toMatchObject({ id, roles: ['employee', 'admin'] });
  expect((await observer.get(`/audit?subjectId=${id}`)).items[0]).toMatchObject({
    userId: null,
    before: { active: false },
    after: { active: true },
  });
});
