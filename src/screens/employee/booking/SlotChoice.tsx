import { FREE_DAY_SEARCH, refuse, SLOT_TAKEN, type CalendarDate, type DaySlots, type Slot } from '@docketwell/domain';
import { useEffect, type ReactElement } from 'react';
import { Button, Chip, Columns, Stack } from '../../../components/basics';
import { Awaited, Callout } from '../../../components/feedback';
import { useDaySlots } from '../../../hooks/data/providers';
import { useOnline } from '../../../hooks/useOnline';
import { useAtDesk } from '../../../hooks/useTheme';
import { useToday } from '../../../hooks/useUser';
import { weekdayDate } from '../../../utils/dates';

const REASONS: Record<NonNullable<DaySlots['unavailable']>, string> = {
  closed: 'This provider is closed on that day.',
  over: 'That day’s slots have passed.',
  full: 'That day is fully booked.',
};

interface Props {
  providerId: string;
  date: CalendarDate;
  /** Moves on by itself from a day with nothing free. */
  seeksFreeDay: boolean;
  start: string;
  onChoose(slot: Slot): void;
  onDate(date: CalendarDate): void;
}

export function SlotChoice({ providerId, date, seeksFreeDay, start, onChoose, onDate }: Props): ReactElement {
  const day = useDaySlots(providerId, date);
  const [today, atDesk, online] = [useToday(), useAtDesk(), useOnline()];

  const skipsTo = seeksFreeDay && day.data?.nextFreeDate;
  useEffect(() => {
    if (skipsTo) onDate(skipsTo);
  }, [onDate, skipsTo]);

  return (
    <Awaited read={day}>
      {({ items, unavailable, nextFreeDate }) => (
        <Stack>
          {!!unavailable && (
            <Callout
              kind="info"
              message={
                REASONS[unavailable] + (nextFreeDate ? '' : ` Nothing is free in the ${FREE_DAY_SEARCH} days after it.`)
              }
            />
          )}
          {!!nextFreeDate && (
            <Button
              label={`Next free day: ${weekdayDate(nextFreeDate, today)}`}
              kind="soft"
              compact
              onPress={() => onDate(nextFreeDate)}
            />
          )}
          {items.length > 0 && (
            <Columns role="radiogroup" aria-label="Time" count={atDesk ? 8 : 4}>
              {items.map((slot) => (
                <Chip
                  key={slot.start}
                  role="radio"
                  label={slot.time}
                  aria-label={slot.free ? slot.time : `${slot.time}, taken`}
                  selected={slot.free && slot.start === start}
                  struck={!slot.free}
                  disabled={!online}
                  style={{ paddingHorizontal: 0 }}
                  onPress={() => (slot.free ? onChoose(slot) : refuse(SLOT_TAKEN))}
                />
              ))}
            </Columns>
          )}
        </Stack>
      )}
    </Awaited>
  );
}
