import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StatusBar } from 'react-native';
import { SCREENS } from '../navigation/screenTable';
import { createCompany } from '../testing/company';
import { launch, phoneOf, press, type, wait } from '../testing/phone';

let company;
beforeEach(() => {
  company = createCompany();
});

describe('reminders', () => {
  const hint = () => screen.queryByRole('status', { name: /Reminders are off/ });

  async function book(time) {
    await press('Book');
    await press('Harbour Clinic');
    await press('Thursday 4 March 2027', 'radio');
    await press(time, 'radio');
    await type('Reason', 'Knee pain');
    await press(/^Confirm/);
    expect(screen.getByText('Booked')).toBeVisible();
    await press('Back');
  }

  async function launchWithPermission(person) {
    const phone = phoneOf(company, person);
    phone.reminders.granted = 'granted';
    await phone.start();
    expect(phone.reminders.scheduled).toHaveLength(1);
    return phone;
  }

  test('the first booking asks for permission, and reminds the day before without health detail', async () => {
    await company.addClinic();
    const { reminders } = await launch(company, company.employee);
    await press('Medical');
    expect(reminders.askPermission).not.toHaveBeenCalled();

    await book('09:00');
    expect(reminders.scheduled).toMatchObject([{ at: '2027-03-03T23:00:00.000Z' }]);
    expect(JSON.stringify(reminders.scheduled)).not.toMatch(/Knee|Harbour/);
    expect(screen.getByText(/Reminder set/)).toBeVisible();
  });

  test('a refusal skips them, is not asked again, and gives the hint once', async () => {
    await company.addClinic();
    const phone = await launch(company, company.employee);
    phone.reminders.answer = 'denied';
    await press('Medical');
    await book('09:00');
    expect(hint()).toBeVisible();

    await book('09:30');
    expect(hint()).toBeNull();
    await phone.restart();
    await press('Medical');
    expect(hint()).toBeNull();
    expect(phone.reminders.askPermission).toHaveBeenCalledTimes(1);

    await phone.setAppState('background');
    phone.reminders.granted = 'granted';
    await phone.setAppState('active');
    expect(phone.reminders.scheduled).toHaveLength(2);
  });

  test('a tapped one opens its appointment, and a cancelled appointment never reminds', async () => {
    await company.book();
    const phone = await launchWithPermission(company.employee);
    await phone.tapReminder(phone.reminders.scheduled[0]);
    expect(screen.getByText('Knee pain')).toBeVisible();

    await press('Cancel appointment');
    await press('Cancel appointment');
    expect(phone.reminders.scheduled).toEqual([]);
  });

  test('a tap that starts the app opens the appointment over Home', async () => {
    await company.book();
    const phone = await launchWithPermission(company.employee);
    phone.reminders.launchingLink = phone.reminders.scheduled[0].link;
    await phone.restart();
    expect(screen.getByText('Knee pain')).toBeVisible();
    await press('Back');
    expect(screen.getByRole('heading', { name: 'Good morning, Emil' })).toBeVisible();
  });

  test('a case reassigned while the app was in the background stops reminding', async () => {
    const legalCase = await company.openCase({ firstHearingDate: '2027-03-04' });
    const phone = await launchWithPermission(company.lawyer);
    await phone.setAppState('background');
    await company.reassign(legalCase);
    await phone.setAppState('active');
    expect(phone.reminders.scheduled).toEqual([]);
  });
});

describe('sheets', () => {
  let phone;
  beforeEach(async () => {
    await company.setBenefits();
    await company.requestLeave('2027-03-08', '2027-03-09');
    phone = await launch(company, company.manager);
    await press('Approvals');
    await press('Reject');
    await type('Comment', 'Not this week.');
  });

  test('one over another shares its native modal on iOS, and both close', async () => {
    await press('Close');
    expect(screen.getAllByTestId('native modal')).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
    await press('Keep editing');
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Not this week.');

    await press('Close');
    await press('Discard');
    expect(screen.getByRole('button', { name: 'Approve' })).toBeVisible();
  });

  test('a field’s error is spoken', async () => {
    await type('Comment', '');
    await press('Reject');
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([[expect.stringContaining('comment')]]);
  });

  test('a toast is felt once, although it moves off the sheet that closes', async () => {
    await press('Reject');
    expect(screen.getByRole('status', { name: 'Request rejected' })).toBeVisible();
    expect(phone.vibrate.mock.calls).toEqual([['success']]);
  });
});

test('a screen that fails to draw is reported, and leads back to Home', async () => {
  const phone = await launch(company, company.lawyer);
  const undrawable = { items: [{ id: 'undated', kind: 'message_sent' }], nextCursor: null };
  phone.network['notices.list'] = jest.fn((send) => send()).mockReturnValueOnce(undrawable);
  console.error.mockImplementation(() => undefined);
  await press('Inbox', 'tab');
  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(phone.crashes.report.mock.calls).toEqual([['render', expect.any(Error)]]);
  jest.clearAllMocks();

  await press('Back to Home');
  expect(screen.getByRole('heading', { name: 'Good morning, Lena' })).toBeVisible();
  await press('Inbox', 'tab');
  expect(screen.getByText('Nothing in your inbox')).toBeVisible();
});

test('the status bar turns dark over the pale offline banner', async () => {
  const barStyle = () => screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle;
  const phone = await launch(company, company.lawyer);
  expect(barStyle()).toBe('light-content');
  await phone.setOnline(false);
  expect(barStyle()).toBe('dark-content');
});

test('every screen that needs no record opens from its link', async () => {
  const person = company.addPerson(['legal_officer', 'lawyer', 'manager', 'admin']);
  await company.openCase();
  await company.book();
  const phone = await launch(company, person);
  phone.records.overview = () => new Promise(() => undefined);

  for (const { path } of SCREENS.filter((row) => /^\/[^:]*(:id\?)?$/.test(row.path))) {
    await phone.openLink(path.replace('/:id?', ''));
    expect(screen.queryByText(/This link leads nowhere|Good morning/)).toBeNull();
    await press('Back');
  }
});

test('the insurance bar draws once it has a width', async () => {
  await company.setBenefits();
  await launch(company, company.employee);
  await press('Medical');
  const card = screen.getByRole('button', { name: 'Insurance' });
  fireEvent(
    card.find(({ props }) => props.onLayout),
    'layout',
    { nativeEvent: { layout: { width: 320 } } },
  );
  await wait();
  expect(card.findAllByType('RNSVGRect')).not.toEqual([]);
});
