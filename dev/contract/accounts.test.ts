import { expect, vi } from 'vitest';
import { contract, coversEveryMethodOf, gives, key, lists, refused } from './testing/contract';

contract('an invited person signs in with the mailed code, until the sign-in ends', async (company) => {
  const admin = await company.hire(['admin']);
  const { auth, me } = await company.apiFor();
  const email = 'lena@example.com';
  const names = [];
  auth.watch((user) => names.push(user?.fullName));
  async function signIn() {
    await auth.requestCode({ email: ' Lena@Example.com ' });
    await auth.verify({ email, code: company.lastCodeFor(email) });
  }

  expect(await auth.restore()).toBeNull();
  await refused(auth.requestCode({ email }), 'not_invited');
  const lena = await admin.users.invite({ email, fullName: 'Lena', roles: ['lawyer'] }, key());
  await admin.users.resendInvitation(lena.id);
  await signIn();
  await refused(auth.verify({ email, code: company.lastCodeFor(email) }), 'wrong_code');
  await gives(auth.restore(), { id: lena.id });
  await gives(me.get(), { today: '2027-03-01', utcOffsetMinutes: -300 });
  await gives(me.homeCounts(), { lawyer: { newCases: 0 }, legalDept: null, medical: null, admin: null });

  await admin.users.update(lena.id, { fullName: 'Lena Berg' });
  await auth.refresh();
  await company.endSignIns(lena);
  await refused(me.get(), 'signed_out');
  expect(names).toEqual(['Lena', 'Lena Berg', undefined]);

  await signIn();
  await auth.signOut();
  await refused(me.get(), 'signed_out');
});

contract('an admin manages accounts, and never silently', async ({ hire }) => {
  const [admin, officer, manager] = [await hire(['admin']), await hire(['legal_officer']), await hire(['manager'])];
  const zoe = await hire(['employee'], { fullName: 'Zoë' });

  await refused(officer.users.list({}), 'forbidden');
  await refused(admin.users.invite({ email: zoe.email, fullName: 'Twin', roles: ['lawyer'] }, key()), 'email_taken');
  await refused(admin.users.update(admin.id, { active: false }), 'last_admin');
  await admin.users.update(zoe.id, { roles: ['lawyer', 'employee'], managerId: manager.id, email: undefined });
  await lists(admin.users.list({ q: 'zoe' }), { managerName: 'Person 3' });
  await lists(admin.users.list({ withoutManager: true }), { id: manager.id });
  const { nextCursor } = await admin.users.list({ limit: 3 });
  await gives(admin.users.list({ limit: 3, cursor: nextCursor }), { items: [{ id: zoe.id }], nextCursor: null });
  await lists(officer.notices.list({}), { kind: 'legal_role_granted', targetName: 'Zoë' });
  await lists(zoe.notices.list({}), { kind: 'manager_changed' });

  await admin.users.unlock(zoe.id);
  await admin.users.update(zoe.id, { active: false });
  await gives(admin.users.get(zoe.id), { active: false });
  await refused(zoe.me.get(), 'signed_out');
  await lists(
    admin.audit.list({ userId: admin.id, from: '2027-03-01' }),
    { after: { active: false } },
    { action: 'unlock' },
    { before: { roles: ['employee'] } },
  );
});

contract('a change reaches the other person’s device and inbox', async ({ hire }) => {
  const [officer, lawyer] = [await hire(['legal_officer']), await hire(['lawyer'])];
  const onHint = vi.fn();
  let stop;
  await new Promise((onConnect) => (stop = lawyer.listen({ onHint, onConnect })));
  for (const title of ['First', 'Second']) await officer.cases.create({ title, lawyerId: lawyer.id }, key());
  await vi.waitFor(() => expect(onHint).toHaveBeenCalledWith({ topic: 'legal' }), 20_000).finally(stop);

  const { items } = await lawyer.notices.list({});
  expect(items).toMatchObject([{ kind: 'case_assigned', caseTitle: 'Second' }, { caseTitle: 'First' }]);
  await lawyer.notices.markRead(items[0].id);
  await gives(lawyer.me.homeCounts(), { inbox: { unread: 1 } });
  await lawyer.notices.markAllRead();
  await gives(lawyer.me.homeCounts(), { inbox: { unread: 0 } });
  await lists(officer.notices.list({}));

  await lawyer.notices.changeMailPreferences({ digest: false });
  await gives(lawyer.notices.mailPreferences(), { digest: false, assignments: true });
});

coversEveryMethodOf('auth', 'me', 'users', 'audit', 'notices');
