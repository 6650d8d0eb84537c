import { expect, test } from 'vitest';
import { fieldOf, itemsOf, startLegalTeam } from '../../../../dev/testing/legalTeam';
import { busyEmployee } from '../../../../dev/testing/busyEmployee';

const { server, officer, assignedCase } = await startLegalTeam();
const hearingFor = (lawyer, firstHearingDate) =>
  officer.post('/cases', { title: 'Secret merger', lawyerId: lawyer.id, firstHearingDate });

test('the agenda merges a person’s roles in order, with what is overdue on top', async () => {
  const { employee } = await busyEmployee(server, ['lawyer']);
  for (const date of ['2027-03-20', '2027-03-04', '2027-02-28']) await hearingFor(employee, date);

  expect(await itemsOf(employee, '/agenda')).toMatchObject([
    { kind: 'key_date', date: '2027-02-28', overdue: true },
    { kind: 'key_date', date: '2027-03-04', time: null, overdue: false },
    { kind: 'appointment', date: '2027-03-04', time: '23:30' },
    { kind: 'leave', date: '2027-03-08', status: 'Pending' },
    { kind: 'key_date', date: '2027-03-20' },
  ]);
  expect(await fieldOf(employee, '/agenda?from=2027-03-09&to=2027-03-19', 'date')).toEqual([
    '2027-02-28',
    '2027-03-09',
  ]);
  expect(await itemsOf(employee, '/agenda/days?from=2027-03-01&to=2027-03-09')).toEqual([
    { date: '2027-03-04', kinds: ['appointment', 'key_date'] },
    { date: '2027-03-08', kinds: ['leave'] },
    { date: '2027-03-09', kinds: ['leave'] },
  ]);
});

test('a manager sees who is away once it is approved, without the reason', async () => {
  const { admin, manager, employee, leave } = await busyEmployee(server);
  expect(await itemsOf(manager, '/agenda')).toEqual([]);
  await manager.post(`/leave-requests/${leave.id}/approve`);

  const items = await itemsOf(manager, '/agenda');
  expect(items).toMatchObject([{ kind: 'away', userName: employee.fullName, endDate: '2027-03-10' }]);
  expect(JSON.stringify(items)).not.toContain('Secret');
  expect(await itemsOf(admin, '/agenda')).toEqual([]);
});

test('two hearings of one lawyer on one day are flagged until one is done', async () => {
  const { lawyer } = await assignedCase({ firstHearingDate: '2027-06-01' });
  const colleague = (await assignedCase({ firstHearingDate: '2027-06-01' })).lawyer;
  await hearingFor(lawyer, '2027-06-01');
  await hearingFor(lawyer, '2027-06-02');

  expect(await fieldOf(officer, `/agenda?lawyerId=${lawyer.id}`, 'clash')).toEqual([true, true, false]);
  expect(await fieldOf(colleague, '/agenda', 'clash')).toEqual([false]);
  expect(await itemsOf(colleague, `/agenda?lawyerId=${lawyer.id}`)).toEqual([]);
  await lawyer.post(`/key-dates/${(await itemsOf(lawyer, '/agenda'))[0].id}/done`);
  expect(await fieldOf(lawyer, '/agenda', 'clash')).toEqual([false, false]);
});

test('reminders and calendar files give the time and a case’s number, and nothing confidential', async () => {
  const { employee, appointment } = await busyEmployee(server, ['lawyer', 'legal_officer']);
  const { id: caseId, number } = await hearingFor(employee, '2027-03-15');
  const [{ id }] = await itemsOf(employee, `/cases/${caseId}/key-dates`);
  const calendar = async (path) => String(await employee.get(`${path}/calendar`)).replaceAll('\r\n ', '');
  expect(await calendar(`/key-dates/${id}`)).toContain('DTSTART;VALUE=DATE:20270315');
  await employee.put(`/key-dates/${id}/details`, { time: '10:00', label: 'Secret witness' });

  const reminders = await itemsOf(employee, '/reminders');
  const calendars = [await calendar(`/key-dates/${id}`), await calendar(`/appointments/${appointment.id}`)];
  expect(reminders).toMatchObject([
    { at: '2027-03-03T23:00:00.000Z', body: 'You have an appointment tomorrow at 23:30.' },
    { at: '2027-03-14T13:00:00.000Z', body: `${number} has a date tomorrow at 10:00.` },
  ]);
  expect(calendars).toEqual([
    expect.stringContaining('DTSTART:20270315T140000Z'),
    expect.stringContaining('DTSTART:20270305T043000Z'),
  ]);
  expect(JSON.stringify([reminders, calendars])).not.toContain('Secret');
});
