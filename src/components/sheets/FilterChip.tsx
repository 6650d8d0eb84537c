import type { ReactElement } from 'react';
import type { Option } from '../../types/ui';
import { LookupChip } from './LookupChip';
import { PickerSheet } from './PickerSheet';

interface Props<Value> {
  title: string;
  /** The one whose value is undefined filters nothing. */
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function FilterChip<Value>({ title, options, value, onChange }: Props<Value>): ReactElement {
  const chosen = value === undefined ? undefined : options.find((option) => option.value === value);
  return (
    <LookupChip<Value>
      label={chosen?.label ?? title}
      filtering={!!chosen}
      onChange={(picked) => onChange(picked.value)}
    >
      {(onPick) => <PickerSheet {...{ title, options, value, onPick }} />}
    </LookupChip>
  );
}
