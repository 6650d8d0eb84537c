import { expect, test } from 'vitest';
import { attach, fieldOf, itemsOf, procedure, startLegalTeam } from '../../../../dev/testing/legalTeam';
import { dropOldNotices } from './inbox';

const { server, officer, assignedCase } = await startLegalTeam();
const kinds = (client) => fieldOf(client, '/notices', 'kind');
const unread = async (client) => (await client.get('/home')).inbox.unread;

test('everybody on a case is told what happens in it, except whoever did it', async () => {
  const colleague = await server.person(['legal_officer']);
  const { lawyer, legalCase, caseId, path } = await assignedCase();
  await officer.post(`${path}/procedures`, procedure());
  await attach(officer, { caseId });
  await lawyer.post(`${path}/messages`, { body: 'Noted' });
  await officer.post(`${path}/status`, { status: 'Closed' });

  expect(await kinds(lawyer)).toEqual(['case_status', 'document_added', 'procedure_added', 'case_assigned']);
  expect(await kinds(colleague)).toEqual(['case_status', 'message_sent', 'document_added', 'procedure_added']);
  expect(await itemsOf(officer, '/notices')).toMatchObject([
    { kind: 'message_sent', actorName: lawyer.fullName, caseNumber: legalCase.number, readAt: null },
  ]);
});

test('a notice is read by opening what it tells of, by itself or with all others, and only by its owner', async () => {
  const { lawyer, caseId, path } = await assignedCase();
  await officer.post(`${path}/messages`, { body: 'Welcome' });
  await officer.post(`${path}/procedures`, procedure());
  await attach(officer, { caseId });
  const [latest] = await itemsOf(lawyer, '/notices');
  await officer.raw.post(`/notices/${latest.id}/read`);

  const counts = [await unread(lawyer)];
  for (const step of [`${path}/seen`, `${path}/messages/read`, `/notices/${latest.id}/read`, '/notices/read']) {
    await lawyer.post(step);
    counts.push(await unread(lawyer));
  }
  expect(counts).toEqual([4, 3, 2, 1, 0]);
});

test('an edit corrects its notice, and a deletion takes it back', async () => {
  const { lawyer, caseId, path } = await assignedCase();
  const entry = await officer.post(`${path}/procedures`, procedure());
  await officer.patch(`/procedures/${entry.id}`, { version: 1, kind: 'filing' });
  expect((await itemsOf(lawyer, '/notices'))[0].detail).toBe('filing');

  await officer.delete(`/procedures/${entry.id}`);
  await officer.delete(`/documents/${(await attach(officer, { caseId })).id}`);
  expect(await kinds(lawyer)).toEqual(['case_assigned']);
});

test('reassigning takes the assignment from the inbox of a lawyer who is also an officer', async () => {
  const [both, next] = [await server.person(['lawyer', 'legal_officer']), await server.person(['lawyer'])];
  const { id } = await officer.post('/cases', { title: 'Claim', lawyerId: both.id });
  expect(await kinds(both)).toEqual(['case_assigned']);

  await officer.patch(`/cases/${id}`, { version: 1, lawyerId: next.id });
  expect(await kinds(both)).toEqual([]);
});

test('a case’s notices, dates and reminders leave its former lawyer, and the dates reach the new one', async () => {
  const { lawyer, path } = await assignedCase({ firstHearingDate: '2027-03-10' });
  const next = await server.person(['lawyer']);
  const lengths = (client) =>
    Promise.all(['/notices', '/agenda', '/reminders'].map(async (list) => (await client.get(list)).items.length));
  await officer.post(`${path}/messages`, { body: 'Welcome' });
  expect(await lengths(lawyer)).toEqual([2, 1, 1]);

  await officer.patch(path, { version: 1, lawyerId: next.id });
  expect([await lengths(lawyer), await unread(lawyer)]).toEqual([[0, 0, 0], 0]);
  expect(await lengths(next)).toEqual([1, 1, 1]);
});

test('a notice is kept for 180 days', async () => {
  const { lawyer, path } = await assignedCase();
  server.travelTo('2027-03-03T10:00:00Z');
  await officer.post(`${path}/messages`, { body: 'Welcome' });

  server.travelTo('2027-08-29T10:00:00Z');
  await dropOldNotices(server.runtime);
  expect(await kinds(lawyer)).toEqual(['message_sent']);
});
