import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from './calendar';
import { instantAt, wallClock } from './zone';

const SEEDED = { seed: 20270314, numRuns: 300 };

const zones = fc.constantFrom(
  'UTC',
  'America/New_York',
  'America/St_Johns',
  'America/Havana',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const instants = fc
  .integer({ min: Date.UTC(2020, 0) / MINUTE_MS, max: Date.UTC(2040, 0) / MINUTE_MS })
  .map((minutes) => new Date(minutes * MINUTE_MS));

test('the wall clock agrees with Intl in every zone', () => {
  fc.assert(
    fc.property(instants, zones, (instant, timeZone) => {
      const { date, time } = wallClock(instant, timeZone);
      expect(`${date} ${time}:00`).toBe(instant.toLocaleString('sv', { timeZone }));
    }),
    SEEDED,
  );
});

test('a wall clock leads back to its instant, or to the first one that shows the same', () => {
  fc.assert(
    fc.property(instants, zones, (instant, timeZone) => {
      const clock = wallClock(instant, timeZone);
      const found = instantAt(clock.date, clock.time, timeZone);
      expect(wallClock(found, timeZone)).toEqual(clock);
      expect([0, HOUR_MS / 2, HOUR_MS]).toContain(instant.getTime() - found.getTime());
    }),
    SEEDED,
  );
});

test.each([
  ['the day before a change', '2027-03-13', '13:00', 'America/New_York', '2027-03-13T18:00Z'],
  ['the day of a change', '2027-03-14', '13:00', 'America/New_York', '2027-03-14T17:00Z'],
  ['a skipped time', '2027-03-14', '02:30', 'America/New_York', '2027-03-14T07:30Z'],
  ['a repeated time', '2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30Z'],
  ['a skipped midnight', '2024-03-10', '00:00', 'America/Havana', '2024-03-10T05:00Z'],
  ['a repeated midnight', '2024-11-03', '00:00', 'America/Havana', '2024-11-03T04:00Z'],
  ['a skipped half hour', '2024-10-06', '02:15', 'Australia/Lord_Howe', '2024-10-05T15:45Z'],
  ['a repeated half hour', '2024-04-07', '01:45', 'Australia/Lord_Howe', '2024-04-06T14:45Z'],
  ['a new year ahead of UTC', '2028-01-01', '00:05', 'Asia/Riyadh', '2027-12-31T21:05Z'],
])('%s: %s %s in %s is %s', (_, date, time, timeZone, instant) => {
  expect(instantAt(date, time, timeZone)).toEqual(new Date(instant));
});
