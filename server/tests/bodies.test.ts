import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { API_PATH, EVERY_WEEKDAY, MAX_DOCUMENT_BYTES } from '@docketwell/domain';
import { expect, test } from 'vitest';
import { attach, fieldOf, startLegalTeam } from '../../dev/testing/legalTeam';
import { scanFile } from './testing/scan';
import { beginUpload } from './testing/slowUpload';

const { server, officer, assignedCase } = await startLegalTeam();
const incomingFiles = () => readdir(join(server.site.env.STORAGE_DIR, 'incoming'));

const INVALID = [400, 'invalid'];
const TOO_LARGE = [413, 'too_large'];

async function post(path, body, headers) {
  const answer = await fetch(server.origin + API_PATH + path, {
    method: 'POST',
    body,
    duplex: 'half',
    headers: { Authorization: `Bearer ${officer.token()}`, 'Content-Type': 'application/json', ...headers },
  });
  return [answer.status, (await answer.json()).code];
}

const MULTIPART = { 'Content-Type': 'multipart/form-data; boundary=b' };
const part = (disposition, content = 'x') =>
  `--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`;
const FILE = part('name="file"; filename="a.pdf"', '%PDF-1.7');
const withoutLength = (text) => new Blob([text]).stream();

test.for([
  ['cut short', '/cases', '{"title":', {}, INVALID],
  ['no object', '/cases', '[]', {}, INVALID],
  ['null', '/cases', 'null', {}, INVALID],
  ['deeply nested', '/cases', `{"title":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, {}, INVALID],
  ['not JSON', '/cases', 'title=Claim', { 'Content-Type': 'text/plain' }, INVALID],
  ['in an unknown charset', '/cases', '{}', { 'Content-Type': 'application/json; charset=x' }, [415, 'invalid']],
  ['not really compressed', '/cases', '{}', { 'Content-Encoding': 'gzip' }, INVALID],
  ['under too long a key', '/cases', '{"title":"Claim"}', { 'Idempotency-Key': 'k'.repeat(101) }, INVALID],
  ['over 256 KB', '/cases', ' '.repeat(262_145), {}, TOO_LARGE],
  ['over 256 KB, with no stated length', '/cases', withoutLength(' '.repeat(262_145)), {}, TOO_LARGE],
  ...['/documents', '/imports/cases'].flatMap((path) => [
    [`JSON, for ${path}`, path, '{}', {}, INVALID],
    [`without a boundary, for ${path}`, path, 'x', { 'Content-Type': 'multipart/form-data' }, INVALID],
    [`a form cut short, for ${path}`, path, FILE, MULTIPART, INVALID],
    [`two files, for ${path}`, path, `${FILE}${FILE}--b--`, MULTIPART, INVALID],
    [`a nested field, for ${path}`, path, `${part('name="a[9999999]"')}${FILE}--b--`, MULTIPART, INVALID],
    [`a nameless field, for ${path}`, path, `${part('name=""')}${FILE}--b--`, MULTIPART, INVALID],
    [`too many fields, for ${path}`, path, `${part('name="a"').repeat(11)}${FILE}--b--`, MULTIPART, INVALID],
    [
      `too large a file with no stated length, for ${path}`,
      path,
      withoutLength(`${FILE}${' '.repeat(MAX_DOCUMENT_BYTES)}\r\n--b--`),
      MULTIPART,
      TOO_LARGE,
    ],
  ]),
])('a body that is %s is refused, and leaves no file', async ([, path, body, headers, refusal]) => {
  expect(await post(path, body, headers)).toEqual(refusal);
  await expect.poll(incomingFiles).toEqual([]);
});

test('null in JSON, and a blank in a query or an upload, leave an optional field unset', async () => {
  const admin = await server.person(['admin']);
  const user = { email: 'ada@example.com', fullName: 'Ada', roles: ['employee'] };
  const provider = { name: 'Riverside', type: 'clinic', city: 'Albany', slotMinutes: 30, openHours: '08:00-16:00' };
  const { lawyer, caseId, path } = await assignedCase({ description: 'Unpaid rent' });
  const document = await attach(officer, { caseId, procedureId: '', fileName: '' });

  expect(document).toMatchObject({ procedureId: null, fileName: 'picture.png' });
  expect(await fieldOf(lawyer, '/cases?q=&status=&lawyerId=', 'id')).toEqual([caseId]);
  expect(await officer.patch(path, { version: 1, description: null })).toMatchObject({ description: '' });
  expect(await officer.post(`${path}/messages`, { body: null, documentId: document.id })).toMatchObject({ body: '' });
  expect(await officer.post('/cases', { title: 'Claim', type: null, description: null })).toMatchObject({
    type: 'civil',
    description: '',
  });
  expect(await admin.post('/users', { ...user, active: null })).toMatchObject({ active: true });
  expect(await admin.post('/providers', { ...provider, openWeekdays: null, active: null })).toMatchObject({
    openWeekdays: EVERY_WEEKDAY,
    active: true,
  });
});

test('an upload whose sender hangs up leaves no file, no record and no error', async () => {
  const { caseId, path } = await assignedCase();
  const upload = await beginUpload(server, officer, caseId, scanFile());
  await expect.poll(incomingFiles).toHaveLength(1);

  upload.hangUp();

  await expect.poll(incomingFiles).toEqual([]);
  expect((await officer.get(`${path}/documents`)).items).toEqual([]);
  expect(server.logs.filter(({ err }) => err)).toEqual([]);
});
