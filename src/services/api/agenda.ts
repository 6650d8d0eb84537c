import type { AgendaApi } from '../../types/api/agenda';
import { path, type Http } from './http';

export function agendaCalls(http: Http): AgendaApi {
  return {
    agenda: {
      list: (query) => http.get('/agenda', query),
      days: (query) => http.get('/agenda/days', query),
      reminders: () => http.get('/reminders'),
    },
    notices: {
      list: (query) => http.get('/notices', query),
      mailPreferences: () => http.get('/me/mail'),
      markRead: (id) => http.post(path`/notices/${id}/read`),
      markAllRead: () => http.post('/notices/read'),
      changeMailPreferences: (changes) => http.patch('/me/mail', changes),
    },
  };
}
