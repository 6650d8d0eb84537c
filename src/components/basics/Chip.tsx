import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../constants/layout';
import { CORNER, GAP } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';
import type { IconName } from '../../types/ui';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  icon?: IconName;
  struck?: boolean;
}

export function Chip({ label, role = 'button', selected = false, icon, struck, style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const resting = struck ? { ink: palette.quiet, wash: palette.field } : { ink: palette.text, wash: palette.card };
  const { ink, wash } = selected ? { ink: palette.onPrimary, wash: palette.primary } : resting;
  return (
    <Touchable
      {...rest}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, { backgroundColor: wash, borderColor: selected ? wash : palette.line }, style]}
    >
      <AppText type="label" color={ink} numberOfLines={1} style={[styles.label, struck && styles.struck]}>
        {label}
      </AppText>
      {icon && <Icon name={icon} size={15} color={ink} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: 300,
    paddingHorizontal: GAP.md,
    borderRadius: CORNER.chip,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.xs,
  },
  label: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
