import { agendaDaysQuery, agendaQuery, LEGAL_ROLES, ROLES } from '@docketwell/domain';
import { route, type Route } from '../../http/route';
import { appointmentCalendar, keyDateCalendar } from './calendarFile';
import { listAgenda, listAgendaDays } from './presenter';
import { listReminders } from './reminders';

export const agendaRoutes: Route[] = [
  route('GET /agenda', ROLES, (call, { query }) => listAgenda(call, query(agendaQuery))),
  route('GET /agenda/days', ROLES, (call, { query }) => listAgendaDays(call, query(agendaDaysQuery))),
  route('GET /reminders', ROLES, (call) => listReminders(call)),

  route('GET /key-dates/:id/calendar', LEGAL_ROLES, async (call, { id, res }) => {
    res.attachment('key-date.ics').send(await keyDateCalendar(call, id()));
  }),
  route('GET /appointments/:id/calendar', ['employee'], async (call, { id, res }) => {
    res.attachment('appointment.ics').send(await appointmentCalendar(call, id()));
  }),
];
