import { expect, test } from 'vitest';
import { startLegalTeam } from '../../../../dev/testing/legalTeam';

const { server, db, officer } = await startLegalTeam({ env: { TIME_ZONE: 'Asia/Riyadh' } });
const nextNumber = async () => (await officer.post('/cases', { title: 'Claim' })).number;

test('50 cases created at once get 50 consecutive numbers', async () => {
  expect((await Promise.all(Array.from({ length: 50 }, nextNumber))).sort()).toEqual(
    Array.from({ length: 50 }, (_, index) => `C-2027-${String(index + 1).padStart(4, '0')}`),
  );
});

test('numbers restart when the year changes on the organization’s clock', async () => {
  server.travelTo('2027-12-31T23:55:00+03:00');
  expect(await nextNumber()).toMatch(/^C-2027-/);
  server.travelTo('2028-01-01T00:05:00+03:00');
  expect(await nextNumber()).toBe('C-2028-0001');
});

test('a refused case uses no number, and numbers grow past 9999', async () => {
  server.travelTo('2030-06-01T00:00:00Z');
  await db.sequelize.query('INSERT INTO case_serials VALUES (2030, 9999)');
  expect((await officer.raw.post('/cases', { title: 'Claim', lawyerId: officer.id })).status).toBe(400);
  expect(await nextNumber()).toBe('C-2030-10000');
});
