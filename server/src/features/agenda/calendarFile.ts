import { HOUR_MS, instantAt, LINKS } from '@docketwell/domain';
import ical, { type ICalEventData } from 'ical-generator';
import type { Call } from '../../call';
import { readAppointment } from '../appointments/presenter';
import { readCase } from '../cases/presenter';
import { readKeyDate } from '../key-dates/presenter';

// Calendars are synced to outside services, so an event says no more than a reminder does.

function calendarWith({ settings }: Call, link: string, event: ICalEventData): string {
  const url = settings.publicUrl + link;
  return ical({ prodId: '//Docketwell//Agenda//EN', events: [{ ...event, url, description: url }] }).toString();
}

export async function keyDateCalendar(call: Call, id: string): Promise<string> {
  const { caseId, date, time } = await readKeyDate(call, id);
  const { number } = await readCase(call, caseId);
  const start = time && instantAt(date, time, call.settings.timeZone);
  const when = start ? { start, end: new Date(start.getTime() + HOUR_MS) } : { start: new Date(date), allDay: true };
  return calendarWith(call, LINKS.case(caseId), { id, summary: `Key date in ${number}`, ...when });
}

export async function appointmentCalendar(call: Call, id: string): Promise<string> {
  const { start, end } = await readAppointment(call, id);
  return calendarWith(call, LINKS.appointment(id), { id, summary: 'Appointment', start, end });
}
