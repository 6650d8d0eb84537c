import { DAY_MS, hasRole, notFound, refuse, type Actor, type Span } from '@docketwell/domain';
import type { Call } from '../../call';
import { FOR_WRITING } from '../../db/locks';
import type { AppointmentRow } from '../../db/models/medical';
import { anyOf, sql, type Sql } from '../../db/sql';
import { lockUser } from '../users/locks';

/** Which appointments `a` the actor may see. The presenter still hides the reason from everybody but its employee. */
export function visibleAppointments(actor: Actor): Sql {
  return hasRole(actor, 'admin') ? sql`true` : ownAppointments(actor);
}

export function ownAppointments(actor: Actor): Sql {
  return anyOf(hasRole(actor, 'employee') && sql`a.user_id = ${actor.id}`);
}

/** No appointment lasts a day, and saying so keeps the index scan short. */
export function bookedDuring({ start, end }: Span): Sql {
  return sql`a.status = 'Booked' AND a.start < ${end} AND a."end" > ${start} AND a.start > ${new Date(start.getTime() - DAY_MS)}`;
}

export async function lockAppointment(call: Call, id: string): Promise<AppointmentRow> {
  const found = await call.db.first<{ userId: string }>(
    sql`SELECT a.user_id FROM appointments a WHERE a.id = ${id} AND ${visibleAppointments(call.caller)}`,
  );
  await lockUser(call, found?.userId ?? refuse(notFound('appointment')));
  return call.db.Appointment.findByPk(id, { ...FOR_WRITING, rejectOnEmpty: true });
}
