import { APPOINTMENT_STATUS_LABELS, CASE_STATUS_LABELS } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_TINTS } from '../../constants/looks';
import { BRAND, CORNER, GAP } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';
import type { IconName, Tint } from '../../types/ui';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Pill({ label, tint, icon }: { label: string; tint: Tint; icon?: IconName }): ReactElement {
  const { ink, wash } = usePalette().tints[tint];
  return (
    <View style={[styles.pill, { backgroundColor: wash }]}>
      {icon && <Icon name={icon} size={13} color={ink} />}
      <AppText type="tag" color={ink} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

type Status = keyof typeof STATUS_TINTS;

const STATUS_LABELS: Partial<Record<Status, string>> = { ...CASE_STATUS_LABELS, ...APPOINTMENT_STATUS_LABELS };

export function StatusPill({ status }: { status: Status }): ReactElement {
  return <Pill label={STATUS_LABELS[status] ?? status} tint={STATUS_TINTS[status]} />;
}

export function CountBadge({ count }: { count?: number }): ReactElement | null {
  if (!count) return null;
  return (
    <View style={styles.badge}>
      <AppText type="tag" color={BRAND.white} maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.xs,
    paddingHorizontal: 10,
    paddingVertical: GAP.xs,
    borderRadius: GAP.md,
  },
  label: { flexShrink: 1, minWidth: 0 },
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: CORNER.round,
    backgroundColor: BRAND.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
