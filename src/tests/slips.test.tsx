import { fireEvent, screen } from '@testing-library/react-native';
import { createCompany } from '../testing/company';
import { launch, press, type, wait } from '../testing/phone';

let company;
beforeEach(() => {
  company = createCompany();
});

test('a double tap approves one request, and not the next that slides under the finger', async () => {
  await company.setBenefits();
  await company.requestLeave('2027-03-08', '2027-03-08');
  await company.requestLeave('2027-03-15', '2027-03-15');
  await launch(company, company.manager);
  await press('Approvals');

  async function tapTopmost(timeStamp) {
    const [button] = screen.getAllByRole('button', { name: 'Approve' });
    fireEvent.press(button, { currentTarget: button, timeStamp, nativeEvent: { pageX: 250, pageY: 300 } });
    await wait();
  }

  await tapTopmost(1000);
  await tapTopmost(1250);
  expect(screen.getAllByText('Pending')).toHaveLength(1);
  await tapTopmost(2500);
  expect(screen.getByText('No requests waiting')).toBeVisible();
});

describe('over a case', () => {
  let phone;
  beforeEach(async () => {
    const { id } = await company.openCase({ firstHearingDate: '2027-03-01' });
    phone = await launch(company, company.officer);
    await phone.openLink(`/cases/${id}`);
  });

  test('a question leaves with its screen', async () => {
    await press('Close case');
    await phone.openLink('/uploads');
    expect(screen.queryByText('Close this case?')).toBeNull();
  });

  test('the Retry of a failed action leaves with its screen', async () => {
    await phone.setOnline(false);
    await press('Mark done');
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
    await press('Back');
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('a toast gives way to the next sheet', async () => {
    await press('Mark done');
    expect(screen.getByText('Marked done')).toBeVisible();
    await press('Close case');
    expect(screen.queryByText('Marked done')).toBeNull();
  });

  test('a sheet that has saved takes its discard question with it', async () => {
    phone.network['keyDates.describe'] = (send) => new Promise((resolve) => setTimeout(resolve, 2000)).then(send);
    await press('Actions for Hearing');
    await press('Set time and label');
    await type('Time', '2:30 pm');
    await press('Save');
    await press('Close');
    expect(screen.getByText('Discard your changes?')).toBeVisible();
    await wait(2000);
    expect(screen.getByText('Hearing, 14:30')).toBeVisible();
  });

  test('a photo that was just taken is not dropped without a question', async () => {
    await press('Documents', 'tab');
    await press('Add document');
    await press('Take a photo');
    await press('Close');
    await press('Keep editing');
    expect(screen.getByLabelText('Title of Photo.jpg')).toBeVisible();
  });

  test('a message that is too long says so before it is sent', async () => {
    await press('Messages', 'tab');
    await type('Message', 'a'.repeat(5001));
    expect(screen.getByRole('alert', { name: 'Use at most 5,000 characters.' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

test('the end of a leave follows its start until it is chosen itself', async () => {
  await company.setBenefits();
  const phone = await launch(company, company.employee);
  await phone.openLink('/medical/leave/new');
  await type('Start date', '2027-03-08');
  await type('Start date', '2027-03-16');
  expect(screen.getByLabelText('End date')).toHaveDisplayValue('2027-03-16');

  await type('End date', '2027-03-17');
  await type('Start date', '2027-03-15');
  expect(screen.getByLabelText('End date')).toHaveDisplayValue('2027-03-17');
});

test('an employee who only looked at slots leaves without a question', async () => {
  await company.addClinic();
  await launch(company, company.employee);
  await press('Medical');
  await press('Book');
  await press('Harbour Clinic');
  await press('Back');
  expect(screen.getByRole('heading', { name: 'Medical' })).toBeVisible();
});
