import * as domain from '@docketwell/domain';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { pngFile } from '../../dev/testing/files';
import { sql } from '../src/db/sql';
import { startCompany } from './testing/access/company';
import { send } from './testing/access/row';
import { ACCESS_TABLE } from './testing/access/table';
import { BAD_CURSORS, BAD_JSON, BAD_PATH_PARTS, BAD_TEXTS } from './testing/badValues';

const VALUES_PER_FIELD = 10;

const company = await startCompany();
const { server, officer } = company;
const realIds = ['legalCase', 'exhibit', 'certificate', 'otherLawyer'].map((record) => company[record].id);

const FIELD_NAMES = new Set([
  ...Object.values(domain).flatMap((schema) => Object.keys(schema.shape ?? schema.in?.shape ?? {})),
  'cost',
]);

/** One row for each route, and one for each kind of export, since each has its own filters. */
const ROWS = ACCESS_TABLE.filter(
  ({ route, title }, index) => route !== ACCESS_TABLE[index - 1]?.route || title.endsWith('.csv'),
);

/** Sends variations of a row's good request, as somebody who may make it. */
async function variationsOf(row) {
  const person = company[row.policy.allowed[0]];
  let request = await row.prepare(company, person);
  const part = row.method === 'GET' ? 'query' : 'body';
  const takesJson = part === 'body' && !request.file;

  async function sendWith(fields, place = part) {
    const answer = await send(person, row, { ...request, [place]: { ...request[place], ...fields } });
    if (answer.status < 300) request = await row.prepare(company, person);
    return answer;
  }

  // A refusal names every field at fault, which shows the optional fields that the route reads.
  const fields = new Set(Object.keys(request[part] ?? {}));
  const untried = request.file ? [] : [...FIELD_NAMES];
  while (untried.length > 0) {
    const wrong = untried.splice(0, 50).map((name) => [name, takesJson ? {} : 'x'.repeat(201)]);
    const { body } = await sendWith(Object.fromEntries(wrong));
    for (const name of Object.keys(body.fields ?? {})) fields.add(name);
  }
  if (fields.has('limit')) fields.add('cursor');
  return { request, fields: [...fields], sendWith, takesJson };
}

function expectNoServerError({ status, body }, sent) {
  expect.soft(status, JSON.stringify(sent)).toBeLessThan(500);
  if (status >= 400) expect.soft(body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
}

// A 429 would keep the input from the code under test.
beforeEach(() => server.runtime.db.run(sql`DELETE FROM rate_limits`));

describe.for(ROWS.map((row, index) => [row.title, row, index]))('%s', ([, row, rowIndex]) => {
  test('has a limit on every field', async () => {
    const { request, fields, sendWith } = await variationsOf(row);

    const refused = [];
    for (const field of fields) {
      const valid = request.body?.[field];
      const tooLong = Array.isArray(valid) ? Array(2001).fill(valid[0]) : '1'.repeat(10_001);
      const { status, body } = await sendWith({ [field]: tooLong });
      if (status === 400 && body.fields[field]) refused.push(field);
    }

    expect(refused).toEqual(fields);
  });

  test('never fails on a malformed field, cursor or id', async () => {
    const { request, fields, sendWith, takesJson } = await variationsOf(row);
    const badValue = fc.oneof(
      { weight: 4, arbitrary: fc.constantFrom(...(takesJson ? BAD_JSON : BAD_TEXTS), ...realIds) },
      takesJson ? fc.jsonValue() : fc.string({ unit: 'binary' }),
    );

    expectNoServerError(await sendWith({ 'unknown[0]': '\0' }), 'an unknown field');
    for (const [index, field] of fields.entries()) {
      const arbitrary = field === 'cursor' ? fc.constantFrom(...BAD_CURSORS) : badValue;
      const sampling = { seed: rowIndex * 100 + index, numRuns: VALUES_PER_FIELD, unbiased: true };
      for (const value of fc.sample(arbitrary, sampling)) {
        expectNoServerError(await sendWith({ [field]: value }), { [field]: value });
      }
    }
    for (const name of Object.keys(request.params ?? {})) {
      for (const value of [...BAD_PATH_PARTS, company.otherLawyer.id]) {
        expectNoServerError(await sendWith({ [name]: value }, 'params'), { [name]: value });
      }
    }
  });
});

test('whatever text was stored can be read back, searched, exported and downloaded', async () => {
  const { id: caseId } = company.legalCase;
  for (const text of BAD_TEXTS) {
    const { body } = await officer.raw.upload('/documents', { caseId, title: text, fileName: text }, pngFile());
    if (body.id) expectNoServerError(await officer.raw.get(`/documents/${body.id}/content`), text);
  }

  for (const row of ACCESS_TABLE.filter(({ method }) => method === 'GET')) {
    const person = company[row.policy.allowed[0]];
    expectNoServerError(await send(person, row, await row.prepare(company, person)), row.title);
  }
  expect(server.logs.filter(({ err }) => err)).toEqual([]);
});
