import { describeAuditEntry } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { AppText, AuditLines, Card, CardFooter, Meta } from '../../components/basics';
import { PagedList, Screen } from '../../components/layout';
import { useCase, useCaseHistory } from '../../hooks/data/cases';
import { useToday } from '../../hooks/useUser';
import type { ScreenProps } from '../../types/routes';
import { momentText } from '../../utils/dates';
import { dotted } from '../../utils/text';

export function CaseHistoryScreen({ route: { params } }: ScreenProps<'CaseHistory'>): ReactElement {
  const legalCase = useCase(params.id).data;
  const today = useToday();

  return (
    <Screen title="History" subtitle={dotted(legalCase?.number, legalCase?.title)}>
      <PagedList list={useCaseHistory(params.id)} empty={{ icon: 'time', title: 'No changes yet' }}>
        {(entry) => {
          const { title, lines } = describeAuditEntry(entry);
          return (
            <Card>
              <AppText type="strong">{title}</AppText>
              <AuditLines lines={lines} />
              <CardFooter>
                <Meta shrinks icon="person-outline" text={entry.userName ?? 'The operator'} />
                <Meta icon="time-outline" text={momentText(entry.at, today)} />
              </CardFooter>
            </Card>
          );
        }}
      </PagedList>
    </Screen>
  );
}
