import type { ReactElement } from 'react';
import { Card } from '../../components/basics';
import { DocumentRow } from '../../components/documents';
import { PagedList, Screen } from '../../components/layout';
import { useAppointments } from '../../hooks/data/appointments';
import { useToday } from '../../hooks/useUser';
import { shortDate } from '../../utils/dates';
import { dotted } from '../../utils/text';

export function ReportsScreen(): ReactElement {
  const today = useToday();
  return (
    <Screen title="Reports">
      <PagedList
        list={useAppointments('own', { view: 'reports' })}
        empty={{
          icon: 'document-text',
          title: 'No reports yet',
          detail: 'When a report on one of your visits is ready, it appears here.',
        }}
      >
        {({ report, providerName, date }) =>
          report && (
            <Card>
              <DocumentRow document={report} detail={dotted(providerName, shortDate(date, today))} />
            </Card>
          )
        }
      </PagedList>
    </Screen>
  );
}
