import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { userInput, type Role } from '@docketwell/domain';
import { insertUser } from '../../server/src/features/users/service';
import { signAccessToken } from '../../server/src/http/tokens';
import { startServer } from '../../server/src/server';
import { openServices } from '../../server/src/services';
import { createLog } from '../../server/src/services/log';
import { readSettings } from '../../server/src/settings';
import { dropDatabase, ensureDatabase } from '../server/databases';
import { openMailbox } from '../server/mailbox';
import { clientFor } from './client';

/** Monday 1 March 2027, 09:00 in New York. */
const START = '2027-03-01T14:00:00Z';

/** An empty database, a storage folder and a mailbox, with the settings that point a server at them. */
export async function createSite(overrides = {}) {
  const name = `docketwell_test_${randomBytes(6).toString('hex')}`;
  const mailbox = await openMailbox();
  const env = {
    DATABASE_URL: await ensureDatabase(name),
    STORAGE_DIR: await mkdtemp(join(tmpdir(), `${name}-`)),
    SMTP_URL: `smtp://127.0.0.1:${mailbox.port}`,
    MAIL_FROM: 'Docketwell <docketwell@example.com>',
    SECRET_KEY: randomBytes(32).toString('hex'),
    PUBLIC_URL: 'http://localhost',
    TIME_ZONE: 'America/New_York',
    PORT: '0',
    ...overrides,
  };
  const remove = () => Promise.all([dropDatabase(name), rm(env.STORAGE_DIR, { recursive: true }), mailbox.close()]);
  return { env, mailbox, remove };
}

/** The real server, in this process, on a site of its own. Its clock runs on from `startAt`. */
export async function startTestServer({ startAt = START, env = {}, webFolder = undefined } = {}) {
  const site = await createSite(env);
  const logs = [];
  let offset = new Date(startAt).getTime() - Date.now();
  const clock = () => new Date(Date.now() + offset);

  const services = await openServices(
    readSettings(site.env),
    createLog('info', { write: (line) => logs.push(JSON.parse(line)) }),
  );
  const { runtime, port, stop } = await startServer({ ...services, clock }, { folder: webFolder });
  const origin = `http://localhost:${port}`;
  let people = 0;

  return {
    site,
    runtime,
    origin,
    logs,
    mails: site.mailbox.mails,
    anonymous: clientFor(origin),

    travelTo(instant) {
      offset = new Date(instant).getTime() - Date.now();
    },

    /** A new user with a client that stays signed in however the clock moves. */
    async person(roles: Role[], fields = {}) {
      people += 1;
      const input = { email: `person${people}@example.com`, fullName: `Person ${people}`, roles, ...fields };
      const { id, email, fullName } = await insertUser(runtime, userInput.parse(input));
      const session = await runtime.db.Session.create({
        userId: id,
        client: 'phone',
        expiresAt: new Date('2199-01-01'),
      });
      const token = () => signAccessToken(runtime, { sub: id, sid: session.id, roles });
      return { id, email, fullName, token, ...clientFor(origin, token) };
    },

    async stop() {
      await stop();
      await site.remove();
    },
  };
}
