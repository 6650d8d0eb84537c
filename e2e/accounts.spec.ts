import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { portInLog } from '../dev/server/portInLog';
import { createSite } from '../dev/testing/testServer';
import { handsOn } from './support/hands';
import { DESK, expect, signIn, test } from './support/test';

test('check 1: on a new installation, the admin invites a lawyer, who signs in to one tile and no cases', async ({
  visit,
}) => {
  const { env, mailbox, remove } = await createSite();
  const installation = { cwd: 'server/dist', env: { ...process.env, ...env } };
  execFileSync(process.execPath, ['admin.js', 'invite', 'ada@example.com', 'Ada Admin'], installation);
  const serverProcess = spawn(process.execPath, ['main.js'], installation);
  const stopped = once(serverProcess, 'exit');

  try {
    const origin = `http://localhost:${await portInLog(serverProcess.stdout)}`;
    serverProcess.stdout.resume();
    const admin = await visit(origin);
    await signIn(admin, 'ada@example.com', mailbox.mails);
    await admin.tap('Admin');
    await admin.tap('Users');
    await admin.tap('Invite');
    await admin.fill({ 'Full name': 'Sofia Marino', 'Work e-mail': ' Sofia@Example.com ' });
    await admin.tick('Lawyer');
    await admin.tap('Send invitation');
    await admin.sees('sofia@example.com');
    await expect.poll(() => mailbox.mails.map(({ to }) => to)).toContain('sofia@example.com');

    const lawyer = await visit(origin);
    await signIn(lawyer, 'sofia@example.com', mailbox.mails);
    await expect(lawyer.control('Your roles', 'group').getByRole('button')).toHaveText([/Lawyer/]);
    await lawyer.tap('Lawyer');
    await lawyer.sees('My cases', 'No cases assigned to you');
  } finally {
    serverProcess.kill();
    await stopped.then(remove);
  }
});

test('an address that is not invited is told so', async ({ server, visit }) => {
  const stranger = await visit(server.origin);
  await stranger.fill({ 'Work e-mail': 'nobody@example.com' });
  await stranger.page.keyboard.press('Enter');
  await stranger.sees('Not invited; contact your administrator');
});

test('five wrong codes lock an address until an admin unlocks it', async ({ server, visit, open }) => {
  const person = await server.person(['employee']);
  const locked = await visit(server.origin);
  await locked.fill({ 'Work e-mail': person.email });
  await locked.tap('Send code');
  await locked.sees('Check your e-mail');
  const wrongCode = server.mails.at(-1).text.includes('000000') ? '111111' : '000000';
  for (let guess = 0; guess < 5; guess++) {
    await locked.fill({ Code: wrongCode });
    await expect(locked.field('Code')).toHaveValue('');
  }
  await locked.sees('Too many wrong codes. Try again in 15 minutes.');
  await locked.tap('Use another e-mail');
  await locked.tap('Send code');
  await locked.sees(/Too many wrong codes/);

  const admin = await open(await server.person(['admin']), `/admin/user/${person.id}`);
  await admin.tap('Unlock sign-in');
  await admin.sees('Sign-in unlocked');
  await signIn(locked, person.email, server.mails);
  await locked.sees('Medical');
});

test('a new role shows its tile, and deactivation signs out, without a reload', async ({ server, open }) => {
  const person = await server.person(['employee'], { fullName: 'Emma Novak' });
  const emma = await open(person);
  const admin = await open(await server.person(['admin']), '/admin/users', DESK);

  await admin.fill({ 'Search by name or e-mail': 'novak' });
  await admin.tap('Emma Novak');
  await admin.tick('Manager');
  await admin.tap('Save user');
  await emma.sees('Approvals');

  await admin.tap('Emma Novak');
  await admin.tap('Deactivate');
  await admin.sheet.tap('Deactivate');
  await emma.sees(/Your sign-in has ended/);
});

test('an ended sign-in leads back to the same form with its input', async ({ server, legal, open }) => {
  const officer = await open(legal.officer, '/cases');
  await officer.tap('New case');
  await officer.fill({ Title: 'Customs appeal', 'First hearing date': '2027-04-01' });
  await officer.tap('Lawyer');
  await officer.choose('Sofia Marino');

  server.travelTo('2027-03-02T14:00:00Z');
  await officer.tap('Save case');
  await officer.sees(/Your sign-in has ended/);
  await signIn(officer, legal.officer.email, server.mails);

  await expect(officer.field('Title')).toHaveValue('Customs appeal');
  await officer.sees('Sofia Marino');
  await officer.tap('Save case');
  await officer.sees('C-2027-0002', 'Assigned', '1 Apr 2027');
});

test('signing out resets every tab, and leaves nothing for the next person', async ({ server, legal, open }) => {
  const first = await open(legal.lawyer, legal.casePath);
  await first.tab('Messages');
  await first.fill({ Message: 'Warehouse strategy' });
  const second = handsOn(await first.page.context().newPage());
  await second.page.goto(`${server.origin}/account`);
  await second.tap('Sign out');
  await second.sheet.tap('Sign out');

  await first.sees('Work e-mail');
  await expect
    .poll(() => first.page.evaluate(() => JSON.stringify([localStorage, sessionStorage])))
    .not.toContain('Warehouse');
  await signIn(first, legal.colleague.email, server.mails);
  await first.sees(/^Good \w+, Daniel$/);
});
