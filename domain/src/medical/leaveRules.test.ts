import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sickDayBalance } from './benefits';
import { countWorkingDays, leaveProblem } from './leaveRules';

test('working days equal a count made day by day', () => {
  const day = (number) => new Date(Date.UTC(1900, 0, number));
  const text = (number) => day(number).toISOString().slice(0, 10);
  fc.assert(
    fc.property(fc.integer({ min: 20, max: 109_000 }), fc.integer({ min: -10, max: 400 }), (first, length) => {
      const weekdays = Array.from({ length }, (_, index) => day(first + index).getUTCDay());
      expect(countWorkingDays(text(first), text(first + length - 1))).toBe(
        weekdays.filter((weekday) => weekday >= 1 && weekday <= 5).length,
      );
    }),
    { seed: 52, numRuns: 1000 },
  );
});

const approved = { startDate: '2027-03-10', endDate: '2027-03-12', status: 'Approved' };

test('of several broken rules, the first is named: dates, two years, approver, benefit, overlap, balance', () => {
  let state = {
    startDate: '2027-03-11',
    endDate: '2026-03-13',
    hasApprover: false,
    balance: null,
    requests: [approved],
  };
  function messageAfter(correction) {
    state = { ...state, ...correction };
    return leaveProblem(state, state)?.message;
  }

  expect(messageAfter({})).toBe('The end date cannot be before the start date.');
  expect(messageAfter({ endDate: '2028-03-13' })).toMatch(/two calendar years/);
  expect(messageAfter({ endDate: '2027-03-13' })).toBe('No approver assigned');
  expect(messageAfter({ hasApprover: true })).toBe('Benefits not yet set');
  expect(messageAfter({ balance: sickDayBalance(3, 3) })).toMatch(/overlap/);
  expect(messageAfter({ requests: [] })).toMatch(/2 working days exceeds the remaining balance of 0 days/);
  expect(messageAfter({ balance: sickDayBalance(5, 3) })).toBeUndefined();
});

test.each([
  ['2027-03-08', '2027-03-09', 'Approved', undefined],
  ['2027-03-08', '2027-03-10', 'Approved', 'overlap'],
  ['2027-03-12', '2027-03-15', 'Pending', 'overlap'],
  ['2027-03-08', '2027-03-15', 'Pending', 'overlap'],
  ['2027-03-13', '2027-03-15', 'Pending', undefined],
  ['2027-03-10', '2027-03-12', 'Rejected', undefined],
  ['2027-03-10', '2027-03-12', 'Cancelled', undefined],
])('%s to %s beside a request for 10–12 March that is %s gives %s', (startDate, endDate, status, code) => {
  const standing = { hasApprover: true, balance: sickDayBalance(20, 0), requests: [{ ...approved, status }] };

  expect(leaveProblem({ startDate, endDate }, standing)?.code).toBe(code);
});
