import { expect, test } from 'vitest';
import { fieldOf, procedure, startLegalTeam } from '../../../../dev/testing/legalTeam';

const { server, db, officer, assignedCase } = await startLegalTeam();
const titles = (client, filter) => fieldOf(client, `/cases?${new URLSearchParams(filter)}`, 'title');

const { number } = await officer.post('/cases', { title: 'Société du Nord', courtRef: '00412/2025' });
await officer.post('/cases', { title: 'Rent', opposingParty: 'أحمد علي' });
await officer.post('/cases', { title: '100% refund' });
await officer.post('/cases', { title: 'file_a' });

test.each([
  ['SOCIETE', ['Société du Nord']],
  ['nord soc', ['Société du Nord']],
  ['412/2025', ['Société du Nord']],
  [number, ['Société du Nord']],
  ['احمد', ['Rent']],
  ['%', ['100% refund']],
  ['_', ['file_a']],
  ['\\', []],
  ["$1' --", []],
])('searching the list for %s finds %j', async (q, found) => {
  expect(await titles(officer, { q })).toEqual(found);
});

test('paging gives each case once when their last activity ties', async () => {
  await db.Case.update({ updatedAt: new Date('2027-02-01') }, { where: {} });
  const ids = await fieldOf(officer, '/cases', 'id');
  expect(ids).toEqual((await db.Case.findAll({ order: [['id', 'DESC']] })).map(({ id }) => id));
});

test('filters combine, the counts agree, and a lawyer cannot filter into another’s cases', async () => {
  const { lawyer } = await assignedCase({ title: 'Live' });
  const closed = await officer.post('/cases', { title: 'Done', lawyerId: lawyer.id });
  await officer.post(`/cases/${closed.id}/status`, { status: 'Closed' });

  expect(await titles(officer, { lawyerId: lawyer.id })).toEqual(['Done', 'Live']);
  expect(await titles(officer, { lawyerId: lawyer.id, status: 'Closed' })).toEqual(['Done']);
  expect(await titles(officer, { lawyerId: lawyer.id, view: 'undated' })).toEqual(['Live']);
  expect(await lawyer.get('/cases/counts')).toEqual({ Open: 0, Assigned: 1, InProgress: 0, Suspended: 0, Closed: 1 });
  expect(await titles(await server.person(['lawyer']), { lawyerId: lawyer.id })).toEqual([]);
});

test('My cases puts the soonest next action first and the undated last, and a date lapses without a write', async () => {
  const { lawyer } = await assignedCase({ title: 'Undated' });
  for (const [title, nextActionDate] of [
    ['May', '2027-05-20'],
    ['April', '2027-04-01'],
    ['April', '2027-04-01'],
    ['Today', '2027-03-01'],
  ]) {
    const { id } = await officer.post('/cases', { title, lawyerId: lawyer.id });
    await lawyer.post(`/cases/${id}/procedures`, procedure({ nextActionDate }));
  }
  expect(await titles(lawyer, { mine: true })).toEqual(['Today', 'April', 'April', 'May', 'Undated']);

  server.travelTo('2027-03-02T00:05:00-05:00');
  expect(await fieldOf(lawyer, '/cases?mine=true', 'nextActionDate')).toEqual([
    '2027-04-01',
    '2027-04-01',
    '2027-05-20',
    null,
    null,
  ]);
  expect(await titles(lawyer, { view: 'overdue' })).toEqual(['Today']);
});
