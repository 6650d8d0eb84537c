import { changeOf, enforce, outcomeInput, outcomeProblem, parseInput, type Appointment } from '@docketwell/domain';
import type { Call } from '../../call';
import { audit } from '../audit/record';
import { lockAccounts } from '../users/locks';
import { hintMedicalChange } from '../users/standing';
import { readAppointment } from './presenter';
import { lockAppointment } from './scope';

/** Takes the body unparsed, since an amount can be read only once its currency is known. */
export function recordOutcome(call: Call, id: string, body: unknown): Promise<Appointment> {
  return call.db.transaction(async () => {
    // Filling a year's benefits locks no employee, yet it can give this cost its currency.
    await lockAccounts(call);
    const row = await lockAppointment(call, id);
    const appointment = await readAppointment(call, id);
    const outcome = parseInput(outcomeInput(appointment.currency), body);
    enforce(outcomeProblem(appointment));

    const change = changeOf(appointment, outcome);
    if (change) {
      const { userId, date, currency } = appointment;
      await row.update(outcome);
      await audit(call, {
        entity: 'appointment',
        entityId: id,
        subjectId: userId,
        action: 'outcome',
        ...change,
        after: { date, currency, ...change.after },
      });
      await hintMedicalChange(call, [userId]);
    }
    return { ...appointment, ...outcome };
  });
}
