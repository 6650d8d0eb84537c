import { afterAll, beforeEach, expect, test } from 'vitest';
import { pdfFile } from '../../../../dev/testing/files';
import { leaveInMarch, setUpMedical } from '../../../../dev/testing/medical';
import { startTestServer } from '../../../../dev/testing/testServer';

const server = await startTestServer();
afterAll(server.stop);

const { admin, manager, addEmployee } = await setUpMedical(server);
const outsider = await server.person(['legal_officer', 'lawyer', 'manager']);
const file = await pdfFile('Unfit for work');
let employee, request;

const attach = (person = employee, ownerUserId = employee.id) =>
  person.raw.upload('/documents', { title: 'Certificate', ownerUserId, leaveRequestId: request.id }, file);
const openingStatus = async (person, { id }) => (await person.raw.get(`/documents/${id}/content`)).status;

beforeEach(async () => {
  employee = await addEmployee();
  request = await employee.post('/leave-requests', leaveInMarch(8));
});

test('only the employee attaches or removes a certificate', async () => {
  const refusals = [
    await attach(manager),
    await attach(admin),
    await attach(outsider, outsider.id),
    await attach(employee, outsider.id),
  ];
  const { body: certificate } = await attach();

  expect(refusals.map(({ status }) => status)).toEqual([403, 404, 404, 404]);
  expect((await manager.raw.delete(`/documents/${certificate.id}`)).status).toBe(403);
  await employee.delete(`/documents/${certificate.id}`);
  expect((await employee.get('/leave-requests')).items).toEqual([request]);
});

test('the employee and the approver open a certificate, on the record, and nobody else does', async () => {
  const { body: certificate } = await attach();

  for (const [person, status] of [
    [employee, 200],
    [manager, 200],
    [admin, 404],
    [outsider, 404],
  ]) {
    expect(await openingStatus(person, certificate)).toBe(status);
  }
  expect((await employee.get(`/documents/${certificate.id}/openings`)).items).toMatchObject([
    { userId: manager.id },
    { userId: employee.id },
  ]);
});

test('a certificate can be replaced while the request is pending, but not once a decision rests on it', async () => {
  const [{ body: first }, { body: second }] = [await attach(), await attach()];

  expect(await openingStatus(employee, first)).toBe(404);
  expect((await manager.post(`/leave-requests/${request.id}/approve`)).certificate.id).toBe(second.id);
  expect((await attach()).status).toBe(409);
  expect((await employee.raw.delete(`/documents/${second.id}`)).status).toBe(409);
});

test('a first certificate can arrive after the decision', async () => {
  await manager.post(`/leave-requests/${request.id}/approve`);

  expect(await openingStatus(manager, (await attach()).body)).toBe(200);
});

test('a certificate follows its pending request to a new manager', async () => {
  const { body: certificate } = await attach();

  await admin.patch(`/users/${employee.id}`, { managerId: outsider.id });

  expect([await openingStatus(manager, certificate), await openingStatus(outsider, certificate)]).toEqual([404, 200]);
});

test('cancelling a request does not give it back to a former manager', async () => {
  const { body: certificate } = await attach();
  await admin.patch(`/users/${employee.id}`, { managerId: null });

  await employee.post(`/leave-requests/${request.id}/cancel`);

  expect(await openingStatus(manager, certificate)).toBe(404);
});
