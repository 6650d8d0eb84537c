import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, Inline, Touchable } from '../../components/basics';
import { FILL, TOUCH_SIZE } from '../../constants/layout';
import { CORNER, GAP } from '../../constants/theme';
import { themedStyles, usePalette } from '../../hooks/useTheme';
import type { Tint } from '../../types/ui';

interface Bar {
  label: string;
  count: number;
  tint?: Tint;
  onPress(): void;
}

/** A bar chart whose bars are buttons. */
export function Bars({ title, bars }: { title: string; bars: Bar[] }): ReactElement {
  const [styles, { tints }] = [useStyles(), usePalette()];
  const longest = Math.max(1, ...bars.map(({ count }) => count));

  return (
    <Card style={styles.chart}>
      <AppText role="heading" aria-level={2} type="strong">
        {title}
      </AppText>
      {bars.length === 0 && (
        <AppText type="small" tone="quiet">
          No live cases.
        </AppText>
      )}
      {bars.map(({ label, count, tint = 'teal', onPress }, index) => (
        <Touchable key={index} onPress={onPress} style={styles.bar}>
          <Inline>
            <AppText type="small" numberOfLines={1} style={FILL}>
              {label}
            </AppText>
            <AppText type="label">{count.toLocaleString('en')}</AppText>
          </Inline>
          <View style={styles.track}>
            <View style={[styles.length, { width: `${(100 * count) / longest}%`, backgroundColor: tints[tint].ink }]} />
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  chart: { flexGrow: 1, gap: GAP.xs },
  bar: { minHeight: TOUCH_SIZE, justifyContent: 'center', gap: GAP.xs },
  track: { borderRadius: CORNER.round, backgroundColor: palette.field },
  length: { height: 8, borderRadius: CORNER.round },
}));
