import type { Me, SignedIn } from '@docketwell/domain';
import type { TokenStore } from '../../../types/device';
import { promised } from '../common/promised';
import { USER_ID_KEY, USER_KEY } from './storageKeys';

/** Stores no token: the refresh token is an HttpOnly cookie, and a reload asks for a new access token. */
export const tokens: TokenStore = {
  usesCookie: true,
  load: () => promised(recallUser),
  save: ({ user }) => promised(() => rememberUser(user)),
  clear: () => promised(forgetUser),
};

function recallUser(): Partial<SignedIn> | null {
  const userId = localStorage.getItem(USER_ID_KEY);
  const user = JSON.parse(sessionStorage.getItem(USER_KEY) ?? 'null') as Me | null;
  if (user?.id === userId) return { user };

  // A reopened tab gets its storage back, even if its user signed out while it was closed.
  sessionStorage.clear();
  return userId === null ? null : {};
}

function rememberUser(user: Me): void {
  sessionStorage.setItem(USER_KEY, JSON.stringify(user));
  localStorage.setItem(USER_ID_KEY, user.id);
}

function forgetUser(): void {
  sessionStorage.removeItem(USER_KEY);
  localStorage.removeItem(USER_ID_KEY);
}
