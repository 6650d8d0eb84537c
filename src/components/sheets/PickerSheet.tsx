import { foldText } from '@docketwell/domain';
import type { ReactElement } from 'react';
import type { ListRead } from '../../hooks/data/reads';
import { useSearch, type Search } from '../../hooks/useSettled';
import type { Option } from '../../types/ui';
import { AppText, Button, SearchField } from '../basics';
import { Awaited } from '../feedback';
import { OptionRows, type Picking } from './OptionRows';
import { Sheet } from './Sheet';

const SEARCHABLE_FROM = 10;

/** Picks from options that the app knows. */
export function PickerSheet<Value>({
  options,
  ...picking
}: Picking<Value> & { options: readonly Option<Value>[] }): ReactElement {
  const search = useSearch();
  const wanted = foldText(search.typed.trim());
  return (
    <Sheet title={picking.title}>
      {options.length >= SEARCHABLE_FROM && <SearchField search={search} label="Search" />}
      <OptionRows
        {...picking}
        options={options.filter(({ label, detail = '' }) => foldText(`${label} ${detail}`).includes(wanted))}
      />
    </Sheet>
  );
}

interface LookupProps<Item, Value> extends Picking<Value> {
  list: ListRead<Item>;
  search?: Search;
  toOption(item: Item): Option<Value>;
  /** Offered first, for choosing nobody or everybody. */
  none?: Option<Value> | false;
  whenEmpty: string;
}

/** Picks from records that the server pages and searches. */
export function LookupSheet<Item, Value>({
  list,
  search,
  toOption,
  none,
  whenEmpty,
  ...picking
}: LookupProps<Item, Value>): ReactElement {
  const searching = !!search?.typed || !!search?.q || list.outdated;
  return (
    <Sheet title={picking.title}>
      {search && (searching || (list.data?.length ?? 0) >= SEARCHABLE_FROM) && (
        <SearchField search={search} label="Search by name" />
      )}
      <Awaited read={list}>
        {(items) =>
          items.length === 0 && !searching ? (
            <AppText tone="quiet">{whenEmpty}</AppText>
          ) : (
            <OptionRows {...picking} options={[...(none && !searching ? [none] : []), ...items.map(toOption)]} />
          )
        }
      </Awaited>
      {list.hasMore && <Button label="Show more" kind="soft" compact onPress={list.loadMore} />}
    </Sheet>
  );
}
