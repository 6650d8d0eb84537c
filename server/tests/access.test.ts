import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { raw } from '../src/db/sql';
import { ROUTES } from '../src/routes';
import { callersOf } from './testing/access/callers';
import { startCompany } from './testing/access/company';
import { expectedAnswer } from './testing/access/policies';
import { send } from './testing/access/row';
import { secretsIn, secretsOf, secretsOpenTo, textOf } from './testing/access/secrets';
import { ACCESS_TABLE } from './testing/access/table';

const company = await startCompany();
const callers = await callersOf(company);
const secrets = secretsOf(company);

const tableChecksums = () =>
  company.server.runtime.db.all(
    raw(`
      SELECT tablename, query_to_xml(format('SELECT sum(hashtext(t::text)) FROM %I t', tablename), false, true, '')
      FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limits' ORDER BY 1`),
  );

async function checkAnswer(row, request, { name, standing, person, during }) {
  const answer = await during(() => send(person, row, request));
  expect.soft(answer.status < 300 ? 'ok' : answer.status, name).toBe(expectedAnswer(row.policy, standing));

  const seen = secretsIn(secrets, (await textOf(answer)).replaceAll(person.email, ''));
  expect.soft(secretsOpenTo(secrets, standing), name).toEqual(expect.arrayContaining(seen));

  if (answer.status === 404 && request.params) {
    const missing = await during(() => send(person, row, { ...request, params: { id: randomUUID() } }));
    expect.soft(answer.body, `${name} can tell a hidden record from a missing one`).toEqual(missing.body);
  }
}

test('every route has a row in the access table and in the manual', async () => {
  const routes = new Set(ROUTES.map(({ name }) => name));
  const manual = await readFile(new URL('../../docs/api.md', import.meta.url), 'utf8');

  expect(new Set(ACCESS_TABLE.map(({ route }) => route)), 'testing/access').toEqual(routes);
  expect(new Set(manual.match(/(?<=`)[A-Z]+ \/[^`]+/g)), 'docs/api.md').toEqual(routes);
});

test.for(ACCESS_TABLE.map((row) => [row.title, row]))('%s', async ([, row]) => {
  const allowed = callers.filter(({ standing }) => expectedAnswer(row.policy, standing) === 'ok');
  const refused = callers.filter((caller) => !allowed.includes(caller));

  const request = await row.prepare(company, company.employee);
  const before = await tableChecksums();
  for (const caller of refused) await checkAnswer(row, request, caller);
  expect(await tableChecksums(), 'a refusal changes nothing').toEqual(before);

  for (const caller of allowed) await checkAnswer(row, await row.prepare(company, caller.person), caller);
});
