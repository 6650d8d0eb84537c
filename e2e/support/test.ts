import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { signInCodeIn } from '../../dev/server/mailbox';
import { setUpMedical } from '../../dev/testing/medical';
import { startTestServer } from '../../dev/testing/testServer';
import { handsOn } from './hands';

export { expect };

export const PHONE = { viewport: { width: 390, height: 844 } };
export const DESK = { viewport: { width: 1280, height: 800 } };

/** Chromium itself logs each refused request and lost connection. */
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

// The server forks its file readers, which inherit this and so run from source.
process.execArgv.push('--import', 'tsx');

export async function signIn(hands, email, mails) {
  const earlier = mails.length;
  await hands.fill({ 'Work e-mail': email });
  await hands.tap('Send code');
  await hands.sees('Check your e-mail');
  await hands.fill({
    Code: signInCodeIn(mails.slice(earlier).findLast((mail) => mail.to === email && signInCodeIn(mail))),
  });
  await hands.seesNo('Check your e-mail');
}

export const test = base.extend({
  /** The production build of the app on the real server, with an empty database. It is Monday 1 March 2027, 09:00. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async server({}, use) {
    const server = await startTestServer({ webFolder: fileURLToPath(new URL('../../dist/web', import.meta.url)) });
    await use(server);
    await server.stop();
  },

  /** Opens an address in a browser of its own. A warning or an error in its console fails the test. */
  async visit({ browser }, use) {
    const [contexts, complaints] = [[], []];
    await use(async (address, options = PHONE) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (error) => complaints.push(error.error().stack));
      context.on(
        'console',
        (message) => ['warning', 'error'].includes(message.type()) && complaints.push(message.text()),
      );
      const page = await context.newPage();
      await page.goto(address);
      return handsOn(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints.filter((text) => !NETWORK_NOISE.test(text))).toEqual([]);
  },

  /** Signs a person in through the screens, with the code from their mail. */
  async open({ server, visit }, use) {
    await use(async ({ email }, path = '/', options = PHONE) => {
      const hands = await visit(server.origin + path, options);
      await signIn(hands, email, server.mails);
      return hands;
    });
  },

  /** An officer and two lawyers, the first of whom holds one case. */
  async legal({ server }, use) {
    const officer = await server.person(['legal_officer'], { fullName: 'Omar Haddad' });
    const lawyer = await server.person(['lawyer'], { fullName: 'Sofia Marino' });
    const colleague = await server.person(['lawyer'], { fullName: 'Daniel Okafor' });
    const { id } = await officer.post('/cases', { title: 'Warehouse lease', lawyerId: lawyer.id });
    await use({ officer, lawyer, colleague, caseId: id, casePath: `/cases/${id}` });
  },

  async medical({ server }, use) {
    await use(await setUpMedical(server));
  },
});
