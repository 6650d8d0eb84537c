import { cancellationProblem, type Appointment } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { useAppointmentWrites } from '../../hooks/data/appointments';
import { useToast } from '../../hooks/useToast';
import { useNow, useUser } from '../../hooks/useUser';
import { longDate } from '../../utils/dates';
import { AppText, Button } from '../basics';
import { useConfirm } from '../sheets';

/** The button, or the reason why a booking can no longer be cancelled. */
export function CancelAppointment({ appointment }: { appointment: Appointment }): ReactElement | null {
  const [writes, confirm, toast, user] = [useAppointmentWrites(), useConfirm(), useToast(), useUser()];
  const problem = cancellationProblem(user, appointment, new Date(useNow()));
  const { id, providerName, date, time, userId, userName } = appointment;

  async function cancel(): Promise<void> {
    const effect = userId === user.id ? 'The slot becomes free for others.' : `${userName} will be told.`;
    const message = `${providerName}, ${longDate(date)} at ${time}. ${effect}`;
    if (
      !(await confirm({
        title: 'Cancel this appointment?',
        message,
        confirm: 'Cancel appointment',
        decline: 'Keep it',
        destructive: true,
      }))
    )
      return;
    await writes.cancel(id);
    toast('Appointment cancelled');
  }

  if (appointment.status !== 'Booked') return null;
  if (problem)
    return (
      <AppText type="caption" tone="quiet">
        {problem.message}
      </AppText>
    );
  return <Button label="Cancel appointment" destructive compact onPress={cancel} />;
}
