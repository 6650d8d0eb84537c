import {
  endOfDay,
  notFound,
  refuse,
  startOfDay,
  toMoney,
  wallClock,
  type Appointment,
  type AppointmentQuery,
  type Page,
} from '@docketwell/domain';
import type { Call } from '../../call';
import { allOf, matchesSearch, sql, type Sql } from '../../db/sql';
import { mapPage, readPage } from '../../http/paging';
import { documentLinkFor } from '../documents/links';
import { ownAppointments, visibleAppointments } from './scope';

type Selected = Omit<Appointment, 'date' | 'time'>;

const select = sql`
  SELECT a.id, a.user_id, u.full_name AS user_name, a.start, a."end", a.reason, a.status, a.cost,
    a.provider_id, p.name AS provider_name, p.type AS provider_type, p.city AS provider_city,
    (SELECT currency FROM benefits b WHERE b.user_id = a.user_id AND b.year = a.year) AS currency,
    a.report_document_id, ${documentLinkFor(sql`a.report_document_id`)} AS report
  FROM appointments a JOIN users u ON u.id = a.user_id JOIN providers p ON p.id = a.provider_id`;

function present({ caller, settings }: Call, { reason, cost, ...row }: Selected): Appointment {
  return {
    ...row,
    ...wallClock(new Date(row.start), settings.timeZone),
    ...(row.userId === caller.id && { reason }),
    cost: cost && toMoney(cost, row.currency),
  };
}

export const APPOINTMENT_VIEWS: Record<NonNullable<AppointmentQuery['view']>, (now: Date) => Sql> = {
  upcoming: (now) => sql`a.status = 'Booked' AND a.start > ${now}`,
  history: (now) => sql`a.status <> 'Booked' OR a.start <= ${now}`,
  due: (now) => sql`a.status = 'Booked' AND a.start <= ${now}`,
  recorded: () => sql`a.status IN ('Attended', 'NoShow')`,
  charged: () => sql`a.status = 'Attended' AND a.cost > 0`,
  reports: () => sql`a.report_document_id IS NOT NULL`,
};

/** Speaks of the appointment `a` and its employee `u`. */
export function appointmentsMatching(call: Call, { view, year, date, providerId, q }: AppointmentQuery): Sql {
  const { timeZone } = call.settings;
  return allOf(
    view && APPOINTMENT_VIEWS[view](call.clock()),
    year && sql`a.year = ${year}`,
    date && sql`a.start >= ${startOfDay(date, timeZone)} AND a.start < ${endOfDay(date, timeZone)}`,
    providerId && sql`a.provider_id = ${providerId}`,
    q && matchesSearch(sql`u.search_text`, q),
  );
}

async function listAppointments(call: Call, query: AppointmentQuery, scope: Sql): Promise<Page<Appointment>> {
  const { view, date } = query;
  const page = await readPage<Selected>(call.db, query, {
    select,
    where: allOf(scope, appointmentsMatching(call, query)),
    order: {
      direction: view === 'upcoming' || view === 'due' || date ? 'ASC' : 'DESC',
      keys: [
        [sql`a.start`, 'timestamptz', 'start'],
        [sql`a.id`, 'uuid', 'id'],
      ],
    },
  });
  return mapPage(page, (row) => present(call, row));
}

export function listOwnAppointments(call: Call, query: AppointmentQuery): Promise<Page<Appointment>> {
  return listAppointments(call, query, ownAppointments(call.caller));
}

export function listAllAppointments(call: Call, query: AppointmentQuery): Promise<Page<Appointment>> {
  return listAppointments(call, query, visibleAppointments(call.caller));
}

export async function readAppointment(call: Call, id: string): Promise<Appointment> {
  const row = await call.db.first<Selected>(sql`${select} WHERE a.id = ${id} AND ${visibleAppointments(call.caller)}`);
  return present(call, row ?? refuse(notFound('appointment')));
}
