import type { ReactElement } from 'react';
import { Button } from '../../components/basics';
import { PagedList, Screen } from '../../components/layout';
import { LeaveCard } from '../../components/medical';
import { useStrandedLeave } from '../../hooks/data/leave';
import type { ScreenProps } from '../../types/routes';

export function StrandedScreen({ navigation }: ScreenProps<'Stranded'>): ReactElement {
  return (
    <Screen title="Stranded requests" subtitle="They wait for a new manager">
      <PagedList
        list={useStrandedLeave()}
        empty={{ icon: 'checkmark-circle', tint: 'green', title: 'Every pending request has an approver' }}
      >
        {(request) => (
          <LeaveCard request={request} named>
            <Button
              label="Set a manager"
              kind="soft"
              compact
              onPress={() => navigation.navigate('UserForm', { id: request.userId })}
            />
          </LeaveCard>
        )}
      </PagedList>
    </Screen>
  );
}
