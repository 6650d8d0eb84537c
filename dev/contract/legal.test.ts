import { expect, vi } from 'vitest';
import { contract, coversEveryMethodOf, gives, key, lists, refused } from './testing/contract';
import { deviceFile } from './testing/device';

async function assignedCase(hire, fields = {}) {
  const [officer, lawyer] = [await hire(['legal_officer']), await hire(['lawyer'])];
  const { id, version } = await officer.cases.create({ title: 'Société', lawyerId: lawyer.id, ...fields }, 'first');
  return { officer, lawyer, id, version };
}

contract('a case is opened, edited, handed over and closed', async ({ hire }) => {
  const { officer, lawyer, id, version } = await assignedCase(hire);
  const successor = await hire(['lawyer']);

  await gives(officer.cases.create({ title: 'Société' }, 'first'), { id, number: 'C-2027-0001', status: 'Assigned' });
  await refused(officer.cases.create({ title: ' ' }, key()), 'invalid');
  await gives(officer.cases.create({ title: 'Lease' }, key()), { number: 'C-2027-0002', status: 'Open' });
  await lists(officer.cases.list({ q: 'societe' }), { id });
  await lists(officer.cases.list({ view: 'needs_lawyer' }), { title: 'Lease' });
  await lists(lawyer.cases.list({ mine: true }), { id, lawyerSeenAt: null });
  await gives(lawyer.cases.markSeen(id), { lawyerSeenAt: expect.any(String) });

  await officer.cases.update(id, { title: 'Claim', version });
  await refused(officer.cases.update(id, { title: 'Appeal', version }), 'stale');
  await lists(officer.cases.list({ view: 'undated' }), { title: 'Claim' }, { title: 'Lease' });
  await lists(officer.cases.lawyers({}), { id: lawyer.id }, { id: successor.id });
  await gives(officer.cases.handOver({ fromLawyerId: lawyer.id, toLawyerId: successor.id }), { moved: 1 });
  await refused(lawyer.cases.get(id), 'not_found');
  await gives(lawyer.cases.granted([id]), { caseIds: [] });

  await refused(officer.cases.move(id, 'Suspended'), 'status_move');
  await officer.cases.move(id, 'Closed');
  await refused(
    successor.procedures.create(id, { kind: 'other', date: '2027-03-01', description: 'Late' }, key()),
    'case_closed',
  );
  await gives(officer.cases.counts({ closedIn: '2027-03' }), { Open: 0, Closed: 1 });
  await lists(
    successor.cases.history(id, { limit: 3 }),
    { action: 'status' },
    { action: 'assign' },
    { before: { title: 'Société' } },
  );
});

contract('procedures drive the key dates, the agenda and the reminders', async ({ hire, travelTo }) => {
  const { officer, lawyer, id } = await assignedCase(hire, { firstHearingDate: '2027-03-03' });
  const other = await officer.cases.create(
    { title: 'Lease', lawyerId: lawyer.id, firstHearingDate: '2027-03-03' },
    key(),
  );
  const [hearing] = (await lawyer.keyDates.list(id, {})).items;

  await lawyer.keyDates.describe(hearing.id, { time: '09:30', label: 'Room 4' });
  await lists(lawyer.agenda.list({}), { caseId: other.id, clash: true }, { label: 'Room 4', clash: true });
  await officer.cases.move(other.id, 'Closed');
  await lists(lawyer.agenda.reminders(), { at: '2027-03-02T14:00:00.000Z' });
  await lists(officer.agenda.reminders());
  await lawyer.keyDates.markDone(hearing.id);
  await lists(lawyer.agenda.list({}));
  await lawyer.keyDates.reopen(hearing.id);

  travelTo('2027-03-04T15:00:00Z');
  await lists(lawyer.cases.list({ view: 'overdue' }), { dueLabel: 'Room 4' });
  const outcome = { kind: 'hearing', date: '2027-03-03', description: 'Adjourned', closesKeyDateId: hearing.id };
  const next = { nextActionDate: '2027-03-20', nextActionTime: '10:00' };
  const procedure = await lawyer.procedures.create(id, { ...outcome, ...next }, key());
  await gives(lawyer.keyDates.get(hearing.id), { doneAt: expect.any(String) });
  await gives(lawyer.cases.get(id), { status: 'InProgress', nextActionDate: '2027-03-20', dueDate: '2027-03-20' });
  await lists(officer.procedures.list(id, {}), { authorName: 'Person 2' });

  const changes = { nextActionDate: '2027-03-22', version: procedure.version };
  await refused(lawyer.procedures.update(procedure.id, changes), 'forbidden');
  await officer.procedures.update(procedure.id, changes);
  await lists(lawyer.agenda.days({ from: '2027-03-01', to: '2027-03-31' }), { date: '2027-03-22' });
  await officer.procedures.remove(procedure.id);
  await refused(lawyer.procedures.get(procedure.id), 'not_found');
  await lists(lawyer.keyDates.list(id, {}), { id: hearing.id });
  expect((await lawyer.cases.history(id, {})).items[0].before).toMatchObject({ description: 'Adjourned' });
});

contract('a document is uploaded, linked in a message and deleted', async ({ hire }) => {
  const { officer, lawyer, id } = await assignedCase(hire);
  const [file, onProgress] = [deviceFile(), vi.fn()];
  const input = { caseId: id, title: 'Ruling', fileName: 'حكم نهائي.png' };
  const page = deviceFile({ name: 'page.html', bytes: Buffer.from('<html>') }, 'text/html');

  await refused(officer.documents.upload(input, page, key(), {}), 'unsupported_type');
  const document = await officer.documents.upload(input, file, 'upload', { onProgress });
  expect(onProgress).toHaveBeenCalled();
  await officer.documents.upload(input, file, 'upload', {});
  await lists(lawyer.documents.list(id, {}), { id: document.id });
  await gives(lawyer.documents.download(document), { name: 'حكم نهائي.png', uri: file.uri });

  await officer.messages.send(id, { body: 'Please read', documentId: document.id }, key());
  for (const body of ['Today', 'Thanks']) await officer.messages.send(id, { body }, key());
  await lists(lawyer.messages.list(id, { limit: 2 }), { body: 'Today' }, { body: 'Thanks' });
  await lawyer.messages.markRead(id, 2);
  await gives(lawyer.me.homeCounts(), { lawyer: { unreadMessages: 1 } });

  await refused(lawyer.documents.remove(document.id), 'forbidden');
  await officer.documents.remove(document.id);
  await refused(lawyer.documents.get(document.id), 'not_found');
  await refused(lawyer.messages.send(id, { documentId: document.id }, key()), 'invalid');
  await lists(lawyer.messages.list(id, {}), { document: null }, {}, { readBy: [officer.id] });
});

coversEveryMethodOf('cases', 'procedures', 'keyDates', 'messages', 'agenda');
