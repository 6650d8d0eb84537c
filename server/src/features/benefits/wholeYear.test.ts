import { afterAll, expect, test } from 'vitest';
import { BENEFIT, setUpMedical } from '../../../../dev/testing/medical';
import { queueBehind } from '../../../../dev/testing/races';
import { startTestServer } from '../../../../dev/testing/testServer';
import { lockAccounts } from '../users/locks';

const server = await startTestServer();
afterAll(server.stop);

const { admin, manager, addAppointment, setBenefit } = await setUpMedical(server);
const ada = await server.person(['employee'], { fullName: 'Ada' });
const ben = await server.person(['employee'], { fullName: 'Ben' });
const departed = await server.person(['employee'], { active: false });

const benefitsIn = async (year) => (await admin.get(`/benefits?year=${year}`)).items;

test('filling a year serves each active employee without a benefit once, on the record', async () => {
  await setBenefit(ada, { insuranceLimit: '900' }, 2027);

  const results = await Promise.all([
    admin.post('/benefits/2027/fill', BENEFIT),
    admin.post('/benefits/2027/fill', BENEFIT),
  ]);

  expect(results.map(({ created }) => created).sort()).toEqual([0, 2]);
  expect(await benefitsIn(2027)).toMatchObject([
    { userId: ada.id, insuranceLimit: '900.00' },
    { userId: ben.id, insuranceLimit: '5000.00' },
    { userId: manager.id, insuranceLimit: '5000.00' },
  ]);
  expect((await admin.get(`/audit?entity=benefit&subjectId=${manager.id}`)).items).toMatchObject([
    { userId: admin.id, after: { year: 2027, insuranceLimit: '5000.00' } },
  ]);
});

test('copying a year does what its preview says, and overwrites nothing', async () => {
  for (const person of [ada, ben, departed])
    await setBenefit(person, { insuranceLimit: '750.125', currency: 'KWD', sickDaysAllowed: 12 }, 2030);
  await setBenefit(ben, {}, 2031);

  expect(await admin.get('/benefits/2031/copy')).toEqual({ copied: 1, alreadySet: 1, nothingToCopy: 1 });
  expect(await admin.post('/benefits/2031/copy')).toEqual({ created: 1 });
  expect(await benefitsIn(2031)).toMatchObject([
    { userId: ada.id, insuranceLimit: '750.125', currency: 'KWD', sickDaysAllowed: 12 },
    { userId: ben.id, currency: 'USD' },
  ]);
  expect((await admin.get('/benefits/missing?year=2031')).items).toMatchObject([{ id: manager.id }]);
});

test('a cost sent while its year is being filled is read in the new currency', async () => {
  const { id } = await addAppointment(ada, '2033-03-02T14:00:00Z');

  const [, outcome] = await queueBehind(server, () => lockAccounts(server.runtime), [
    () => admin.post('/benefits/2033/fill', { ...BENEFIT, currency: 'JPY' }),
    () => admin.raw.put(`/appointments/${id}/outcome`, { status: 'Attended', cost: '10.50' }),
  ]);

  expect(outcome.body.fields).toEqual({ cost: 'JPY has no decimals.' });
});
