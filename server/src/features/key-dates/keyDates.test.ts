import { expect, test } from 'vitest';
import { fieldOf, itemsOf, procedure, startLegalTeam } from '../../../../dev/testing/legalTeam';

const { officer, assignedCase } = await startLegalTeam();
const agenda = (client) => fieldOf(client, '/agenda', 'date');

test('a filing due in March is the due date, though a hearing in May is the next action', async () => {
  const { lawyer, path } = await assignedCase();
  await lawyer.post(`${path}/procedures`, procedure({ nextActionDate: '2027-05-20' }));
  await lawyer.post(
    `${path}/procedures`,
    procedure({ kind: 'filing', nextActionDate: '2027-03-10', nextActionLabel: 'Reply' }),
  );

  expect(await lawyer.get(path)).toMatchObject({
    nextActionDate: '2027-05-20',
    dueDate: '2027-03-10',
    dueKind: 'filing',
    dueLabel: 'Reply',
  });
  expect(await agenda(lawyer)).toEqual(['2027-03-10', '2027-05-20']);
});

test('the first hearing is a key date that follows the form and moves no status', async () => {
  const { lawyer, legalCase, path } = await assignedCase({ firstHearingDate: '2027-04-01' });
  expect(legalCase).toMatchObject({ status: 'Assigned', dueDate: '2027-04-01', nextActionDate: null });

  await officer.patch(path, { version: 1, firstHearingDate: '2027-04-08' });
  expect(await agenda(lawyer)).toEqual(['2027-04-08']);
  expect((await officer.patch(path, { version: 2, firstHearingDate: null })).dueDate).toBeNull();
});

test('a hearing is a key date only when it is recorded ahead of its day', async () => {
  const { lawyer, path } = await assignedCase();
  for (const date of ['2027-02-28', '2027-03-01', '2027-03-02'])
    await lawyer.post(`${path}/procedures`, procedure({ date }));
  await lawyer.post(`${path}/procedures`, procedure({ kind: 'filing', date: '2027-03-03' }));
  expect(await agenda(lawyer)).toEqual(['2027-03-02']);
});

test('a date stays due until it is marked done, and an unrelated edit does not reopen it', async () => {
  const { lawyer, path } = await assignedCase({ firstHearingDate: '2027-02-28' });
  const [{ id }] = await itemsOf(lawyer, `${path}/key-dates`);

  await lawyer.post(`/key-dates/${id}/done`);
  await lawyer.post(`/key-dates/${id}/done`);
  expect((await officer.patch(path, { version: 1, title: 'Appeal' })).dueDate).toBeNull();
  await lawyer.post(`/key-dates/${id}/reopen`);
  expect((await lawyer.get(path)).dueDate).toBe('2027-02-28');
  expect(await fieldOf(lawyer, `${path}/history`, 'action')).toEqual(['reopen', 'update', 'done', 'assign', 'create']);
});

test('recording an outcome closes the hearing and sets the next, and correcting its wording does not bring it back', async () => {
  const { lawyer, path } = await assignedCase({ firstHearingDate: '2027-03-04' });
  const [hearing] = await itemsOf(lawyer, '/agenda');
  const outcome = await lawyer.post(
    `${path}/procedures`,
    procedure({ date: hearing.date, closesKeyDateId: hearing.id, nextActionDate: '2027-04-15', nextActionTime: '930' }),
  );
  await officer.patch(`/procedures/${outcome.id}`, { version: 1, description: 'Adjourned by letter' });

  expect(await itemsOf(lawyer, `${path}/key-dates`)).toMatchObject([
    { date: '2027-04-15', time: '09:30', doneAt: null },
    { date: '2027-03-04', doneAt: expect.any(String) },
  ]);
});

test('an outcome cannot close a date of another case', async () => {
  const [mine, other] = [await assignedCase(), await assignedCase({ firstHearingDate: '2027-03-04' })];
  const [{ id }] = await itemsOf(other.lawyer, '/agenda');

  expect((await mine.lawyer.raw.post(`${mine.path}/procedures`, procedure({ closesKeyDateId: id }))).status).toBe(400);
  expect(await itemsOf(mine.lawyer, `${mine.path}/procedures`)).toEqual([]);
  expect(await agenda(other.lawyer)).toEqual(['2027-03-04']);
});

test('editing, closing, reopening and deleting each correct the case, the agenda and the reminders', async () => {
  const { lawyer, path } = await assignedCase();
  const { id } = await officer.post(`${path}/procedures`, procedure({ nextActionDate: '2027-03-10' }));
  const dates = async () => [
    (await lawyer.get(path)).dueDate,
    ...(await agenda(lawyer)),
    ...(await fieldOf(lawyer, '/reminders', 'at')),
  ];
  const moved = ['2027-03-16', '2027-03-16', '2027-03-15T13:00:00.000Z'];
  expect(await dates()).toEqual(['2027-03-10', '2027-03-10', '2027-03-09T14:00:00.000Z']);

  await officer.patch(`/procedures/${id}`, { version: 1, nextActionDate: '2027-03-16' });
  expect(await dates()).toEqual(moved);
  await officer.post(`${path}/status`, { status: 'Closed' });
  expect(await dates()).toEqual([null]);
  await officer.post(`${path}/status`, { status: 'InProgress' });
  expect(await dates()).toEqual(moved);
  await officer.delete(`/procedures/${id}`);
  expect(await dates()).toEqual([null]);
  expect((await lawyer.get(path)).nextActionDate).toBeNull();
});
