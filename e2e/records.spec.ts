import { readFile } from 'node:fs/promises';
import { pdfFile } from '../dev/testing/files';
import { DESK, expect, test } from './support/test';

const csv = (...lines) => ({ name: 'rows.csv', bytes: lines.join('\r\n') });

async function downloadBy(hands, button) {
  const [download] = await Promise.all([hands.page.waitForEvent('download'), hands.tap(button)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('an import names its problem, saves once it is fixed, and its export imports as no change', async ({
  medical,
  open,
}) => {
  const admin = await open(medical.admin, '/admin/users', DESK);
  await admin.tap('Actions for Users');
  await admin.tap('Import people');
  const people = (role) =>
    csv('Full name;E-mail;Roles', 'Chloé Lefèvre;chloe@example.com;Employee', `Tom Ellis;tom@example.com;${role}`);
  await admin.attach('Choose a file', people('Wizard'));
  await admin.sees(/1 problem, so nothing was saved/, 'Row 3 · Roles');

  await admin.attach('Choose again', people('Lawyer'));
  await admin.tap('Import 2 rows');
  await admin.tap('Done');
  await admin.sees('chloe@example.com', 'tom@example.com');

  await admin.tap('Actions for Users');
  await admin.tap('Export people');
  const workbook = await downloadBy(admin, 'Excel workbook');
  await admin.tap('Actions for Users');
  await admin.tap('Import people');
  await admin.attach('Choose a file', workbook);
  await admin.sees('This file changes nothing.');
});

test('an import asks when day and month could be either way round', async ({ legal, open }) => {
  const officer = await open(legal.officer, '/import/cases');
  await officer.attach('Choose a file', csv('Title,Opened', 'Freight claim,03/04/2026'));
  await officer.tap('The day');
  await officer.tap('Import 1 row');
  await officer.sees('The import is saved.');
  expect((await legal.officer.get('/cases?q=freight')).items).toMatchObject([{ openedOn: '2026-04-03' }]);
});

test('a phrase inside a PDF leads to its page, until the case is reassigned', async ({ legal, open }) => {
  const ruling = await pdfFile(['Parties', 'Facts', 'The demurrage clause is void']);
  await legal.officer.upload('/documents', { title: 'Ruling', caseId: legal.caseId }, ruling);
  await expect.poll(async () => (await legal.lawyer.get('/search?q=demurrage')).items).toHaveLength(1);

  const lawyer = await open(legal.lawyer, '/my-cases');
  await lawyer.fill({ 'Search by number or title': 'demurrage clause' });
  await lawyer.tap('Search inside cases');
  await lawyer.sees(/Page 3/);
  await expect(lawyer.page).toHaveURL(/\/search$/);
  await lawyer.tap('Ruling');
  await lawyer.sees(/document\.pdf/);
  await expect(lawyer.text('The demurrage clause is void')).toBeInViewport();
  await lawyer.tap('Back');

  await legal.officer.patch(legal.casePath, { lawyerId: legal.colleague.id, version: 1 });
  await lawyer.sees('Nothing found');
});

test('one action gives the case file, and the history records it', async ({ legal, open }) => {
  await legal.officer.upload(
    '/documents',
    { title: 'Ruling', caseId: legal.caseId },
    await pdfFile('Ruling', 'حكم نهائي.pdf'),
  );
  const officer = await open(legal.officer, legal.casePath);
  const { name, bytes } = await downloadBy(officer, 'Get the case file');
  expect(name).toBe('C-2027-0001.zip');
  expect(bytes.toString()).toMatch(/^PK.*\.html.*حكم نهائي\.pdf/s);
  await officer.tap('History');
  await officer.sees('Case exported');
});
