import { pdfFile } from '../dev/testing/files';
import { DESK, expect, test } from './support/test';

test('check 2: an officer creates and assigns a case, and the lawyer sees it flagged New', async ({ legal, open }) => {
  const officer = await open(legal.officer);
  await officer.tap('Legal Dept');
  await officer.tap('New case');
  await officer.tap('Save case');
  await officer.sees('Enter a title.');
  await officer.fill({ Title: 'Unpaid overtime', 'Opposing party': 'Société Générale' });
  await officer.choose('Labour');
  await officer.tap('Lawyer');
  await officer.choose('Daniel Okafor');
  await officer.control('Save case').dblclick();
  await officer.sees('C-2027-0002', 'Assigned', 'Daniel Okafor');
  expect((await legal.officer.get('/cases')).items).toHaveLength(2);

  const lawyer = await open(legal.colleague, '/my-cases', DESK);
  await lawyer.sees('Unpaid overtime', 'New', 'Choose a case');
  await lawyer.tap('Unpaid overtime');
  await lawyer.seesNo('New');
});

test('check 3: the first hearing makes the case In progress, with its author and its PDF', async ({ legal, open }) => {
  const lawyer = await open(legal.lawyer);
  await lawyer.tap('Lawyer');
  await lawyer.tap('Warehouse lease');
  await lawyer.sees('Assigned');
  await lawyer.tab('Procedures');
  await lawyer.tap('Add procedure');
  await lawyer.choose('Hearing');
  await lawyer.fill({ Description: 'Adjourned for the survey.', 'Next-action date': '2027-03-22' });
  await lawyer.attach('Attach a file', await pdfFile('The court adjourns', 'Minutes.pdf'));
  await lawyer.tap('Save procedure');

  await lawyer.sees('In progress', 'Adjourned for the survey.', 'Sofia Marino · Next action 22 Mar');
  await lawyer.tap('Minutes');
  await lawyer.sees('The court adjourns');
  const [download] = await Promise.all([lawyer.page.waitForEvent('download'), lawyer.tap('Download')]);
  expect(download.suggestedFilename()).toBe('Minutes.pdf');
});

test('check 4: a closed case offers its lawyer no way to add anything but messages', async ({
  server,
  legal,
  open,
}) => {
  await legal.officer.patch(legal.casePath, { firstHearingDate: '2027-03-10', version: 1 });
  const officer = await open(legal.officer, legal.casePath);
  await officer.tap('Close case');
  await officer.sees(/It has 1 open date, from Wed\s10\sMar/);
  await officer.sheet.tap('Close case');
  await officer.sees('Closed');

  const lawyer = await open(legal.lawyer, `${legal.casePath}?section=procedures`);
  await lawyer.sees('No procedures yet', /This case is closed/);
  await lawyer.seesNo('Add procedure');
  await lawyer.tab('Documents');
  await lawyer.sees('No documents yet');
  await lawyer.seesNo('Add document');
  await lawyer.page.goto(`${server.origin}${legal.casePath}/procedure`);
  await expect(lawyer.control('Save procedure')).toBeDisabled();

  await officer.tap('Reopen');
  await expect(lawyer.control('Save procedure')).toBeEnabled();
});

test('check 6: a reassigned case leaves its former lawyer’s screen, list and cache at once', async ({
  legal,
  open,
}) => {
  const lawyer = await open(legal.lawyer, '/my-cases');
  await lawyer.tap('Warehouse lease');
  await lawyer.sees('Key dates');

  const officer = await open(legal.officer, legal.casePath);
  await officer.tap('Reassign');
  await officer.choose('Daniel Okafor');
  await officer.sheet.tap('Reassign');

  await lawyer.sees('This case was reassigned');
  await lawyer.tap('Back');
  await lawyer.sees('No cases assigned to you');
  await expect.poll(() => lawyer.page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain('Warehouse');
});

test('messages arrive live, stay text, link documents and count as read once seen', async ({ legal, open }) => {
  await legal.officer.upload('/documents', { title: 'Signed lease', caseId: legal.caseId }, await pdfFile());
  const lawyer = await open(legal.lawyer, legal.casePath);
  const officer = await open(legal.officer, `${legal.casePath}?section=messages`, DESK);
  await officer.tap('Link a document');
  await officer.choose('Signed lease');
  await officer.fill({ Message: '<b>Read clause 4</b>' });
  await officer.page.keyboard.press('Enter');
  await expect(officer.field('Message')).toHaveValue('');

  await lawyer.tab('Messages 1');
  await lawyer.sees('<b>Read clause 4</b>', 'Signed lease', 'Omar Haddad');
  await officer.sees(/· Read$/);
});

test('an edit from a stale copy keeps what was typed, and the history keeps old and deleted entries', async ({
  legal,
  open,
}) => {
  const { id } = await legal.lawyer.post(`${legal.casePath}/procedures`, {
    kind: 'filing',
    date: '2027-02-20',
    description: 'First draft',
  });
  const officer = await open(legal.officer, `${legal.casePath}?section=procedures`);
  await officer.tap('Actions for Filing');
  await officer.tap('Edit');
  await officer.fill({ Description: 'Defence filed' });
  await legal.officer.patch(`/procedures/${id}`, { date: '2027-02-21', version: 1 });
  await officer.tap('Save procedure');
  await officer.tap('Load the latest');
  await expect(officer.field('Date')).toHaveValue('2027-02-21');
  await officer.tap('Save procedure');
  await officer.sees('Defence filed', '21 Feb');

  await officer.tap('Actions for Filing');
  await officer.tap('Delete');
  await officer.sees('Delete this procedure?');
  await officer.tap('Delete');
  await officer.sees('No procedures yet');
  await officer.tap('Actions for Warehouse lease');
  await officer.tap('History');
  await officer.sees('Procedure deleted', 'Defence filed', 'Was: First draft');
});

test('filters, search and the overview’s figures narrow the case list', async ({ legal, open }) => {
  await legal.officer.post('/cases', { title: 'Freight claim', opposingParty: 'Société Maritime' });
  const officer = await open(legal.officer, '/cases');
  await officer.fill({ 'Search by number or title': 'societe' });
  await officer.sees('All 1', 'Freight claim');
  await officer.seesNo('Warehouse lease');
  await officer.tap('Clear search');
  await officer.tap('Lawyer');
  await officer.choose('Sofia Marino');
  await officer.seesNo('Freight claim');
  await officer.choose('Closed');
  await officer.tap('Clear filters');
  await officer.sees('All 2');

  await officer.tap('Actions for Cases');
  await officer.tap('Overview');
  await officer.tap('1 Needs lawyer');
  await officer.sees('Freight claim');
  await officer.seesNo('Warehouse lease');
});

test('a long list loads as it scrolls, and is where it was after a visit to a case', async ({ legal, open }) => {
  await Promise.all(
    Array.from({ length: 60 }, (_, index) => legal.officer.post('/cases', { title: `Claim ${index}` })),
  );
  const officer = await open(legal.officer, '/cases');
  await officer.control('Claim').first().hover();
  const oldest = officer.control('Warehouse lease');
  await expect(async () => {
    await officer.page.mouse.wheel(0, 3000);
    await expect(oldest).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await oldest.click();
  await officer.sees('Key dates');
  await officer.tap('Back');
  await expect(oldest).toBeInViewport();
});
