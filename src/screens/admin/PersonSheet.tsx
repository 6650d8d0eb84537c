import type { UserQuery } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { LookupSheet, type Picking } from '../../components/sheets';
import { useUsers } from '../../hooks/data/accounts';
import { useSearch } from '../../hooks/useSettled';

interface Props extends Picking<string> {
  /** The words for choosing nobody. */
  none: string;
  among?: UserQuery;
  exceptId?: string;
  whenEmpty?: string;
}

export function PersonSheet({
  none,
  among,
  exceptId,
  whenEmpty = 'There is nobody to choose.',
  ...picking
}: Props): ReactElement {
  const search = useSearch();
  const people = useUsers({ ...among, q: search.q });
  return (
    <LookupSheet
      {...picking}
      search={search}
      list={{ ...people, data: people.data?.filter(({ id }) => id !== exceptId) }}
      toOption={({ id, fullName, email }) => ({ value: id, label: fullName, detail: email })}
      none={{ value: '', label: none }}
      whenEmpty={whenEmpty}
    />
  );
}
