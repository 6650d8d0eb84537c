import type { LegalApi } from '../../types/api/legal';
import { path, type Http } from './http';

export function legalCalls(http: Http): LegalApi {
  return {
    cases: {
      list: (query) => http.get('/cases', query),
      counts: (filter) => http.get('/cases/counts', filter),
      get: (id) => http.get(path`/cases/${id}`),
      history: (id, query) => http.get(path`/cases/${id}/history`, query),
      granted: (caseIds) => http.post('/cases/granted', { caseIds }),
      lawyers: (query) => http.get('/lawyers', query),
      create: (input, key) => http.post('/cases', input, key),
      update: (id, changes) => http.patch(path`/cases/${id}`, changes),
      move: (id, status) => http.post(path`/cases/${id}/status`, { status }),
      markSeen: (id) => http.post(path`/cases/${id}/seen`),
      handOver: (input) => http.post('/handovers', input),
    },
    procedures: {
      list: (caseId, query) => http.get(path`/cases/${caseId}/procedures`, query),
      get: (id) => http.get(path`/procedures/${id}`),
      create: (caseId, input, key) => http.post(path`/cases/${caseId}/procedures`, input, key),
      update: (id, changes) => http.patch(path`/procedures/${id}`, changes),
      remove: (id) => http.delete(path`/procedures/${id}`),
    },
    keyDates: {
      list: (caseId, query) => http.get(path`/cases/${caseId}/key-dates`, query),
      get: (id) => http.get(path`/key-dates/${id}`),
      describe: (id, details) => http.put(path`/key-dates/${id}/details`, details),
      markDone: (id) => http.post(path`/key-dates/${id}/done`),
      reopen: (id) => http.post(path`/key-dates/${id}/reopen`),
    },
    messages: {
      list: (caseId, query) => http.get(path`/cases/${caseId}/messages`, query),
      send: (caseId, input, key) => http.post(path`/cases/${caseId}/messages`, input, key),
      markRead: (caseId, position) => http.post(path`/cases/${caseId}/messages/read`, { position }),
    },
  };
}
