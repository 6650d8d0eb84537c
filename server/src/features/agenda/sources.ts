import { endOfDay, hasRole, LEGAL_ROLES, startOfDay, type AgendaQuery, type CalendarDate } from '@docketwell/domain';
import type { Call } from '../../call';
import { allOf, anyOf, sql, type Sql } from '../../db/sql';
import { ownAppointments } from '../appointments/scope';
import { LIVE } from '../cases/filters';
import { visibleCases } from '../cases/scope';
import { ON_AGENDA } from '../key-dates/scope';
import { LEAVE_REQUESTS, ownLeave } from '../leave/scope';

// Each source selects the same columns: id, kind, date, last_date, time ('' for none), and its own fields as `facts`.

export type Range = Pick<AgendaQuery, 'to' | 'lawyerId' | 'overdue'> & { from: CalendarDate };

// An open date's case is always live. Saying so lets the planner start from a lawyer's few live cases.
const OPEN_DATES = sql`key_dates k JOIN cases c ON c.id = k.case_id AND ${ON_AGENDA} AND ${LIVE}`;

const HEARING_CLASH = sql`k.procedure_kind = 'hearing' AND EXISTS (
  SELECT FROM (SELECT k.*, c.lawyer_id FROM ${OPEN_DATES}) other
  WHERE other.date = k.date AND other.procedure_kind = 'hearing' AND other.case_id <> k.case_id
    AND other.lawyer_id = c.lawyer_id)`;

function keyDates({ caller, today }: Call, { from, to, lawyerId, overdue = true }: Range): Sql {
  return sql`
    SELECT k.id, 'key_date' AS kind, k.date, k.date AS last_date, coalesce(k.time, '') AS time, json_build_object(
      'procedureKind', k.procedure_kind, 'label', k.label, 'caseId', c.id, 'caseNumber', c.number, 'caseTitle', c.title,
      'lawyerId', c.lawyer_id, 'lawyerName', (SELECT full_name FROM users WHERE id = c.lawyer_id),
      'overdue', k.date < ${today}, 'clash', ${HEARING_CLASH}) AS facts
    FROM ${OPEN_DATES}
    WHERE ${allOf(
      visibleCases(caller),
      lawyerId && sql`c.lawyer_id = ${lawyerId}`,
      anyOf(sql`k.date >= ${from}`, overdue && sql`k.date < ${today}`),
      to && sql`k.date <= ${to}`,
    )}`;
}

function appointments({ caller, settings: { timeZone } }: Call, { from, to }: Range): Sql {
  return sql`
    SELECT a.id, 'appointment' AS kind, local::date AS date, local::date AS last_date, to_char(local, 'HH24:MI') AS time,
      json_build_object('providerName', p.name) AS facts
    FROM appointments a JOIN providers p ON p.id = a.provider_id, timezone(${timeZone}, a.start) AS local
    WHERE ${allOf(
      ownAppointments(caller),
      sql`a.status = 'Booked' AND a.start >= ${startOfDay(from, timeZone)}`,
      to && sql`a.start < ${endOfDay(to, timeZone)}`,
    )}`;
}

/** A manager sees that a present report is away only where they approved it themselves. */
function leave({ caller }: Call, { from, to }: Range): Sql {
  const ownOrReport = anyOf(
    sql`${ownLeave(caller)} AND r.status IN ('Pending', 'Approved')`,
    hasRole(caller, 'manager') &&
      sql`u.manager_id = ${caller.id} AND r.manager_id = ${caller.id} AND r.status = 'Approved'`,
  );
  return sql`
    SELECT r.id, CASE WHEN r.user_id = ${caller.id} THEN 'leave' ELSE 'away' END AS kind,
      greatest(r.start_date, ${from}) AS date, r.end_date AS last_date, '' AS time, json_build_object(
      'userId', r.user_id, 'userName', u.full_name, 'startDate', r.start_date, 'endDate', r.end_date,
      'workingDays', r.working_days, 'status', r.status) AS facts
    FROM ${LEAVE_REQUESTS}
    WHERE ${allOf(sql`${caller.id} IN (u.id, u.manager_id)`, ownOrReport, sql`r.end_date >= ${from}`, to && sql`r.start_date <= ${to}`)}`;
}

export function agendaSources(call: Call, range: Range): Sql[] {
  return [
    ...(hasRole(call.caller, ...LEGAL_ROLES) ? [keyDates(call, range)] : []),
    ...(hasRole(call.caller, 'employee') ? [appointments(call, range), leave(call, range)] : []),
  ];
}
