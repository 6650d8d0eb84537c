import { countOf, type AdminCounts } from '@docketwell/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card, Columns, Heading, IconTile, LinkTile, Row, RuledCard } from '../../components/basics';
import { Unread } from '../../components/feedback';
import { Header, HeroScreen } from '../../components/layout';
import { useHomeCounts, useUsers } from '../../hooks/data/accounts';
import { useProviders } from '../../hooks/data/providers';
import { useAtDesk } from '../../hooks/useTheme';
import type { ScreenProps } from '../../types/routes';

const SECTIONS = [
  { route: 'Users', icon: 'people', tint: 'blue', label: 'Users', detail: 'Invitations, roles, managers' },
  { route: 'Benefits', icon: 'wallet', tint: 'green', label: 'Benefits', detail: 'Limits and sick days' },
  { route: 'Providers', icon: 'business', tint: 'teal', label: 'Providers', detail: 'Where employees book' },
  { route: 'Outcomes', icon: 'clipboard', tint: 'amber', label: 'Outcomes', detail: 'Attendance, costs, reports' },
  { route: 'Spreadsheets', icon: 'grid', tint: 'violet', label: 'Spreadsheets', detail: 'Import and export' },
  { route: 'Audit', icon: 'shield-checkmark', tint: 'grey', label: 'Audit log', detail: 'Who changed what' },
] as const;

export function AdminScreen({ navigation }: ScreenProps<'Admin'>): ReactElement {
  const counts = useHomeCounts();
  return (
    <HeroScreen hero={<Header title="Admin" subtitle="What needs attention" place="section" />}>
      {counts.data?.admin ? (
        <Attention counts={counts.data.admin} />
      ) : (
        <Card>
          <Unread read={counts} />
        </Card>
      )}
      <Heading title="Manage" />
      <Columns count={useAtDesk() ? 3 : 2}>
        {SECTIONS.map(({ route, ...tile }) => (
          <LinkTile key={route} {...tile} onPress={() => navigation.navigate(route)} />
        ))}
      </Columns>
    </HeroScreen>
  );
}

function Attention({ counts }: { counts: AdminCounts }): ReactElement {
  const { navigate } = useNavigation();
  const { outcomesDue, withoutBenefit, withoutManager, strandedRequests } = counts;
  const alone = useUsers({ limit: 2 }).data?.length === 1;
  const noProviders = useProviders({ limit: 1 }).data?.length === 0;
  return (
    <RuledCard>
      {!alone && !noProviders && !Object.values(counts).some(Boolean) && (
        <Row leading={<IconTile icon="checkmark-circle" tint="green" />} title="Nothing needs attention" />
      )}
      {alone && (
        <Row
          leading={<IconTile icon="person-add" tint="blue" />}
          title="Nobody else is invited yet"
          onPress={() => navigate('Users')}
        />
      )}
      {noProviders && (
        <Row
          leading={<IconTile icon="business" tint="amber" />}
          title="No provider to book with"
          onPress={() => navigate('Providers')}
        />
      )}
      {outcomesDue > 0 && (
        <Row
          leading={<IconTile icon="clipboard" tint="amber" />}
          title={`${countOf(outcomesDue, 'outcome')} to record`}
          onPress={() => navigate('Outcomes')}
        />
      )}
      {withoutBenefit > 0 && (
        <Row
          leading={<IconTile icon="wallet" tint="amber" />}
          title={`${countOf(withoutBenefit, 'employee')} without benefits`}
          onPress={() => navigate('Benefits', { show: 'missing' })}
        />
      )}
      {withoutManager > 0 && (
        <Row
          leading={<IconTile icon="person" tint="amber" />}
          title={`${countOf(withoutManager, 'employee')} without a manager`}
          onPress={() => navigate('Users', { show: 'without-manager' })}
        />
      )}
      {strandedRequests > 0 && (
        <Row
          leading={<IconTile icon="bed" tint="red" />}
          title={`${countOf(strandedRequests, 'leave request')} with no approver`}
          onPress={() => navigate('Stranded')}
        />
      )}
    </RuledCard>
  );
}
