import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { CONTROL_HEIGHT, TOUCH_SIZE } from '../../constants/layout';
import { BRAND, CORNER, GAP, type Palette } from '../../constants/theme';
import { useSlow } from '../../hooks/useSettled';
import { useUnderSheet } from '../../hooks/useSheet';
import { usePalette } from '../../hooks/useTheme';
import type { Action, IconName } from '../../types/ui';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Kind = 'primary' | 'soft' | 'danger' | 'accent' | 'plain';

const colorsOf = (palette: Palette): Record<Kind, { ink: string; wash?: string }> => ({
  primary: { ink: palette.onPrimary, wash: palette.primary },
  soft: palette.tints.teal,
  danger: palette.tints.red,
  accent: { ink: BRAND.onAccent, wash: BRAND.accent },
  plain: { ink: palette.primary },
});

interface Props extends Action {
  kind?: Kind;
  compact?: boolean;
  /** For work that something other than this button's press has started. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  destructive,
  kind = destructive ? 'danger' : 'primary',
  compact,
  busy,
  style,
  ...rest
}: Props): ReactElement {
  const { ink, wash } = colorsOf(usePalette())[kind];
  return (
    <Touchable {...rest} style={[styles.button, compact && styles.compact, { backgroundColor: wash }, style]}>
      {(pressBusy) => (
        <>
          <Glyph icon={icon} color={ink} busy={pressBusy || !!busy} />
          <AppText type={compact ? 'label' : 'strong'} color={ink} style={styles.label}>
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

interface IconButtonProps extends Action {
  icon: IconName;
  ground?: 'field' | 'primary' | 'none';
}

export function IconButton({ label, icon, ground = 'field', onPress, disabled }: IconButtonProps): ReactElement {
  const palette = usePalette();
  const [ink, wash] = {
    field: [palette.text, palette.field],
    primary: [palette.onPrimary, palette.primary],
    none: [palette.quiet, undefined],
  }[ground];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.round, { backgroundColor: wash }]}
    >
      {(busy) => <Glyph icon={icon} color={ink} busy={busy} />}
    </Touchable>
  );
}

function Glyph({ icon, color, busy }: { icon?: IconName; color?: string; busy: boolean }): ReactElement | undefined {
  // While a sheet is open above it, a button is waiting for the user and not for the server.
  const underSheet = useUnderSheet();
  const slow = useSlow(busy && !underSheet);
  return slow ? <ActivityIndicator aria-hidden color={color} /> : icon && <Icon name={icon} color={color} />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: GAP.gutter,
    paddingVertical: GAP.sm,
    borderRadius: CORNER.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  compact: { minHeight: TOUCH_SIZE, paddingHorizontal: 14 },
  label: { flexShrink: 1, textAlign: 'center' },
  round: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: CORNER.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
