import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FILL, TOUCH_SIZE } from '../../constants/layout';
import { CORNER, GAP } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';
import type { Action, IconName, Look } from '../../types/ui';
import { AppText, Icon, Inline, Touchable } from '../basics';

const LOOKS = {
  info: { icon: 'information-circle', tint: 'teal' },
  success: { icon: 'checkmark-circle', tint: 'green' },
  warning: { icon: 'warning', tint: 'amber' },
  error: { icon: 'alert-circle', tint: 'red' },
  working: { icon: 'hourglass', tint: 'teal' },
} satisfies Record<string, Look>;

interface Props {
  kind: keyof typeof LOOKS;
  message: string;
  icon?: IconName;
  action?: Action | false;
  /** From edge to edge, as a banner. */
  square?: boolean;
}

/** A sentence that stands out, and that a screen reader announces. */
export function Callout({ kind, message, icon, action, square }: Props): ReactElement {
  const { ink, wash } = usePalette().tints[LOOKS[kind].tint];
  return (
    <Inline style={[styles.callout, square && styles.square, { backgroundColor: wash }]}>
      <Icon name={icon ?? LOOKS[kind].icon} size={18} color={ink} />
      <AppText role={kind === 'error' ? 'alert' : 'status'} aria-live="polite" type="label" color={ink} style={FILL}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText type="label" color={ink} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  callout: { paddingHorizontal: 14, paddingVertical: GAP.md, borderRadius: CORNER.field },
  square: { paddingHorizontal: GAP.gutter, borderRadius: 0 },
  action: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '40%',
    marginVertical: -GAP.md,
    justifyContent: 'center',
  },
  actionLabel: { textAlign: 'right', textDecorationLine: 'underline' },
});
