import type { ReactElement, ReactNode } from 'react';
import { useShowSheet } from '../../hooks/useSheet';
import type { Option } from '../../types/ui';
import { Chip } from '../basics';

interface Props<Value> {
  label: string;
  filtering: boolean;
  onChange(option: Option<Value>): void;
  /** The sheet to choose in. */
  children(onPick: (option: Option<Value>) => void): ReactNode;
}

export function LookupChip<Value>({ label, filtering, onChange, children }: Props<Value>): ReactElement {
  const showSheet = useShowSheet();

  async function choose(): Promise<void> {
    const picked = await showSheet(children);
    if (picked) onChange(picked);
  }
  return <Chip label={label} icon="chevron-down" selected={filtering} onPress={choose} />;
}
