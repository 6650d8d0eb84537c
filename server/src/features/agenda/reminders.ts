import {
  hasRole,
  instantAt,
  LINKS,
  MAX_PAGE_SIZE,
  plusDays,
  type AgendaItem,
  type ClockTime,
  type Page,
  type Reminder,
} from '@docketwell/domain';
import type { Call } from '../../call';
import { listAgenda } from './presenter';

// A lawyer needs the working day to prepare. For an appointment, the evening still catches a booking made that day.
const KEY_DATE_REMINDER_TIME = '09:00';
const APPOINTMENT_REMINDER_TIME = '18:00';

function reminderFor({ caller, settings }: Call, item: AgendaItem): Reminder[] {
  const dayBeforeAt = (time: ClockTime): string =>
    instantAt(plusDays(item.date, -1), time, settings.timeZone).toISOString();
  const when = item.time ? `tomorrow at ${item.time}` : 'tomorrow';

  if (item.kind === 'appointment') {
    const at = dayBeforeAt(APPOINTMENT_REMINDER_TIME);
    return [
      {
        id: item.id,
        at,
        title: 'Appointment tomorrow',
        body: `You have an appointment ${when}.`,
        link: LINKS.appointment(item.id),
      },
    ];
  }
  if (item.kind === 'key_date' && hasRole(caller, 'lawyer')) {
    const at = dayBeforeAt(KEY_DATE_REMINDER_TIME);
    return [
      {
        id: item.id,
        at,
        title: 'Key date tomorrow',
        body: `${item.caseNumber} has a date ${when}.`,
        link: LINKS.case(item.caseId),
      },
    ];
  }
  return [];
}

/** All that the caller's phone should have scheduled. Whatever is missing here, it cancels. */
export async function listReminders(call: Call): Promise<Page<Reminder>> {
  const range = { from: plusDays(call.today, 1), overdue: false, lawyerId: call.caller.id };
  const { items } = await listAgenda(call, { ...range, limit: MAX_PAGE_SIZE });
  const now = call.clock().toISOString();
  return { items: items.flatMap((item) => reminderFor(call, item)).filter(({ at }) => at > now), nextCursor: null };
}
