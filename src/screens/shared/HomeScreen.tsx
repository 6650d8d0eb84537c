import { countOf, formatDate, LEGAL_ROLES } from '@docketwell/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText, Columns, Heading, IconButton, Inline, LinkTile, Stack } from '../../components/basics';
import { UploadsCallout } from '../../components/documents';
import { Callout } from '../../components/feedback';
import { HeroScreen, ShortList } from '../../components/layout';
import { useHomeCounts } from '../../hooks/data/accounts';
import { useAgenda } from '../../hooks/data/agenda';
import { useAskForReminders, useReminders } from '../../hooks/data/reminders';
import { useAreas } from '../../hooks/useAreas';
import { useAtDesk } from '../../hooks/useTheme';
import { useHasRole, useNow, useToday, useUser } from '../../hooks/useUser';
import { givenName } from '../../utils/text';
import { AgendaCard } from './agenda/AgendaCard';

const NEXT_FEW = 4;

function partOfDay(now: number): string {
  const hour = new Date(now).getHours();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function HomeScreen(): ReactElement {
  const { navigate } = useNavigation();
  const [areas, atDesk, agenda] = [useAreas(), useAtDesk(), useAgenda({})];
  const [{ permission, wanted }, askForReminders] = [useReminders(), useAskForReminders()];
  const waiting = areas.reduce((sum, { count }) => sum + count, 0);
  const standing = waiting ? `${countOf(waiting, 'thing is', 'things are')} waiting` : 'You’re up to date';

  const hero = (
    <Inline style={{ alignItems: 'flex-start' }}>
      <Stack gap="xs" fill>
        <AppText type="small" tone="quiet">
          {formatDate(useToday(), 'EEEE d MMMM')}
        </AppText>
        <AppText role="heading" type="display">
          Good {partOfDay(useNow())}, {givenName(useUser().fullName)}
        </AppText>
        <AppText type="small" tone="quiet">
          {useHomeCounts().data ? standing : ' '}
        </AppText>
      </Stack>
      {useHasRole(...LEGAL_ROLES) && !atDesk && (
        <IconButton label="Search" icon="search" onPress={() => navigate('Search')} />
      )}
    </Inline>
  );

  return (
    <HeroScreen hero={hero}>
      <Columns role="group" aria-label="Your roles" count={atDesk && areas.length !== 4 ? 3 : 2} minWidth={140}>
        {areas.map(({ route, ...area }) => (
          <LinkTile key={route} {...area} onPress={() => navigate(route)} />
        ))}
      </Columns>
      <UploadsCallout />
      {permission === 'undetermined' && !!wanted?.length && (
        <Callout
          kind="info"
          icon="notifications"
          message="Get a reminder the day before each date."
          action={{ label: 'Turn on', onPress: askForReminders }}
        />
      )}
      {areas.some(({ role }) => role !== 'admin') && (
        <>
          <Heading
            title="Coming up"
            action={{ label: 'See all', onPress: () => navigate('Tabs', { screen: 'Agenda' }) }}
          />
          <ShortList
            list={{ ...agenda, data: agenda.data?.slice(0, NEXT_FEW), hasMore: false }}
            whenEmpty="Nothing is coming up."
          >
            {(item) => <AgendaCard item={item} />}
          </ShortList>
        </>
      )}
    </HeroScreen>
  );
}
