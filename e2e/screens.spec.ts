import { AxeBuilder } from '@axe-core/playwright';
import { DEMO_LOGINS, seedDemoCompany } from '../dev/demo';
import { DESK, expect, signIn, test } from './support/test';
import { tour } from './support/tour';

const RAW_VALUE = /\d{4}-\d\d-\d\d|[\da-f]{8}-[\da-f]{4}-|InProgress|NoShow|\b[a-z]+_[a-z]+\b|undefined|\bnull\b|NaN/;

/** Counts the page's requests that have no answer yet. */
function watchRequests(page) {
  const pending = new Set();
  page.on('request', (request) =>
    request.isNavigationRequest() ? pending.clear() : request.resourceType() === 'xhr' && pending.add(request),
  );
  for (const end of ['requestfinished', 'requestfailed']) page.on(end, (request) => pending.delete(request));
  return () => page.waitForTimeout(200).then(() => pending.size);
}

const SET_UPS = {
  'a small phone in light': { viewport: { width: 360, height: 740 }, colorScheme: 'light' },
  'a desk in dark': { ...DESK, colorScheme: 'dark' },
};

for (const [setUp, options] of Object.entries(SET_UPS)) {
  test(`on ${setUp}, no screen has a serious accessibility problem or shows a raw value`, async ({ server, visit }) => {
    test.setTimeout(600_000);
    await seedDemoCompany(server.runtime);
    const lena = await visit(server.origin, options);
    const pendingRequests = watchRequests(lena.page);

    async function look(screen) {
      await expect.poll(pendingRequests).toBe(0);
      const { violations } = await new AxeBuilder({ page: lena.page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          screen,
        )
        .toEqual([]);
      expect.soft(await lena.page.locator('body').innerText(), screen).not.toMatch(RAW_VALUE);
    }

    await lena.sees('Work e-mail');
    await look('sign-in');
    await signIn(lena, DEMO_LOGINS.everyRole.email, server.mails);
    await tour(lena, server.origin, look);
  });
}
