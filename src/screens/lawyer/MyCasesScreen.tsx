import type { ReactElement } from 'react';
import { Choices } from '../../components/basics';
import { SideScroll } from '../../components/layout';
import { useCases } from '../../hooks/data/cases';
import { useKeptState } from '../../hooks/useKeptInput';
import { useSearch } from '../../hooks/useSettled';
import type { ScreenProps } from '../../types/routes';
import { CaseBrowser } from '../shared/case/CaseBrowser';

const VIEWS = [
  { label: 'All', value: undefined },
  { label: 'Live', value: 'live' },
  { label: 'Overdue', value: 'overdue' },
  { label: 'Unread', value: 'unread' },
] as const;

export function MyCasesScreen({ route: { params }, navigation }: ScreenProps<'MyCases'>): ReactElement {
  const search = useSearch();
  const [view, setView] = useKeptState<(typeof VIEWS)[number]['value']>('my-cases', undefined);

  return (
    <CaseBrowser
      mine
      title="My cases"
      subtitle="By next-action date"
      cases={useCases({ mine: true, q: search.q, view })}
      search={search}
      toolbar={
        <SideScroll>
          <Choices label="Show" layout="line" options={VIEWS} value={view} onChange={setView} />
        </SideScroll>
      }
      empty={
        view
          ? {
              icon: 'briefcase',
              title: 'No such cases',
              action: { label: 'Show all', onPress: () => setView(undefined) },
            }
          : {
              icon: 'briefcase',
              title: 'No cases assigned to you',
              detail: 'When the legal department assigns you one, it appears here.',
            }
      }
      open={params?.open}
      section={params?.section}
      onOpen={navigation.setParams}
    />
  );
}
