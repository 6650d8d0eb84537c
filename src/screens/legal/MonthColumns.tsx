import { formatDate, type CaseOverview } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, Inline, Touchable } from '../../components/basics';
import { useMenu } from '../../components/sheets';
import { FILL } from '../../constants/layout';
import { BRAND, GAP } from '../../constants/theme';
import { themedStyles, useAtDesk } from '../../hooks/useTheme';
import type { CaseListParams } from '../../types/routes';
import { monthName } from '../../utils/dates';

const TALLEST = 84;
const SERIES = ['opened', 'closed'] as const;

type Month = CaseOverview['byMonth'][number];

/** Fits above a narrow column. */
const brief = (count: number): string => (count < 1000 ? String(count) : `${Math.round(count / 1000)}k`);

export function MonthColumns({
  months,
  onOpen,
}: {
  months: Month[];
  onOpen(filter: CaseListParams): void;
}): ReactElement {
  const [styles, showMenu, atDesk] = [useStyles(), useMenu(), useAtDesk()];
  const most = Math.max(1, ...months.flatMap(({ opened, closed }) => [opened, closed]));

  const choose = ({ month, opened, closed }: Month): Promise<void> =>
    showMenu(monthName(month), [
      { label: `${opened} opened`, icon: 'folder-open-outline', onPress: () => onOpen({ openedIn: month }) },
      { label: `${closed} closed`, icon: 'lock-closed-outline', onPress: () => onOpen({ closedIn: month }) },
    ]);

  return (
    <Card>
      <Inline wrap>
        <AppText role="heading" aria-level={2} type="strong" style={FILL}>
          By month
        </AppText>
        <View style={[styles.key, styles.opened]} />
        <AppText type="caption" tone="quiet">
          Opened
        </AppText>
        <View style={[styles.key, styles.closed]} />
        <AppText type="caption" tone="quiet">
          Closed
        </AppText>
      </Inline>
      <View style={styles.months}>
        {months.map((entry) => (
          <Touchable
            key={entry.month}
            aria-label={`${monthName(entry.month)}: ${entry.opened} opened, ${entry.closed} closed`}
            onPress={() => choose(entry)}
            style={{ width: atDesk ? '8.33%' : '16.66%' }}
          >
            <View style={styles.pair}>
              {SERIES.map((series) => (
                <View key={series} style={styles.column}>
                  <AppText type="caption" tone="quiet" maxFontSizeMultiplier={1}>
                    {brief(entry[series])}
                  </AppText>
                  <View style={[styles.fill, styles[series], { height: (TALLEST * entry[series]) / most }]} />
                </View>
              ))}
            </View>
            <AppText type="tag" tone="quiet" maxFontSizeMultiplier={1.3} style={styles.name}>
              {formatDate(`${entry.month}-01`, 'MMM')}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  key: { width: 10, height: 10, borderRadius: 3 },
  opened: { backgroundColor: palette.primary },
  closed: { backgroundColor: BRAND.accent },
  months: { flexDirection: 'row', flexWrap: 'wrap', rowGap: GAP.md },
  pair: {
    height: TALLEST + 20,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 3,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
  column: { alignItems: 'center' },
  fill: { width: 15, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  name: { marginTop: GAP.xs, textAlign: 'center' },
}));
