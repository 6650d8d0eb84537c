import { afterAll, expect, test } from 'vitest';
import { pdfFile } from '../../../../dev/testing/files';
import { leaveInMarch, setUpMedical } from '../../../../dev/testing/medical';
import { startTestServer } from '../../../../dev/testing/testServer';

const server = await startTestServer();
afterAll(server.stop);

const { admin, manager, addEmployee, addAppointment, addProvider } = await setUpMedical(server);

const entries = async (query) => (await admin.get(`/audit?${query}`)).items;

test('every medical step is audited, and neither the audit nor the log holds free text or a file name', async () => {
  const employee = await addEmployee();
  const file = await pdfFile('Findings', 'biopsy.pdf');
  const document = { title: 'Tumour', ownerUserId: employee.id };
  const appointment = await addAppointment(employee);
  await admin.put(`/appointments/${appointment.id}/outcome`, { status: 'Attended', cost: '40' });
  await admin.upload('/documents', { ...document, appointmentId: appointment.id }, file);
  const request = await employee.post('/leave-requests', leaveInMarch(8));
  const certificate = await employee.upload('/documents', { ...document, leaveRequestId: request.id }, file);
  await manager.get(`/documents/${certificate.id}/content`);
  await employee.delete(`/documents/${certificate.id}`);
  await manager.post(`/leave-requests/${request.id}/approve`, { comment: 'Recover well' });
  await manager.post(`/leave-requests/${request.id}/cancel`, { comment: 'Recovered early' });

  const trail = (await entries(`subjectId=${employee.id}`)).reverse();

  expect(trail.map(({ entity, action }) => `${entity} ${action}`)).toEqual([
    'user create',
    'benefit create',
    'appointment create',
    'appointment outcome',
    'document create',
    'leave_request create',
    'document create',
    'document open',
    'document delete',
    'leave_request approve',
    'leave_request withdraw',
  ]);
  expect(JSON.stringify([trail, server.logs])).not.toMatch(/Chest pain|Migraine|biopsy|Tumour|Recover/);
});

test("a case's entries stay out of the admins' log", async () => {
  const officer = await server.person(['legal_officer']);
  const { id } = await officer.post('/cases', { title: 'Claim' });
  await officer.upload('/documents', { title: 'Writ', caseId: id }, await pdfFile());

  expect([await entries(`entityId=${id}`), await entries(`userId=${officer.id}`)]).toEqual([[], []]);
});

test("days are filtered by the organization's clock, and a save that changes nothing leaves no entry", async () => {
  server.travelTo('2027-04-10T23:30-04:00');
  const { id } = await addProvider();
  server.travelTo('2027-04-11T00:30-04:00');
  await admin.patch(`/providers/${id}`, { city: 'Troy' });
  await admin.patch(`/providers/${id}`, { city: 'Troy' });

  expect(await entries('from=2027-04-10&to=2027-04-10')).toMatchObject([{ entityId: id, action: 'create' }]);
  expect(await entries('from=2027-04-11')).toMatchObject([{ before: { city: 'Albany' }, after: { city: 'Troy' } }]);
});
