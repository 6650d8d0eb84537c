import { expect, test } from 'vitest';
import { hearingAheadDate, keyDateTitle } from './keyDates';

test.each([
  ['hearing', null, 'Hearing'],
  ['judgement', null, 'Next action'],
  [null, null, 'Next action'],
  ['filing', 'Reply due', 'Reply due'],
])('the date after a %s labelled %s is called %s', (kind, label, title) => {
  expect(keyDateTitle(kind, label)).toBe(title);
});

test.each([
  ['tomorrow’s hearing is a key date', '2027-03-11', undefined, true],
  ['today’s hearing has been held', '2027-03-10', undefined, false],
  ['an announced hearing may move to today', '2027-03-10', '2027-03-12', true],
  ['an announced hearing outlives its day', '2027-03-05', '2027-03-05', true],
  ['a hearing corrected to a past day has been held', '2027-03-05', '2027-04-05', false],
])('%s', (_, date, held, isKeyDate) => {
  expect(hearingAheadDate({ kind: 'hearing', date }, '2027-03-10', held)).toBe(isKeyDate ? date : null);
});
