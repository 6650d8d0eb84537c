import { z } from 'zod';
import { hasRole, type Actor } from '../accounts';
import {
  calendarDateField,
  conflict,
  HOUR_MS,
  idField,
  pageQuery,
  requiredText,
  searchField,
  yearField,
  type CalendarDate,
  type ClockTime,
  type Instant,
  type Problem,
} from '../common';
import type { DocumentLink } from '../documents';
import { amountOrIssue, typedAmountField, type Money } from './money';
import type { ProviderType } from './providers';

export type AppointmentStatus = 'Booked' | 'Cancelled' | 'Attended' | 'NoShow';

export const APPOINTMENT_STATUS_LABELS: Record<AppointmentStatus, string> = {
  Booked: 'Booked',
  Cancelled: 'Cancelled',
  Attended: 'Attended',
  NoShow: 'No-show',
};

export interface Appointment {
  id: string;
  userId: string;
  userName: string;
  providerId: string;
  providerName: string;
  providerType: ProviderType;
  providerCity: string;
  start: Instant;
  end: Instant;
  /** The start on the organization's clock. */
  date: CalendarDate;
  time: ClockTime;
  /** Present for the employee alone. */
  reason?: string;
  status: AppointmentStatus;
  cost: Money | null;
  /** That of the employee's benefit in the appointment's year. */
  currency: string | null;
  reportDocumentId: string | null;
  report: DocumentLink | null;
}

export const bookingInput = z.object({
  providerId: idField('Choose a provider.'),
  start: z.iso
    .datetime({ offset: true, error: 'Choose a time.' })
    .refine((start) => calendarDateField.safeParse(start.slice(0, 10)).success, 'Choose a time.'),
  reason: requiredText(1000, 'Enter a reason.'),
});
export type BookingInput = z.output<typeof bookingInput>;

export interface OutcomeInput {
  status: 'Attended' | 'NoShow';
  cost: Money | null;
}

const typedOutcome = z.object({
  status: z.enum(['Attended', 'NoShow'], 'Choose Attended or No-show.'),
  cost: typedAmountField.nullish(),
});
export type TypedOutcome = z.input<typeof typedOutcome>;

export function outcomeInput(currency: string | null): z.ZodType<OutcomeInput, TypedOutcome> {
  return typedOutcome.transform(({ status, cost }, context) => ({
    status,
    cost: status === 'Attended' && cost?.trim() ? amountOrIssue(cost, currency, 'cost', context) : null,
  }));
}

export const appointmentQuery = pageQuery.extend({
  /** `due` is Booked and started, so awaiting its outcome. `charged` adds up to the insurance used. */
  view: z
    .enum(['upcoming', 'history', 'due', 'recorded', 'charged', 'reports'], 'Choose a view from the list.')
    .optional(),
  year: yearField.optional(),
  date: calendarDateField.optional(),
  providerId: idField().optional(),
  /** An employee's name or e-mail. */
  q: searchField.optional(),
});
export type AppointmentQuery = z.output<typeof appointmentQuery>;

const CANCEL_NOTICE_MS = 2 * HOUR_MS;

/** The notice binds the employee. An admin cancelling somebody else's booking, as when a provider closes, needs none. */
export function cancellationProblem(
  actor: Actor,
  appointment: Pick<Appointment, 'userId' | 'status'> & { start: Instant | Date },
  now: Date,
): Problem | null {
  if (appointment.status !== 'Booked') return conflict('not_booked', 'This appointment is no longer booked.');
  const forSomebodyElse = appointment.userId !== actor.id && hasRole(actor, 'admin');
  return forSomebodyElse || new Date(appointment.start).getTime() - now.getTime() >= CANCEL_NOTICE_MS
    ? null
    : conflict('too_late', 'An appointment can be cancelled up to 2 hours before it starts.');
}

export function outcomeProblem({ status }: Pick<Appointment, 'status'>): Problem | null {
  return status === 'Cancelled' ? conflict('cancelled', 'This appointment was cancelled.') : null;
}
