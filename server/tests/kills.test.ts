import { randomUUID } from 'node:crypto';
import { utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { launch, runAdmin } from './testing/processes';
import { relayMail } from './testing/relay';
import { scanFile } from './testing/scan';
import { openSite } from './testing/site';
import { beginUpload } from './testing/slowUpload';

const KILLS = 20;

/** Each makes a write that can be sent again under the same key. */
function writersFor(caseId) {
  const json = (table, path, body) => () => ({ table, send: (client, headers) => client.post(path, body, headers) });
  const upload = (file = scanFile()) => ({
    table: 'documents',
    file,
    send: (client, headers) => client.upload('/documents', { caseId, title: 'Scan' }, file, headers),
  });
  return [
    json('cases', '/cases', { title: 'Claim' }),
    json('procedures', `/cases/${caseId}/procedures`, { kind: 'filing', date: '2020-03-02', description: 'Filed' }),
    json('messages', `/cases/${caseId}/messages`, { body: 'Noted' }),
    upload,
    upload,
  ];
}

test(`whatever was acknowledged before ${KILLS} kills is there once, audited, with its file`, async () => {
  const site = await openSite();
  let server = await launch(site.env);
  const officer = await site.person(server, ['legal_officer']);
  const first = await officer.post('/cases', { title: 'Claim' });
  const writes = [{ table: 'cases', id: first.id }];

  for (let kill = 1; kill <= KILLS; kill++) {
    let acknowledged = 0;
    await Promise.all(
      writersFor(first.id).map(async (nextWrite) => {
        for (;;) {
          const write = { ...nextWrite(), headers: { 'Idempotency-Key': randomUUID() } };
          writes.push(write);
          const answer = await write.send(officer.at(server).raw, write.headers).catch(() => null);
          if (!answer) return;
          expect(answer.status).toBe(201);
          write.id = answer.body.id;
          if (++acknowledged === kill) server.signal('SIGKILL');
        }
      }),
    );
    server = await launch(site.env);
  }

  const unanswered = writes.filter(({ id }) => !id);
  expect(unanswered.length).toBeGreaterThanOrEqual(KILLS);
  for (const write of unanswered) write.id = (await write.send(officer.at(server), write.headers)).id;

  for (const table of ['cases', 'procedures', 'messages', 'documents']) {
    const idsOf = (rows) => rows.map(({ id }) => id).sort();
    expect(idsOf(await site.query(`SELECT id FROM ${table}`)), table).toEqual(
      idsOf(writes.filter((write) => write.table === table)),
    );
  }
  expect(
    await site.query(
      `SELECT entity_id AS id FROM audit_entries WHERE action = 'create' AND entity IN ('case', 'procedure', 'document') ORDER BY 1`,
    ),
  ).toEqual(
    await site.query('SELECT id FROM cases UNION SELECT id FROM procedures UNION SELECT id FROM documents ORDER BY 1'),
  );
  for (const { id, file } of writes.filter((write) => write.file)) {
    expect(file.bytes.equals(await officer.at(server).get(`/documents/${id}/content`))).toBe(true);
  }
  expect(await runAdmin(site.env, 'verify-files')).toMatchObject({ code: 0 });
}, 300_000);

test('what a killed process left half received is swept, and an upload in flight elsewhere is not', async () => {
  const site = await openSite();
  const [doomed, survivor] = await Promise.all([launch(site.env), launch(site.env)]);
  const officer = await site.person(doomed, ['legal_officer']);
  const { id } = await officer.post('/cases', { title: 'Claim' });

  await beginUpload(doomed, officer, id, scanFile());
  await expect.poll(site.incomingFiles).toHaveLength(1);
  await doomed.signal('SIGKILL');
  const [leftover] = await site.incomingFiles();
  const inFlight = await beginUpload(survivor, officer, id, scanFile());
  await expect.poll(site.incomingFiles).toHaveLength(2);
  await utimes(join(site.incomingDir, leftover), 0, 0);

  await launch(site.env);

  await expect.poll(site.incomingFiles).not.toContain(leftover);
  expect(await inFlight.finish()).toMatchObject({ status: 201 });
});

test('a job whose process was killed is run again once it has been held for five minutes', async () => {
  const site = await openSite();
  const mail = await relayMail(site.env);
  const server = await launch({ ...site.env, SMTP_URL: mail.url });
  const admin = await site.person(server, ['admin']);

  mail.stall();
  await admin.post('/users', { email: 'nadia@example.com', fullName: 'Nadia', roles: ['employee'] });
  await expect.poll(mail.stalledConnections).toBe(1);
  await server.signal('SIGKILL');
  const held = await site.query(`
    UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '5 minutes'
    WHERE locked_at IS NOT NULL RETURNING payload ->> 'to' AS recipient`);
  expect(held).toContainEqual({ recipient: 'nadia@example.com' });

  await launch(site.env);

  await expect.poll(() => site.mailsTo('nadia@example.com')).toHaveLength(1);
});
