import { expect, test } from 'vitest';
import { attach, fieldOf, itemsOf, procedure, startLegalTeam } from '../../../../dev/testing/legalTeam';

const { db, officer, assignedCase } = await startLegalTeam();

test('a case needs only a title, and starts Open and civil', async () => {
  expect(await officer.post('/cases', { title: ' Claim ' })).toMatchObject({
    title: 'Claim',
    status: 'Open',
    type: 'civil',
    needsLawyer: true,
    createdByName: officer.fullName,
  });
  expect(await officer.raw.post('/cases', { title: ' ' })).toMatchObject({
    status: 400,
    body: { fields: { title: 'Enter a title.' } },
  });
});

test('only the lawyer’s own opening clears New', async () => {
  const { lawyer, path, legalCase } = await assignedCase();
  expect(legalCase.status).toBe('Assigned');

  await officer.post(`${path}/seen`);
  expect((await lawyer.get(path)).lawyerSeenAt).toBeNull();
  expect(await lawyer.post(`${path}/seen`)).toMatchObject({
    lawyerSeenAt: expect.any(String),
    updatedAt: legalCase.updatedAt,
  });
});

test.each([
  ['Open', ['Closed'], 'Open'],
  ['Assigned', ['Closed'], 'InProgress'],
  ['InProgress', ['Suspended', 'Closed'], 'InProgress'],
  ['Suspended', ['InProgress', 'Closed'], 'Suspended'],
  ['Closed', ['InProgress'], 'Closed'],
])('%s moves only to %j, and a procedure leaves it %s', async (from, allowed, afterProcedure) => {
  const { caseId, path } = await assignedCase();
  const reset = () => db.Case.update({ status: from }, { where: { id: caseId } });
  for (const status of ['Open', 'Assigned', 'InProgress', 'Suspended', 'Closed']) {
    await reset();
    expect((await officer.raw.post(`${path}/status`, { status })).status).toBe(allowed.includes(status) ? 200 : 409);
  }
  await reset();
  await officer.raw.post(`${path}/procedures`, procedure());
  expect((await officer.get(path)).status).toBe(afterProcedure);
});

test('a Closed case is read-only except for messages', async () => {
  const { lawyer, caseId, path } = await assignedCase({ firstHearingDate: '2027-04-01' });
  const entry = await lawyer.post(`${path}/procedures`, procedure());
  const document = await attach(lawyer, { caseId });
  const [keyDate] = await itemsOf(lawyer, `${path}/key-dates`);
  await officer.post(`${path}/status`, { status: 'Closed' });

  const answers = await Promise.all([
    officer.raw.patch(path, { version: 1, title: 'Other' }),
    lawyer.raw.post(`${path}/procedures`, procedure()),
    officer.raw.patch(`/procedures/${entry.id}`, { version: 1, description: 'Other' }),
    officer.raw.delete(`/procedures/${entry.id}`),
    attach(lawyer.raw, { caseId }),
    attach(lawyer.raw, { procedureId: entry.id }),
    officer.raw.delete(`/documents/${document.id}`),
    lawyer.raw.post(`/key-dates/${keyDate.id}/done`),
  ]);
  for (const answer of answers) expect(answer).toMatchObject({ status: 409, body: { code: 'case_closed' } });
  expect((await lawyer.raw.post(`${path}/messages`, { body: 'Thank you' })).status).toBe(201);
});

test('nothing is added after a closing that it raced', async () => {
  const { lawyer, caseId, path } = await assignedCase();
  const add = () => [lawyer.raw.post(`${path}/procedures`, procedure()), attach(lawyer.raw, { caseId })];
  const answers = await Promise.all([
    ...add(),
    ...add(),
    officer.raw.post(`${path}/status`, { status: 'Closed' }),
    ...add(),
    ...add(),
  ]);

  const history = await itemsOf(officer, `${path}/history`);
  expect(history[0].after).toEqual({ status: 'Closed' });
  expect((await officer.get(path)).status).toBe('Closed');
  const added = history.filter(({ entity }) => entity !== 'case').length;
  expect(answers.map(({ status }) => status).sort()).toEqual([
    200,
    ...Array(added).fill(201),
    ...Array(8 - added).fill(409),
  ]);
});

test('of two saves from one copy the second is refused, but a repeated save succeeds', async () => {
  const { lawyer, path } = await assignedCase();
  await lawyer.post(`${path}/procedures`, procedure());
  await lawyer.post(`${path}/messages`, { body: 'Activity does not make a form stale' });

  const answers = await Promise.all(['One', 'Two'].map((title) => officer.raw.patch(path, { version: 1, title })));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  const { title } = await officer.get(path);
  expect(await officer.patch(path, { version: 1, title })).toMatchObject({ version: 2 });
});

test('an edit leaves the fields that it does not name, and the history keeps the old values', async () => {
  const { lawyer, path } = await assignedCase({ courtRef: '412/2025', type: 'labour', description: 'Wages' });
  expect(await officer.patch(path, { version: 1, title: 'Appeal', courtRef: '' })).toMatchObject({
    courtRef: null,
    type: 'labour',
    description: 'Wages',
    lawyerId: lawyer.id,
  });

  expect(await fieldOf(lawyer, `${path}/history`, 'action')).toEqual(['update', 'assign', 'create']);
  expect((await itemsOf(lawyer, `${path}/history`))[0]).toMatchObject({
    userName: officer.fullName,
    before: { title: 'Claim', courtRef: '412/2025' },
    after: { title: 'Appeal', courtRef: null },
  });
});

test.each(["UPDATE audit_entries SET action = 'open'", 'DELETE FROM audit_entries', 'TRUNCATE audit_entries'])(
  'the database refuses %s',
  async (statement) => {
    await expect(db.sequelize.query(statement)).rejects.toThrow('cannot be changed or deleted');
  },
);
