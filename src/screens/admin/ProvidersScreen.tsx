import { PROVIDER_TYPE_LABELS, type ProviderType } from '@docketwell/domain';
import { useState, type ReactElement } from 'react';
import { Choices, IconButton, IconTile, Pill, RowCard, SearchField } from '../../components/basics';
import { useSpreadsheets } from '../../components/documents';
import type { BlankProps } from '../../components/feedback';
import { PagedList, Screen, SideScroll } from '../../components/layout';
import { PROVIDER_LOOKS } from '../../constants/looks';
import { useProviders } from '../../hooks/data/providers';
import { useSearch } from '../../hooks/useSettled';
import type { ScreenProps } from '../../types/routes';
import { optionsFrom, orAll, providerText } from '../../utils/text';

export function ProvidersScreen({ navigation }: ScreenProps<'Providers'>): ReactElement {
  const search = useSearch();
  const spreadsheets = useSpreadsheets();
  const [type, setType] = useState<ProviderType>();
  const query = { q: search.q, type, withInactive: true };

  const empty: BlankProps =
    (search.q ?? type)
      ? { icon: 'search', title: 'No provider matches' }
      : {
          icon: 'business',
          title: 'No providers yet — add the first one',
          detail: 'Employees can book only with the providers listed here.',
          action: spreadsheets.importing('providers'),
        };

  return (
    <Screen
      title="Providers"
      action={{ label: 'Add provider', icon: 'add', onPress: () => navigation.navigate('ProviderForm') }}
      menu={[spreadsheets.importing('providers'), spreadsheets.exporting('providers', query)]}
      search={<SearchField search={search} label="Search by name or city" />}
      toolbar={
        <SideScroll>
          <Choices
            label="Type"
            layout="line"
            options={orAll('All', optionsFrom(PROVIDER_TYPE_LABELS))}
            value={type}
            onChange={setType}
          />
        </SideScroll>
      }
    >
      <PagedList list={useProviders(query)} empty={empty}>
        {({ id, ...provider }) => (
          <RowCard
            leading={<IconTile {...PROVIDER_LOOKS[provider.type]} {...(!provider.active && { tint: 'grey' })} />}
            title={provider.name}
            detail={providerText(provider)}
            trailing={!provider.active && <Pill label="Inactive" tint="grey" />}
            onPress={() => navigation.navigate('ProviderForm', { id })}
            control={
              <IconButton
                label={`Bookings at ${provider.name}`}
                icon="calendar-outline"
                onPress={() => navigation.navigate('ProviderBookings', { id })}
              />
            }
          />
        )}
      </PagedList>
    </Screen>
  );
}
