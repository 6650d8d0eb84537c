import { afterAll, expect, test } from 'vitest';
import { readSheet } from 'read-excel-file/node';
import { startTestServer } from '../../../../dev/testing/testServer';
import { exportedRows, importFile } from '../spreadsheets/testing/sheets';

const server = await startTestServer();
afterAll(server.stop);

const admin = await server.person(['admin']);
const officer = await server.person(['legal_officer']);
const lawyer = await server.person(['lawyer'], { fullName: '=Namesake' });
const manager = await server.person(['manager']);
const employee = await server.person(['employee'], { managerId: manager.id });

const AWKWARD_TEXTS = [
  ...[
    '=1+1',
    '+44 20',
    '-minus',
    '@home',
    "'t Hooft",
    "'=quoted",
    "''-twice",
    '00412',
    '1e5',
    '3/4',
    'TRUE',
    '1.2E+11',
  ],
  ...['two\nlines', 'windows\r\nlines', 'a "quote", a comma; a\ttab', 'نزاع عمالي\u200f', 'page\fbreak', '_x0041_ <&>'],
  ...['Zoe\u0308', 'no\u00a0break', "O'Brien", 'two  spaces'],
];

for (const text of AWKWARD_TEXTS) {
  await server.person(['employee'], { fullName: text, managerId: manager.id, active: text !== '@home' });
  await admin.post('/providers', {
    name: text,
    city: text,
    type: 'clinic',
    slotMinutes: 30,
    openHours: '08:00-16:00',
    openWeekdays: [2, 7],
    active: text !== '@home',
  });
  await officer.post('/cases', {
    title: text,
    courtRef: text,
    opposingParty: text,
    description: text,
    firstHearingDate: '2027-04-03',
    lawyerId: lawyer.id,
  });
}

const closed = await officer.post('/cases', { title: 'Secret merger', courtRef: '00412', type: 'commercial' });
await officer.post(`/cases/${closed.id}/status`, { status: 'Closed' });
await admin.patch(`/users/${lawyer.id}`, { active: false });
await server.person(['lawyer'], { fullName: '=Namesake' });

await admin.put(`/users/${employee.id}/benefits/2027`, {
  insuranceLimit: '125.250',
  currency: 'KWD',
  sickDaysAllowed: 9,
});
await admin.put(`/users/${manager.id}/benefits/2027`, { insuranceLimit: '0', currency: 'JPY', sickDaysAllowed: 0 });
const request = await employee.post('/leave-requests', {
  startDate: '2027-03-02',
  endDate: '2027-03-03',
  reason: 'Migraine',
});
await manager.post(`/leave-requests/${request.id}/approve`, { comment: 'Rest well' });
await admin.patch(`/users/${manager.id}`, { active: false });

const IMPORTERS = { people: admin, providers: admin, cases: officer };
const EVERY_SHEET = Object.keys(IMPORTERS).flatMap((kind) => [
  [kind, 'csv'],
  [kind, 'xlsx'],
]);

test.each(EVERY_SHEET)('importing the %s export as %s changes nothing', async (kind, format) => {
  const person = IMPORTERS[kind];
  const bytes = await person.get(`/exports/${kind}?format=${format}`);

  const result = await importFile(person, kind, { name: `export.${format}`, bytes });

  expect(result).toMatchObject({ changes: [], problems: [], ignoredColumns: [] });
  expect(result.unchanged).toBeGreaterThanOrEqual(AWKWARD_TEXTS.length);
});

test.each(EVERY_SHEET)('the %s template as %s holds only headings that the import reads', async (kind, format) => {
  const { body, headers } = await IMPORTERS[kind].raw.get(`/imports/${kind}/template?format=${format}`);

  expect(headers.get('Content-Disposition')).toContain(`${kind}-template.${format}`);
  expect(await importFile(IMPORTERS[kind], kind, { name: 'template', bytes: body })).toMatchObject({
    created: 0,
    problems: [],
    ignoredColumns: [],
  });
});

test('no field of a CSV export starts a formula', async () => {
  const fields = (await exportedRows(officer, 'cases')).flatMap(Object.values);

  expect(fields).toContain("'=1+1");
  expect(fields.filter((field) => /^\s*[=+\-@]/.test(field))).toEqual([]);
});

