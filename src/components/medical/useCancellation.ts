import { cancellationProblem, type Appointment } from '@docketwell/domain';
import { useAppointmentWrites } from '../../hooks/data/appointments';
import { useToast } from '../../hooks/useToast';
import { useNow, useUser } from '../../hooks/useUser';
import type { Action } from '../../types/ui';
import { longDate } from '../../utils/dates';
import { useConfirm } from '../sheets';

/** The action that cancels an appointment, or the reason why there is none. */
export function useCancellation(appointment: Appointment): { action?: Action; obstacle?: string } {
  const [writes, confirm, toast, user] = [useAppointmentWrites(), useConfirm(), useToast(), useUser()];
  const problem = cancellationProblem(user, appointment, new Date(useNow()));
  const { id, providerName, date, time, userId, userName } = appointment;
  const label = 'Cancel appointment';

  async function cancel(): Promise<void> {
    const effect = userId === user.id ? 'The slot becomes free for others.' : `${userName} will be told.`;
    const message = `${providerName}, ${longDate(date)} at ${time}. ${effect}`;
    const question = { title: 'Cancel this appointment?', message, confirm: label, decline: 'Keep it' };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await writes.cancel(id);
    toast('Appointment cancelled');
  }

  return problem ? { obstacle: problem.message } : { action: { label, destructive: true, onPress: cancel } };
}
