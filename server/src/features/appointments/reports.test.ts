import { afterAll, beforeEach, expect, test } from 'vitest';
import { pdfFile } from '../../../../dev/testing/files';
import { setUpMedical } from '../../../../dev/testing/medical';
import { statusCounts } from '../../../../dev/testing/races';
import { startTestServer } from '../../../../dev/testing/testServer';

const server = await startTestServer();
afterAll(server.stop);

const { admin, manager, addEmployee, addAppointment } = await setUpMedical(server);
const officer = await server.person(['legal_officer', 'lawyer']);
const file = await pdfFile('No fracture');
let employee, appointment;

const attach = (person = admin, ownerUserId = employee.id) =>
  person.raw.upload('/documents', { title: 'X-ray', ownerUserId, appointmentId: appointment.id }, file);
const open = (person, { id }) => person.raw.get(`/documents/${id}/content`);
const reports = async () => (await employee.get('/appointments?view=reports')).items.map(({ report }) => report);

beforeEach(async () => {
  employee = await addEmployee();
  appointment = await addAppointment(employee);
});

test('the employee is told of a report, reads the same bytes, and sees who has opened it', async () => {
  const { body: report } = await attach();
  await open(admin, report);

  expect((await employee.get('/notices')).items).toMatchObject([{ kind: 'report_ready', targetId: appointment.id }]);
  expect(await reports()).toMatchObject([{ id: report.id, title: 'X-ray' }]);
  expect((await open(employee, report)).body).toEqual(file.bytes);
  expect((await employee.get(`/documents/${report.id}/openings`)).items).toMatchObject([
    { userName: employee.fullName },
    { userName: admin.fullName },
  ]);
});

test('a report does not exist for a manager or a legal role', async () => {
  const { id } = (await attach()).body;

  const answers = [manager, officer].flatMap((person) =>
    ['', '/content', '/openings'].map((part) => person.raw.get(`/documents/${id}${part}`)),
  );

  expect(await statusCounts(answers)).toEqual({ 404: 6 });
});

test("only an admin attaches a report, to that employee's own appointment, unless it was cancelled", async () => {
  const refusals = [await attach(employee), await attach(manager), await attach(admin, manager.id)];
  await employee.post(`/appointments/${appointment.id}/cancel`);

  expect([...refusals, await attach()].map(({ status }) => status)).toEqual([403, 404, 404, 409]);
  expect(await reports()).toEqual([]);
});

test('a new report replaces the old one, also in parallel', async () => {
  const attached = await Promise.all([attach(), attach(), attach()]);

  expect(await statusCounts(attached.map(({ body }) => open(employee, body)))).toEqual({ 200: 1, 404: 2 });
  expect((await open(employee, (await reports())[0])).status).toBe(200);
});

test('an admin takes back a misfiled report, and its notice with it', async () => {
  const { body: report } = await attach();
  expect((await employee.raw.delete(`/documents/${report.id}`)).status).toBe(403);

  await admin.delete(`/documents/${report.id}`);

  expect((await open(employee, report)).status).toBe(404);
  expect([await reports(), (await employee.get('/notices')).items]).toEqual([[], []]);
});
