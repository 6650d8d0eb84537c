import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CONTROL_HEIGHT, FILL } from '../../constants/layout';
import { GAP } from '../../constants/theme';
import { themedStyles, usePalette } from '../../hooks/useTheme';
import type { Action, Option } from '../../types/ui';
import { AppText, Icon, Touchable } from '../basics';

/** One line of a sheet: an action, or with `selected` one of several choices. */
export function SheetRow({
  label,
  detail,
  icon,
  destructive,
  selected,
  ...rest
}: Action & { detail?: string; selected?: boolean }): ReactElement {
  const { danger, primary } = usePalette();
  return (
    <Touchable
      {...rest}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={useStyles().row}
    >
      {icon && <Icon name={icon} size={22} color={destructive ? danger : primary} />}
      <View style={FILL}>
        <AppText type={selected ? 'strong' : 'body'} tone={destructive ? 'danger' : 'text'}>
          {label}
        </AppText>
        {!!detail && (
          <AppText type="caption" tone="quiet">
            {detail}
          </AppText>
        )}
      </View>
      {selected && <Icon name="checkmark" color={primary} />}
    </Touchable>
  );
}

export interface Picking<Value> {
  title: string;
  value?: Value;
  onPick(option: Option<Value>): void;
}

export function OptionRows<Value>({
  title,
  options,
  value,
  onPick,
}: Picking<Value> & { options: readonly Option<Value>[] }): ReactElement {
  if (options.length === 0) return <AppText tone="quiet">Nothing matches.</AppText>;
  return (
    <View role="radiogroup" aria-label={title}>
      {options.map((option, index) => (
        <SheetRow
          key={index}
          label={option.label}
          detail={option.detail}
          selected={option.value === value}
          onPress={() => onPick(option)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: CONTROL_HEIGHT + 2,
    paddingVertical: GAP.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.md,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
}));
