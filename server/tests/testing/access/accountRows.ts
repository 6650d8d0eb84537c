import { mailedCode } from '../../../../dev/testing/signIn';
import { startSession } from '../../../src/features/auth/sessions';
import { csvFile } from '../../../src/features/spreadsheets/testing/sheets';
import { ADMINS, OFFICERS, PUBLIC, SIGNED_IN } from './policies';
import { about, aboutNew, row } from './row';

const MARCH = { query: { from: '2027-03-01', to: '2027-03-31' } };
const IMPORT_OPTIONS = { dryRun: false, dateOrder: 'dmy', sendInvitations: false };

const newcomer = ({ server }) => server.person(['employee']);

async function withRefreshToken(company) {
  const { refreshToken } = await startSession(company.server.runtime, (await newcomer(company)).id, 'phone');
  return { body: { refreshToken } };
}

const importRows = (kind, policy, file) => [
  row(`POST /imports/:kind, ${kind}`, policy, () => ({ params: { kind }, body: IMPORT_OPTIONS, file })),
  row(`GET /imports/:kind/template, ${kind}`, policy, () => ({ params: { kind } })),
];

const exportRow = (kind, format, policy) =>
  row(`GET /exports/:kind, ${kind}.${format}`, policy, () => ({ params: { kind }, query: { format } }));

export const ACCOUNT_ROWS = [
  row('GET /health', PUBLIC),
  row('POST /auth/code', PUBLIC, async (company) => ({ body: { email: (await newcomer(company)).email } })),
  row('POST /auth/verify', PUBLIC, async (company) => {
    const { email } = await newcomer(company);
    return { body: { email, code: await mailedCode(company.server, { email }) } };
  }),
  row('POST /auth/refresh', PUBLIC, withRefreshToken),
  row('POST /auth/sign-out', PUBLIC, withRefreshToken),

  row('GET /me', SIGNED_IN),
  row('GET /me/mail', SIGNED_IN),
  row('PATCH /me/mail', SIGNED_IN, () => ({ body: { digest: true } })),
  row('GET /home', SIGNED_IN),
  row('GET /agenda', SIGNED_IN, () => MARCH),
  row('GET /agenda, of a lawyer', SIGNED_IN, ({ lawyer }) => ({ query: { lawyerId: lawyer.id } })),
  row('GET /agenda/days', SIGNED_IN, () => MARCH),
  row('GET /reminders', SIGNED_IN),
  row('GET /notices', SIGNED_IN),
  row('POST /notices/read', SIGNED_IN),
  row(
    'POST /notices/:id/read',
    SIGNED_IN,
    aboutNew(async ({ employee }) => (await employee.get('/notices')).items[0]),
  ),

  row('GET /users', ADMINS),
  row('POST /users', ADMINS, ({ serial }) => ({
    body: { email: `invited${serial()}@example.com`, fullName: 'Nadia', roles: ['employee'] },
  })),
  row('GET /users/:id', ADMINS, about('employee')),
  row('PATCH /users/:id', ADMINS, aboutNew(newcomer, { body: { fullName: 'Omar' } })),
  row('POST /users/:id/unlock', ADMINS, about('employee')),
  row('POST /users/:id/invitation', ADMINS, about('employee')),
  row('GET /audit', ADMINS, () => ({ query: { limit: 200 } })),
  row('GET /audit, of a case document', ADMINS, ({ exhibit }) => ({ query: { entityId: exhibit.id } })),

  ...importRows('people', ADMINS, csvFile('E-mail,Full name,Roles', 'imported@example.com,Ines,Employee')),
  ...importRows(
    'providers',
    ADMINS,
    csvFile('Name,Type,City,Slot minutes,Open hours', 'Lab,Laboratory,Troy,15,08:00-16:00'),
  ),
  ...importRows('cases', OFFICERS, csvFile('Title', 'Privileged import')),
  exportRow('cases', 'csv', OFFICERS),
  exportRow('leave', 'xlsx', ADMINS),
  ...['people', 'providers', 'bookings', 'leave', 'insurance'].map((kind) => exportRow(kind, 'csv', ADMINS)),
];
