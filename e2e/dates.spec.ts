import { readFile } from 'node:fs/promises';
import { DESK, expect, test } from './support/test';

test('recording a hearing’s outcome closes its date and sets the next', async ({ legal, open }) => {
  await legal.officer.patch(legal.casePath, { firstHearingDate: '2027-02-28', version: 1 });
  const lawyer = await open(legal.lawyer, '/agenda');
  await lawyer.sees('Overdue', '1 day overdue');
  await lawyer.tap('Record outcome');
  await expect(lawyer.field('Date')).toHaveValue('2027-02-28');
  await lawyer.fill({ Description: 'Adjourned.', 'Next-action date': '2027-04-12', Time: '9.30' });
  await lawyer.tap('Save procedure');

  await lawyer.sees('Mon 12 Apr', 'Hearing, 09:30');
  await lawyer.seesNo('Overdue');
  await lawyer.choose('Month');
  await lawyer.tap('Next month');
  await lawyer.choose('Monday 12 April 2027, has entries');
  await lawyer.tap('Actions for Hearing');
  const [download] = await Promise.all([lawyer.page.waitForEvent('download'), lawyer.tap('Add to calendar')]);
  expect(await readFile(await download.path(), 'utf8')).toContain('DTSTART:20270412T133000Z');
});

test('two hearings on a day are flagged, and marking one done can be undone', async ({ legal, open }) => {
  await legal.officer.patch(legal.casePath, { firstHearingDate: '2027-03-01', version: 1 });
  await legal.officer.post('/cases', {
    title: 'Freight claim',
    lawyerId: legal.lawyer.id,
    firstHearingDate: '2027-03-01',
  });
  const lawyer = await open(legal.lawyer);
  await expect(lawyer.text('Another hearing that day')).toHaveCount(2);
  await lawyer.control('Mark done').first().click();
  await lawyer.seesNo('Another hearing that day');
  await lawyer.tap('Undo');
  await expect(lawyer.text('Another hearing that day')).toHaveCount(2);
});

test('a handover moves the chosen cases, and the new lawyer’s inbox leads to them', async ({ legal, open }) => {
  await legal.officer.post('/cases', { title: 'Freight claim', lawyerId: legal.lawyer.id });
  const colleague = await open(legal.colleague, '/inbox');
  await colleague.sees('Nothing in your inbox');

  const officer = await open(legal.officer, '/cases', DESK);
  await officer.tap('Actions for Cases');
  await officer.tap('Hand over cases');
  await officer.tap('From');
  await officer.choose('Sofia Marino');
  await officer.tap('To');
  await officer.choose('Daniel Okafor');
  await officer.choose('Choose cases');
  await officer.tick('Freight claim');
  await officer.tap('Hand over');
  await officer.sheet.tap('Hand over');
  await officer.sees('1 case handed over');
  expect((await legal.lawyer.get('/cases')).items.map(({ title }) => title)).toEqual(['Warehouse lease']);

  await colleague.sees('Unread');
  await colleague.tap('Case assigned to you');
  await colleague.sees('Freight claim', 'Key dates');
  await colleague.tap('Back');
  await colleague.sees('Case assigned to you');
  await colleague.seesNo('Unread');
});