test('a workbook holds text as text, dates as dates and money as numbers', async () => {
  const cases = (await readSheet(await officer.get('/exports/cases?format=xlsx'))).flat();
  const people = (await readSheet(await admin.get('/exports/people?format=xlsx'))).flat();

  expect(cases).toEqual(expect.arrayContaining(['=1+1', '00412', new Date('2027-04-03')]));
  expect(people).toContain(125.25);
});

test("an export takes its list's filters", async () => {
  expect(await exportedRows(officer, 'cases?status=Closed')).toMatchObject([
    { Title: 'Secret merger', 'Closed on': '2027-03-01' },
  ]);
  expect(await exportedRows(admin, 'people?role=lawyer&active=false')).toMatchObject([{ 'E-mail': lawyer.email }]);
  expect(await exportedRows(admin, 'providers?q=home')).toMatchObject([{ 'Open days': 'Tue, Sun', Active: 'No' }]);
  expect(await exportedRows(admin, 'leave?year=2026')).toEqual([]);
  expect(await exportedRows(admin, 'insurance?year=2026')).toEqual([]);
});

test('payroll gets dates, days and status, but no reason or comment', async () => {
  expect(await exportedRows(admin, 'leave')).toEqual([
    {
      'Full name': employee.fullName,
      'E-mail': employee.email,
      From: '2027-03-02',
      To: '2027-03-03',
      'Working days': '2',
      Status: 'Approved',
    },
  ]);
});

test('insurance usage is exact, and says nothing of the visits', async () => {
  const [provider] = (await admin.get('/providers')).items;
  const visit = await employee.post('/appointments', {
    providerId: provider.id,
    start: '2027-03-09T14:00:00Z',
    reason: 'Rash',
  });
  await admin.put(`/appointments/${visit.id}/outcome`, { status: 'Attended', cost: '25.125' });

  expect(await exportedRows(admin, 'insurance')).toContainEqual({
    'Full name': employee.fullName,
    'E-mail': employee.email,
    Year: '2027',
    Currency: 'KWD',
    Limit: '125.250',
    Used: '25.125',
    Remaining: '100.125',
  });
});

test('a provider’s bookings for a day hold names and local times, and no reason or cancelled visit', async () => {
  const clinic = await admin.post('/providers', {
    name: 'Day clinic',
    type: 'clinic',
    city: 'Albany',
    slotMinutes: 30,
    openHours: '08:00-16:00',
  });
  const book = (start) => employee.post('/appointments', { providerId: clinic.id, start, reason: 'Chest pain' });
  await book('2027-06-01T13:00:00Z');
  await book('2027-06-02T13:00:00Z');
  await employee.post(`/appointments/${(await book('2027-06-01T14:00:00Z')).id}/cancel`);

  const text = (await admin.get(`/exports/bookings?providerId=${clinic.id}&date=2027-06-01`)).toString();
  expect(text.trim().split('\r\n')).toEqual([
    'Provider,Date,Time,Full name',
    `Day clinic,2027-06-01,09:00,${employee.fullName}`,
  ]);
});

test('the case export names lawyers without their addresses', async () => {
  const text = (await officer.get('/exports/cases')).toString();

  expect(text).toContain(lawyer.fullName);
  expect(text).not.toContain(lawyer.email);
});

test("the admins' log shows who exported, and neither the search words nor how many cases matched", async () => {
  await officer.get('/exports/cases?q=merger');

  const [entry] = (await admin.get('/audit?entity=export')).items;
  expect(entry).toMatchObject({ action: 'export', userId: officer.id, before: null });
  expect(entry.after).toEqual({ fileName: 'cases-2027-03-01.csv' });
});

test('each list belongs to one role', async () => {
  const answers = await Promise.all([
    admin.raw.get('/exports/cases'),
    admin.raw.get('/imports/cases/template'),
    admin.raw.post('/imports/cases'),
    officer.raw.post('/imports/people'),
    employee.raw.get('/exports/providers'),
    ...['people', 'providers', 'bookings', 'leave', 'insurance'].map((kind) => officer.raw.get(`/exports/${kind}`)),
  ]);

  expect(answers.map(({ status }) => status)).toEqual(answers.map(() => 403));
  expect((await admin.raw.get('/exports/constructor')).status).toBe(404);
});
