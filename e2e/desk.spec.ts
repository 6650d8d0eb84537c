import { pdfFile, pngFile } from '../dev/testing/files';
import { DESK, expect, PHONE, test } from './support/test';

test('back, forward, reload and a narrower window keep their place', async ({ legal, open }) => {
  const officer = await open(legal.officer, '/', DESK);
  await officer.sidebar.tap('Agenda');
  await officer.sidebar.tap('Legal Dept');
  await officer.tap('Warehouse lease');
  await officer.tab('Documents');
  await officer.sidebar.tap('Overview');
  await officer.sees('By month');

  await officer.page.goBack();
  await officer.sees('No documents yet');
  await officer.page.goBack();
  await officer.sees('Nothing on the agenda');
  await officer.page.goForward();
  await officer.sees('No documents yet');
  await officer.page.reload();
  await officer.sees('No documents yet');
  await expect(officer.page).toHaveTitle('Cases · Docketwell');

  await officer.page.setViewportSize(PHONE.viewport);
  await expect(officer.page).toHaveURL(new RegExp(`${legal.casePath}.section=documents`));
  await officer.tap('Back');
  await officer.sees('1 live');
});

test('a link outside one’s roles or records says so', async ({ server, legal, open }) => {
  const colleague = await open(legal.colleague, legal.casePath);
  await colleague.sees('This case does not exist, or is not yours to see.');
  await colleague.page.goto(`${server.origin}/admin/users`);
  await colleague.tap('Go to Home');
  await colleague.sees('Coming up');
});

test('leaving a changed form asks first, whichever way one leaves', async ({ legal, open }) => {
  const officer = await open(legal.officer, '/cases', DESK);
  await officer.tap('New case');
  await officer.fill({ Title: 'Half a thought' });

  for (const leave of [() => officer.tap('Back'), () => officer.page.goBack(), () => officer.sidebar.tap('Inbox')]) {
    await leave();
    await officer.tap('Keep editing');
    await expect(officer.field('Title')).toHaveValue('Half a thought');
    await expect(officer.page).toHaveURL(/case-form/);
  }
  await officer.sidebar.control('Inbox').dblclick({ delay: 50 });
  await officer.page.goBack();
  await expect(officer.page).toHaveURL(/case-form/);
  await officer.tap('Discard');
  await officer.sees('Nothing in your inbox');
});

test('the keyboard alone fills a form: a dialog holds and returns the focus, Escape closes and Enter submits', async ({
  legal,
  open,
}) => {
  const officer = await open(legal.officer, '/case-form', DESK);
  const { keyboard } = officer.page;
  await expect(officer.field('Title')).toBeFocused();
  await keyboard.type('Customs appeal');
  await officer.control('Criminal', 'radio').press('Space');

  await officer.control('Lawyer').press('Enter');
  await officer.sheet.sees('Sofia Marino');
  for (let presses = 0; presses < 8; presses++) {
    await keyboard.press('Tab');
    await expect(officer.page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
  await keyboard.press('Escape');
  await expect(officer.control('Lawyer')).toBeFocused();

  await officer.field('Title').press('Enter');
  await officer.sees('C-2027-0002', 'Criminal');

  await officer.control('History').press('Enter');
  await officer.control('Back').press('Enter');
  await expect(officer.control('History')).toBeFocused();
});

test('a refused save scrolls to the field at fault', async ({ legal, open }) => {
  const officer = await open(legal.officer, '/case-form', { viewport: { width: 360, height: 560 } });
  await officer.fill({ 'First hearing date': '0027-03-01', Title: 'Customs appeal' });
  await officer.tap('Save case');
  await expect(officer.text('Enter a year from 1900 to 2199.')).toBeInViewport();
});

test('one long word stays on the screen, and so does what stands beside it', async ({ legal, open }) => {
  const [title, courtRef] = ['W'.repeat(80), '9'.repeat(60)];
  await legal.officer.post('/cases', { title, courtRef });
  const officer = await open(legal.officer, '/cases', { viewport: { width: 360, height: 1200 } });
  await expect(officer.text('Open')).toBeInViewport({ ratio: 1 });
  await officer.tap(title);
  await expect(officer.text(courtRef)).toBeInViewport({ ratio: 1 });
});

test('several files can be dropped on a case', async ({ legal, open }) => {
  const officer = await open(legal.officer, legal.casePath, DESK);
  const files = [await pdfFile('Lease', 'Lease.pdf'), pngFile('Loading bay.png')].map(({ name, bytes }) => [
    name,
    [...bytes],
  ]);
  const dataTransfer = await officer.page.evaluateHandle((dropped) => {
    const transfer = new DataTransfer();
    for (const [name, bytes] of dropped) transfer.items.add(new File([new Uint8Array(bytes)], name));
    return transfer;
  }, files);

  await officer.text('Key dates').dispatchEvent('dragenter', { dataTransfer });
  await officer.sees('Drop to add to this case');
  await officer.text('Key dates').dispatchEvent('drop', { dataTransfer });
  await officer.sheet.tap('Upload');
  await expect(officer.control('Lease PDF')).toBeVisible();
  await expect(officer.control('Loading bay Image')).toBeVisible();
});
