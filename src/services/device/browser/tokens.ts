import type { Me } from '@docketwell/domain';
import type { TokenStore } from '../../../types/device';
import { USER_ID_KEY, USER_KEY } from './storageKeys';

/** Stores no token: the refresh token is an HttpOnly cookie, and a reload asks for a new access token. */
export const tokens: TokenStore = {
  usesCookie: true,

  async load() {
    const userId = localStorage.getItem(USER_ID_KEY);
    const user = JSON.parse(sessionStorage.getItem(USER_KEY) ?? 'null') as Me | null;
    if (user?.id === userId) return { user };

    // A reopened tab gets its storage back, even if its user signed out while it was closed.
    sessionStorage.clear();
    return userId === null ? null : {};
  },

  async save({ user }) {
    sessionStorage.setItem(USER_KEY, JSON.stringify(user));
    localStorage.setItem(USER_ID_KEY, user.id);
  },

  async clear() {
    sessionStorage.removeItem(USER_KEY);
    localStorage.removeItem(USER_ID_KEY);
  },
};
