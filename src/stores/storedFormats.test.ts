// Devices hold these texts. A later release may add a format beside them, and must still open these.
import { openSavedUploads } from '../services/savedUploads';
import { createTestDevice } from '../testing/device';
import { createDrafts } from './drafts';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'upload-1' }));

const UPLOAD_ROW = [
  'upload:user-1:upload-1',
  '{"title":"Ruling","place":{"caseId":"case-1"},"placeName":"C-2027-0001","id":"upload-1","addedAt":1803909600000,' +
    '"file":{"name":"Ruling.pdf","mimeType":"application/pdf","sizeBytes":2097152},' +
    '"problem":{"status":409,"code":"case_closed","message":"Closed."}}',
];
const DRAFTS_ROW = [
  'drafts:user-1',
  '{"state":{"byCase":{"case-1":{"body":"See this.",' +
    '"document":{"id":"document-1","title":"Lease","fileName":"lease.pdf","mimeType":"application/pdf"},' +
    '"idempotencyKey":"key-1"}}},"version":0}',
];

const destination = { title: 'Ruling', place: { caseId: 'case-1' }, placeName: 'C-2027-0001' };
const problem = { status: 409, code: 'case_closed', message: 'Closed.' };
const document = { id: 'document-1', title: 'Lease', fileName: 'lease.pdf', mimeType: 'application/pdf' };
const byCase = { 'case-1': { body: 'See this.', document, idempotencyKey: 'key-1' } };

let device;
beforeEach(() => {
  jest.useFakeTimers({ now: 1803909600000 });
  device = createTestDevice();
});

test('a queued upload is stored in its pinned format', async () => {
  const saved = openSavedUploads('user-1', device);
  const [file] = await device.files.pick('files');
  await saved.add([{ file, ...destination }]);
  await saved.setProblem('upload-1', problem);
  expect(await device.vault.entries()).toEqual([UPLOAD_ROW]);
  expect([...device.files.kept]).toEqual(['upload-1']);
});

test('a stored upload opens whole', async () => {
  await device.vault.setItem(...UPLOAD_ROW);
  const file = { name: 'Ruling.pdf', mimeType: 'application/pdf', sizeBytes: 2_097_152 };
  expect(await openSavedUploads('user-1', device).all()).toEqual([
    { ...destination, id: 'upload-1', addedAt: 1803909600000, file, problem },
  ]);
});

test('a draft is stored in its pinned format', async () => {
  await createDrafts('user-1', device.vault).setState({ byCase });
  expect(await device.vault.entries()).toEqual([DRAFTS_ROW]);
});

test('a stored draft opens whole', async () => {
  await device.vault.setItem(...DRAFTS_ROW);
  const drafts = createDrafts('user-1', device.vault);
  await drafts.persist.rehydrate();
  expect(drafts.getState()).toEqual({ byCase });
});
