import { afterAll, expect, test, vi } from 'vitest';
import { queuedMail } from '../../../../dev/testing/queuedMail';
import { startTestServer } from '../../../../dev/testing/testServer';
import { csvFile, importFile, placesOf, xlsxFile } from '../spreadsheets/testing/sheets';

// Starting the reader's process from source takes seconds. The tests of providers and exports go through it.
vi.mock('./readUpload', async () => ({ readUpload: (await import('../spreadsheets/readSheet')).readSheet }));

const server = await startTestServer();
afterAll(server.stop);

const officer = await server.person(['legal_officer']);
const lawyer = await server.person(['lawyer']);

const importCases = (lines, options?) => importFile(officer, 'cases', csvFile(...lines), options);
const casesTitled = async (q) =>
  (await officer.get(`/cases?q=${q}`)).items.sort((a, b) => a.number.localeCompare(b.number));
const historyOf = async ({ id }) => (await officer.get(`/cases/${id}/history`)).items;

test('a new case takes its status, the year of its opening and its next date, and is not New', async () => {
  await importCases([
    'Title,Court reference,Status,Lawyer e-mail,Opened,Next date,Closed on,Description',
    `Arrival lease,007/2019,in progress,${lawyer.email},2019-11-23,2027-03-04,,Surveyor appointed`,
    `Arrival wages,,CLOSED,${lawyer.email},2019-01-15,2020-01-01,2020-02-20,`,
    'Arrival customs,,,,,,,',
  ]);

  const [lease, wages, customs] = await casesTitled('arrival');
  expect(lease).toMatchObject({
    number: 'C-2019-0001',
    courtRef: '007/2019',
    status: 'InProgress',
    dueDate: '2027-03-04',
  });
  expect(wages).toMatchObject({ number: 'C-2019-0002', status: 'Closed', dueDate: null });
  expect(customs).toMatchObject({ status: 'Open', type: 'civil', openedOn: '2027-03-01' });

  expect(lease.lawyerSeenAt).not.toBeNull();
  expect((await lawyer.get('/notices')).items).toEqual([]);
  expect((await lawyer.get('/agenda?from=2027-03-01&to=2027-03-31')).items).toMatchObject([
    { caseId: lease.id, date: '2027-03-04' },
  ]);
  expect((await lawyer.get('/search?q=surveyor')).items).toMatchObject([{ caseId: lease.id }]);
  expect((await officer.get('/cases?closedIn=2020-02')).items).toMatchObject([{ id: wages.id }]);
  expect(await historyOf(lease)).toMatchObject([
    { action: 'create', userId: officer.id, after: { lawyerName: lawyer.fullName } },
  ]);
});

test('a first hearing long past does not arrive as overdue', async () => {
  await importCases(['Title,First hearing', 'Heard before,2024-05-20', 'Heard soon,2027-05-20']);

  expect(await casesTitled('heard')).toMatchObject([{ dueDate: null }, { dueDate: '2027-05-20', dueKind: 'hearing' }]);
});

test('a row imported before is unchanged, in any format and even after the case has moved on', async () => {
  await importCases(['Title,Court reference,Opened', 'Repeat,R-1,2026-04-20']);
  const [{ id }] = await casesTitled('repeat');
  await officer.post(`/cases/${id}/status`, { status: 'Closed' });

  const again = await xlsxFile([
    ['Opened', 'Title', 'Court reference'],
    [new Date('2026-04-20'), 'Repeat', 'R-1'],
  ]);

  expect(await importFile(officer, 'cases', again)).toMatchObject({ created: 0, unchanged: 1, problems: [] });
});

test('two cases may share a title, but not a court reference', async () => {
  const holder = await officer.post('/cases', { title: 'Holder', courtRef: 'Adm-9' });

  const { problems } = await importCases(['Title,Court reference', 'Debt,ADM-9', 'Debt,D-1', 'Loan,d-1']);

  expect(problems).toEqual([
    { row: 2, column: 'Court reference', message: expect.stringContaining(holder.number) },
    { row: 4, column: 'Court reference', message: 'Row 3 has the same court reference.' },
  ]);
  expect(await importCases(['Title,Court reference', 'Debt,D-1', 'Debt,D-2'])).toMatchObject({
    created: 2,
    problems: [],
  });
});

test('two equal rows in one file are asked about, since they may be one case or two', async () => {
  const { problems } = await importCases(['Title,Type', 'Unpaid invoice,civil', 'UNPAID INVOICE,Civil']);

  expect(problems).toEqual([{ row: 3, column: 'Title', message: expect.stringContaining('Row 2 has the same') }]);
});

test('two identical imports at once create a case once, and a dry run uses up no number', async () => {
  const lines = ['Title,Opened', 'Race,2015-06-30'];

  await importCases(lines, { dryRun: true });
  await Promise.all([importCases(lines), importCases(lines)]);

  expect(await casesTitled('race')).toMatchObject([{ number: 'C-2015-0001' }]);
});

