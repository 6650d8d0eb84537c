import { screen } from '@testing-library/react-native';
import { createCompany } from '../testing/company';
import { launch, press, type, wait } from '../testing/phone';

let company, legalCase, phone;
beforeEach(async () => {
  company = createCompany();
  legalCase = await company.openCase({ firstHearingDate: '2027-03-04' });
  phone = await launch(company, company.lawyer);
  await press('Turn on');
  await press(/Warehouse lease/);
});

async function leaveWorkWaiting() {
  await phone.setOnline(false);
  await press('Messages', 'tab');
  await type('Message', 'Our weak point is the notice.');
  await press('Documents', 'tab');
  await press('Add document');
  await press('Choose a file');
  await press('Upload when online');
  expect([phone.files.kept.size, phone.reminders.scheduled.length]).toEqual([1, 1]);
}

async function endSignIn() {
  await phone.setOnline(false);
  company.endSignIns(company.lawyer);
  await phone.setOnline(true);
  expect(screen.getByRole('status', { name: /Your sign-in has ended/ })).toBeVisible();
}

async function askToSignOut() {
  await press('Back');
  await press('Account', 'tab');
  await press('Sign out');
}

describe('signing out', () => {
  test('warns about waiting files, then leaves nothing on the device', async () => {
    await leaveWorkWaiting();
    await askToSignOut();
    expect(screen.getByText(/1 file has not been uploaded/)).toBeVisible();
    await press('Sign out');

    expect(phone.cache.text() + phone.vault.text()).toBe('');
    expect([phone.files.kept.size, phone.reminders.scheduled.length]).toEqual([0, 0]);
    expect(phone.crashes.setUser).toHaveBeenLastCalledWith(null);
    await phone.restart();
    expect(screen.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  });

  test('a download that ends afterwards is offered to nobody', async () => {
    await company.fileDocument(legalCase);
    await press('Documents', 'tab');
    const [file] = await phone.files.pick('files');
    phone.network['documents.download'] = () => new Promise((resolve) => setTimeout(resolve, 5000, file));
    await press('Actions for Exhibit A');
    await press('Share');
    await askToSignOut();
    await press('Sign out');
    await wait(5000);
    expect(phone.files.shared).toEqual([]);
  });
});

describe('a sign-in that the server has ended', () => {
  async function startProcedure() {
    await press('Procedures', 'tab');
    await press('Add procedure');
    await type('Description', 'Half a sentence');
    await press('Attach a file');
    await press('Take a photo');
  }

  test('returns the same person to the same form, with its input', async () => {
    await startProcedure();
    await endSignIn();
    expect(phone.cache.text()).toBe('');
    expect(phone.reminders.scheduled).toEqual([]);

    await phone.signIn(company.lawyer);
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Half a sentence');
    await press('Save procedure');
    expect(screen.getByText('Half a sentence')).toBeVisible();
    expect(await company.documentsOf(legalCase)).toHaveLength(1);
  });

  test('returns them to a form in a sheet too', async () => {
    await press(/^Actions for Hearing/);
    await press('Set time and label');
    await type('Label', 'Expert hearing');
    await endSignIn();
    await phone.signIn(company.lawyer);
    await press('Save');
    expect(screen.getByText('Expert hearing')).toBeVisible();
  });

  test('gives somebody else neither the screen nor the input', async () => {
    await startProcedure();
    await endSignIn();
    await phone.signIn(company.officer);
    expect(screen.getByRole('heading', { name: 'Good morning, Omar' })).toBeVisible();
    expect(phone.files.picked.size).toBe(0);

    await phone.openLink(`/cases/${legalCase.id}/procedure`);
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
  });

  test('keeps the queue and the drafts for their owner, and nobody else sends or deletes them', async () => {
    await leaveWorkWaiting();
    await endSignIn();
    await phone.signIn(company.officer);
    await phone.openLink(`/cases/${legalCase.id}?section=messages`);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    await askToSignOut();
    await press('Sign out');
    expect(await company.documentsOf(legalCase)).toEqual([]);

    await phone.signIn(company.lawyer);
    expect(await company.documentsOf(legalCase)).toMatchObject([{ uploadedByName: 'Lena Roth' }]);
    await phone.openLink(`/cases/${legalCase.id}?section=messages`);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Our weak point is the notice.');
  });

  test('takes the last toast and its action with it', async () => {
    await press(/^Actions for Hearing/);
    await press('Mark done');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();
    await endSignIn();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
