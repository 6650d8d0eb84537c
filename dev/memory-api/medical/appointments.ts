import {
  bookingInput,
  cancellationProblem,
  changeOf,
  enforce,
  offeredSpanAt,
  outcomeInput,
  outcomeProblem,
  overlaps,
  OWN_OVERLAP,
  parseInput,
  PROVIDER_INACTIVE,
  refuse,
  SLOT_NOT_OFFERED,
  SLOT_TAKEN,
  toMoney,
  wallClock,
  yearOf,
  type Appointment,
  type AppointmentQuery,
  type AuditAction,
  type BookingInput,
  type Instant,
  type Provider,
  type Span,
  type Timetable,
} from '@docketwell/domain';
import type { Api } from '../../../src/types/api';
import { notify } from '../agenda/notices';
import { audit } from '../audit';
import { createOnce, type Call, type Routes } from '../call';
import { ascending, descending, matchesSearch, pageOf, required, where } from '../lists';
import { documentLinks, own, userOf, visibleAppointments } from '../scopes';
import { insert, type AppointmentRow } from '../tables';
import { benefitOf } from './balances';

const requireAppointment = (call: Call, id: string): AppointmentRow =>
  required(visibleAppointments(call), id, 'appointment');

export function readAppointment(call: Call, id: string): Appointment {
  const { reason, cost, ...row } = requireAppointment(call, id);
  const provider = required(call.providers, row.providerId, 'provider');
  const currency = benefitOf(call, row.userId, yearOf(row.date))?.currency ?? null;
  const [report = null] = documentLinks(call, { appointmentId: id });
  return {
    ...row,
    ...(row.userId === call.caller.id && { reason }),
    userName: userOf(call, row.userId).fullName,
    providerName: provider.name,
    providerType: provider.type,
    providerCity: provider.city,
    cost: cost && toMoney(cost, currency),
    currency,
    report,
    reportDocumentId: report?.id ?? null,
  };
}

const VIEWS: Record<NonNullable<AppointmentQuery['view']>, (appointment: Appointment, now: Instant) => boolean> = {
  upcoming: ({ status, start }, now) => status === 'Booked' && start > now,
  history: ({ status, start }, now) => status !== 'Booked' || start <= now,
  due: ({ status, start }, now) => status === 'Booked' && start <= now,
  recorded: ({ status }) => status === 'Attended' || status === 'NoShow',
  charged: ({ cost }) => Number(cost) > 0,
  reports: ({ report }) => !!report,
};

export function listAppointments(call: Call, rows: AppointmentRow[], query: AppointmentQuery): Appointment[] {
  const { view, year, date, providerId, q } = query;
  const inOrder = view === 'upcoming' || view === 'due' || date ? ascending : descending;
  return inOrder(where(rows, { date, providerId }), ({ start }) => start)
    .map(({ id }) => readAppointment(call, id))
    .filter((item) => (!view || VIEWS[view](item, call.now)) && (!year || yearOf(item.date) === year))
    .filter(({ userId, userName }) => matchesSearch(q, userName, userOf(call, userId).email));
}

export function timetableOf({ timeZone, now }: Call, provider: Provider): Timetable {
  return provider.active ? { provider, timeZone, now: new Date(now) } : refuse(PROVIDER_INACTIVE);
}

export function bookedSpans({ appointments }: Call, values: Partial<AppointmentRow>): Span[] {
  const booked = where(appointments, { ...values, status: 'Booked' });
  return booked.map(({ start, end }) => ({ start: new Date(start), end: new Date(end) }));
}

function book(call: Call, input: BookingInput): AppointmentRow {
  const { providerId, reason } = input;
  const userId = call.caller.id;
  const booking = { userId, providerId, start: new Date(input.start).toISOString(), status: 'Booked' } as const;
  const [retried] = where(call.appointments, booking);
  if (retried) return retried;

  const timetable = timetableOf(call, required(call.providers, providerId, 'provider'));
  const span = offeredSpanAt(timetable, new Date(input.start)) ?? refuse(SLOT_NOT_OFFERED);
  if (bookedSpans(call, { providerId }).some((other) => overlaps(span, other))) refuse(SLOT_TAKEN);
  if (bookedSpans(call, { userId }).some((other) => overlaps(span, other))) refuse(OWN_OVERLAP);

  const local = wallClock(span.start, call.timeZone);
  const row = insert(call.appointments, { ...booking, ...local, end: span.end.toISOString(), reason, cost: null });
  audit(call, { entity: 'appointment', entityId: row.id, subjectId: userId, action: 'create', after: local });
  return row;
}

function settle(call: Call, id: string, action: AuditAction, outcome: Pick<Appointment, 'status' | 'cost'>): void {
  const appointment = readAppointment(call, id);
  const { userId, date, currency } = appointment;
  const change = changeOf(appointment, outcome);
  const after = { ...(action === 'outcome' && { date, currency }), ...change?.after };
  if (change) audit(call, { entity: 'appointment', entityId: id, subjectId: userId, action, ...change, after });
  Object.assign(requireAppointment(call, id), outcome);
}

function cancel(call: Call, { id, userId }: Appointment): void {
  settle(call, id, 'cancel', { status: 'Cancelled', cost: null });
  notify(call, userId, { kind: 'appointment_cancelled', targetId: id });
}

export function cancelUpcoming(call: Call, values: Partial<AppointmentRow>): number {
  const upcoming = listAppointments(call, where(call.appointments, values), { view: 'upcoming' });
  for (const appointment of upcoming) cancel(call, appointment);
  return upcoming.length;
}

export const appointmentCalls = ({ read, write }: Routes): Api['appointments'] => ({
  own: read(['employee'], (call, query) => pageOf(listAppointments(call, own(call, call.appointments), query), query)),
  all: read(['admin'], (call, query) => pageOf(listAppointments(call, call.appointments, query), query)),
  get: read(['admin', 'employee'], readAppointment),
  book: write(['employee'], (call, input, key) => {
    const id = createOnce(call, key, () => book(call, parseInput(bookingInput, input)));
    return readAppointment(call, id);
  }),
  cancel: write(['admin', 'employee'], (call, id) => {
    const appointment = readAppointment(call, id);
    enforce(cancellationProblem(call.caller, appointment, new Date(call.now)));
    cancel(call, appointment);
    return readAppointment(call, id);
  }),
  recordOutcome: write(['admin'], (call, id, input) => {
    const appointment = readAppointment(call, id);
    enforce(outcomeProblem(appointment));
    settle(call, id, 'outcome', parseInput(outcomeInput(appointment.currency), input));
    return readAppointment(call, id);
  }),
});
