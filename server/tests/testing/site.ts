import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { userInput } from '@docketwell/domain';
import { signInCodeIn } from '../../../dev/server/mailbox';
import { clientFor } from '../../../dev/testing/client';
import { createSite } from '../../../dev/testing/testServer';
import { raw } from '../../src/db/sql';
import { insertUser } from '../../src/features/users/service';
import { openServices } from '../../src/services';
import { createLog } from '../../src/services/log';
import { readSettings } from '../../src/settings';
import { atEnd } from './atEnd';

/** An empty site for server processes to run on. */
export async function openSite(overrides = {}) {
  const { env, mailbox, remove } = await createSite(overrides);
  const services = await openServices(readSettings(env), createLog('silent'));
  atEnd(async () => {
    await services.db.sequelize.close();
    await remove();
  });
  const incomingDir = join(env.STORAGE_DIR, 'incoming');
  const mailsTo = (email) => mailbox.mails.filter(({ to }) => to === email);
  let people = 0;

  async function signIn({ origin }, email) {
    await clientFor(origin).post('/auth/code', { email });
    const code = mailsTo(email).map(signInCodeIn).findLast(Boolean);
    const { accessToken, refreshToken, user } = await clientFor(origin).post('/auth/verify', { email, code });
    const token = () => accessToken;
    /** The same person, calling another process. */
    const at = (server) => clientFor(server.origin, token);
    return { ...user, ...at({ origin }), at, token, refreshToken };
  }

  return {
    env,
    mailsTo,
    signIn,
    incomingDir,
    incomingFiles: () => readdir(incomingDir),
    query: (text) => services.db.all(raw(text)),

    async person(server, roles, fields = {}) {
      const email = `person${++people}@example.com`;
      await insertUser(services, userInput.parse({ email, fullName: `Person ${people}`, roles, ...fields }));
      return signIn(server, email);
    },
  };
}
