import type { Case } from '@docketwell/domain';
import { useNavigation } from '@react-navigation/native';
import { use, useEffect, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { SearchField } from '../../../components/basics';
import { CaseCard } from '../../../components/cases';
import { Blank, type BlankProps } from '../../../components/feedback';
import { PagedList, Screen } from '../../../components/layout';
import { FILL } from '../../../constants/layout';
import { InFrontContext, type ListRead } from '../../../hooks/data/reads';
import type { Search } from '../../../hooks/useSettled';
import { themedStyles, useAtDesk } from '../../../hooks/useTheme';
import type { OpenCaseParams } from '../../../types/routes';
import { CaseDetail } from './CaseDetail';

interface Props extends Omit<ComponentProps<typeof Screen>, 'search' | 'children'>, OpenCaseParams {
  cases: ListRead<Case>;
  search: Search;
  empty: BlankProps;
  mine?: boolean;
  onOpen(params: OpenCaseParams): void;
}

/** A list of cases. At a desk the chosen one stands beside it, and none is chosen unasked, since opening clears New. */
export function CaseBrowser({ cases, search, empty, mine, open, section, onOpen, ...screen }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const atDesk = useAtDesk();

  // After a tablet is turned, or a desk's link is opened on a phone, the case gets a screen of its own.
  const withoutPane = use(InFrontContext) && !atDesk;
  useEffect(() => {
    if (!withoutPane || !open) return;
    onOpen({ open: undefined, section: undefined });
    navigation.navigate('Case', { id: open, section });
  }, [navigation, onOpen, open, section, withoutPane]);

  const noMatch: BlankProps = {
    icon: 'search',
    title: 'No case matches',
    detail: 'This looks at numbers, titles, court references and opposing parties.',
    action: { label: 'Search inside cases', onPress: () => navigation.navigate('Search', { q: search.q }) },
  };

  return (
    <View style={styles.panes}>
      <View style={atDesk ? styles.listPane : FILL}>
        <Screen {...screen} place="section" search={<SearchField search={search} label="Search by number or title" />}>
          <PagedList list={cases} empty={search.q ? noMatch : empty}>
            {(legalCase) => (
              <CaseCard
                legalCase={legalCase}
                mine={mine}
                selected={atDesk && legalCase.id === open}
                onPress={() =>
                  atDesk
                    ? onOpen({ open: legalCase.id, section: undefined })
                    : navigation.navigate('Case', { id: legalCase.id })
                }
              />
            )}
          </PagedList>
        </Screen>
      </View>
      {atDesk && (
        <View style={styles.detailPane}>
          {open ? (
            <CaseDetail
              key={open}
              id={open}
              section={section}
              place="section"
              onSection={(next) => onOpen({ section: next })}
            />
          ) : (
            <Blank icon="briefcase" title="Choose a case" detail="It opens here, beside the list." />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: '42%', minWidth: 360, maxWidth: 460, borderRightWidth: 1, borderRightColor: palette.line },
  detailPane: { flex: 1, justifyContent: 'center' },
}));
