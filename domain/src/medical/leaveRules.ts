import {
  conflict,
  countOf,
  daysBetween,
  forbidden,
  invalid,
  weekdayOf,
  yearOf,
  type CalendarDate,
  type Problem,
} from '../common';
import { BENEFITS_NOT_SET, type SickDayBalance } from './benefits';
import type { LeaveDates, LeaveRequest, LeaveStatus } from './leave';

type Period = Pick<LeaveDates, 'startDate' | 'endDate'>;

/** Monday to Friday, both ends included. */
export function countWorkingDays(startDate: CalendarDate, endDate: CalendarDate): number {
  const workingDaysAmongFirst = (daysFromMonday: number): number =>
    Math.floor(daysFromMonday / 7) * 5 + Math.min(daysFromMonday % 7, 5);
  const skipped = weekdayOf(startDate) - 1;
  const length = Math.max(0, daysBetween(startDate, endDate) + 1);
  return workingDaysAmongFirst(skipped + length) - workingDaysAmongFirst(skipped);
}

/** Where an employee stands in the year of the request. */
export interface LeaveStanding {
  hasApprover: boolean;
  balance: SickDayBalance | null;
  requests: readonly (Period & { status: LeaveStatus })[];
}

export const NO_APPROVER: Problem = conflict('no_approver', 'No approver assigned');

/** What stops any request, whatever its dates. */
export function standingProblem({ hasApprover, balance }: LeaveStanding): Problem | null {
  if (!hasApprover) return NO_APPROVER;
  return balance ? null : conflict('no_benefit', BENEFITS_NOT_SET);
}

function balanceProblem(workingDays: number, { remaining }: SickDayBalance): Problem | null {
  const asked = countOf(workingDays, 'working day');
  return workingDays > remaining
    ? conflict('over_balance', `A request for ${asked} exceeds the remaining balance of ${countOf(remaining, 'day')}.`)
    : null;
}

/** The order is part of the rule: the form and the server must name the same cause. */
export function leaveProblem({ startDate, endDate }: Period, standing: LeaveStanding): Problem | null {
  const workingDays = countWorkingDays(startDate, endDate);
  if (endDate < startDate) return invalid('endDate', 'The end date cannot be before the start date.');
  if (workingDays === 0) return invalid('endDate', 'These dates hold no working day (Monday to Friday).');
  if (yearOf(startDate) !== yearOf(endDate)) {
    return invalid('endDate', 'A request cannot span two calendar years. Send one for each year.');
  }
  if (!standing.hasApprover || !standing.balance) return standingProblem(standing);

  const overlapping = standing.requests.some(
    (other) =>
      (other.status === 'Pending' || other.status === 'Approved') &&
      other.startDate <= endDate &&
      startDate <= other.endDate,
  );
  if (overlapping) return conflict('overlap', 'These dates overlap another request that is pending or approved.');
  return balanceProblem(workingDays, standing.balance);
}

/** The employee cancels a pending request; the approver withdraws an approval. */
export type LeaveAction = 'approve' | 'reject' | 'cancel' | 'withdraw';

export const LEAVE_MOVES: Record<LeaveAction, { from: LeaveStatus; to: LeaveStatus; needsComment: boolean }> = {
  approve: { from: 'Pending', to: 'Approved', needsComment: false },
  reject: { from: 'Pending', to: 'Rejected', needsComment: true },
  cancel: { from: 'Pending', to: 'Cancelled', needsComment: false },
  withdraw: { from: 'Approved', to: 'Cancelled', needsComment: true },
};

export function commentProblem(action: LeaveAction, comment: string | null): Problem | null {
  return LEAVE_MOVES[action].needsComment && !comment ? invalid('comment', 'Enter a comment that says why.') : null;
}

/** For somebody who can see the request: its employee or its approver. */
export function leaveActionProblem(
  actorId: string,
  action: LeaveAction,
  request: Pick<LeaveRequest, 'userId' | 'status' | 'workingDays' | 'balance'>,
): Problem | null {
  if (action !== 'cancel' && request.userId === actorId) return forbidden('You cannot decide your own request.');
  if (action === 'withdraw' && request.status === 'Pending') {
    return forbidden('Only the employee can cancel a pending request. You can reject it.');
  }
  if (request.status !== LEAVE_MOVES[action].from) {
    return conflict('already_decided', `This request is already ${request.status.toLowerCase()}.`);
  }
  return action === 'approve' ? balanceProblem(request.workingDays, request.balance) : null;
}

/** A certificate can be added at any time, but the one that a decision rested on stays. */
export function certificateChangeProblem(
  request: Pick<LeaveRequest, 'status' | 'certificateDocumentId'>,
): Problem | null {
  return request.certificateDocumentId && request.status !== 'Pending'
    ? conflict('certificate_kept', 'A certificate can be replaced or removed only while the request is pending.')
    : null;
}
