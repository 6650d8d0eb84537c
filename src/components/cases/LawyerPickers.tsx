import { useState, type ReactElement } from 'react';
import { useLawyers } from '../../hooks/data/cases';
import { useSearch } from '../../hooks/useSettled';
import type { Option } from '../../types/ui';
import { LookupChip, LookupSheet, type Picking } from '../sheets';

interface SheetProps extends Picking<string> {
  /** The words for choosing nobody, where that is allowed. */
  none?: string | false;
  withFormer?: boolean;
}

export function LawyerSheet({ none, withFormer, ...picking }: SheetProps): ReactElement {
  const search = useSearch();
  return (
    <LookupSheet
      {...picking}
      search={search}
      list={useLawyers({ q: search.q, withFormer })}
      toOption={({ id, fullName, assignable }) => ({
        value: id,
        label: fullName,
        detail: assignable ? undefined : 'No longer a lawyer here',
      })}
      none={!!none && { value: '', label: none }}
      whenEmpty="There are no lawyers yet. An admin can invite one."
    />
  );
}

interface FilterProps {
  lawyerId: string | undefined;
  /** For a filter that came with a link. */
  knownName?: string | null;
  onChange(lawyerId: string | undefined): void;
}

const EVERYBODY = 'All lawyers';

export function LawyerFilter({ lawyerId = '', knownName, onChange }: FilterProps): ReactElement {
  const [picked, setPicked] = useState<Option<string>>();
  const name = picked?.value === lawyerId ? picked.label : (knownName ?? 'One lawyer');

  function change(option: Option<string>): void {
    setPicked(option);
    onChange(option.value || undefined);
  }
  return (
    <LookupChip label={lawyerId ? name : 'Lawyer'} filtering={!!lawyerId} onChange={change}>
      {(onPick) => <LawyerSheet title="Lawyer" value={lawyerId} none={EVERYBODY} withFormer onPick={onPick} />}
    </LookupChip>
  );
}
