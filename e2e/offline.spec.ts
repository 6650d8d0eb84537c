import { pdfFile, pdfFileOfSize } from '../dev/testing/files';
import { expect, test } from './support/test';

const UPLOADS = '**/api/v1/documents';

async function addDocument(lawyer, file) {
  await lawyer.attach('Add document', file);
  await lawyer.fill({ [`Title of ${file.name}`]: 'Survey' });
  await lawyer.sheet.tap('Upload');
}

test.describe('check 5: a 2 MB PDF reaches the case exactly once', () => {
  let lawyer;
  const file = pdfFileOfSize(2 * 1024 * 1024);

  test.beforeEach(async ({ legal, open }) => {
    lawyer = await open(legal.lawyer, `${legal.casePath}?section=documents`);
    await lawyer.sees('No documents yet');
  });

  async function expectOnFileOnce({ officer, casePath }) {
    await lawyer.sees(/^PDF · 2\.0\sMB · Sofia Marino/);
    await lawyer.seesNo('Waiting to upload');
    expect((await officer.get(`${casePath}/documents`)).items).toMatchObject([
      { title: 'Survey', sizeBytes: 2_097_152 },
    ]);
  }

  test('when it is attached offline', async ({ legal }) => {
    await lawyer.page.context().setOffline(true);
    await addDocument(lawyer, await file);
    await lawyer.sees(/You’re offline/, 'Survey', 'Queued');
    await lawyer.page.context().setOffline(false);
    await expectOnFileOnce(legal);
  });

  test('when the page reloads before the upload ends', async ({ legal }) => {
    await lawyer.page.route(UPLOADS, () => undefined, { times: 1 });
    await Promise.all([lawyer.page.waitForRequest(UPLOADS), addDocument(lawyer, await file)]);
    await expect(lawyer.control('Uploading Survey', 'progressbar')).toBeVisible();
    await lawyer.page.reload();
    await expectOnFileOnce(legal);
  });

  test('when the reply is lost', async ({ legal }) => {
    const devTools = await lawyer.page.context().newCDPSession(lawyer.page);
    await devTools.send('Fetch.enable', { patterns: [{ urlPattern: '*/v1/documents', requestStage: 'Response' }] });
    devTools.once('Fetch.requestPaused', async ({ requestId }) => {
      await devTools.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' });
      await devTools.send('Fetch.disable');
    });
    await addDocument(lawyer, await file);
    await lawyer.sees('The server could not be reached.');
    expect((await legal.officer.get(`${legal.casePath}/documents`)).items).toHaveLength(1);
    await lawyer.tap('Retry');
    await expectOnFileOnce(legal);
  });
});

test('a file refused on arrival stays in the queue with the reason, and can be saved or discarded', async ({
  legal,
  open,
}) => {
  const lawyer = await open(legal.lawyer, `${legal.casePath}?section=documents`);
  await lawyer.sees('No documents yet');
  await lawyer.page.context().setOffline(true);
  await addDocument(lawyer, await pdfFile('Ruling', 'حكم نهائي.pdf'));
  await legal.officer.post(`${legal.casePath}/status`, { status: 'Closed' });
  await lawyer.page.context().setOffline(false);

  await lawyer.tap('Back');
  await lawyer.sees('1 upload failed');
  await lawyer.tap('Review');
  await lawyer.sees(/This case is closed/, 'Retry');
  const [download] = await Promise.all([lawyer.page.waitForEvent('download'), lawyer.tap('Save a copy')]);
  expect(await download.failure()).toBeNull();
  await lawyer.tap('Discard');
  await lawyer.sheet.tap('Discard');
  await lawyer.sees('Nothing is waiting');
});

test('a file over 25 MB is refused before it is queued', async ({ legal, open }) => {
  const lawyer = await open(legal.lawyer, `${legal.casePath}?section=documents`);
  await addDocument(lawyer, await pdfFileOfSize(26_214_401));
  await lawyer.sheet.sees('This file is larger than 25 MB.', 'Correct or remove the marked file.');
});

test('offline, an opened case reads whole, forms wait with their input, and a draft is kept', async ({
  legal,
  open,
}) => {
  await legal.officer.post(`${legal.casePath}/messages`, { body: 'Any news?' });
  const lawyer = await open(legal.lawyer, `${legal.casePath}?section=procedures`);
  await lawyer.tap('Add procedure');
  await lawyer.fill({ Description: 'Half a thought' });
  await expect.poll(() => lawyer.page.evaluate(() => JSON.stringify(sessionStorage))).toContain('Any news?');

  await lawyer.page.context().setOffline(true);
  await lawyer.sees(/You’re offline. Showing data from/, /This form needs a connection/);
  await expect(lawyer.control('Save procedure')).toBeDisabled();
  await expect(lawyer.field('Description')).toHaveValue('Half a thought');
  await lawyer.tap('Back');
  await lawyer.tap('Discard');

  await lawyer.tab('Messages');
  await lawyer.sees('Any news?');
  await lawyer.fill({ Message: 'Adjourned' });
  await expect(lawyer.control('Send')).toBeDisabled();
  await lawyer.tap('Actions for Warehouse lease');
  await lawyer.tap('History');
  await lawyer.sees('Not saved on this device');
  await lawyer.tap('Back');

  await lawyer.page.context().setOffline(false);
  await lawyer.page.waitForURL(/section=messages/);
  await lawyer.page.reload();
  await expect(lawyer.field('Message')).toHaveValue('Adjourned');
});

test('a failing server gives a banner over what was read, and Retry recovers', async ({ legal, open }) => {
  const officer = await open(legal.officer, '/cases');
  await officer.tap('Warehouse lease');
  await officer.page.route(/\/v1\/cases(\?|$)/, (route) => route.fulfill({ status: 502, body: 'Bad gateway' }));
  await officer.tap('Back');
  await officer.sees(/The server could not do this/, 'Warehouse lease');

  await officer.page.unrouteAll();
  await officer.tap('Retry');
  await officer.seesNo(/The server could not do this/);
});

test('a silent server gives a spinner, then a timeout with Retry', async ({ legal, open }) => {
  const officer = await open(legal.officer);
  await officer.page.route(/\/v1\/cases(\?|$)/, () => undefined, { times: 1 });
  await officer.tap('Legal Dept');
  await expect(officer.control('Loading', 'progressbar')).toBeVisible();
  await officer.text('The server took too long to answer.').waitFor({ timeout: 40_000 });
  await officer.tap('Retry');
  await officer.sees('Warehouse lease');
});
