import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { launch } from './testing/processes';
import { scanFile } from './testing/scan';
import { openSite } from './testing/site';
import { beginUpload } from './testing/slowUpload';

// Permissions do not stop root, and mounting a disk needs root, so these faults are made in ways that hold for anybody.

const UNAVAILABLE = { status: 503, body: { code: 'storage_unavailable' } };

async function startWithCase(shellSetup?) {
  const site = await openSite();
  const server = await launch(site.env, shellSetup);
  const officer = await site.person(server, ['legal_officer']);
  const { id: caseId } = await officer.post('/cases', { title: 'Claim' });
  const upload = (file) => officer.raw.upload('/documents', { caseId, title: 'Scan' }, file);
  return { site, server, officer, caseId, upload };
}

test('an upload that runs out of room gets a clear error and leaves nothing behind, and one that fits succeeds', async () => {
  const { site, server, upload } = await startWithCase('ulimit -f 1000');

  expect(await upload(scanFile(5_000_000))).toMatchObject(UNAVAILABLE);

  expect(await site.query('SELECT id FROM documents')).toEqual([]);
  await expect.poll(site.incomingFiles).toEqual([]);
  await expect.poll(() => server.logs.find(({ err }) => err)?.err).toMatchObject({ code: 'EFBIG', syscall: 'write' });
  expect(await upload(scanFile())).toMatchObject({ status: 201 });
});

test('while nothing can be written, stored files and other work are served, and uploads return by themselves', async () => {
  const { site, officer, caseId, upload } = await startWithCase();
  const stored = await upload(scanFile());

  await rm(site.incomingDir, { recursive: true });
  await writeFile(site.incomingDir, '');
  expect(await upload(scanFile(5_000_000))).toMatchObject(UNAVAILABLE);
  expect(await officer.raw.get(`/documents/${stored.body.id}/content`)).toMatchObject({ status: 200 });
  expect(await officer.raw.post(`/cases/${caseId}/messages`, { body: 'Noted' })).toMatchObject({ status: 201 });

  await rm(site.incomingDir);
  await mkdir(site.incomingDir);
  expect(await upload(scanFile())).toMatchObject({ status: 201 });
});

test('a disk that goes away during an upload leaves no row without its file', async () => {
  const { site, server, officer, caseId } = await startWithCase();
  const upload = await beginUpload(server, officer, caseId, scanFile());
  await expect.poll(site.incomingFiles).toHaveLength(1);

  await rename(site.incomingDir, join(site.env.STORAGE_DIR, 'gone'));

  expect(await upload.finish()).toMatchObject(UNAVAILABLE);
  expect(await site.query('SELECT id FROM documents')).toEqual([]);
});
