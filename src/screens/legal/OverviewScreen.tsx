import { CASE_STATUS_LABELS, CASE_TYPE_LABELS, CASE_VIEW_LABELS } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { AppText, Card, Columns } from '../../components/basics';
import { AwaitedScreen, Header, HeroScreen } from '../../components/layout';
import { FILL } from '../../constants/layout';
import { STATUS_TINTS } from '../../constants/looks';
import { useCaseOverview } from '../../hooks/data/cases';
import { useAtDesk } from '../../hooks/useTheme';
import type { CaseListParams, ScreenProps } from '../../types/routes';
import { Bars } from './Bars';
import { MonthColumns } from './MonthColumns';

const FIGURES = [
  { view: 'live', figure: 'live' },
  { view: 'overdue', figure: 'overdue' },
  { view: 'quiet', figure: 'quiet' },
  { view: 'needs_lawyer', figure: 'needsLawyer' },
] as const;

export function OverviewScreen({ navigation }: ScreenProps<'Overview'>): ReactElement {
  const atDesk = useAtDesk();
  const open = (filter: CaseListParams): void => navigation.push('Cases', filter);

  return (
    <AwaitedScreen title="Overview" read={useCaseOverview()}>
      {(overview) => (
        <HeroScreen hero={<Header title="Overview" subtitle="Each figure opens its cases" place="section" />}>
          <Columns count={atDesk ? 4 : 2}>
            {FIGURES.map(({ view, figure }) => (
              <Card key={view} style={FILL} onPress={() => open({ view })}>
                <AppText type="display" tone={view === 'overdue' && overview.overdue > 0 ? 'danger' : 'text'}>
                  {overview[figure].toLocaleString('en')}
                </AppText>
                <AppText type="small" tone="quiet">
                  {CASE_VIEW_LABELS[view]}
                </AppText>
              </Card>
            ))}
          </Columns>
          <Columns count={atDesk ? 2 : 1}>
            <Bars
              title="Live cases by status"
              bars={overview.byStatus.map(({ status, count }) => ({
                label: CASE_STATUS_LABELS[status],
                count,
                tint: STATUS_TINTS[status],
                onPress: () => open({ status }),
              }))}
            />
            <Bars
              title="Live cases by type"
              bars={overview.byType.map(({ type, count }) => ({
                label: CASE_TYPE_LABELS[type],
                count,
                onPress: () => open({ type, view: 'live' }),
              }))}
            />
          </Columns>
          <MonthColumns months={overview.byMonth} onOpen={open} />
          <Bars
            title="Live cases by lawyer"
            bars={overview.byLawyer.map(({ lawyerId, lawyerName, count }) => ({
              label: lawyerName,
              count,
              onPress: () => open({ lawyerId, view: 'live' }),
            }))}
          />
        </HeroScreen>
      )}
    </AwaitedScreen>
  );
}
