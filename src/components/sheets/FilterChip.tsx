import type { ReactElement } from 'react';
import { useShowSheet } from '../../hooks/useSheet';
import type { Option } from '../../types/ui';
import { Chip } from '../basics';
import { PickerSheet } from './PickerSheet';

interface Props<Value> {
  title: string;
  /** The first is the one that filters nothing. */
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function FilterChip<Value>({ title, options, value, onChange }: Props<Value>): ReactElement {
  const showSheet = useShowSheet();
  const index = options.findIndex((option) => option.value === value);

  async function choose(): Promise<void> {
    const picked = await showSheet<Option<Value>>((close) => <PickerSheet title={title} options={options} value={value} onPick={close} />);
    if (picked) onChange(picked.value);
  }
  return <Chip label={options[index]?.label ?? title} icon="chevron-down" selected={index > 0} onPress={choose} />;
}
