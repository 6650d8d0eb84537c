import { describe, expect, test } from 'vitest';
import { attach, itemsOf, procedure, startLegalTeam } from '../../../../dev/testing/legalTeam';
import { sql } from '../../db/sql';

const { server, db, officer, assignedCase } = await startLegalTeam();
const hits = (client, q) => itemsOf(client, `/search?${new URLSearchParams({ q })}`);
const marked = async (client, q) =>
  (await hits(client, q)).map(
    ({ kind, excerpt, matches }) => `${kind}: ${matches.map((span) => excerpt.slice(...span)).join('|')}`,
  );

// Few cases are searched one by one, and many through the text index. Both ways must agree.
describe.each([1, 600])('a lawyer with %i cases', async (count) => {
  const fields = { title: 'Société du Nord', courtRef: '00412/2025', opposingParty: 'أحمد للمقاولات' };
  const { lawyer, legalCase, caseId, path } = await assignedCase(fields);
  await assignedCase(fields);
  await db.run(sql`
    INSERT INTO cases (id, number, title, type, description, status, lawyer_id, opened_on, search_text, created_by, created_at, updated_at)
    SELECT gen_random_uuid(), 'F-' || copy, '', type, '', status, lawyer_id, opened_on, '', created_by, created_at, updated_at
    FROM cases, generate_series(2, ${count}) AS copy WHERE id = ${caseId}`);
  await lawyer.post(
    `${path}/procedures`,
    procedure({ description: 'The expert’s report on late delivery was filed.' }),
  );
  await officer.post(`${path}/messages`, { body: 'Delivery was late again. 北京法院 👍️thanks' });
  await attach(lawyer, { caseId, title: 'حُكْم المحكمة' });

  test.each([
    ['SOCIETE', ['case: Société']],
    ['احمد', ['case: أحمد']],
    ['حكم المحكمه', ['document: حُكْم|المحكمة']],
    [legalCase.number, [`case: ${legalCase.number}`]],
    ['00412/2025', ['case: 00412/2025']],
    ['٠٠٤١٢', ['case: 00412']],
    ['late deliv', ['message: Delivery|late', 'procedure: late|delivery']],
    ['deliv late', []],
    ['late nord', []],
    ['"late delivery"', ['procedure: late delivery']],
    ['“late deliv”', []],
    ['"late deliv', ['procedure: late delivery']],
    ['"nord 00412"', []],
    ["expert's", ['procedure: expert’s']],
    ['法院', ['message: 法院']],
    ['thanks', ['message: thanks']],
    ["!report & (filed:* | '\\", ['procedure: report|filed']],
    ['% _ ""', []],
    ['', []],
  ])('searches for %s and finds %j', async (q, found) => {
    expect(await marked(lawyer, q)).toEqual(found);
  });

  test('is told where each hit is', async () => {
    const place = { caseId, caseNumber: legalCase.number, caseTitle: 'Société du Nord', page: null };
    expect(await hits(lawyer, 'late')).toMatchObject([
      { ...place, title: officer.fullName },
      { ...place, title: 'Hearing' },
    ]);
  });

  test('pages through the hits, newest first, across the volumes of the index', async () => {
    const sent = [];
    for (const gap of [0, 0, 0, 20_000, 50_000, 0, 0]) {
      await db.run(sql`SELECT setval('search_entries_position_seq', nextval('search_entries_position_seq') + ${gap})`);
      sent.unshift((await lawyer.post(`${path}/messages`, { body: 'Reminder' })).id);
    }
    expect((await hits(lawyer, 'reminder')).map(({ id }) => id)).toEqual(sent);
  });
});

test('an excerpt of a long text is cut between words around the match', async () => {
  const { lawyer } = await assignedCase({ description: `${'préface '.repeat(300)}Straße\n${'épilogue '.repeat(300)}` });
  expect(await marked(lawyer, 'strasse')).toEqual(['case: Straße']);
  expect((await hits(lawyer, 'strasse'))[0].excerpt).toMatch(/^…(préface ){6}Straße( épilogue){14}…$/);
});

test('search follows edits, deletions and reassignment', async () => {
  const { lawyer, caseId, path } = await assignedCase({ title: 'Walnut' });
  const entry = await lawyer.post(`${path}/procedures`, procedure({ description: 'Walnut' }));
  const document = await attach(lawyer, { caseId, title: 'Chestnut' });
  await officer.patch(path, { version: 1, title: 'Chestnut' });
  await officer.patch(`/procedures/${entry.id}`, { version: 1, description: 'Chestnut' });
  expect(await hits(officer, 'walnut')).toEqual([]);
  expect(await hits(lawyer, 'chestnut')).toHaveLength(3);

  await officer.delete(`/procedures/${entry.id}`);
  await officer.delete(`/documents/${document.id}`);
  await officer.patch(path, { version: 2, lawyerId: (await server.person(['lawyer'])).id });
  expect(await marked(officer, 'chestnut')).toEqual(['case: Chestnut']);
  expect(await hits(lawyer, 'chestnut')).toEqual([]);
});
