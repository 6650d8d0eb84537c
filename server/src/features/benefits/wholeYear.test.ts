import { afterAll, expect, test } from 'vitest';
import { BENEFIT, setUpMedical } from '../../../../dev/testing/medical';
import { startTestServer } from '../../../../dev/testing/testServer';

const server = await startTestServer();
afterAll(server.stop);

const { admin, manager, setBenefit } = await setUpMedical(server);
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
