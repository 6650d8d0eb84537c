import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../../dev/testing/testServer';

const server = await startTestServer();
afterAll(server.stop);

const officer = await server.person(['legal_officer']);

test('50 cases created at once get 50 consecutive numbers', async () => {
  const cases = await Promise.all(Array.from({ length: 50 }, () => officer.post('/cases', { title: 'Claim' })));

  expect(cases.map(({ number }) => number).sort()).toEqual(
    Array.from({ length: 50 }, (_, index) => `C-2027-${String(index + 1).padStart(4, '0')}`),
  );
});
