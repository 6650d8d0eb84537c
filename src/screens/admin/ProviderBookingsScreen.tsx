import { countOf, type Appointment, type AppointmentQuery } from '@docketwell/domain';
import { useState, type ReactElement } from 'react';
import { Button, IconButton, RowCard, StatusPill } from '../../components/basics';
import { useSpreadsheets } from '../../components/documents';
import { Callout } from '../../components/feedback';
import { DateBox, Field, wholeDate } from '../../components/forms';
import { PagedList, Screen } from '../../components/layout';
import { useCancellation } from '../../components/medical';
import { MenuButton, useConfirm } from '../../components/sheets';
import { useAppointments } from '../../hooks/data/appointments';
import { useProvider, useProviderWrites } from '../../hooks/data/providers';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../types/routes';
import { longDate } from '../../utils/dates';

export function ProviderBookingsScreen({
  route: {
    params: { id },
  },
}: ScreenProps<'ProviderBookings'>): ReactElement {
  const [{ cancelBookings }, confirm, toast] = [useProviderWrites(), useConfirm(), useToast()];
  const provider = useProvider(id).data;
  const [typedDate, setTypedDate] = useState('');
  const date = wholeDate(typedDate);
  const query: AppointmentQuery = { providerId: id, date, view: date ? undefined : 'upcoming' };
  const bookings = useAppointments('all', query);
  const exporting = useSpreadsheets().exporting('bookings', query);

  async function cancelAll(): Promise<void> {
    const message = 'Each employee is told that their appointment is cancelled.';
    if (
      !(await confirm({
        title: 'Cancel every upcoming booking?',
        message,
        confirm: 'Cancel them all',
        decline: 'Keep them',
        destructive: true,
      }))
    )
      return;
    toast(`${countOf((await cancelBookings(id)).cancelled, 'booking')} cancelled`);
  }

  const inactiveNote = provider?.active === false && (
    <>
      <Callout kind="warning" message="This provider is inactive. Its bookings stand unless you cancel them." />
      {!date && !!bookings.data?.length && (
        <Button label="Cancel all upcoming" destructive compact onPress={cancelAll} />
      )}
    </>
  );

  return (
    <Screen
      title="Bookings"
      subtitle={provider?.name}
      trailing={<IconButton {...exporting} icon="download-outline" />}
      toolbar={
        <Field label="Day" hint={date ? undefined : 'Without a day, every upcoming booking is listed.'}>
          <DateBox label="Day" value={typedDate} onChange={setTypedDate} clearable />
        </Field>
      }
    >
      <PagedList
        list={bookings}
        header={inactiveNote}
        groupOf={(booking) => longDate(booking.date)}
        empty={{ icon: 'calendar', title: date ? 'No bookings on that day' : 'No upcoming bookings' }}
      >
        {(appointment) => <BookingRow appointment={appointment} />}
      </PagedList>
    </Screen>
  );
}

function BookingRow({ appointment }: { appointment: Appointment }): ReactElement {
  const { time, userName, status } = appointment;
  const { action } = useCancellation(appointment);
  return (
    <RowCard
      title={time}
      detail={userName}
      trailing={<StatusPill status={status} />}
      control={<MenuButton title={userName} actions={[action]} />}
    />
  );
}
