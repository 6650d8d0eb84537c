import { expect, test } from 'vitest';
import { itemsOf, procedure, startLegalTeam } from '../../../../dev/testing/legalTeam';

const { server, db, officer, assignedCase } = await startLegalTeam({ startAt: '2026-12-31T23:00:00-05:00' });

const { lawyer } = await assignedCase({ type: 'labour', firstHearingDate: '2027-01-15' });
const closed = await assignedCase({ firstHearingDate: '2027-01-15' });
server.travelTo('2027-03-01T05:00:00-05:00');
await officer.post(`${closed.path}/status`, { status: 'Closed' });
await officer.post('/cases', { title: 'Unassigned' });
const worked = await officer.post('/cases', { title: 'Worked', lawyerId: lawyer.id });
await lawyer.post(`/cases/${worked.id}/procedures`, procedure());
const left = await assignedCase();
await db.User.update({ active: false }, { where: { id: left.lawyer.id } });

const overview = await officer.get('/overview');

test('the overview counts live cases, and twelve months on the organization’s calendar', () => {
  expect(overview).toMatchObject({
    live: 4,
    overdue: 1,
    quiet: 1,
    needsLawyer: 2,
    byLawyer: [{ lawyerName: lawyer.fullName, count: 2 }, { count: 1 }],
  });
  expect(overview.byMonth[0].month).toBe('2026-04');
  expect(overview.byMonth.slice(8)).toEqual([
    { month: '2026-12', opened: 2, closed: 0 },
    { month: '2027-01', opened: 0, closed: 0 },
    { month: '2027-02', opened: 0, closed: 0 },
    { month: '2027-03', opened: 3, closed: 1 },
  ]);
});

test('each figure is the length of the list behind it', async () => {
  const figures = [
    ['view=live', overview.live],
    ['view=overdue', overview.overdue],
    ['view=quiet', overview.quiet],
    ['view=needs_lawyer', overview.needsLawyer],
    ...overview.byStatus.map(({ status, count }) => [`status=${status}`, count]),
    ...overview.byType.map(({ type, count }) => [`view=live&type=${type}`, count]),
    ...overview.byLawyer.map(({ lawyerId, count }) => [`view=live&lawyerId=${lawyerId}`, count]),
    ...overview.byMonth.map(({ month, opened }) => [`openedIn=${month}`, opened]),
    ...overview.byMonth.map(({ month, closed }) => [`closedIn=${month}`, closed]),
  ];
  for (const [filter, count] of figures) expect(await itemsOf(officer, `/cases?${filter}`), filter).toHaveLength(count);
});
