import { cancellationProblem, enforce, LINKS, type Appointment } from '@docketwell/domain';
import { Op, type Attributes, type WhereOptions } from 'sequelize';
import type { Call } from '../../call';
import type { AppointmentRow } from '../../db/models/medical';
import { audit } from '../audit/record';
import { mailNotice, notify } from '../notices/notify';
import { hintMedicalChange } from '../users/standing';
import { readAppointment } from './presenter';
import { lockAppointment } from './scope';

async function cancelBooked(call: Call, which: WhereOptions<Attributes<AppointmentRow>>): Promise<number> {
  const [before, after] = [{ status: 'Booked' }, { status: 'Cancelled' }] as const;
  const [count, cancelled] = await call.db.Appointment.update(after, {
    where: { [Op.and]: [which, before] },
    returning: true,
  });
  const userIds = cancelled.map(({ userId }) => userId);

  await audit(
    call,
    cancelled.map(({ id, userId }) => ({
      entity: 'appointment',
      entityId: id,
      subjectId: userId,
      action: 'cancel',
      before,
      after,
    })),
  );
  await notify(
    call,
    cancelled.map(({ id, userId }) => ({ userId, kind: 'appointment_cancelled', targetId: id })),
  );
  await mailNotice(call, userIds, {
    kind: 'cancelledAppointments',
    subject: 'An appointment of yours was cancelled',
    link: LINKS.history,
  });
  await hintMedicalChange(call, userIds);
  return count;
}

export async function cancelAppointment(call: Call, id: string): Promise<Appointment> {
  await call.db.transaction(async () => {
    enforce(cancellationProblem(call.caller, await lockAppointment(call, id), call.clock()));
    await cancelBooked(call, { id });
  });
  return readAppointment(call, id);
}

export function cancelUpcomingAppointments(
  call: Call,
  of: { userId: string[] } | { providerId: string },
): Promise<number> {
  return cancelBooked(call, { ...of, start: { [Op.gt]: call.clock() } });
}
