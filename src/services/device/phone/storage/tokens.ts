import type { Me, SignedIn } from '@docketwell/domain';
import type { TokenStore } from '../../../../types/device';
import type { Secrets } from './secrets';

/** The user is a secret of its own, since the secure store may refuse a value over 2 KB. */
export function createTokenStore(secrets: Secrets): TokenStore {
  return {
    usesCookie: false,

    async load() {
      const [tokens, user] = await Promise.all([secrets.read('tokens'), secrets.read('user')]);
      if (tokens === null || user === null) return null;
      return { ...(JSON.parse(tokens) as Omit<SignedIn, 'user'>), user: JSON.parse(user) as Me };
    },

    async save({ user, ...tokens }) {
      await Promise.all([secrets.write('tokens', JSON.stringify(tokens)), secrets.write('user', JSON.stringify(user))]);
    },

    async clear() {
      await Promise.all([secrets.erase('tokens'), secrets.erase('user')]);
    },
  };
}
