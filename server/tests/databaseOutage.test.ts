import { expect, test } from 'vitest';
import { listenForHints } from './testing/hints';
import { launch } from './testing/processes';
import { relayDatabase, relayMail } from './testing/relay';
import { scanFile } from './testing/scan';
import { openSite } from './testing/site';
import { beginUpload } from './testing/slowUpload';

const UNAVAILABLE = { status: 503, body: { code: 'database_unavailable' } };

async function startBehindRelays() {
  const site = await openSite();
  const [database, mail] = [await relayDatabase(site.env), await relayMail(site.env)];
  const server = await launch({ ...site.env, DATABASE_URL: database.url, SMTP_URL: mail.url });
  return { site, database, mail, server, person: await site.person(server, ['legal_officer', 'admin']) };
}

test('requests get a clear error while the database is away, and succeed when it is back', async () => {
  const { site, database, server, person } = await startBehindRelays();
  const { id } = await person.post('/cases', { title: 'Claim' });
  const upload = await beginUpload(server, person, id, scanFile());
  await expect.poll(site.incomingFiles).toHaveLength(1);

  database.cut();
  expect(await person.raw.get('/health')).toMatchObject(UNAVAILABLE);
  expect(await person.raw.post('/cases', { title: 'Lost' })).toMatchObject(UNAVAILABLE);
  expect(await person.raw.post('/auth/code', { email: person.email })).toMatchObject(UNAVAILABLE);
  expect(await person.raw.post('/auth/refresh', { refreshToken: person.refreshToken })).toMatchObject(UNAVAILABLE);
  expect(await upload.finish()).toMatchObject(UNAVAILABLE);
  expect(await site.incomingFiles()).toEqual([]);

  const requestId = (await person.raw.get('/cases')).headers.get('X-Request-Id');
  await expect
    .poll(() => server.logs.find((entry) => entry.requestId === requestId)?.err)
    .toMatchObject({ type: 'SequelizeConnectionError', message: expect.stringMatching(/ECONNRESET|EPIPE|terminated/) });

  database.restore();
  expect(await person.post('/cases', { title: 'Appeal' })).toMatchObject({ number: expect.stringMatching(/-0002$/) });
});

test('a write whose connection is ended midway is either acknowledged and saved, or refused with a clear error', async () => {
  const { site, person } = await startBehindRelays();

  const writes = Array.from({ length: 60 }, () => person.raw.post('/cases', { title: 'Claim' }));
  await Promise.race(writes);
  await site.query(`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`);
  const answers = await Promise.all(writes);

  const saved = await site.query('SELECT c.id FROM cases c JOIN audit_entries a ON a.entity_id = c.id');
  for (const answer of answers) {
    if (answer.status === 201) expect(saved).toContainEqual({ id: answer.body.id });
    else expect(answer).toMatchObject(UNAVAILABLE);
  }
  await expect.poll(() => person.get('/cases/counts')).toMatchObject({ Open: saved.length });
});

test('a job that ends during an outage leaves the server and its job runner working', async () => {
  const { site, database, mail, server, person } = await startBehindRelays();
  const invite = (email) => person.post('/users', { email, fullName: 'Newcomer', roles: ['employee'] });
  mail.stall();
  await invite('nadia@example.com');
  await expect.poll(mail.stalledConnections).toBe(1);

  database.cut();
  mail.restore();
  await expect.poll(() => server.logs.map(({ msg }) => msg)).toContain('background work failed');
  database.restore();

  await invite('omar@example.com');
  await expect.poll(() => site.mailsTo('omar@example.com')).toHaveLength(1);
});

test('after each of four outages apps reconnect, a sign-out that was missed takes effect, and hints flow again', async () => {
  const { site, database, server, person } = await startBehindRelays();
  const unaffected = person.at(await launch(site.env));
  const leaver = await site.person(server, ['legal_officer']);
  const [line, leaversLine] = [await listenForHints(server, person), await listenForHints(server, leaver)];

  for (let outage = 0; outage < 4; outage++) {
    const { connections } = line;
    database.cut();
    await unaffected.patch(`/users/${leaver.id}`, { active: false });
    database.restore();
    await expect.poll(() => line.connections).toBeGreaterThan(connections);
  }

  const { id } = await unaffected.post('/cases', { title: 'Claim' });
  await expect.poll(() => line.hints).toContainEqual({ topic: 'legal', caseId: id });
  await expect.poll(() => leaversLine.socket.active).toBe(false);
  expect(await server.signal('SIGTERM')).toMatchObject({ code: 0 });
});

test('a socket opened during an outage is not told that its sign-in has ended', async () => {
  const { database, server, person } = await startBehindRelays();
  const { socket } = await listenForHints(server, person);

  database.cut();
  socket.disconnect().connect();
  await new Promise((resolve) => {
    socket.once('connect_error', resolve).io.once('reconnect_attempt', resolve);
  });
  database.restore();

  expect(socket.active).toBe(true);
  await expect.poll(() => socket.connected).toBe(true);
});
