import { expect, test } from 'vitest';
import { startLegalTeam } from '../../dev/testing/legalTeam';
import { leaveInMarch, setUpMedical } from '../../dev/testing/medical';
import { mailedCode } from '../../dev/testing/signIn';
import { sql } from '../src/db/sql';

const { server, db, officer } = await startLegalTeam();

const entriesOf = ({ headers }) => server.logs.filter(({ requestId }) => requestId === headers.get('X-Request-Id'));

test('a request is logged under the id in its answer, by route and without its search words', async () => {
  const answer = await officer.raw.get('/search?q=embezzlement', { 'X-Request-Id': 'embezzlement' });
  await officer.raw.get('/embezzlement');

  await expect
    .poll(() => entriesOf(answer))
    .toMatchObject([{ route: 'GET /search', userId: officer.id, status: 200, ms: expect.any(Number) }]);
  expect(JSON.stringify(server.logs)).not.toContain('embezzlement');
});

test('signing in and out logs no e-mail, code or token', async () => {
  const { email } = await server.person(['employee']);
  const code = await mailedCode(server, { email });
  const { accessToken, refreshToken } = await server.anonymous.post('/auth/verify', { email, code });
  await server.anonymous.get('/me', { Authorization: `Bearer ${accessToken}` });
  const last = await server.anonymous.raw.post('/auth/sign-out', { refreshToken });
  await expect.poll(() => entriesOf(last)).toHaveLength(1);

  const log = JSON.stringify(server.logs.map(({ pid, ...entry }) => entry));
  expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
  for (const secret of [email, accessToken, refreshToken]) expect(log).not.toContain(secret);
});

test.for([
  ['in its detail', sql`ALTER TABLE leave_requests ADD CHECK (reason <> 'Migraine')`, 'Migraine', '23514'],
  ['in its message', sql`ALTER TABLE leave_requests ADD CHECK (reason::int > 0)`, 'Asthma', '22P02'],
])('a database error that quotes a health detail %s is logged without it', async ([, fault, reason, code]) => {
  const employee = await (await setUpMedical(server)).addEmployee();
  await db.run(fault);

  const answer = await employee.raw.post('/leave-requests', { ...leaveInMarch(8), reason });

  expect(answer).toMatchObject({ status: 500, body: { code: 'unexpected' } });
  expect(entriesOf(answer)[0]).toMatchObject({
    msg: 'request failed',
    err: { cause: { code }, frames: expect.any(Array) },
  });
  expect(JSON.stringify([answer.body, server.logs])).not.toContain(reason);
});