test('a row with a case number updates that case, once, and with its history', async () => {
  const stored = await officer.post('/cases', { title: 'Old title', opposingParty: 'Kept Ltd' });
  const lines = [
    'Case number,Title,Opposing party,Status,Lawyer,Next date',
    `${stored.number},Retitled,,Open,${lawyer.fullName},2027-06-15`,
  ];

  expect((await importCases(lines)).changes).toMatchObject([{ columns: ['Title', 'Lawyer', 'Next date'] }]);
  expect(await importCases(lines)).toMatchObject({ unchanged: 1, problems: [] });

  expect(await casesTitled('retitled')).toMatchObject([
    {
      id: stored.id,
      opposingParty: 'Kept Ltd',
      status: 'Assigned',
      dueDate: '2027-06-15',
      lawyerSeenAt: expect.any(String),
    },
  ]);
  expect((await historyOf(stored)).map(({ entity, action }) => `${entity} ${action}`)).toEqual([
    'case assign',
    'key_date create',
    'case update',
    'case create',
  ]);
});

test('cases that move to a lawyer together bring one mail and one hint, and older forms are stale', async () => {
  const successor = await server.person(['lawyer']);
  const cases = await Promise.all([1, 2, 3].map(() => officer.post('/cases', { title: 'Moved', lawyerId: lawyer.id })));
  const hint = vi.spyOn(server.runtime.live, 'hint');

  await importCases([
    'Case number,Lawyer,Next date',
    ...cases.map(({ number }) => `${number},${successor.email},2027-09-01`),
  ]);

  expect(hint.mock.calls).toEqual([[expect.arrayContaining([lawyer.id, successor.id]), { topic: 'legal' }]]);
  expect((await queuedMail(server, successor.email, /assigned/)).subject).toBe('3 cases were assigned to you');
  const [{ id, version }] = cases;
  expect((await lawyer.raw.get(`/cases/${id}`)).status).toBe(404);
  expect((await officer.raw.patch(`/cases/${id}`, { version, lawyerId: lawyer.id })).body.code).toBe('stale');
});

test('a row closes a case on the date that it gives, which then stands', async () => {
  await importCases(['Title,Opened', 'Settled,2021-01-15']);
  const [{ id, number }] = await casesTitled('settled');
  const closing = (status, date) => importCases(['Case number,Status,Closed on', `${number},${status},${date}`]);

  expect(await closing('Closed', '2022-08-19')).toMatchObject({ updated: 1, problems: [] });

  expect((await officer.get('/cases?closedIn=2022-08')).items).toMatchObject([{ id }]);
  expect(await closing('Closed', '2022-08-19')).toMatchObject({ unchanged: 1, problems: [] });
  expect(placesOf(await closing('Closed', '2022-09-19'))).toEqual(['2 Closed on']);
});

test('a changed next date moves the one that was imported', async () => {
  await importCases(['Title,Next date', 'Postponed,2027-04-13']);
  const [{ number }] = await casesTitled('postponed');

  await importCases(['Case number,Next date', `${number},2027-07-13`]);

  expect(await casesTitled('postponed')).toMatchObject([{ dueDate: '2027-07-13' }]);
});

test('an update obeys the status moves, and a Closed case changes only if the row reopens it', async () => {
  const open = await officer.post('/cases', { title: 'Stays open' });
  const closed = await officer.post('/cases', { title: 'Shut' });
  await officer.post(`/cases/${closed.id}/status`, { status: 'Closed' });
  const header = 'Case number,Title,Status,Opened';

  const refused = await importCases([
    header,
    `${open.number},,Suspended,2020-01-20`,
    `${closed.number},Revived,,`,
    'C-1999-0001,,,',
  ]);
  expect(placesOf(refused)).toEqual(['2 Status', '2 Opened', '3 Case number', '4 Case number']);

  await importCases([header, `${closed.number},Revived,In progress,`]);
  expect(await casesTitled('revived')).toMatchObject([{ status: 'InProgress' }]);
});

test('an update is undone when a later row has a problem', async () => {
  const stored = await officer.post('/cases', { title: 'Untouched' });

  await importCases(['Case number,Title,Status', `${stored.number},Touched,Closed`, ',,Open']);

  expect(await officer.get(`/cases/${stored.id}`)).toEqual(stored);
});

test('a lawyer must be one active lawyer, and a miss does not reveal who else has an account', async () => {
  const employee = await server.person(['employee']);
  const gone = await server.person(['lawyer'], { active: false });
  await server.person(['lawyer'], { fullName: 'Sam Lee' });
  await server.person(['lawyer'], { fullName: 'Sam Lee' });

  const result = await importCases([
    'Title,Lawyer,Status',
    `A,${employee.email},`,
    'B,stranger@example.com,',
    `C,${gone.email},`,
    'D,Sam Lee,',
    'E,,Assigned',
    `F,${gone.email},Closed`,
  ]);

  expect(placesOf(result)).toEqual(['2 Lawyer', '3 Lawyer', '4 Lawyer', '5 Lawyer', '6 Status']);
  expect(result.problems[0].message).toBe(result.problems[1].message);
});
