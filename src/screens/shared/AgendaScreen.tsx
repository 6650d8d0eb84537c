import { isOverdue } from '@docketwell/domain';
import { useState, type ReactElement } from 'react';
import { Choices, Heading } from '../../components/basics';
import { LawyerFilter } from '../../components/cases';
import { Callout } from '../../components/feedback';
import { PagedList, Screen, ScrollBody, ShortList, SideScroll } from '../../components/layout';
import { useAgenda } from '../../hooks/data/agenda';
import { useHasRole, useToday } from '../../hooks/useUser';
import { dayName } from '../../utils/dates';
import { optionsFrom } from '../../utils/text';
import { AgendaCard } from './agenda/AgendaCard';
import { MonthCard } from './agenda/MonthCard';

const VIEWS = { list: 'List', month: 'Month' };

export function AgendaScreen(): ReactElement {
  const [view, setView] = useState<keyof typeof VIEWS>('list');
  const [lawyerId, setLawyerId] = useState<string>();
  const today = useToday();
  const ahead = useAgenda({ lawyerId });

  const toolbar = (
    <SideScroll>
      <Choices label="View" layout="line" options={optionsFrom(VIEWS)} value={view} onChange={setView} />
      {useHasRole('legal_officer') && <LawyerFilter lawyerId={lawyerId} onChange={setLawyerId} />}
    </SideScroll>
  );

  return (
    <Screen title="Agenda" place="tab" toolbar={toolbar}>
      {view === 'list' ? (
        <PagedList
          key={lawyerId}
          list={ahead}
          groupOf={(item) => (isOverdue(item, today) ? 'Overdue' : dayName(item.date, today))}
          empty={{
            icon: 'calendar',
            title: 'Nothing on the agenda',
            detail: 'Key dates, appointments and leave appear here as they are set.',
          }}
        >
          {(item) => <AgendaCard item={item} />}
        </PagedList>
      ) : (
        <ScrollBody>
          {ahead.data?.some((item) => isOverdue(item, today)) && (
            <Callout
              kind="warning"
              icon="alarm"
              message="Some dates are overdue."
              action={{ label: 'Show them', onPress: () => setView('list') }}
            />
          )}
          <Month lawyerId={lawyerId} />
        </ScrollBody>
      )}
    </Screen>
  );
}

function Month({ lawyerId }: { lawyerId?: string }): ReactElement {
  const today = useToday();
  const [day, setDay] = useState(today);
  return (
    <>
      <MonthCard chosen={day} lawyerId={lawyerId} onChoose={setDay} />
      <Heading title={dayName(day, today)} />
      <ShortList list={useAgenda({ from: day, to: day, lawyerId, overdue: false })} whenEmpty="Nothing on this day.">
        {(item) => <AgendaCard item={item} />}
      </ShortList>
    </>
  );
}
