import { formatMoney, type InsuranceBalance } from '@docketwell/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { AppText, Card, Inline } from '../../components/basics';
import { CORNER } from '../../constants/theme';
import { themedStyles, usePalette } from '../../hooks/useTheme';

const BAR_HEIGHT = 12;
const LONG_AMOUNT = 14;
/** The chart keeps this much room around its plot. The frame crops it away. */
const CHART_PADDING = { top: 18, right: 14, bottom: 34, left: 10 };

export function InsuranceCard({ insurance, onPress }: { insurance: InsuranceBalance; onPress(): void }): ReactElement {
  const [styles, palette] = [useStyles(), usePalette()];
  const [width, setWidth] = useState(0);
  const { limit, used, remaining, currency } = insurance;
  const left = formatMoney(remaining, currency);
  const shares = { name: 'Insurance', used: Number(used), remaining: Number(remaining) };

  return (
    <Card onPress={onPress}>
      <Inline wrap style={styles.ends}>
        <AppText type="strong">Insurance</AppText>
        <AppText type="small" tone="quiet">
          Limit {formatMoney(limit, currency)}
        </AppText>
      </Inline>
      <AppText type="small" tone="quiet">
        <AppText
          type={left.length > LONG_AMOUNT ? 'heading' : 'display'}
          tone={shares.remaining > 0 ? 'text' : 'danger'}
        >
          {left}
        </AppText>{' '}
        remaining
      </AppText>
      <View aria-hidden style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <View style={styles.chart}>
            <BarChart
              data={[shares]}
              xKey="name"
              series={[
                { yKey: 'used', color: shares.remaining > 0 ? palette.primary : palette.danger },
                { yKey: 'remaining', color: palette.line },
              ]}
              orientation="horizontal"
              mode="stacked"
              yDomain={[0, shares.used + shares.remaining || 1]}
              width={width + CHART_PADDING.left + CHART_PADDING.right}
              height={BAR_HEIGHT * 2 + CHART_PADDING.top + CHART_PADDING.bottom}
              barRadius={0}
              barWidthRatio={1}
              legend={false}
              formatXLabel={() => ''}
              showXAxisLabels={false}
              showYAxisLabels={false}
              showHorizontalGridLines={false}
              theme={{ background: palette.line, plotBackground: palette.line }}
            />
          </View>
        )}
      </View>
      <AppText type="small" tone="quiet">
        {formatMoney(used, currency)} used
      </AppText>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  ends: { justifyContent: 'space-between' },
  frame: {
    height: BAR_HEIGHT,
    borderRadius: CORNER.round,
    overflow: 'hidden',
    backgroundColor: palette.line,
    pointerEvents: 'none',
  },
  chart: { position: 'absolute', top: -CHART_PADDING.top - BAR_HEIGHT / 2, left: -CHART_PADDING.left },
}));
