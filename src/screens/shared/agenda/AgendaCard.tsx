import { isOverdue, type AgendaItem, type AgendaKeyDate } from '@docketwell/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DateTile, Inline, Meta, Pill, RowCard, StatusPill } from '../../../components/basics';
import { KeyDateCard } from '../../../components/cases';
import { AGENDA_TINTS } from '../../../constants/looks';
import { useToday, useUser } from '../../../hooks/useUser';
import { dueText, periodText, withTime } from '../../../utils/dates';
import { dotted, isolated } from '../../../utils/text';

export function AgendaCard({ item }: { item: AgendaItem }): ReactElement {
  const { navigate } = useNavigation();
  const today = useToday();
  const leading = <DateTile date={item.date} tint={AGENDA_TINTS[item.kind]} />;

  switch (item.kind) {
    case 'key_date':
      return <CaseDate key={item.id} item={item} />;
    case 'appointment':
      return (
        <RowCard
          leading={leading}
          title={withTime('Appointment', item.time)}
          detail={item.providerName}
          onPress={() => navigate('Appointment', { id: item.id })}
        />
      );
    case 'leave':
      return (
        <RowCard
          leading={leading}
          title="Your sick leave"
          detail={periodText(item, today)}
          trailing={<StatusPill status={item.status} />}
          onPress={() => navigate('Leave')}
        />
      );
    case 'away':
      return <RowCard leading={leading} title={`Away: ${isolated(item.userName)}`} detail={periodText(item, today)} />;
  }
}

function CaseDate({ item }: { item: AgendaKeyDate }): ReactElement {
  const { navigate } = useNavigation();
  const [today, user] = [useToday(), useUser()];
  const [overdue, somebodyElses] = [isOverdue(item, today), item.lawyerId !== user.id];

  return (
    <KeyDateCard
      keyDate={item}
      detail={dotted(item.caseNumber, item.caseTitle)}
      onPress={() => navigate('Case', { id: item.caseId })}
    >
      {(overdue || item.clash || somebodyElses) && (
        <Inline wrap>
          {overdue && <Pill label={dueText(item.date, today)} tint="red" icon="alarm-outline" />}
          {item.clash && <Pill label="Another hearing that day" tint="amber" icon="warning" />}
          {somebodyElses && <Meta shrinks icon="person-outline" text={item.lawyerName ?? 'No lawyer yet'} />}
        </Inline>
      )}
    </KeyDateCard>
  );
}
