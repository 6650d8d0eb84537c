import { pngFile } from '../dev/testing/files';
import { leaveInMarch } from '../dev/testing/medical';
import { expect, signIn, test } from './support/test';

function inMarch(first, last) {
  const { startDate, endDate, reason } = leaveInMarch(first, last);
  return { 'Start date': startDate, 'End date': endDate, Reason: reason };
}

test('check 9: with 3 days left, Monday to Friday cannot be submitted', async ({ medical, open }) => {
  const employee = await open(await medical.addEmployee({ sickDaysAllowed: 3 }), '/medical');
  await employee.tap('Request leave');
  await employee.fill(inMarch(8, 12));
  await employee.sees('A request for 5 working days exceeds the remaining balance of 3 days.');
  await expect(employee.control('Submit request')).toBeDisabled();
});

test('check 10: approving 2 days takes them off the balance, and withdrawing gives them back', async ({
  medical,
  open,
}) => {
  const manager = await open(medical.manager);
  const employee = await open(await medical.addEmployee(), '/medical');
  await employee.tap('Request leave');
  await employee.fill(inMarch(8, 9));
  await employee.attach('Attach a file', pngFile('Sick note.png'));
  await employee.tap('Submit request');
  await employee.sees('Leave requests', 'Pending');

  await manager.tap(/^Approvals 1\swaiting/);
  await manager.sees('2 working days', /10 of 10 days left/);
  await manager.tap('Sick note');
  await expect(manager.control('Sick note', 'img').first()).toBeVisible();
  await manager.tap('Back');
  await manager.tap('Approve');
  await employee.sees('Approved');
  await employee.tap('Back');
  await expect(employee.control('Sick days 10 Allowed 2 Taken 8 Remaining')).toBeVisible();

  await manager.choose('Decided');
  await manager.tap('Withdraw approval');
  await manager.fill({ Comment: 'Wrong person.' });
  await manager.sheet.tap('Withdraw approval');
  await expect(employee.control('Sick days 10 Allowed 0 Taken 10 Remaining')).toBeVisible();
});

test('check 11: a rejection is refused until it has a comment, which outlives an ended sign-in', async ({
  server,
  medical,
  open,
}) => {
  const person = await medical.addEmployee();
  await person.post('/leave-requests', leaveInMarch(8));
  const manager = await open(medical.manager, '/approvals');
  await manager.tap('Reject');
  await manager.sheet.tap('Reject');
  await manager.sees('Enter a comment that says why.');
  expect((await person.get('/leave-requests')).items).toMatchObject([{ status: 'Pending' }]);

  await manager.fill({ Comment: 'That day is a public holiday.' });
  server.travelTo('2027-03-02T14:00:00Z');
  await manager.sheet.tap('Reject');
  await signIn(manager, medical.manager.email, server.mails);
  await manager.sheet.tap('Reject');
  await manager.sees('No requests waiting');

  const employee = await open(person, '/medical/leave');
  await employee.sees('Rejected', 'That day is a public holiday.');
});

for (const sickDaysAllowed of [10, 3]) {
  test(`check 12: 11–13 March overlaps an approved 10–12 March, with an allowance of ${sickDaysAllowed}`, async ({
    medical,
    open,
  }) => {
    const person = await medical.addEmployee({ sickDaysAllowed });
    const { id } = await person.post('/leave-requests', leaveInMarch(10, 12));
    await medical.manager.post(`/leave-requests/${id}/approve`);

    const employee = await open(person, '/medical/leave');
    await employee.tap('Request leave');
    await employee.fill(inMarch(11, 13));
    await employee.sees('These dates overlap another request that is pending or approved.');
    await expect(employee.control('Submit request')).toBeDisabled();
  });
}

test('an employee without benefits or a manager is told so', async ({ server, open }) => {
  const employee = await open(await server.person(['employee']), '/medical');
  await employee.sees('Benefits not yet set');
  await employee.tap('Request leave');
  await employee.sees('No approver assigned');
  await expect(employee.control('Submit request')).toBeDisabled();
});
