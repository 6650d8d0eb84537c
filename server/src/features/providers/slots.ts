import {
  endOfDay,
  FREE_DAY_SEARCH,
  plusDays,
  PROVIDER_INACTIVE,
  refuse,
  slotsOn,
  startOfDay,
  type CalendarDate,
  type DaySlots,
  type Span,
} from '@docketwell/domain';
import type { Call } from '../../call';
import { sql } from '../../db/sql';
import { bookedDuring } from '../appointments/scope';
import { readProvider } from './presenter';

async function bookedSpansOn({ db, settings }: Call, providerId: string, date: CalendarDate): Promise<Span[]> {
  const day = {
    start: startOfDay(date, settings.timeZone),
    end: endOfDay(date, settings.timeZone),
  };
  const booked = await db.all<{ start: string; end: string }>(
    sql`SELECT a.start, a."end" FROM appointments a WHERE a.provider_id = ${providerId} AND ${bookedDuring(day)}`,
  );
  return booked.map(({ start, end }) => ({ start: new Date(start), end: new Date(end) }));
}

export async function readDaySlots(call: Call, providerId: string, date: CalendarDate): Promise<DaySlots> {
  const provider = await readProvider(call, providerId);
  if (!provider.active) refuse(PROVIDER_INACTIVE);
  const timetable = { provider, timeZone: call.settings.timeZone, now: call.clock() };

  const day = slotsOn(timetable, date, await bookedSpansOn(call, providerId, date));
  const searchFrom = date < call.today ? call.today : plusDays(date, 1);
  for (let ahead = 0; day.unavailable && ahead < FREE_DAY_SEARCH; ahead++) {
    const nextFreeDate = plusDays(searchFrom, ahead);
    const { unavailable } = slotsOn(timetable, nextFreeDate, await bookedSpansOn(call, providerId, nextFreeDate));
    if (!unavailable) return { ...day, nextFreeDate };
  }
  return { ...day, nextFreeDate: null };
}
