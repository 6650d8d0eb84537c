import { MAX_PAGE_SIZE, plusDays, remindersFor, type Page, type Reminder } from '@docketwell/domain';
import type { Call } from '../../call';
import { listAgenda } from './presenter';

/** All that the caller's phone should have scheduled. Whatever is missing here, it cancels. */
export async function listReminders(call: Call): Promise<Page<Reminder>> {
  const { caller, clock, settings, today } = call;
  const range = { from: plusDays(today, 1), overdue: false, lawyerId: caller.id };
  const { items } = await listAgenda(call, { ...range, limit: MAX_PAGE_SIZE });
  return { items: remindersFor(caller, items, clock(), settings.timeZone), nextCursor: null };
}
