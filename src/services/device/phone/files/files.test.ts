import { ProblemError } from '@docketwell/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import fs from 'node:fs';
import path from 'node:path';
import { createFiles } from '.';
import { File, root } from '../testing/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../testing/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PDF = { mimeTypes: ['application/pdf'], multiple: true };
const files = createFiles();

const textOf = (uri) => fs.readFileSync(uri, 'utf8');
const filesOnDisk = () =>
  fs.readdirSync(root, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());

function pickerCopy(name) {
  const uri = path.join(root, 'cache', name);
  fs.mkdirSync(path.dirname(uri), { recursive: true });
  fs.writeFileSync(uri, 'the bytes');
  return uri;
}

async function pickDocument(name = 'حكم نهائي.pdf') {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: pickerCopy('DocumentPicker/1.pdf'), name }] });
  return (await files.pick('files', PDF))[0];
}

beforeEach(() => fs.mkdirSync(root, { recursive: true }));
afterEach(() => fs.rmSync(root, { recursive: true }));

describe('picking', () => {
  test('measures and types a file that the picker says little about', async () => {
    const file = await pickDocument();
    expect(file).toMatchObject({ name: 'حكم نهائي.pdf', mimeType: 'application/pdf', sizeBytes: 9 });

    const form = { append: jest.fn() };
    file.appendTo(form, 'file');
    expect(form.append).toHaveBeenCalledWith('file', { uri: file.uri, name: file.name, type: 'application/pdf' });

    file.release();
    expect(filesOnDisk()).toHaveLength(0);
  });

  test('gives nothing when cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect([await files.pick('files', PDF), await files.pick('photos', PDF)]).toEqual([[], []]);
  });

  test('names a converted photo after what it has become', async () => {
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: pickerCopy('ImagePicker/1.jpeg'), fileName: 'IMG_7.HEIC' }],
    });
    expect(await files.pick('photos', PDF)).toMatchObject([{ name: 'IMG_7.jpeg', mimeType: 'image/jpeg' }]);
    expect(launchImageLibraryAsync.mock.calls[0][0].preferredAssetRepresentationMode).toBe('compatible');
  });

  test('opens the camera only with permission', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await expect(files.pick('camera', PDF)).rejects.toThrow(ProblemError);
    expect(launchCameraAsync).not.toHaveBeenCalled();

    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    launchCameraAsync.mockResolvedValue({ assets: [{ uri: pickerCopy('ImagePicker/2.jpg'), fileName: null }] });
    const [photo] = await files.pick('camera', PDF);
    expect(photo.name).toMatch(/^Photo \d{4}-\d\d-\d\d [\d.]{8}\.jpg$/);
  });
});

describe('a kept file', () => {
  test('outlives its release and a restart, until it is discarded', async () => {
    const picked = await pickDocument();
    await picked.keepAs('upload-1');
    await picked.keepAs('upload-1');
    picked.release();

    const kept = await createFiles().openKept('upload-1', picked);
    kept.release();
    await files.clearTemporary('picked');
    expect(textOf(kept.uri)).toBe('the bytes');

    await files.discardKept('upload-1');
    await files.discardKept('upload-1');
    expect(await files.openKept('upload-1', picked)).toBeNull();
    expect(filesOnDisk()).toHaveLength(0);
  });
});

test('a launch deletes the copies that the last run left', async () => {
  await (await pickDocument()).handOver();
  pickerCopy('ImagePicker/left.jpg');
  createFiles();
  expect(filesOnDisk()).toHaveLength(0);
});

test.each([
  ['حكم نهائي.pdf', 'حكم نهائي.pdf'],
  ['../Claim 14/2027 #2.pdf', '__Claim 14_2027 _2.pdf'],
  [`${'م'.repeat(200)}.pdf`, `${'م'.repeat(60)}.pdf`],
])('shares a named copy that outlives the release (%#)', async (name, sharedName) => {
  const file = await pickDocument(name);
  await file.handOver();
  file.release();

  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect([path.basename(uri), mimeType, textOf(uri)]).toEqual([sharedName, 'application/pdf', 'the bytes']);
});

describe('a download', () => {
  const request = {
    url: 'https://docketwell.example/api/v1/documents/1/content',
    headers: { Authorization: 'Bearer access-1' },
    name: 'Report.pdf',
    mimeType: 'application/pdf',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };

  function answerWith(text, failure) {
    File.createDownloadTask.mockImplementation((_url, target, { onProgress }) => ({
      writtenTo: target.uri,
      async downloadAsync() {
        fs.writeFileSync(target.uri, text);
        onProgress({ bytesWritten: text.length, totalBytes: -1 });
        if (failure) throw failure;
        return target;
      },
    }));
  }

  test('arrives under a temporary name and is renamed when whole', async () => {
    answerWith('report');
    const file = await files.download(request);

    const { url, headers, signal } = request;
    expect(File.createDownloadTask).toHaveBeenCalledWith(
      url,
      expect.any(File),
      expect.objectContaining({ headers, signal }),
    );
    expect(File.createDownloadTask.mock.results[0].value.writtenTo).toMatch(/\.part$/);
    expect([path.extname(file.uri), textOf(file.uri), file.sizeBytes]).toEqual(['.pdf', 'report', 6]);
    expect(request.onProgress).toHaveBeenCalledWith(6);
    expect(filesOnDisk()).toHaveLength(1);
  });

  test('leaves no part behind when the connection drops', async () => {
    const dropped = new Error('Unable to download a file: failed to connect to port 443');
    answerWith('rep', dropped);
    await expect(files.download(request)).rejects.toBe(dropped);
    expect(filesOnDisk()).toHaveLength(0);
  });

  test.each([
    ['Unable to download a file: server returned HTTP 401', 401],
    ['Unable to download a file: HTTP 503', 503],
  ])('reads the status from "%s"', async (message, status) => {
    answerWith('', new Error(message));
    await expect(files.download(request)).rejects.toMatchObject({ problem: { status } });
  });
});
