import { endSessionsOf, startSession } from '../../../server/src/features/auth/sessions';
import { createApi } from '../../../src/services/api';
import { signInCodeIn } from '../../server/mailbox';
import { createDevice } from './device';

/** A test server behind the app's real client, in the shape of the in-memory company. */
export function serverCompany({ person, runtime, origin, mails, travelTo }) {
  return {
    addPerson: person,
    async apiFor(user?) {
      const { api } = createApi(origin, createDevice(user && (await startSession(runtime, user.id, 'phone'))));
      await api.auth.restore();
      return api;
    },
    lastCodeFor: (email) => signInCodeIn(mails.findLast((mail) => mail.to === email && signInCodeIn(mail))),
    endSignIns: ({ id }) => endSessionsOf(runtime, id),
    travelTo,
  };
}
