import type { AccountsApi } from '../../types/api/accounts';
import { path, type Http } from './http';

export function accountCalls(http: Http): Omit<AccountsApi, 'auth'> {
  return {
    me: {
      get: () => http.get('/me'),
      homeCounts: () => http.get('/home'),
    },
    users: {
      list: (query) => http.get('/users', query),
      get: (id) => http.get(path`/users/${id}`),
      invite: (input, key) => http.post('/users', input, key),
      update: (id, changes) => http.patch(path`/users/${id}`, changes),
      unlock: (id) => http.post(path`/users/${id}/unlock`),
      resendInvitation: (id) => http.post(path`/users/${id}/invitation`),
    },
    audit: {
      list: (query) => http.get('/audit', query),
    },
  };
}
