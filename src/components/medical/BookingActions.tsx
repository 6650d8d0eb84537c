import type { Appointment } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { useAddToCalendar } from '../../hooks/useHandOver';
import { AppText, ButtonRow } from '../basics';
import { useCancellation } from './useCancellation';

export function BookingActions({ appointment }: { appointment: Appointment }): ReactElement {
  const { action, obstacle } = useCancellation(appointment);
  const addToCalendar = useAddToCalendar({ kind: 'appointment', id: appointment.id });
  return (
    <>
      <ButtonRow actions={[{ ...addToCalendar, icon: undefined }, action]} />
      {!!obstacle && (
        <AppText type="caption" tone="quiet">
          {obstacle}
        </AppText>
      )}
    </>
  );
}
