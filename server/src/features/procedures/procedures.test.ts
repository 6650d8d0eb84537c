import { expect, test } from 'vitest';
import { attach, fieldOf, itemsOf, procedure, startLegalTeam } from '../../../../dev/testing/legalTeam';

const { db, officer, assignedCase } = await startLegalTeam();

test('the first procedure shows with its author, and its status move is audited', async () => {
  const { lawyer, path } = await assignedCase();
  await lawyer.post(`${path}/procedures`, procedure());

  expect(await itemsOf(officer, `${path}/procedures`)).toMatchObject([
    { date: '2027-03-01', authorName: lawyer.fullName, editedAt: null },
  ]);
  expect((await itemsOf(officer, `${path}/history`))[0]).toMatchObject({
    before: { status: 'Assigned' },
    after: { status: 'InProgress' },
  });
});

test('the timeline runs from the latest date, and pages through entries of one instant', async () => {
  const { lawyer, caseId, path } = await assignedCase();
  const dates = ['2027-01-05', '2027-02-01', '2027-01-05', '2026-12-31', '2027-01-05'];
  for (const date of dates) await lawyer.post(`${path}/procedures`, procedure({ date }));
  await db.Procedure.update({ createdAt: new Date('2027-03-01') }, { where: { caseId } });

  expect(await fieldOf(lawyer, `${path}/procedures`, 'date')).toEqual(dates.sort().reverse());
  expect(new Set(await fieldOf(lawyer, `${path}/procedures`, 'id')).size).toBe(5);
});

test.each([
  [{ description: ' ' }, 'description'],
  [{ date: '2027-02-30' }, 'date'],
  [{ kind: 'appeal' }, 'kind'],
  [{ nextActionTime: '09:00' }, 'nextActionDate'],
])('%j is refused beside %s', async (fields, field) => {
  const { lawyer, path } = await assignedCase();
  expect(Object.keys((await lawyer.raw.post(`${path}/procedures`, procedure(fields))).body.fields)).toEqual([field]);
});

test('text is stored as it was typed', async () => {
  const { lawyer, path } = await assignedCase();
  const description = `Paid $1 and $$2; it's "final" \\ :id ?\nحكم 👍`;
  const { id } = await lawyer.post(`${path}/procedures`, procedure({ description }));
  await officer.patch(`/procedures/${id}`, { version: 1, description: `${description}!` });

  expect((await lawyer.get(`/procedures/${id}`)).description).toBe(`${description}!`);
  expect((await itemsOf(lawyer, `${path}/history`))[0].before).toEqual({ description });
});

test('only the department edits, and never from a stale copy', async () => {
  const { lawyer, path } = await assignedCase();
  const { id } = await lawyer.post(`${path}/procedures`, procedure());
  const edit = (client, description) => client.raw.patch(`/procedures/${id}`, { version: 1, description });

  expect((await edit(lawyer, 'Mine')).status).toBe(403);
  expect((await edit(officer, 'Heard')).body).toMatchObject({
    version: 2,
    editedAt: expect.any(String),
    authorId: lawyer.id,
  });
  expect((await edit(officer, 'Late')).body.code).toBe('stale');
});

test('a deleted procedure stays readable in the history, and its documents stay on the case', async () => {
  const { lawyer, path } = await assignedCase();
  const { id } = await lawyer.post(`${path}/procedures`, procedure());
  const document = await attach(lawyer, { procedureId: id });
  expect((await lawyer.raw.delete(`/procedures/${id}`)).status).toBe(403);
  await officer.delete(`/procedures/${id}`);

  expect(await itemsOf(lawyer, `${path}/procedures`)).toEqual([]);
  expect((await itemsOf(lawyer, `${path}/history`))[0]).toMatchObject({
    action: 'delete',
    before: { description: 'Adjourned', authorName: lawyer.fullName },
  });
  expect(await fieldOf(lawyer, `${path}/documents`, 'id')).toEqual([document.id]);
  expect((await lawyer.delete(`/documents/${document.id}`)).deleted).toBe(true);
});
