import { expect, test } from 'vitest';
import { attach, itemsOf, procedure, startLegalTeam } from '../../../../dev/testing/legalTeam';

const { server, officer, assignedCase } = await startLegalTeam();
const key = (value) => ({ 'Idempotency-Key': value });

test('a create that is repeated, also at once, makes one record with one audit entry', async () => {
  const thrice = async (create) => {
    const records = [...(await Promise.all([create(), create()])), await create()];
    expect(new Set(records.map(({ id }) => id)).size).toBe(1);
    return records[0].id;
  };
  const caseId = await thrice(() => officer.post('/cases', { title: 'Claim' }, key('case')));
  await thrice(() => officer.post(`/cases/${caseId}/procedures`, procedure(), key('procedure')));
  await thrice(() => officer.post(`/cases/${caseId}/messages`, { body: 'Hello' }, key('message')));
  await thrice(() => attach(officer, { caseId }, undefined, key('document')));

  expect(await itemsOf(officer, `/cases/${caseId}/history`)).toHaveLength(3);
  expect(await itemsOf(officer, `/cases/${caseId}/messages`)).toHaveLength(1);
});

test('two people may use the same key', async () => {
  const { lawyer, path } = await assignedCase();
  await officer.post(`${path}/messages`, { body: 'Question' }, key('shared'));
  expect((await lawyer.post(`${path}/messages`, { body: 'Answer' }, key('shared'))).body).toBe('Answer');
});

test('a failure does not use up its key', async () => {
  expect((await officer.raw.post('/cases', { title: 'First', lawyerId: officer.id }, key('failed'))).status).toBe(400);
  expect((await officer.post('/cases', { title: 'Second' }, key('failed'))).title).toBe('Second');
});

test('a repeat succeeds after the case has closed, but shows nothing to a former lawyer', async () => {
  const { lawyer, path } = await assignedCase();
  const add = () => lawyer.raw.post(`${path}/procedures`, procedure(), key('late'));
  const { body } = await add();
  await officer.post(`${path}/status`, { status: 'Closed' });
  expect((await add()).body).toEqual(body);

  await officer.post(`${path}/status`, { status: 'InProgress' });
  await officer.patch(path, { version: 1, lawyerId: (await server.person(['lawyer'])).id });
  expect((await add()).status).toBe(404);
});
