import {
  appointmentQuery,
  caseFilter,
  insuranceBalance,
  leaveQuery,
  providerQuery,
  summaryQuery,
  toMoney,
  userQuery,
  wallClock,
  yearOf,
  type BenefitInput,
  type ExportKind,
} from '@docketwell/domain';
import type { Call } from '../../call';
import { allOf, sql } from '../../db/sql';
import type { Input } from '../../http/route';
import { appointmentsMatching } from '../appointments/presenter';
import { INSURANCE_USED } from '../benefits/usage';
import { casesMatching } from '../cases/filters';
import { LEAVE_REQUESTS } from '../leave/scope';
import { providersMatching } from '../providers/presenter';
import type { SheetRecord } from '../spreadsheets/writeSheet';
import { usersMatching } from '../users/presenter';

type RecordReader<Kind extends ExportKind> = (call: Call, query: Input['query']) => Promise<SheetRecord<Kind>[]>;

export const RECORD_READERS: { [Kind in ExportKind]: RecordReader<Kind> } = {
  cases: (call, query) =>
    call.db.all(sql`
      SELECT c.number, c.title, c.court_ref, c.type, c.opposing_party, c.status, lawyer.full_name AS lawyer_name,
        c.opened_on, c.first_hearing_date, c.due_date AS next_date, c.closed_on, c.description
      FROM cases c LEFT JOIN users lawyer ON lawyer.id = c.lawyer_id
      WHERE ${casesMatching(call, query(caseFilter))}
      ORDER BY extract(year FROM c.opened_on), length(c.number), c.number`),

  async people({ db, today }, query) {
    const people = await db.all<SheetRecord<'people'>>(sql`
      SELECT u.full_name, u.email, u.roles, manager.email AS manager_email, u.active,
        b.insurance_limit, b.currency, b.sick_days_allowed
      FROM users u
      LEFT JOIN users manager ON manager.id = u.manager_id
      LEFT JOIN benefits b ON b.user_id = u.id AND b.year = ${yearOf(today)}
      WHERE ${usersMatching(query(userQuery))}
      ORDER BY u.search_text, u.id`);
    return people.map((person) => ({
      ...person,
      insuranceLimit: person.insuranceLimit && toMoney(person.insuranceLimit, person.currency ?? null),
    }));
  },

  providers: ({ db }, query) =>
    db.all(sql`
      SELECT p.name, p.type, p.city, p.slot_minutes, p.open_hours, p.open_weekdays, p.active FROM providers p
      WHERE ${providersMatching(query(providerQuery))}
      ORDER BY p.search_text, p.id`),

  async bookings(call, query) {
    const bookings = await call.db.all<{ providerName: string; fullName: string; start: string }>(sql`
      SELECT p.name AS provider_name, u.full_name, a.start
      FROM appointments a JOIN users u ON u.id = a.user_id JOIN providers p ON p.id = a.provider_id
      WHERE a.status = 'Booked' AND ${appointmentsMatching(call, query(appointmentQuery))}
      ORDER BY a.start, a.id`);
    return bookings.map(({ start, ...names }) => ({ ...names, ...wallClock(new Date(start), call.settings.timeZone) }));
  },

  leave({ db, today }, query) {
    const { year = yearOf(today), status } = query(leaveQuery);
    return db.all(sql`
      SELECT u.full_name, u.email, r.start_date, r.end_date, r.working_days, r.status
      FROM ${LEAVE_REQUESTS}
      WHERE ${allOf(sql`r.year = ${year}`, status && sql`r.status = ${status}`)}
      ORDER BY u.search_text, r.start_date, r.created_at`);
  },

  async insurance({ db, today }, query) {
    const { year = yearOf(today) } = query(summaryQuery);
    const benefits = await db.all<BenefitInput & { fullName: string; email: string; used: string }>(sql`
      SELECT u.full_name, u.email, b.insurance_limit, b.currency, b.sick_days_allowed, ${INSURANCE_USED} AS used
      FROM benefits b JOIN users u ON u.id = b.user_id
      WHERE b.year = ${year}
      ORDER BY u.search_text, u.id`);
    return benefits.map(({ fullName, email, used, ...benefit }) => ({
      fullName,
      email,
      year,
      ...insuranceBalance(benefit, used),
    }));
  },
};
