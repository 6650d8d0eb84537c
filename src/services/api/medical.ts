import type { MedicalApi } from '../../types/api/medical';
import { path, type Http } from './http';

export function medicalCalls(http: Http): MedicalApi {
  return {
    benefits: {
      summary: (year) => http.get('/medical/summary', { year }),
      list: (query) => http.get('/benefits', query),
      missing: (query) => http.get('/benefits/missing', query),
      planCopy: (year) => http.get(`/benefits/${year}/copy`),
      set: (userId, year, input) => http.put(path`/users/${userId}/benefits/` + year, input),
      fill: (year, input) => http.post(`/benefits/${year}/fill`, input),
      copy: (year) => http.post(`/benefits/${year}/copy`),
    },
    providers: {
      list: (query) => http.get('/providers', query),
      get: (id) => http.get(path`/providers/${id}`),
      slots: (id, date) => http.get(path`/providers/${id}/slots`, { date }),
      create: (input, key) => http.post('/providers', input, key),
      update: (id, changes) => http.patch(path`/providers/${id}`, changes),
      cancelBookings: (id) => http.post(path`/providers/${id}/cancel-bookings`),
    },
    appointments: {
      own: (query) => http.get('/appointments', query),
      all: (query) => http.get('/outcomes', query),
      get: (id) => http.get(path`/appointments/${id}`),
      book: (input, key) => http.post('/appointments', input, key),
      cancel: (id) => http.post(path`/appointments/${id}/cancel`),
      recordOutcome: (id, input) => http.put(path`/appointments/${id}/outcome`, input),
    },
    leave: {
      own: (query) => http.get('/leave-requests', query),
      approvals: (query) => http.get('/approvals', query),
      stranded: (query) => http.get('/leave-requests/stranded', query),
      request: (input, key) => http.post('/leave-requests', input, key),
      act: (id, action, input) =>
        http.post(path`/leave-requests/${id}/` + (action === 'withdraw' ? 'cancel' : action), input),
    },
  };
}
