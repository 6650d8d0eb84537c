import { formatDate, plusDays, type CalendarDate } from '@docketwell/domain';
import { useState, type ReactElement } from 'react';
import { AppText, Icon, Inline, Stack, Touchable } from '../../../components/basics';
import { DateBox, wholeDate } from '../../../components/forms';
import { SideScroll } from '../../../components/layout';
import { CORNER, GAP } from '../../../constants/theme';
import { themedStyles, usePalette } from '../../../hooks/useTheme';
import { useToday } from '../../../hooks/useUser';
import { longDate } from '../../../utils/dates';

const DAYS_SHOWN = 10;

export function DateStrip({
  date,
  onChange,
}: {
  date: CalendarDate;
  onChange(date: CalendarDate): void;
}): ReactElement {
  const [styles, palette, today] = [useStyles(), usePalette(), useToday()];
  const days = Array.from({ length: DAYS_SHOWN }, (_, index) => plusDays(today, index));
  const [picking, setPicking] = useState(false);
  const [unfinished, setUnfinished] = useState<string>();

  function choose(typed: string): void {
    const day = wholeDate(typed);
    setUnfinished(day ? undefined : typed);
    if (day) onChange(day);
  }

  return (
    <Stack>
      <SideScroll>
        <Inline role="radiogroup" aria-label="Date">
          {days.map((day) => {
            const color = day === date ? palette.onPrimary : palette.text;
            return (
              <Touchable
                key={day}
                role="radio"
                aria-label={longDate(day)}
                aria-checked={day === date}
                onPress={() => choose(day)}
                style={[styles.day, day === date && styles.chosen]}
              >
                <AppText type="tag" color={color}>
                  {formatDate(day, 'EEE')}
                </AppText>
                <AppText type="heading" color={color}>
                  {formatDate(day, 'd')}
                </AppText>
                <AppText type="tag" color={color}>
                  {formatDate(day, 'MMM')}
                </AppText>
              </Touchable>
            );
          })}
        </Inline>
        <Touchable onPress={() => setPicking(true)} style={styles.day}>
          <Icon name="calendar-outline" color={palette.primary} />
          <AppText type="tag" tone="primary">
            Later
          </AppText>
        </Touchable>
      </SideScroll>
      {(picking || !days.includes(date)) && (
        <DateBox
          label="Another date"
          value={unfinished ?? date}
          min={today}
          invalid={unfinished !== undefined}
          onChange={choose}
        />
      )}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  day: {
    minWidth: 58,
    alignSelf: 'stretch',
    padding: GAP.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.field,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
