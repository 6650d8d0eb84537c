import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarDate } from './calendar';

/** Takes a date-fns pattern. The date is read and written in the same zone, so it is the same day everywhere. */
export function formatDate(date: CalendarDate, pattern = 'd MMM yyyy'): string {
  return format(parseISO(date), pattern);
}
