import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { pdfFileOfSize, pngFile } from '../../../../dev/testing/files';
import { attach, fieldOf, itemsOf, procedure, startLegalTeam } from '../../../../dev/testing/legalTeam';
import { beginUpload } from '../../../tests/testing/slowUpload';

const { server, officer, assignedCase } = await startLegalTeam();
const { files } = server.runtime;
const storedFiles = async () =>
  (await readdir(files.root, { recursive: true, withFileTypes: true })).filter((entry) => entry.isFile()).length;

test('26,214,400 bytes are accepted and come back the same, and one more is refused', async () => {
  const { lawyer, caseId } = await assignedCase();
  const file = await pdfFileOfSize(26_214_400);
  const document = await attach(lawyer, { caseId }, file);
  expect(document).toMatchObject({
    sizeBytes: 26_214_400,
    sha256: createHash('sha256').update(file.bytes).digest('hex'),
  });
  expect(file.bytes.equals(await lawyer.get(`/documents/${document.id}/content`))).toBe(true);

  const before = await storedFiles();
  expect((await attach(lawyer.raw, { caseId }, await pdfFileOfSize(26_214_401))).status).toBe(413);
  expect(await storedFiles()).toBe(before);
});

test.each(['حكم نهائي.png', 'Société 100% – œuvre.png', '判决书.png'])('the name %s is kept', async (name) => {
  const { lawyer, caseId } = await assignedCase();
  const { id, fileName } = await attach(lawyer, { caseId }, pngFile(name));
  const { headers } = await lawyer.raw.get(`/documents/${id}/content`);

  expect(fileName).toBe(name);
  expect(headers.get('Content-Disposition')).toContain(`filename*=UTF-8''${encodeURIComponent(name)}`);
});

test.each([
  ['ruling 412/2025.png', 'ruling 412_2025.png'],
  ['page.html', 'page.html.png'],
  ['a\r\nSet-Cookie: b.png', 'a__Set-Cookie_ b.png'],
])('%j downloads as %s', async (fileName, saved) => {
  const { lawyer, caseId } = await assignedCase();
  const { id } = await attach(lawyer, { caseId, fileName });
  const { headers } = await lawyer.raw.get(`/documents/${id}/content`);
  expect(/filename="?([^"]+)/.exec(headers.get('Content-Disposition'))[1]).toBe(saved);
  expect(headers.get('Content-Type')).toBe('image/png');
});

test('an upload that is broken off leaves nothing', async () => {
  const { lawyer, caseId, path } = await assignedCase();
  const before = await storedFiles();
  const upload = await beginUpload(server, lawyer, caseId, await pdfFileOfSize(200_000));
  await expect.poll(storedFiles, { timeout: 10_000 }).toBe(before + 1);

  upload.hangUp();
  await expect.poll(storedFiles, { timeout: 10_000 }).toBe(before);
  expect(await itemsOf(lawyer, `${path}/documents`)).toEqual([]);
});

test.each([
  ['the case is closed', 409, ({ path }) => officer.post(`${path}/status`, { status: 'Closed' })],
  [
    'the case is reassigned',
    404,
    async ({ path }) => officer.patch(path, { version: 1, lawyerId: (await server.person(['lawyer'])).id }),
  ],
  [
    'the lawyer loses the role',
    404,
    async ({ lawyer }) => (await server.person(['admin'])).patch(`/users/${lawyer.id}`, { roles: ['employee'] }),
  ],
])('an upload is refused on arrival if meanwhile %s', async (_, status, change) => {
  const assigned = await assignedCase();
  const before = await storedFiles();
  const upload = await beginUpload(server, assigned.lawyer, assigned.caseId, await pdfFileOfSize(200_000));
  await expect.poll(storedFiles, { timeout: 10_000 }).toBe(before + 1);

  await change(assigned);
  expect((await upload.finish()).status).toBe(status);
  expect(await storedFiles()).toBe(before);
});

test('an upload to the wrong place is refused and leaves nothing', async () => {
  const [{ lawyer, caseId }, other] = [await assignedCase(), await assignedCase()];
  const { id: procedureId } = await officer.post(`${other.path}/procedures`, procedure());
  const before = await storedFiles();

  expect((await attach(lawyer.raw, { caseId: other.caseId })).status).toBe(404);
  expect((await attach(officer.raw, { caseId, procedureId })).status).toBe(404);
  expect((await attach(lawyer.raw, { caseId, ownerUserId: lawyer.id })).status).toBe(400);
  expect((await attach(lawyer.raw, {})).status).toBe(400);
  expect(await storedFiles()).toBe(before);
});

test('a lawyer deletes only their own documents', async () => {
  const { lawyer, caseId } = await assignedCase();
  const [own, departments] = [await attach(lawyer, { caseId }), await attach(officer, { caseId })];
  expect((await lawyer.raw.delete(`/documents/${departments.id}`)).status).toBe(403);
  expect((await lawyer.raw.delete(`/documents/${own.id}`)).status).toBe(200);
});

test('a deleted document gives 404 and leaves lists and links, while its bytes stay', async () => {
  const { lawyer, path } = await assignedCase();
  const entry = await lawyer.post(`${path}/procedures`, procedure());
  const { id, storageKey } = await attach(lawyer, { procedureId: entry.id });
  expect(await fieldOf(lawyer, `${path}/procedures`, 'documents')).toMatchObject([[{ id }]]);

  const answers = await Promise.all([officer.raw.delete(`/documents/${id}`), officer.raw.delete(`/documents/${id}`)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 404]);
  expect((await officer.raw.get(`/documents/${id}/content`)).status).toBe(404);
  expect(await itemsOf(lawyer, `${path}/documents`)).toEqual([]);
  expect(await fieldOf(lawyer, `${path}/procedures`, 'documents')).toEqual([[]]);
  expect((await fieldOf(lawyer, `${path}/history`, 'action')).slice(0, 2)).toEqual(['delete', 'create']);
  expect(await readFile(files.pathOf(storageKey))).toEqual(pngFile().bytes);
});
