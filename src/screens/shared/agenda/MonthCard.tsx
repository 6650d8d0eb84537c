import { isOverdue, plusDays, WEEKDAY_LABELS, weekdayOf, type AgendaItem, type CalendarDate } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, IconButton, Inline, Touchable } from '../../../components/basics';
import { FILL, TOUCH_SIZE } from '../../../constants/layout';
import { AGENDA_TINTS } from '../../../constants/looks';
import { CORNER } from '../../../constants/theme';
import { useAgendaDays } from '../../../hooks/data/agenda';
import { usePalette } from '../../../hooks/useTheme';
import { useToday } from '../../../hooks/useUser';
import { longDate, monthName } from '../../../utils/dates';

const firstOfMonth = (date: CalendarDate): CalendarDate => `${date.slice(0, 7)}-01`;

interface Props {
  chosen: CalendarDate;
  lawyerId?: string;
  onChoose(date: CalendarDate): void;
}

export function MonthCard({ chosen, lawyerId, onChoose }: Props): ReactElement {
  const today = useToday();
  const first = firstOfMonth(chosen);
  const nextFirst = firstOfMonth(plusDays(first, 31));
  const days = Array.from({ length: 31 }, (_, index) => plusDays(first, index)).filter((date) => date < nextFirst);
  const busyDays = useAgendaDays({ from: first, to: plusDays(nextFirst, -1), lawyerId }).data?.items;

  return (
    <Card>
      <Inline gap="xs">
        <AppText role="heading" aria-level={2} aria-live="polite" type="strong" style={FILL}>
          {monthName(first.slice(0, 7))}
        </AppText>
        {first !== firstOfMonth(today) && <Button label="Today" kind="plain" compact onPress={() => onChoose(today)} />}
        <IconButton
          label="Previous month"
          icon="chevron-back"
          onPress={() => onChoose(firstOfMonth(plusDays(first, -1)))}
        />
        <IconButton label="Next month" icon="chevron-forward" onPress={() => onChoose(nextFirst)} />
      </Inline>
      <View aria-hidden style={styles.grid}>
        {Object.values(WEEKDAY_LABELS).map((name) => (
          <AppText key={name} type="tag" tone="quiet" maxFontSizeMultiplier={1.3} style={styles.weekday}>
            {name}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day" style={styles.grid}>
        <View style={{ width: `${COLUMN_PERCENT * (weekdayOf(first) - 1)}%` }} />
        {days.map((date) => (
          <Day
            key={date}
            date={date}
            kinds={busyDays?.find((day) => day.date === date)?.kinds ?? []}
            chosen={date === chosen}
            onPress={() => onChoose(date)}
          />
        ))}
      </View>
    </Card>
  );
}

function Day({
  date,
  kinds,
  chosen,
  onPress,
}: {
  date: CalendarDate;
  kinds: AgendaItem['kind'][];
  chosen: boolean;
  onPress(): void;
}): ReactElement {
  const [palette, today] = [usePalette(), useToday()];
  const dots = new Set(kinds.map((kind) => (isOverdue({ kind, date }, today) ? 'red' : AGENDA_TINTS[kind])));
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={longDate(date) + (kinds.length > 0 ? ', has entries' : '')}
      onPress={onPress}
      style={[
        styles.day,
        date === today && { backgroundColor: palette.tints.teal.wash },
        chosen && { backgroundColor: palette.primary },
      ]}
    >
      <AppText type="label" color={chosen ? palette.onPrimary : palette.text} maxFontSizeMultiplier={1.5}>
        {Number(date.slice(8))}
      </AppText>
      <View style={styles.dots}>
        {[...dots].map((tint) => (
          <View
            key={tint}
            style={[styles.dot, { backgroundColor: chosen ? palette.onPrimary : palette.tints[tint].ink }]}
          />
        ))}
      </View>
    </Touchable>
  );
}

const COLUMN_PERCENT = 14.28;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -10 },
  weekday: { width: `${COLUMN_PERCENT}%`, textAlign: 'center' },
  day: {
    width: `${COLUMN_PERCENT}%`,
    minHeight: TOUCH_SIZE + 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: CORNER.field,
  },
  dots: { height: 6, flexDirection: 'row', gap: 3 },
  dot: { width: 6, height: 6, borderRadius: CORNER.round },
});
