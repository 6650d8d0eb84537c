import {
  offeredSpanAt,
  OWN_OVERLAP,
  PROVIDER_INACTIVE,
  refuse,
  SLOT_NOT_OFFERED,
  SLOT_TAKEN,
  wallClock,
  yearOf,
  type Appointment,
  type BookingInput,
} from '@docketwell/domain';
import type { Call } from '../../call';
import { sql } from '../../db/sql';
import { createOnce } from '../../http/idempotency';
import { audit } from '../audit/record';
import { lockProvider } from '../providers/service';
import { lockCaller } from '../users/locks';
import { hintMedicalChange } from '../users/standing';
import { readAppointment } from './presenter';
import { bookedDuring } from './scope';

export async function bookAppointment(call: Call, { providerId, start, reason }: BookingInput): Promise<Appointment> {
  const { db, clock, settings, idempotencyKey } = call;
  const id = await createOnce(call, db.Appointment, async () => {
    const { id: userId } = await lockCaller(call);
    const provider = await lockProvider(call, providerId);
    const retried = await db.Appointment.findOne({
      where: { userId, providerId, start: new Date(start), status: 'Booked' },
    });
    if (retried) return retried;

    if (!provider.active) refuse(PROVIDER_INACTIVE);
    const span =
      offeredSpanAt({ provider, timeZone: settings.timeZone, now: clock() }, new Date(start)) ??
      refuse(SLOT_NOT_OFFERED);

    const clashes = await db.all<{ providerId: string }>(sql`
      SELECT a.provider_id FROM appointments a
      WHERE (a.provider_id = ${providerId} OR a.user_id = ${userId}) AND ${bookedDuring(span)}`);
    const atProvider = clashes.some((clash) => clash.providerId === providerId);
    if (clashes.length > 0) refuse(atProvider ? SLOT_TAKEN : OWN_OVERLAP);

    const local = wallClock(span.start, settings.timeZone);
    const booking = await db.Appointment.create({
      ...span,
      userId,
      providerId,
      reason,
      year: yearOf(local.date),
      status: 'Booked',
      idempotencyKey,
    });
    await audit(call, {
      entity: 'appointment',
      entityId: booking.id,
      subjectId: userId,
      action: 'create',
      after: { providerId, ...local },
    });
    await hintMedicalChange(call, [userId]);
    return booking;
  });
  return readAppointment(call, id);
}
