import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useApp } from '../../stores/context';
import type { Option } from '../../types/ui';
import { Chip } from './Chip';
import { Inline } from './Stack';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** `spread` shares the width out, and `line` never wraps, for a row that scrolls. */
  layout?: 'wrap' | 'spread' | 'line';
  disabled?: boolean;
}

/** One choice among a few, as chips. */
export function Choices<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
  disabled,
}: Props<Value>): ReactElement {
  const { device } = useApp();
  return (
    <Inline role="radiogroup" aria-label={label} wrap={layout !== 'line'}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          disabled={disabled}
          style={layout === 'spread' && styles.spread}
          onPress={() => {
            device.vibrate?.('selection');
            onChange(option.value);
          }}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ spread: { flexGrow: 1, maxWidth: '100%' } });
