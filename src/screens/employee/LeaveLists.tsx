import { countOf } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { PagedList, Screen } from '../../components/layout';
import { useMedicalSummary } from '../../hooks/data/benefits';
import { useOwnLeave } from '../../hooks/data/leave';
import { useThisYear } from '../../hooks/useUser';
import type { ScreenProps } from '../../types/routes';
import { OwnLeaveCard } from './OwnLeaveCard';

export function LeaveScreen({ navigation }: ScreenProps<'Leave'>): ReactElement {
  const year = useThisYear();
  const balance = useMedicalSummary(year).data?.sickDays;
  return (
    <Screen
      title="Leave requests"
      subtitle={balance ? `${countOf(balance.remaining, 'day')} remaining in ${year}` : undefined}
      action={{ label: 'Request leave', icon: 'add', onPress: () => navigation.navigate('LeaveForm') }}
    >
      <PagedList
        list={useOwnLeave({})}
        empty={{
          icon: 'bed',
          title: 'No leave requests',
          detail: 'Request sick leave, and follow your manager’s decision here.',
        }}
      >
        {(request) => <OwnLeaveCard request={request} />}
      </PagedList>
    </Screen>
  );
}

export function DaysTakenScreen(): ReactElement {
  const year = useThisYear();
  const balance = useMedicalSummary(year).data?.sickDays;
  return (
    <Screen
      title="Sick days taken"
      subtitle={balance ? `${balance.taken} of ${balance.allowed} in ${year}` : undefined}
    >
      <PagedList
        list={useOwnLeave({ year, status: 'Approved' })}
        empty={{
          icon: 'bed',
          title: `No sick days taken in ${year}`,
          detail: 'A request counts here once it is approved.',
        }}
      >
        {(request) => <OwnLeaveCard request={request} />}
      </PagedList>
    </Screen>
  );
}
