import { afterAll, beforeEach, expect, test } from 'vitest';
import { leaveInMarch, setUpMedical } from '../../../../dev/testing/medical';
import { queueBehind, statusCounts } from '../../../../dev/testing/races';
import { startTestServer } from '../../../../dev/testing/testServer';
import { lockUser } from '../users/locks';

const server = await startTestServer();
afterAll(server.stop);

const { admin, manager: otherManager, addEmployee } = await setUpMedical(server);
let manager, employee, request;

const act = (person, verb, comment?) => person.raw.post(`/leave-requests/${request.id}/${verb}`, { comment });
const daysLeft = async () => (await employee.get('/medical/summary')).sickDays.remaining;

beforeEach(async () => {
  manager = await server.person(['manager']);
  employee = await addEmployee({ managerId: manager.id, sickDaysAllowed: 3 });
  request = await employee.post('/leave-requests', leaveInMarch(1, 2));
});

test('approving two days takes two from the balance, and is decided once', async () => {
  expect((await act(manager, 'approve')).body.status).toBe('Approved');

  expect(await statusCounts([act(manager, 'approve'), act(manager, 'reject', 'No'), act(employee, 'cancel')])).toEqual({
    409: 3,
  });
  expect(await daysLeft()).toBe(1);
});

test('a rejection is refused until it has a comment, which the employee reads', async () => {
  for (const comment of [undefined, '', '  \n']) {
    expect(await act(manager, 'reject', comment)).toMatchObject({
      status: 400,
      body: { fields: { comment: expect.any(String) } },
    });
  }

  await act(manager, 'reject', 'Wrong week');

  expect((await employee.get('/leave-requests')).items).toMatchObject([
    { status: 'Rejected', managerComment: 'Wrong week' },
  ]);
  expect(await daysLeft()).toBe(3);
});

test('with 3 days left, only one of several 2-day requests is approved, also in parallel', async () => {
  const others = await Promise.all(
    [8, 15, 22, 29].map((day) => employee.post('/leave-requests', leaveInMarch(day, day + 1))),
  );

  const answers = [request, ...others].map(({ id }) => manager.raw.post(`/leave-requests/${id}/approve`));

  expect(await statusCounts(answers)).toEqual({ 200: 1, 409: 4 });
  expect(await daysLeft()).toBe(1);
});

test.each([
  [['approve', 'cancel'], 'Approved', 1],
  [['cancel', 'approve'], 'Cancelled', 3],
])('of %j at once, the first wins', async (verbs, status, remaining) => {
  const requests = verbs.map((verb) => () => act(verb === 'approve' ? manager : employee, verb));

  const answers = await queueBehind(server, () => lockUser(server.runtime, employee.id), requests);

  expect(answers).toMatchObject([{ status: 200, body: { status } }, { status: 409 }]);
  expect(await daysLeft()).toBe(remaining);
});

test('the approver withdraws an approval with a comment, and the days return', async () => {
  expect((await act(manager, 'cancel', 'Too early')).status).toBe(403);
  await act(manager, 'approve');

  expect((await act(manager, 'cancel')).status).toBe(400);
  await act(manager, 'cancel', 'Wrong person');

  expect((await manager.get('/approvals?decided=true')).items).toMatchObject([
    { status: 'Cancelled', managerComment: 'Wrong person' },
  ]);
  expect(await daysLeft()).toBe(3);
});

test('neither another manager, an admin, nor a manager whose own request it is can approve', async () => {
  await admin.patch(`/users/${employee.id}`, { roles: ['manager'] });

  const answers = await Promise.all([otherManager, admin, employee].map((person) => act(person, 'approve')));

  expect(answers.map(({ status }) => status)).toEqual([404, 403, 403]);
});

test('a pending request follows its employee to a new manager, and a decided one stays', async () => {
  const decided = await employee.post('/leave-requests', leaveInMarch(8));
  await manager.post(`/leave-requests/${decided.id}/approve`);

  await admin.patch(`/users/${employee.id}`, { managerId: otherManager.id });

  expect((await manager.get('/notices')).items).toEqual([]);
  expect((await act(manager, 'approve')).status).toBe(404);
  expect((await act(otherManager, 'approve')).status).toBe(200);
  expect((await manager.get('/approvals?decided=true')).items).toMatchObject([{ id: decided.id }]);
  expect((await otherManager.get('/approvals?decided=true')).items).toMatchObject([{ id: request.id }]);
});

test.each([
  ['deactivated', () => admin.patch(`/users/${manager.id}`, { active: false })],
  ['demoted', () => admin.patch(`/users/${manager.id}`, { roles: ['employee'] })],
  ['unset', () => admin.patch(`/users/${employee.id}`, { managerId: null })],
])('a manager who is %s counts as none, and admins see the stranded dates alone', async (_, removeManager) => {
  await removeManager();

  const { id, userId, userName, startDate, endDate, workingDays, status } = request;
  expect((await admin.get('/leave-requests/stranded')).items).toContainEqual({
    id,
    userId,
    userName,
    startDate,
    endDate,
    workingDays,
    status,
  });
  expect((await employee.raw.post('/leave-requests', leaveInMarch(8))).body.message).toBe('No approver assigned');
});
