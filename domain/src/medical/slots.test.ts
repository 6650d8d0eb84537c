import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE_MS, plusDays, wallClock } from '../common';
import { EVERY_WEEKDAY } from './providers';
import { offeredSpanAt, offeredSpans, slotsOn } from './slots';

function timetable(provider = {}, timeZone = 'America/New_York', now = '2020-01-01T00:00Z') {
  return {
    provider: { openHours: '08:00-10:00', slotMinutes: 30, openWeekdays: [...EVERY_WEEKDAY], ...provider },
    timeZone,
    now: new Date(now),
  };
}

const timesOn = (table, date = '2027-03-02') => slotsOn(table, date, []).items.map(({ time }) => time);

const CLOCK_CHANGES = [
  { timeZone: 'America/New_York', date: '2027-03-14', hours: 23 },
  { timeZone: 'America/New_York', date: '2027-11-07', hours: 25 },
  { timeZone: 'Europe/London', date: '2024-03-31', hours: 23 },
  { timeZone: 'Australia/Lord_Howe', date: '2024-10-06', hours: 23.5 },
  { timeZone: 'Australia/Lord_Howe', date: '2024-04-07', hours: 24.5 },
  { timeZone: 'America/Havana', date: '2024-03-10', hours: 23 },
  { timeZone: 'America/Havana', date: '2024-11-03', hours: 25 },
  { timeZone: 'Africa/Cairo', date: '2024-10-31', hours: 25 },
  { timeZone: 'America/Nuuk', date: '2024-03-30', hours: 23 },
];

test('slots run from opening time and end by closing time', () => {
  expect(timesOn(timetable({ slotMinutes: 45 }))).toEqual(['08:00', '08:45']);
});

test('a slot that has begun is not offered', () => {
  expect(timesOn(timetable({}, 'UTC', '2027-03-02T09:00Z'))).toEqual(['09:30']);
});

test.each(CLOCK_CHANGES)('00:00-24:00 on $date in $timeZone lasts $hours hours', ({ timeZone, date, hours }) => {
  expect(offeredSpans(timetable({ openHours: '00:00-24:00' }, timeZone), date)).toHaveLength(hours * 2);
});

test('a provider whose closing time is skipped closes when the clocks jump', () => {
  expect(timesOn(timetable({ openHours: '01:00-02:30' }), '2027-03-14')).toEqual(['01:00', '01:30']);
  expect(timesOn(timetable({ openHours: '22:00-23:30' }, 'America/Nuuk'), '2024-03-30')).toEqual(['22:00', '22:30']);
});

test('around a clock change, slots keep their length, follow each other, lie within the hours and can be booked', () => {
  const times = ['00:00', '00:30', '01:00', '01:45', '02:15', '02:30', '03:00', '22:00', '23:30', '24:00'];
  const hours = fc.subarray(times, { minLength: 2, maxLength: 2 });
  fc.assert(
    fc.property(
      fc.constantFrom(...CLOCK_CHANGES),
      fc.constantFrom(0, 0, -1, 1),
      hours,
      fc.constantFrom(15, 30, 50, 120),
      (change, shift, [opens, closes], slotMinutes) => {
        const date = plusDays(change.date, shift);
        const table = timetable({ openHours: `${opens}-${closes}`, slotMinutes }, change.timeZone);
        const spans = offeredSpans(table, date);

        expect(spans.every(({ start, end }) => end - start === slotMinutes * MINUTE_MS)).toBe(true);
        expect(spans.slice(1).map(({ start }) => start)).toEqual(spans.slice(0, -1).map(({ end }) => end));
        fc.pre(spans.length > 0);
        const clockAt = (ms) => Object.values(wallClock(new Date(ms), change.timeZone)).join(' ');
        expect(clockAt(spans[0].start) >= `${date} ${opens}`).toBe(true);
        expect(clockAt(spans.at(-1).end - MINUTE_MS) < `${date} ${closes}`).toBe(true);
        expect(offeredSpanAt(table, spans.at(-1).start)).toEqual(spans.at(-1));
      },
    ),
    { seed: 1103, numRuns: 600 },
  );
});

test('a day without a free slot says why', () => {
  const allDay = [{ start: new Date('2027-03-02T00:00Z'), end: new Date('2027-03-03T00:00Z') }];

  expect(slotsOn(timetable({ openWeekdays: [1] }), '2027-03-02', []).unavailable).toBe('closed');
  expect(slotsOn(timetable({}, 'UTC', '2027-03-02T12:00Z'), '2027-03-02', []).unavailable).toBe('over');
  expect(slotsOn(timetable(), '2027-03-02', allDay).unavailable).toBe('full');
});
