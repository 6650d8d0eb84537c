import { createHash } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { pngFile, unzip } from '../../../../dev/testing/files';
import { attach, fieldOf, itemsOf, procedure, startLegalTeam } from '../../../../dev/testing/legalTeam';

const { server, db, officer, assignedCase } = await startLegalTeam();

async function download(client, path) {
  const [[pageName, page], ...documents] = await unzip(await client.get(`${path}/file`));
  return { pageName, page: String(page), documents: Object.fromEntries(documents) };
}

test('the file holds the whole case as one page that links its documents, and taking it is audited', async () => {
  const { lawyer, legalCase, path } = await assignedCase({ title: 'Société v. شركة النور' });
  const entry = await lawyer.post(`${path}/procedures`, procedure({ nextActionDate: '2027-05-20' }));
  const file = pngFile('حكم نهائي.png');
  await attach(lawyer, { procedureId: entry.id }, file);
  const message = await officer.post(`${path}/messages`, { body: 'Well received' });
  await db.Message.update({ sentAt: new Date('2027-03-02T03:30:00Z') }, { where: { id: message.id } });

  const { pageName, page, documents } = await download(lawyer, path);
  expect(pageName).toBe(`${legalCase.number}.html`);
  expect(documents).toEqual({ 'documents/حكم نهائي.png': file.bytes });
  for (const text of [
    'Société v. شركة النور',
    'In progress',
    'Adjourned',
    '20 May 2027',
    'Well received',
    '1 Mar 2027, 22:30',
    'Case assigned',
    `href="documents/${encodeURIComponent(file.name)}"`,
    createHash('sha256').update(file.bytes).digest('hex'),
  ]) {
    expect(page).toContain(text);
  }
  expect((await itemsOf(officer, `${path}/history`))[0]).toMatchObject({ action: 'export', userId: lawyer.id });
});

test('the dates that a closed case left unfinished are not printed as open', async () => {
  const { path } = await assignedCase({ firstHearingDate: '2027-03-10' });
  expect((await download(officer, path)).page).toContain('· Open');

  await officer.post(`${path}/status`, { status: 'Closed' });
  expect((await download(officer, path)).page).toContain('· Not done when the case was closed');
});

test('what people typed stays text', async () => {
  const markup = '"><img src=x><%= 1 %>';
  const { caseId, path } = await assignedCase({ title: markup, courtRef: markup, description: markup.repeat(9) });
  const author = await server.person(['legal_officer'], { fullName: markup });
  await author.post(
    `${path}/procedures`,
    procedure({ description: markup, nextActionDate: '2027-04-01', nextActionLabel: markup }),
  );
  const { id } = await attach(author, { caseId, title: markup, fileName: markup });
  await author.post(`${path}/messages`, { body: markup, documentId: id });

  const { page } = await download(author, path);
  expect(page).not.toContain('<img');
  expect(page).toContain('&quot;&gt;&lt;img src=x&gt;&lt;%= 1 %&gt;');
});

test('every document gets a name that is safe to unpack and is its own', async () => {
  const { caseId, path } = await assignedCase();
  const names = [
    ['scan.png', 'scan.png'],
    ['SCAN.png', 'SCAN (2).png'],
    ['scan (2).png', 'scan (2) (2).png'],
    ['../../up.png', '_.._up.png'],
    ['C:\\run.bat', 'C__run.bat.png'],
    ['nul.png', '_nul.png'],
    ['.png', 'document.png'],
    [`${'ح'.repeat(250)}.png`, `${'ح'.repeat(75)}.png`],
  ];
  for (const [fileName] of names) await attach(officer, { caseId, fileName });
  expect(Object.keys((await download(officer, path)).documents)).toEqual(names.map(([, name]) => `documents/${name}`));
});

test('a deleted document leaves the file, while a deleted procedure stays in its history', async () => {
  const { caseId, path } = await assignedCase();
  await officer.delete(`/documents/${(await attach(officer, { caseId, title: 'Misfiled' })).id}`);
  await officer.delete(`/procedures/${(await officer.post(`${path}/procedures`, procedure())).id}`);

  const { page, documents } = await download(officer, path);
  expect(documents).toEqual({});
  expect(page).not.toContain('Misfiled');
  expect(page).toMatch(/No procedures.*Document deleted.*Procedure deleted.*Adjourned/s);
});

test('a thread longer than a page of the API is printed whole and in order', async () => {
  const { caseId, path } = await assignedCase();
  const bodies = Array.from({ length: 450 }, (_, index) => `Note ${index}`);
  await db.Message.bulkCreate(
    bodies.map((body, index) => ({
      caseId,
      body,
      position: index + 1,
      senderId: officer.id,
      sentAt: server.runtime.clock(),
    })),
  );
  expect((await download(officer, path)).page.match(/Note \d+/g)).toEqual(bodies);
});

test('a file that cannot be complete is refused, and not audited as taken', async () => {
  const { caseId, path } = await assignedCase();
  await rm(server.runtime.files.pathOf((await attach(officer, { caseId })).storageKey));

  expect((await officer.raw.get(`${path}/file`)).status).toBe(503);
  expect(await fieldOf(officer, `${path}/history`, 'action')).not.toContain('export');
});
