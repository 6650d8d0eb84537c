import { afterAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../../../../dev/testing/testServer';
import { csvFile, exportedRows, importFile, placesOf } from '../spreadsheets/testing/sheets';

// Starting the reader's process from source takes seconds. The tests of providers and exports go through it.
vi.mock('./readUpload', async () => ({ readUpload: (await import('../spreadsheets/readSheet')).readSheet }));

const server = await startTestServer();
afterAll(server.stop);

const admin = await server.person(['admin']);
const officer = await server.person(['legal_officer']);

const HEADER = 'Full name,E-mail,Roles,Manager e-mail,Insurance limit,Currency,Sick days,Active';
const importPeople = (lines, options?) => importFile(admin, 'people', csvFile(HEADER, ...lines), options);
const userWith = async (email) => (await admin.get(`/users?q=${email}`)).items[0];
const auditOf = async ({ id }) =>
  (await admin.get(`/audit?subjectId=${id}`)).items.map(({ entity, action, before, after }) => ({
    entity,
    action,
    before,
    after,
  }));
const noticesOf = async (person) => (await person.get('/notices')).items;
const mailsTo = (email) => server.mails.filter(({ to }) => to === email);

async function employeeWithPendingLeave() {
  const manager = await server.person(['manager']);
  const employee = await server.person(['employee'], { managerId: manager.id });
  await admin.put(`/users/${employee.id}/benefits/2027`, {
    insuranceLimit: '900',
    currency: 'EUR',
    sickDaysAllowed: 10,
  });
  const request = await employee.post('/leave-requests', {
    startDate: '2027-03-02',
    endDate: '2027-03-04',
    reason: 'Flu',
  });
  return { manager, employee, request };
}

test('people arrive with roles, benefit and a manager who stands below them, and a repeat changes nothing', async () => {
  const lines = [
    'Ada Obi,ada@a.example,"lawyer, employee",BEN@a.example,"1,200.50",eur,12,',
    'Ben Roy,ben@a.example,Manager,,,EUR,,',
  ];

  expect(await importPeople(lines)).toMatchObject({ created: 2, updated: 0, problems: [] });
  expect((await exportedRows(admin, 'people?q=a.example')).map(Object.values)).toEqual([
    ['Ada Obi', 'ada@a.example', 'Lawyer, Employee', 'ben@a.example', '1200.50', 'EUR', '12', 'Yes'],
    ['Ben Roy', 'ben@a.example', 'Employee, Manager', '', '', '', '', 'Yes'],
  ]);
  expect(await importPeople(lines)).toMatchObject({ created: 0, updated: 0, unchanged: 2, changes: [] });
  expect(await auditOf(await userWith('ada@a.example'))).toMatchObject([
    { entity: 'benefit', action: 'create', after: { year: 2027, insuranceLimit: '1200.50' } },
    { entity: 'user', action: 'create', after: { fullName: 'Ada Obi', managerName: 'Ben Roy' } },
  ]);
});

test('blank cells erase nothing, and an update names the columns that it changes', async () => {
  const { employee, manager } = await employeeWithPendingLeave();

  const { changes } = await importPeople([`,${employee.email},,,,,14,`]);

  expect(changes).toEqual([{ row: 2, action: 'update', name: employee.fullName, columns: ['Sick days'] }]);
  expect(await employee.get('/me')).toMatchObject({ roles: ['employee'], managerId: manager.id });
  expect(await employee.get('/medical/summary')).toMatchObject({
    insurance: { limit: '900.00' },
    sickDays: { allowed: 14 },
  });
});

test('every problem is named by row and column, and the good rows are not saved either', async () => {
  const result = await importPeople([
    'Good,good@b.example,employee,,,,,',
    ',not-an-address,wizard,,,,,',
    'Twice,GOOD@b.example,employee,nobody@b.example,,,,',
    'Own,own@b.example,manager,own@b.example,100,,,perhaps',
    'Report,report@b.example,employee,good@b.example,1.200,EUR,5,',
  ]);

  expect(placesOf(result).sort()).toEqual([
    ...['3 E-mail', '3 Full name', '3 Roles'],
    ...['4 E-mail', '4 Manager e-mail'],
    ...['5 Active', '5 Currency', '5 Manager e-mail', '5 Sick days'],
    ...['6 Insurance limit', '6 Manager e-mail'],
  ]);
  expect(await userWith('good@b.example')).toBeUndefined();
});

test('a column that the file lacks is named as the cause', async () => {
  const { problems } = await importFile(admin, 'people', csvFile('Name,E-mail,Rolle', 'Ida,ida@g.example,employee'));

  expect(problems).toEqual([{ row: 2, column: 'Roles', message: expect.stringContaining('no "Roles" column') }]);
});

test('what a spreadsheet leaves of a lost value is never saved, unless the record already says so', async () => {
  const named = await server.person(['employee'], { fullName: 'ليلى منصور' });
  const odd = await server.person(['employee'], { fullName: '#N/A' });

  const { problems } = await importPeople([
    `???? ?????,${named.email},,,,,,`,
    '#REF!,ref@h.example,employee,,,,,',
    `#N/A,${odd.email},,,,,,`,
  ]);

  expect(problems).toEqual([
    { row: 2, column: 'Full name', message: expect.stringContaining('CSV UTF-8') },
    { row: 3, column: 'Full name', message: expect.stringContaining('shows an error') },
  ]);
});

test('a dry run reports what the real run does, and saves, sends and announces nothing', async () => {
  const lines = ['Dry Run,dry@c.example,lawyer,,100,USD,5,', `Renamed,${officer.email},,,,,,`];
  const traces = () => Promise.all([admin.get('/audit'), admin.get('/users'), noticesOf(officer)]);
  const before = await traces();

  const preview = await importPeople(lines, { dryRun: true, sendInvitations: true });

  expect(await traces()).toEqual(before);
  expect(preview).toMatchObject({ created: 1, updated: 1 });
  expect(await importPeople(lines)).toEqual(preview);

  await importPeople(['Asked,asked@c.example,employee,,,,,'], { sendInvitations: true });
  await expect.poll(() => mailsTo('asked@c.example'), { timeout: 20_000 }).toHaveLength(1);
  expect(mailsTo('dry@c.example')).toEqual([]);
});

test('two identical imports at once create each person once', async () => {
  const lines = Array.from({ length: 600 }, (_, index) => `P ${index},p${index}@d.example,employee,boss@d.example,,,,`);
  lines.push('Boss,boss@d.example,manager,,,,,');

  const results = await Promise.all([importPeople(lines), importPeople(lines)]);

  expect(results.map(({ created, unchanged }) => [created, unchanged]).sort()).toEqual([
    [0, 601],
    [601, 0],
  ]);
  expect(await exportedRows(admin, 'people?q=d.example')).toHaveLength(601);
});

test('a new manager takes over pending leave, and the employee is told', async () => {
  const { employee, manager, request } = await employeeWithPendingLeave();
  const successor = await server.person(['employee']);

  await importPeople([`,${employee.email},,${successor.email},,,,`, `,${successor.email},manager,,,,,`]);

  expect((await successor.get('/approvals')).items).toMatchObject([{ id: request.id }]);
  expect((await manager.get('/approvals')).items).toEqual([]);
  expect(await noticesOf(employee)).toMatchObject([{ kind: 'manager_changed', targetId: successor.id }]);
  expect(await auditOf(employee)).toContainEqual({
    entity: 'user',
    action: 'update',
    before: { managerId: manager.id, managerName: manager.fullName },
    after: { managerId: successor.id, managerName: successor.fullName },
  });
});

test('each deactivation ends access and cancels pending leave', async () => {
  const leavers = [await employeeWithPendingLeave(), await employeeWithPendingLeave()];

  await importPeople(leavers.map(({ employee }) => `,${employee.email},,,,,,no`));

  for (const { employee, manager } of leavers) {
    expect((await employee.raw.get('/me')).status).toBe(401);
    expect((await manager.get('/approvals')).items).toEqual([]);
  }
});

test('officers are told of each legal role that an import gives', async () => {
  const promoted = await server.person(['employee'], { fullName: 'Promoted' });
  const witness = await server.person(['legal_officer']);

  await importPeople([`,${promoted.email},lawyer,,,,,`, 'Hired,hired@e.example,legal officer,,,,,']);

  const told = (await noticesOf(witness)).map(({ targetName, detail }) => `${targetName}: ${detail}`);
  expect(told.sort()).toEqual(['Hired: legal_officer', 'Promoted: lawyer']);
});

test('an allowance cannot go below the days already approved', async () => {
  const { employee, manager, request } = await employeeWithPendingLeave();
  await manager.post(`/leave-requests/${request.id}/approve`, {});

  expect(placesOf(await importPeople([`,${employee.email},,,,,2,`]))).toEqual(['2 Sick days']);
});

test('a file cannot remove every admin, though each of its rows alone would leave one', async () => {
  const second = await server.person(['admin']);
  const lines = [`,${admin.email},employee,,,,,`, `,${second.email},,,,,,no`];

  expect(placesOf(await importPeople(lines))).toEqual(['2 Roles', '3 Active']);
  expect(await importPeople([...lines, 'Heir,heir@f.example,admin,,,,,'], { dryRun: true })).toMatchObject({
    updated: 2,
    problems: [],
  });
});
