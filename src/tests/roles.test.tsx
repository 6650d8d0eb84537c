import { screen } from '@testing-library/react-native';
import { createCompany } from '../testing/company';
import { launch, press, type, wait } from '../testing/phone';

let company;
beforeEach(() => {
  company = createCompany();
});

test('only an invited person signs in, with the right code, and sees the tiles of their roles', async () => {
  const { email, id } = company.lawyer;
  const phone = await launch(company);
  await type('Work e-mail', 'stranger@example.com');
  await press('Send code');
  expect(screen.getByRole('alert', { name: 'Not invited; contact your administrator' })).toBeVisible();

  await type('Work e-mail', email);
  await press('Send code');
  await type('Code', '000000');
  expect(screen.getByRole('alert', { name: /code/ })).toBeVisible();

  await type('Code', company.lastCodeFor(email));
  expect(screen.queryByRole('button', { name: /^(Legal Dept|Medical|Approvals|Admin)$/ })).toBeNull();
  expect(phone.crashes.setUser).toHaveBeenLastCalledWith(id);
  await press('Lawyer');
  expect(screen.getByText('No cases assigned to you')).toBeVisible();
});

test('an officer opens a case and assigns it', async () => {
  await launch(company, company.officer);
  await press('Legal Dept');
  expect(screen.getByText('No cases yet — create the first one')).toBeVisible();

  await press('New case');
  await type('Title', 'Warehouse lease');
  await press('Lawyer: No lawyer yet');
  await press('Lena Roth', 'radio');
  await press('Save case');
  expect(screen.getByRole('heading', { name: 'Warehouse lease' })).toBeVisible();

  await press('Back');
  expect(screen.getByRole('button', { name: 'Warehouse lease' })).toHaveTextContent(/Assigned.*C-2027-0001.*Lena Roth/);
});

test('a lawyer opens a new case and adds a hearing with a photo', async () => {
  const legalCase = await company.openCase();
  await launch(company, company.lawyer);
  await press('Lawyer');
  await press('New');
  await press('Procedures', 'tab');
  await press('Add procedure');
  await type('Description', 'The judge asked for an expert.');
  await press('Attach a file');
  await press('Take a photo');
  await type('Title of Photo.jpg', 'Minutes');
  await press('Save procedure');

  expect(screen.getByText('In progress')).toBeVisible();
  expect(screen.getByText('The judge asked for an expert.')).toBeVisible();
  expect(screen.getByText('Lena Roth')).toBeVisible();
  expect(await company.documentsOf(legalCase)).toMatchObject([{ title: 'Minutes', procedureId: expect.any(String) }]);

  await press('Minutes');
  expect(screen.getByLabelText('Minutes')).toHaveProp('source', { uri: 'file:///Photo.jpg' });
  await press('Back');
  await press('Back');
  expect(screen.getByRole('button', { name: 'Warehouse lease' })).not.toHaveTextContent(/New/);
});

test('an employee requests leave, but no more than the balance', async () => {
  await company.setBenefits();
  await launch(company, company.employee);
  await press('Medical');
  await press('Request leave');
  await type('Start date', '2027-03-08');
  await type('End date', '2027-03-12');
  await type('Reason', 'Surgery');
  expect(screen.getByRole('alert', { name: /balance/ })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Submit request' })).toBeDisabled();

  await type('End date', '2027-03-09');
  await press('Submit request');
  expect(screen.getByRole('heading', { name: 'Leave requests' })).toBeVisible();
  expect(screen.getByText('Mon 8 Mar – Tue 9 Mar')).toBeVisible();
  expect(screen.getByText('Pending')).toBeVisible();
});

test('a manager approves a request, and the balance drops', async () => {
  await company.setBenefits();
  await company.requestLeave('2027-03-08', '2027-03-09');
  await launch(company, company.manager);
  await press('Approvals');
  await press('Approve');

  expect(screen.getByText('No requests waiting')).toBeVisible();
  expect(await company.employee.api.benefits.summary(2027)).toMatchObject({ sickDays: { remaining: 1 } });
});

test('a manager rejects a request only with a comment', async () => {
  await company.setBenefits();
  await company.requestLeave('2027-03-08', '2027-03-09');
  await launch(company, company.manager);
  await press('Approvals');
  await press('Reject');
  await press('Reject');
  expect(screen.getByRole('alert', { name: /comment/ })).toBeVisible();

  await type('Comment', 'Please add a certificate.');
  await press('Reject');
  expect(screen.getByText('No requests waiting')).toBeVisible();
  expect((await company.employee.api.leave.own({})).items).toMatchObject([
    { status: 'Rejected', managerComment: 'Please add a certificate.' },
  ]);
});

test('an admin invites a lawyer', async () => {
  await launch(company, company.admin);
  await press('Admin');
  await press('Users');
  await press('Invite');
  await type('Full name', 'Bea Lund');
  await type('Work e-mail', 'Bea@Example.com');
  await press('Lawyer', 'checkbox');
  await press('Send invitation');

  expect(screen.getByRole('button', { name: 'Bea Lund' })).toHaveTextContent(/bea@example\.com.*Lawyer/);
});

test('an admin records an outcome, and the employee sees its cost and opens its report', async () => {
  await company.setBenefits();
  await company.book();
  company.travelTo('2027-03-05T14:00:00Z');
  const adminsPhone = await launch(company, company.admin);
  await press('Admin');
  await press('1 outcome to record');
  await press('Emil Novak');
  await type('Cost', '1200');
  await press('Attach a file');
  await press('Choose a file');
  await type('Title of Ruling.pdf', 'Knee scan');
  await press('Save outcome');
  expect(screen.getByText('No outcomes to record')).toBeVisible();
  adminsPhone.stop();

  await launch(company, company.employee);
  await press('Medical');
  expect(screen.getByRole('button', { name: 'Insurance' })).toHaveTextContent(/3,800.* remaining.*1,200.* used/);
  await press('Reports');
  await press('Knee scan');
  expect(screen.getByText('The pages of Ruling.pdf')).toBeVisible();
});

test('an admin is told while nobody can book', async () => {
  await launch(company, company.admin);
  await press('Admin');
  await press('No provider to book with');
  expect(screen.getByRole('button', { name: 'Add provider' })).toBeVisible();
});

test('an employee sees that a request has lost its approver', async () => {
  await company.setBenefits();
  await company.requestLeave('2027-03-08', '2027-03-09');
  await company.admin.api.users.update(company.manager.id, { active: false });
  const phone = await launch(company, company.employee);
  await phone.openLink('/medical/leave');
  expect(screen.getByText('No approver assigned')).toBeVisible();
});

test('a lawyer who is writing a procedure is told that the case was reassigned', async () => {
  const legalCase = await company.openCase();
  const phone = await launch(company, company.lawyer);
  await phone.openLink(`/cases/${legalCase.id}/procedure`);
  await company.reassign(legalCase);
  await wait();
  expect(screen.getByText('This case was reassigned')).toBeVisible();
});

test('a case list that a link has filtered by status names that status', async () => {
  const phone = await launch(company, company.officer);
  await phone.openLink('/cases?status=Suspended');
  expect(screen.getByRole('button', { name: 'Suspended' })).toBeVisible();
});
