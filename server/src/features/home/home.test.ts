import { afterAll, expect, test } from 'vitest';
import { leaveInMarch, setUpMedical } from '../../../../dev/testing/medical';
import { startTestServer } from '../../../../dev/testing/testServer';

const server = await startTestServer();
afterAll(server.stop);

const { admin, manager, addEmployee, addAppointment } = await setUpMedical(server);
const officer = await server.person(['legal_officer']);
const lawyer = await server.person(['lawyer']);
const employee = await addEmployee();
const stranded = await addEmployee();
await server.person(['employee'], { active: false });

for (const day of [2, 8, 9]) await addAppointment(employee, `2027-03-0${day}T14:00:00Z`);
for (const day of [1, 2, 3]) await employee.post('/leave-requests', leaveInMarch(day));
await manager.post(`/leave-requests/${(await employee.post('/leave-requests', leaveInMarch(4))).id}/approve`);
await stranded.post('/leave-requests', leaveInMarch(1));
await admin.patch(`/users/${stranded.id}`, { managerId: null });
await officer.post('/cases', { title: 'Unassigned', firstHearingDate: '2027-03-03' });
await officer.post('/cases', { title: 'Assigned', firstHearingDate: '2027-03-03', lawyerId: lawyer.id });
server.travelTo('2027-03-05T14:00Z');

test.each([
  ['a lawyer', ['lawyer'], lawyer],
  ['an officer', ['legalDept'], officer],
  ['an employee', ['medical'], employee],
  ['a manager', ['medical', 'approvals'], manager],
  ['an admin', ['admin'], admin],
])('%s has the tiles %j', async (_, tiles, person) => {
  const home = await person.get('/home');

  expect(Object.keys(home).filter((tile) => home[tile])).toEqual([...tiles, 'inbox']);
});

test.each([
  ['medical.pendingRequests', 3, '/leave-requests?status=Pending', employee],
  ['medical.upcomingAppointments', 2, '/appointments?view=upcoming', employee],
  ['approvals.pending', 3, '/approvals', manager],
  ['inbox.unread', 3, '/notices', manager],
  ['admin.outcomesDue', 1, '/outcomes?view=due', admin],
  ['admin.withoutBenefit', 1, '/benefits/missing', admin],
  ['admin.withoutManager', 2, '/users?withoutManager=true', admin],
  ['admin.strandedRequests', 1, '/leave-requests/stranded', admin],
  ['legalDept.needsLawyer', 1, '/cases?view=needs_lawyer', officer],
  ['legalDept.overdue', 2, '/cases?view=overdue', officer],
  ['lawyer.overdue', 1, '/cases?mine=true&view=overdue', lawyer],
  ['lawyer.newCases', 1, '/cases?mine=true', lawyer],
])('%s is %i, the length of %s', async (count, expected, list, person) => {
  expect(await person.get('/home')).toHaveProperty(count, expected);
  expect((await person.get(list)).items).toHaveLength(expected);
});
