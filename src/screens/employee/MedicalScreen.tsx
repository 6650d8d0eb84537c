import { BENEFITS_NOT_SET, type MedicalSummary } from '@docketwell/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  AppText,
  Card,
  Columns,
  DateTile,
  Figures,
  Heading,
  IconTile,
  LinkTile,
  RowCard,
} from '../../components/basics';
import { Unread } from '../../components/feedback';
import { Header, HeroScreen } from '../../components/layout';
import { useHomeCounts } from '../../hooks/data/accounts';
import { useMedicalSummary } from '../../hooks/data/benefits';
import { useReminders } from '../../hooks/data/reminders';
import { useAtDesk } from '../../hooks/useTheme';
import { useThisYear, useToday } from '../../hooks/useUser';
import type { ScreenProps } from '../../types/routes';
import { dayName, withTime } from '../../utils/dates';
import { dotted } from '../../utils/text';
import { InsuranceCard } from './InsuranceCard';
import { ReminderHint } from './ReminderHint';

export function MedicalScreen({ navigation }: ScreenProps<'Medical'>): ReactElement {
  const year = useThisYear();
  const summary = useMedicalSummary(year);
  const pending = useHomeCounts().data?.medical?.pendingRequests;

  return (
    <HeroScreen hero={<Header title="Medical" subtitle={`Your benefits for ${year}`} place="section" />}>
      {summary.data ? (
        <Standing summary={summary.data} />
      ) : (
        <Card>
          <Unread read={summary} />
        </Card>
      )}
      <ReminderHint />
      <Columns count={useAtDesk() ? 4 : 2}>
        <LinkTile icon="calendar" tint="blue" label="Book" onPress={() => navigation.navigate('Book')} />
        <LinkTile icon="bed" tint="amber" label="Request leave" onPress={() => navigation.navigate('LeaveForm')} />
        <LinkTile icon="time" tint="violet" label="History" onPress={() => navigation.navigate('History')} />
        <LinkTile icon="document-text" tint="green" label="Reports" onPress={() => navigation.navigate('Reports')} />
      </Columns>
      <RowCard
        leading={<IconTile icon="list" tint="teal" />}
        title="Leave requests"
        detail={pending ? `${pending} pending` : undefined}
        onPress={() => navigation.navigate('Leave')}
      />
    </HeroScreen>
  );
}

function Standing({
  summary: { insurance, sickDays, nextAppointment: next },
}: {
  summary: MedicalSummary;
}): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { permission, wanted } = useReminders();
  const reminded = permission === 'granted' && wanted?.some(({ id }) => id === next?.id);

  return (
    <>
      {insurance && sickDays ? (
        <>
          <InsuranceCard insurance={insurance} onPress={() => navigation.navigate('InsuranceUse')} />
          <Card onPress={() => navigation.navigate('DaysTaken')}>
            <AppText type="strong">Sick days</AppText>
            <Figures figures={{ Allowed: sickDays.allowed, Taken: sickDays.taken, Remaining: sickDays.remaining }} />
          </Card>
        </>
      ) : (
        <RowCard
          leading={<IconTile icon="hourglass" tint="amber" />}
          title={BENEFITS_NOT_SET}
          detail="You can book appointments. Sick leave needs an admin to set your allowance first."
        />
      )}
      <Heading
        title="Next appointment"
        action={next && { label: 'See all', onPress: () => navigation.navigate('Upcoming') }}
      />
      {next ? (
        <RowCard
          leading={<DateTile date={next.date} tint="green" />}
          title={withTime(next.providerName, next.time)}
          detail={dotted(dayName(next.date, today), reminded && 'Reminder set')}
          onPress={() => navigation.navigate('Appointment', { id: next.id })}
        />
      ) : (
        <Card>
          <AppText type="small" tone="quiet">
            No appointments
          </AppText>
        </Card>
      )}
    </>
  );
}
