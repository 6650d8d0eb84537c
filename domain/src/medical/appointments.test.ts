import { expect, test } from 'vitest';
import { cancellationProblem } from './appointments';

const booking = { userId: 'dana', status: 'Booked', start: '2027-03-02T14:00:00Z' };

test.each([
  ['the employee, exactly two hours before', 'dana', ['employee'], '12:00:00.000', undefined],
  ['the employee, a moment later', 'dana', ['employee'], '12:00:00.001', 'too_late'],
  ['an admin whose own booking it is', 'dana', ['employee', 'admin'], '13:59:00.000', 'too_late'],
  ['another admin', 'omar', ['admin'], '13:59:00.000', undefined],
])('the notice for cancelling, for %s', (_, id, roles, time, code) => {
  expect(cancellationProblem({ id, roles }, booking, new Date(`2027-03-02T${time}Z`))?.code).toBe(code);
});
