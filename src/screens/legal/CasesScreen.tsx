import type { ReactElement } from 'react';
import { useSpreadsheets } from '../../components/documents';
import type { BlankProps } from '../../components/feedback';
import { useCaseCounts, useCases } from '../../hooks/data/cases';
import { useSearch } from '../../hooks/useSettled';
import type { ScreenProps } from '../../types/routes';
import { CaseBrowser } from '../shared/case/CaseBrowser';
import { CaseFilters, filterFrom, totalOf } from './CaseFilters';

export function CasesScreen({ route: { params }, navigation }: ScreenProps<'Cases'>): ReactElement {
  const search = useSearch();
  const spreadsheets = useSpreadsheets();
  const filter = filterFrom(params);
  const query = { ...filter, q: search.q };
  const cases = useCases(query);
  const counts = useCaseCounts({ ...query, status: undefined }).data;

  const empty: BlankProps = Object.values(filter).some(Boolean)
    ? {
        icon: 'funnel',
        title: 'No case fits these filters',
        action: { label: 'Clear filters', onPress: () => navigation.replaceParams({}) },
      }
    : {
        icon: 'briefcase',
        title: 'No cases yet — create the first one',
        detail: 'Or bring them in from a spreadsheet.',
        action: spreadsheets.importing('cases'),
      };

  return (
    <CaseBrowser
      title="Cases"
      subtitle={counts && `${(totalOf(counts) - counts.Closed).toLocaleString('en')} live`}
      action={{ label: 'New case', icon: 'add', onPress: () => navigation.navigate('CaseForm') }}
      menu={[
        { label: 'Overview', icon: 'stats-chart-outline', onPress: () => navigation.navigate('Overview') },
        {
          label: 'Search inside cases',
          icon: 'search-outline',
          onPress: () => navigation.navigate('Search', { q: search.q }),
        },
        { label: 'Hand over cases', icon: 'swap-horizontal-outline', onPress: () => navigation.navigate('Handover') },
        spreadsheets.importing('cases'),
        spreadsheets.exporting('cases', query),
      ]}
      toolbar={
        <CaseFilters
          filter={filter}
          counts={counts}
          lawyerName={cases.data?.[0]?.lawyerName}
          onChange={navigation.setParams}
        />
      }
      {...{ cases, search, empty }}
      open={params?.open}
      section={params?.section}
      onOpen={navigation.setParams}
    />
  );
}
