import { useState, type ReactElement } from 'react';
import { Choices, SearchField } from '../../components/basics';
import { UploadsCallout } from '../../components/documents';
import { PagedList, Screen, SideScroll } from '../../components/layout';
import { AppointmentCard } from '../../components/medical';
import { useAppointments } from '../../hooks/data/appointments';
import { useUploads } from '../../hooks/data/uploads';
import { useSearch } from '../../hooks/useSettled';
import { optionsFrom } from '../../utils/text';

const VIEWS = { due: 'To record', upcoming: 'Upcoming', recorded: 'Recorded' };
const WHEN_EMPTY = {
  due: 'No outcomes to record',
  upcoming: 'No upcoming appointments',
  recorded: 'No outcomes recorded yet',
};

export function OutcomesScreen(): ReactElement {
  const search = useSearch();
  const [view, setView] = useState<keyof typeof VIEWS>('due');

  return (
    <Screen
      title="Outcomes"
      search={<SearchField search={search} label="Search by employee" />}
      toolbar={
        <SideScroll>
          <Choices label="Show" layout="line" options={optionsFrom(VIEWS)} value={view} onChange={setView} />
        </SideScroll>
      }
    >
      <PagedList
        list={useAppointments('all', { view, q: search.q })}
        header={useUploads().length > 0 && <UploadsCallout />}
        empty={{
          icon: 'clipboard',
          title: search.q ? 'No appointment matches' : WHEN_EMPTY[view],
          action: view === 'due' && { label: 'Show upcoming', onPress: () => setView('upcoming') },
        }}
      >
        {(appointment) => <AppointmentCard appointment={appointment} forAdmin />}
      </PagedList>
    </Screen>
  );
}
