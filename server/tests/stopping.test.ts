import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { listenForHints } from './testing/hints';
import { launch } from './testing/processes';
import { relayMail } from './testing/relay';
import { scanFile } from './testing/scan';
import { openSite } from './testing/site';
import { beginUpload } from './testing/slowUpload';

// The exit code is 0 only when the server stopped by itself, ahead of its deadline.

test('SIGTERM, even twice, refuses new connections and finishes the upload and the job in flight', async () => {
  const site = await openSite();
  const mail = await relayMail(site.env);
  const server = await launch({ ...site.env, SMTP_URL: mail.url });
  const person = await site.person(server, ['legal_officer', 'admin']);
  const { id } = await person.post('/cases', { title: 'Claim' });
  const upload = await beginUpload(server, person, id, scanFile());
  await expect.poll(site.incomingFiles).toHaveLength(1);
  mail.stall();
  await person.post('/users', { email: 'nadia@example.com', fullName: 'Nadia', roles: ['employee'] });
  await expect.poll(mail.stalledConnections).toBe(1);

  server.signal('SIGTERM');
  await expect.poll(() => server.logs.map(({ msg }) => msg)).toContain('stopping');
  server.signal('SIGTERM');

  await expect(person.raw.get('/me')).rejects.toThrow('fetch failed');
  expect(await upload.finish()).toMatchObject({ status: 201, body: { caseId: id } });
  mail.restore();
  expect(await server.exited).toMatchObject({ code: 0 });
  expect(site.mailsTo('nadia@example.com')).toHaveLength(1);
  expect(await site.query(`SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'send_mail'`)).toEqual([]);
});

test('idle connections and live sockets do not hold a stop back', async () => {
  const site = await openSite();
  const server = await launch(site.env);
  const { socket } = await listenForHints(server, await site.person(server, ['employee']));
  const unused = connect(Number(new URL(server.origin).port), '127.0.0.1').on('error', () => {});
  await once(unused, 'connect');

  expect(await server.signal('SIGTERM')).toMatchObject({ code: 0 });
  await expect.poll(() => socket.connected).toBe(false);
  expect(socket.active, 'the app keeps trying to reconnect').toBe(true);
  expect(server.logs.filter(({ err }) => err)).toEqual([]);
});
