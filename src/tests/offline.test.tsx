import { DAY_MS, DEFAULT_PAGE_SIZE, HOUR_MS, refuse } from '@docketwell/domain';
import { act, screen } from '@testing-library/react-native';
import { createDrafts } from '../stores/drafts';
import { createCompany } from '../testing/company';
import { launch, losingTheReply, press, type, wait } from '../testing/phone';

const FAILING = { status: 503, code: 'server', message: 'The server could not do this.' };

let company, legalCase, phone;
beforeEach(async () => {
  company = createCompany();
  legalCase = await company.openCase();
  phone = await launch(company, company.lawyer);
});

async function openSection(section, title = 'Warehouse lease') {
  await press('Lawyer');
  await press(title);
  await press(section, 'tab');
}

async function restartOffline(afterMs = 0) {
  await phone.setOnline(false);
  phone.stop();
  jest.setSystemTime(Date.now() + afterMs);
  await phone.start();
}

describe('reading offline', () => {
  test('a restart shows the saved user, lists and opened cases, with their age', async () => {
    await company.sendMessage(legalCase, 'Bring the lease.');
    await openSection('Summary');
    await restartOffline(2 * HOUR_MS);

    expect(screen.getByRole('heading', { name: 'Good morning, Lena' })).toBeVisible();
    await openSection('Messages');
    expect(screen.getByText('Bring the lease.')).toBeVisible();
    expect(screen.getByRole('status', { name: 'You’re offline. Showing data from 09:00.' })).toBeVisible();
  });

  test('a list read over seven days ago is gone, and does not look empty', async () => {
    await restartOffline(8 * DAY_MS);
    await press('Lawyer');
    expect(screen.getByText('Not saved on this device')).toBeVisible();
  });

  test('cases with a date in the next seven days are there without being opened', async () => {
    await company.openCase({ title: 'Next Monday', firstHearingDate: '2027-03-08' });
    await company.openCase({ title: 'A day later', firstHearingDate: '2027-03-09' });
    await wait();
    await restartOffline();

    await openSection('Procedures', 'Next Monday');
    expect(screen.getByText('No procedures yet')).toBeVisible();
    await press('Back');
    await press('A day later');
    expect(screen.getByText('Not saved on this device')).toBeVisible();
  });

  test('a week that fills more than a page is cached whole', async () => {
    for (let count = 0; count < DEFAULT_PAGE_SIZE; count++) {
      const filing = { kind: 'filing', date: '2027-03-01', description: 'Filed', nextActionDate: '2027-03-02' };
      await company.officer.api.procedures.create(legalCase.id, filing, `filing ${count}`);
    }
    await company.sendMessage(await company.openCase({ firstHearingDate: '2027-03-05' }), 'The last of the week');
    await wait();
    expect(phone.cache.text()).toContain('The last of the week');
  });

  test('a case cached ahead follows what happens to it later', async () => {
    const soon = await company.openCase({ title: 'Tomorrow’s hearing', firstHearingDate: '2027-03-02' });
    await wait(HOUR_MS);
    await company.sendMessage(soon, 'The room has changed.');
    await wait();
    await restartOffline();

    await openSection('Messages', 'Tomorrow’s hearing');
    expect(screen.getByText('The room has changed.')).toBeVisible();
  });

  test('a form is disabled with the reason, and keeps its input', async () => {
    await openSection('Procedures');
    await press('Add procedure');
    await type('Description', 'Adjourned.');
    await phone.setOnline(false);
    expect(screen.getByRole('status', { name: /This form needs a connection/ })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save procedure' })).toBeDisabled();

    await phone.setOnline(true);
    await press('Save procedure');
    expect(screen.getByText('Adjourned.')).toBeVisible();
  });
});

describe('a reassigned case', () => {
  const onDevice = () => phone.cache.text() + phone.vault.text();
  const TRACES = /Warehouse lease|weak point/;

  beforeEach(async () => {
    await company.openCase({ title: 'Still mine' });
    await openSection('Messages');
    await type('Message', 'Our weak point is the notice.');
    expect(phone.cache.text()).toContain('Warehouse lease');
    expect(phone.vault.text()).toContain('weak point');
  });

  test('leaves the open screen and the device, with its draft', async () => {
    await company.reassign(legalCase);
    await wait();
    expect(screen.getByText('This case was reassigned')).toBeVisible();
    expect(onDevice()).not.toMatch(TRACES);
  });

  test('is purged at the next contact, and the other cases stay', async () => {
    await restartOffline();
    await company.reassign(legalCase);
    await phone.setOnline(true);
    expect(onDevice()).not.toMatch(TRACES);

    await restartOffline();
    await press('Lawyer');
    expect(screen.getByRole('button', { name: 'Still mine' })).toBeVisible();
  });

  test('does not take along a list that was read while the purge waited', async () => {
    phone.network['cases.granted'] = (send) => new Promise((resolve) => setTimeout(resolve, 1000)).then(send);
    await company.reassign(legalCase);
    await wait(2000);

    await restartOffline();
    await press('Lawyer');
    expect(screen.getByRole('button', { name: 'Still mine' })).toBeVisible();
  });
});

describe('sending once', () => {
  test('a file attached offline survives a restart and a lost reply', async () => {
    await openSection('Documents');
    await phone.setOnline(false);
    await press('Add document');
    await press('Choose a file');
    await press('Upload when online');
    await phone.restart();
    expect(screen.getByRole('status', { name: '1 file waiting to upload' })).toBeVisible();

    await openSection('Documents');
    expect(screen.getByText('Queued')).toBeVisible();
    phone.network['documents.upload'] = losingTheReply;
    await phone.setOnline(true);
    expect(screen.getByRole('alert', { name: 'The server could not be reached.' })).toBeVisible();

    phone.network = {};
    await press('Retry');
    expect(screen.getByRole('button', { name: 'Ruling' })).toBeVisible();
    expect(await company.documentsOf(legalCase)).toHaveLength(1);
    expect(phone.files.kept.size).toBe(0);
  });

  test('a file that arrives after its case has closed stays, with the reason and a copy', async () => {
    await openSection('Documents');
    await phone.setOnline(false);
    await press('Add document');
    await press('Choose a file');
    await press('Upload when online');
    await company.officer.api.cases.move(legalCase.id, 'Closed');
    await phone.setOnline(true);

    expect(screen.getByRole('alert', { name: /closed/ })).toBeVisible();
    await press('Save a copy');
    expect(phone.files.shared).toEqual(['Ruling.pdf']);
  });

  test('a message whose reply was lost is not doubled, even after a restart', async () => {
    await openSection('Messages');
    await type('Message', 'On my way.');
    phone.network['messages.send'] = losingTheReply;
    await press('Send');
    phone.network = {};
    await phone.restart();

    await openSection('Messages');
    await press('Send');
    expect(screen.getAllByText('On my way.')).toHaveLength(1);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('a procedure whose reply was lost is not doubled by attaching a file before the retry', async () => {
    await openSection('Procedures');
    await press('Add procedure');
    await type('Description', 'Adjourned.');
    phone.network['procedures.create'] = losingTheReply;
    await press('Save procedure');
    phone.network = {};
    await press('Attach a file');
    await press('Take a photo');
    await press('Save procedure');

    expect(screen.getAllByText('Adjourned.')).toHaveLength(1);
    expect(await company.documentsOf(legalCase)).toHaveLength(1);
  });
});

test('a draft that another tab has saved is not written over', async () => {
  phone.tabs = { inTurn: (_name, work) => work(), onUserChange: jest.fn(), onVaultChange: jest.fn() };
  await phone.restart();
  await openSection('Messages');
  const otherCase = await company.openCase({ title: 'Still mine' });
  const byCase = { [otherCase.id]: { body: 'Typed there', document: null, idempotencyKey: 'key' } };
  await createDrafts(company.lawyer.id, phone.vault).setState({ byCase });
  await act(async () => phone.tabs.onVaultChange.mock.lastCall[0]());

  await type('Message', 'Typed here');
  expect(phone.vault.text()).toMatch(/Typed there.*Typed here/);
});

describe('a server in trouble', () => {
  test('a slow read shows a spinner only after 400 ms', async () => {
    phone.network['notices.list'] = () => new Promise(() => undefined);
    await press('Inbox', 'tab');
    await wait(190);
    expect(screen.queryByRole('progressbar', { name: 'Loading' })).toBeNull();
    await wait(20);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('a proxy’s 404 takes nothing off the screen or the device', async () => {
    await openSection('Summary');
    phone.network['cases.get'] = () => refuse({ ...FAILING, status: 404 });
    await company.sendMessage(legalCase, 'Bring the lease.');
    await wait();
    await restartOffline();

    await openSection('Summary');
    expect(screen.getByRole('heading', { name: 'Warehouse lease' })).toBeVisible();
  });

  test('a 5xx keeps the data on screen under a retry banner', async () => {
    phone.network['cases.list'] = () => refuse(FAILING);
    await press('Lawyer');
    expect(screen.getByRole('status', { name: FAILING.message })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Warehouse lease' })).toBeVisible();

    phone.network = {};
    await press('Retry');
    expect(screen.queryByRole('status', { name: FAILING.message })).toBeNull();
  });
});
