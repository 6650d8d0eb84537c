import { hasRole, type Actor } from '../accounts';
import { instantAt, plusDays, type ClockTime } from '../common';
import type { AgendaItem, Reminder } from './agenda';
import { LINKS } from './links';

// A lawyer needs the working day to prepare. For an appointment, the evening still catches a booking made that day.
const KEY_DATE_REMINDER_TIME = '09:00';
const APPOINTMENT_REMINDER_TIME = '18:00';

function reminderFor(actor: Actor, item: AgendaItem, timeZone: string): Reminder | null {
  const dayBeforeAt = (time: ClockTime): string => instantAt(plusDays(item.date, -1), time, timeZone).toISOString();
  const when = item.time ? `tomorrow at ${item.time}` : 'tomorrow';

  if (item.kind === 'appointment') {
    return {
      id: item.id,
      at: dayBeforeAt(APPOINTMENT_REMINDER_TIME),
      title: 'Appointment tomorrow',
      body: `You have an appointment ${when}.`,
      link: LINKS.appointment(item.id),
    };
  }
  if (item.kind === 'key_date' && hasRole(actor, 'lawyer') && item.lawyerId === actor.id) {
    return {
      id: item.id,
      at: dayBeforeAt(KEY_DATE_REMINDER_TIME),
      title: 'Key date tomorrow',
      body: `${item.caseNumber} has a date ${when}.`,
      link: LINKS.case(item.caseId),
    };
  }
  return null;
}

/** The reminders still ahead for a person's agenda. */
export function remindersFor(actor: Actor, agenda: readonly AgendaItem[], now: Date, timeZone: string): Reminder[] {
  return agenda.flatMap((item) => reminderFor(actor, item, timeZone) ?? []).filter(({ at }) => at > now.toISOString());
}
