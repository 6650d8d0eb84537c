import {
  daysBetween,
  plusDays,
  remindersFor,
  ROLES,
  type AgendaAppointment,
  type AgendaDay,
  type AgendaDaysQuery,
  type AgendaItem,
  type AgendaKeyDate,
  type AgendaLeave,
  type AgendaQuery,
  type CalendarDate,
} from '@docketwell/domain';
import type { Api } from '../../../src/types/api';
import type { Call, Routes } from '../call';
import { openKeyDates } from '../legal/keyDates';
import { ascending, pageOf, where } from '../lists';
import { listAppointments } from '../medical/appointments';
import { leaveDatesOf } from '../medical/leave';
import { approverOf, nameOf, own, routedLeave, visibleCases } from '../scopes';
import type { LeaveRow } from '../tables';

function keyDateItems(call: Call, lawyerId: string | undefined): AgendaKeyDate[] {
  const items = where(visibleCases(call), { lawyerId }).flatMap((legalCase) =>
    openKeyDates(call, legalCase).map(({ id, date, time, procedureKind, label, caseId }) => ({
      id,
      date,
      time,
      procedureKind,
      label,
      caseId,
      kind: 'key_date' as const,
      caseNumber: legalCase.number,
      caseTitle: legalCase.title,
      lawyerId: legalCase.lawyerId,
      lawyerName: nameOf(call, legalCase.lawyerId),
      overdue: date < call.today,
    })),
  );
  return items.map((item) => {
    const hearings = item.lawyerId
      ? where(items, { procedureKind: 'hearing', lawyerId: item.lawyerId, date: item.date })
      : [];
    return { ...item, clash: hearings.includes(item) && hearings.some(({ caseId }) => caseId !== item.caseId) };
  });
}

function appointmentItems(call: Call): AgendaAppointment[] {
  const booked = listAppointments(call, where(own(call, call.appointments), { status: 'Booked' }), {});
  return booked.map(({ id, date, time, providerName }) => ({ kind: 'appointment', id, date, time, providerName }));
}

function leaveItems(call: Call, from: CalendarDate): AgendaLeave[] {
  const stands = ({ status }: LeaveRow): boolean => status === 'Pending' || status === 'Approved';
  const away = where(routedLeave(call), { status: 'Approved' }).filter(
    ({ userId }) => approverOf(call, userId) === call.caller,
  );
  return [...own(call, call.leave).filter(stands), ...away]
    .filter(({ endDate }) => endDate >= from)
    .map((row) => ({
      ...leaveDatesOf(call, row),
      kind: away.includes(row) ? 'away' : 'leave',
      date: row.startDate > from ? row.startDate : from,
      time: null,
    }));
}

function listAgenda(call: Call, { from = call.today, to, lawyerId, overdue = true }: AgendaQuery): AgendaItem[] {
  const items = [...keyDateItems(call, lawyerId), ...appointmentItems(call), ...leaveItems(call, from)]
    .filter((item) => item.date >= from || (overdue && item.kind === 'key_date' && item.overdue))
    .filter(({ date }) => !to || date <= to);
  return ascending(items, ({ date, time }) => date + (time ?? ''));
}

function listDays(call: Call, { from, to, lawyerId }: AgendaDaysQuery): AgendaDay[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, step) => {
    const date = plusDays(from, step);
    const items = listAgenda(call, { from: date, to: date, lawyerId, overdue: false });
    return { date, kinds: [...new Set(items.map(({ kind }) => kind))].sort() };
  }).filter(({ kinds }) => kinds.length > 0);
}

export const agendaCalls = ({ read }: Routes): Api['agenda'] => ({
  list: read(ROLES, (call, query) => pageOf(listAgenda(call, query), query)),
  days: read(ROLES, (call, query) => pageOf(listDays(call, query), {})),
  reminders: read(ROLES, (call) => ({
    items: remindersFor(call.caller, listAgenda(call, {}), new Date(call.now), call.timeZone),
    nextCursor: null,
  })),
});
