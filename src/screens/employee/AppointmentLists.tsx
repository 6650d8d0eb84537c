import { formatMoney, type AppointmentQuery } from '@docketwell/domain';
import type { ReactElement } from 'react';
import type { BlankProps } from '../../components/feedback';
import { PagedList, Screen, type HeaderProps } from '../../components/layout';
import { AppointmentCard, BookingActions } from '../../components/medical';
import { useAppointments } from '../../hooks/data/appointments';
import { useMedicalSummary } from '../../hooks/data/benefits';
import { useThisYear } from '../../hooks/useUser';
import type { ScreenProps } from '../../types/routes';

function OwnAppointments({
  query,
  empty,
  ...header
}: HeaderProps & { query: AppointmentQuery; empty: BlankProps }): ReactElement {
  return (
    <Screen {...header}>
      <PagedList list={useAppointments('own', query)} empty={empty}>
        {(appointment) => (
          <AppointmentCard appointment={appointment}>
            {query.view === 'upcoming' && <BookingActions appointment={appointment} />}
          </AppointmentCard>
        )}
      </PagedList>
    </Screen>
  );
}

export function UpcomingScreen({ navigation }: ScreenProps<'Upcoming'>): ReactElement {
  return (
    <OwnAppointments
      title="Upcoming"
      query={{ view: 'upcoming' }}
      action={{ label: 'Book', icon: 'add', onPress: () => navigation.navigate('Book') }}
      empty={{
        icon: 'calendar',
        title: 'No appointments',
        detail: 'Book one at an approved clinic, radiology centre or laboratory.',
      }}
    />
  );
}

export function HistoryScreen(): ReactElement {
  return (
    <OwnAppointments
      title="History"
      query={{ view: 'history' }}
      empty={{
        icon: 'time',
        title: 'No appointments',
        detail: 'Past and cancelled appointments appear here, with their reports.',
      }}
    />
  );
}

export function InsuranceUseScreen(): ReactElement {
  const year = useThisYear();
  const insurance = useMedicalSummary(year).data?.insurance;
  return (
    <OwnAppointments
      title="Insurance used"
      subtitle={insurance ? `${formatMoney(insurance.used, insurance.currency)} in ${year}` : undefined}
      query={{ view: 'charged', year }}
      empty={{
        icon: 'wallet',
        title: `Nothing used in ${year}`,
        detail: 'The cost of each appointment that you attend appears here.',
      }}
    />
  );
}
