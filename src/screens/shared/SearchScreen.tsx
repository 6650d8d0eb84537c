import type { CaseSection, SearchHit } from '@docketwell/domain';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';
import { AppText, Card, IconTile, Row, SearchField } from '../../components/basics';
import { Blank } from '../../components/feedback';
import { PagedList, Screen } from '../../components/layout';
import { useSearchHits } from '../../hooks/data/cases';
import { useSearch } from '../../hooks/useSettled';
import { themedStyles } from '../../hooks/useTheme';
import type { ScreenProps } from '../../types/routes';
import type { Look } from '../../types/ui';
import { dotted } from '../../utils/text';

const KINDS: Record<SearchHit['kind'], Look & { label: string; section: CaseSection }> = {
  case: { icon: 'briefcase', tint: 'teal', label: 'Case', section: 'summary' },
  procedure: { icon: 'git-commit', tint: 'violet', label: 'Procedure', section: 'procedures' },
  message: { icon: 'chatbubble', tint: 'blue', label: 'Message', section: 'messages' },
  document: { icon: 'document-text', tint: 'red', label: 'Document', section: 'documents' },
};

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactElement {
  const search = useSearch(route.params?.q);
  return (
    <Screen
      title="Search"
      place="section"
      search={<SearchField search={search} label="Search inside cases" autoFocus />}
    >
      {search.q ? (
        <Hits q={search.q} />
      ) : (
        <Blank
          icon="search"
          title="Find a word or a phrase"
          detail="Search covers your cases, their procedures and messages, and the text inside their documents."
        />
      )}
    </Screen>
  );
}

function Hits({ q }: { q: string }): ReactElement {
  const navigation = useNavigation();

  function open({ kind, id, caseId, page }: SearchHit): void {
    if (kind === 'document') navigation.navigate('Document', { id, page: page ?? undefined });
    else
      navigation.navigate('Case', {
        id: caseId,
        section: KINDS[kind].section,
        focus: kind === 'case' ? undefined : id,
      });
  }

  return (
    <PagedList
      list={useSearchHits(q)}
      empty={{
        icon: 'search',
        title: 'Nothing found',
        detail: 'Try fewer words. The text of scans and locked files cannot be searched.',
      }}
    >
      {(hit) => (
        <Card onPress={() => open(hit)}>
          <Row leading={<IconTile {...KINDS[hit.kind]} />} title={hit.title}>
            <AppText type="caption" tone="quiet" numberOfLines={2}>
              {dotted(
                KINDS[hit.kind].label,
                hit.page && `Page ${hit.page}`,
                hit.caseNumber,
                hit.kind !== 'case' && hit.caseTitle,
              )}
            </AppText>
          </Row>
          <Excerpt hit={hit} />
        </Card>
      )}
    </PagedList>
  );
}

function Excerpt({ hit: { excerpt, matches } }: { hit: SearchHit }): ReactElement {
  const styles = useStyles();
  return (
    <AppText type="small" paragraph selectable={false}>
      {matches.map(([start, end], index) => (
        <Fragment key={start}>
          {excerpt.slice(matches[index - 1]?.[1], start)}
          <Text style={styles.match}>{excerpt.slice(start, end)}</Text>
        </Fragment>
      ))}
      {excerpt.slice(matches.at(-1)?.[1])}
    </AppText>
  );
}

const useStyles = themedStyles(({ tints: { amber } }) => ({
  match: { fontWeight: '700', color: amber.ink, backgroundColor: amber.wash },
}));
