import { expect, test } from 'vitest';
import { launch } from './testing/processes';
import { relayMail } from './testing/relay';
import { openSite } from './testing/site';

test('while SMTP is down a code gets a clear error and an invitation waits, and both work when it is back', async () => {
  const site = await openSite();
  const mail = await relayMail(site.env);
  const server = await launch({ ...site.env, SMTP_URL: mail.url });
  const admin = await site.person(server, ['admin']);
  const email = 'nadia@example.com';
  const logged = (message) => server.logs.find(({ msg }) => msg === message);

  mail.cut();
  await admin.post('/users', { email, fullName: 'Nadia', roles: ['employee'] });
  expect(await admin.raw.post('/auth/code', { email })).toMatchObject({
    status: 503,
    body: { code: 'mail_unavailable' },
  });

  const reason = { command: 'CONN', code: expect.any(String), message: expect.any(String) };
  await expect.poll(() => logged('request failed')).toMatchObject({ err: { cause: reason } });
  await expect.poll(() => logged('job failed')).toMatchObject({ task: 'send_mail', err: reason });
  expect(JSON.stringify(server.logs)).not.toContain(email);

  mail.restore();
  await expect.poll(() => site.mailsTo(email)).toMatchObject([{ subject: 'You are invited to Docketwell' }]);
  expect(await site.signIn(server, email)).toMatchObject({ fullName: 'Nadia' });
});
