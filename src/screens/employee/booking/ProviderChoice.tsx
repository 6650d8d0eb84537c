import { PROVIDER_TYPE_LABELS, type Provider, type ProviderType } from '@docketwell/domain';
import { useState, type ReactElement } from 'react';
import { Button, Choices, IconTile, RowCard, SearchField, Stack } from '../../../components/basics';
import { ShortList } from '../../../components/layout';
import { PROVIDER_LOOKS } from '../../../constants/looks';
import { useProviders } from '../../../hooks/data/providers';
import { useSearch } from '../../../hooks/useSettled';
import { optionsFrom, providerText } from '../../../utils/text';

const SEARCHABLE_FROM = 8;

interface Props {
  chosen: Provider | null;
  onChoose(provider: Provider | null): void;
}

export function ProviderChoice({ chosen, onChoose }: Props): ReactElement {
  const [type, setType] = useState<ProviderType>(chosen?.type ?? 'clinic');
  const search = useSearch();
  const providers = useProviders({ type, q: search.q, limit: SEARCHABLE_FROM });
  const searching = !!search.typed || !!search.q;

  function chooseType(next: ProviderType): void {
    setType(next);
    if (next !== type) onChoose(null);
  }

  const row = (provider: Provider): ReactElement => (
    <RowCard
      leading={<IconTile {...PROVIDER_LOOKS[provider.type]} />}
      title={provider.name}
      detail={providerText(provider)}
      onPress={chosen ? undefined : () => onChoose(provider)}
      control={chosen && <Button label="Change" kind="plain" compact onPress={() => onChoose(null)} />}
    />
  );

  return (
    <Stack>
      <Choices
        label="Provider type"
        layout="spread"
        options={optionsFrom(PROVIDER_TYPE_LABELS)}
        value={type}
        onChange={chooseType}
      />
      {!chosen && (searching || (providers.data?.length ?? 0) >= SEARCHABLE_FROM) && (
        <SearchField search={search} label="Search by name or city" />
      )}
      {chosen ? (
        row(chosen)
      ) : (
        <ShortList
          list={providers}
          whenEmpty={
            searching ? 'No provider matches.' : 'No approved provider of this type yet. An admin can add one.'
          }
        >
          {row}
        </ShortList>
      )}
    </Stack>
  );
}
