import { expect, test } from 'vitest';
import { attach, fieldOf, itemsOf, procedure, startLegalTeam } from '../../../../dev/testing/legalTeam';

const { server, officer, assignedCase, jobsDone } = await startLegalTeam();
const admin = await server.person(['admin']);

async function lawyerWithThreeCases() {
  const [from, to] = [await server.person(['lawyer']), await server.person(['lawyer'])];
  const ids = [];
  for (const title of ['One', 'Two', 'Closed'])
    ids.push((await officer.post('/cases', { title, lawyerId: from.id })).id);
  await officer.post(`/cases/${ids[2]}/status`, { status: 'Closed' });
  const handOver = (caseIds?) => officer.raw.post('/handovers', { fromLawyerId: from.id, toLawyerId: to.id, caseIds });
  return { from, to, ids, handOver };
}

test('reassigning keeps the status, flags New, and takes even their own entries from the former lawyer', async () => {
  const { lawyer, caseId, path } = await assignedCase();
  await lawyer.post(`${path}/seen`);
  const entry = await lawyer.post(`${path}/procedures`, procedure({ nextActionDate: '2027-04-01' }));
  const document = await attach(lawyer, { caseId });
  const next = await server.person(['lawyer']);

  expect(await officer.patch(path, { version: 1, lawyerId: next.id })).toMatchObject({
    status: 'InProgress',
    lawyerSeenAt: null,
  });
  for (const hidden of [path, `${path}/history`, `/procedures/${entry.id}`, `/documents/${document.id}/content`]) {
    expect((await lawyer.raw.get(hidden)).status).toBe(404);
  }
  for (const list of ['/cases', '/agenda', '/notices', '/reminders']) {
    expect(await itemsOf(lawyer, list)).toEqual([]);
    expect(await itemsOf(next, list)).toHaveLength(1);
  }
  expect(await lawyer.post('/cases/granted', { caseIds: [caseId] })).toEqual({ caseIds: [] });
  expect(await next.post('/cases/granted', { caseIds: [caseId] })).toEqual({ caseIds: [caseId] });
});

test('a lawyer is replaced, never cleared', async () => {
  const { path } = await assignedCase();
  expect((await officer.raw.patch(path, { version: 1, title: 'Other', lawyerId: null })).body.code).toBe(
    'lawyer_required',
  );
  expect((await officer.get(path)).title).toBe('Claim');
});

test.each([{ active: false }, { roles: ['employee'] }])('a case needs a lawyer once its own has %j', async (change) => {
  const { lawyer, caseId } = await assignedCase();
  await admin.patch(`/users/${lawyer.id}`, change);

  expect(await fieldOf(officer, '/cases?view=needs_lawyer', 'id')).toContain(caseId);
  expect(await fieldOf(officer, '/lawyers', 'id')).not.toContain(lawyer.id);
  expect(await itemsOf(officer, '/lawyers?withFormer=true')).toContainEqual({
    id: lawyer.id,
    fullName: lawyer.fullName,
    assignable: false,
  });
  expect((await officer.raw.post('/cases', { title: 'Claim', lawyerId: lawyer.id })).status).toBe(400);
});

test('officers find lawyers by name, not by e-mail', async () => {
  await server.person(['lawyer'], { fullName: 'Zoé Haddad', email: 'private@example.com' });
  expect(await fieldOf(officer, '/lawyers?q=zoe', 'fullName')).toEqual(['Zoé Haddad']);
  expect(await itemsOf(officer, '/lawyers?q=private')).toEqual([]);
});

test('a handover moves the live cases, audits each, and sends one e-mail', async () => {
  const { from, to, ids, handOver } = await lawyerWithThreeCases();
  expect((await handOver()).body).toEqual({ moved: 2 });

  expect(await fieldOf(from, '/cases', 'title')).toEqual(['Closed']);
  for (const id of ids.slice(0, 2)) {
    expect((await itemsOf(to, `/cases/${id}/history`))[0]).toMatchObject({
      action: 'assign',
      before: { lawyerName: from.fullName },
      after: { lawyerName: to.fullName },
    });
  }
  await jobsDone();
  expect(server.mails.filter((mail) => mail.to === to.email)).toMatchObject([
    { subject: '2 cases were assigned to you' },
  ]);
});

test('a handover of chosen cases moves all of them or none', async () => {
  const { to, ids, handOver } = await lawyerWithThreeCases();
  expect((await handOver([ids[0], ids[2]])).status).toBe(409);
  await handOver([ids[1]]);
  expect(await fieldOf(to, '/cases', 'title')).toEqual(['Two']);
});

test('a form opened before a handover cannot undo it', async () => {
  const { from, ids, handOver } = await lawyerWithThreeCases();
  await handOver();
  expect((await officer.raw.patch(`/cases/${ids[0]}`, { version: 1, lawyerId: from.id })).body.code).toBe('stale');
});
