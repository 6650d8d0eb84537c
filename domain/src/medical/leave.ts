import { z } from 'zod';
import {
  calendarDateField,
  flagField,
  freeText,
  orBlank,
  pageQuery,
  requiredText,
  yearField,
  type CalendarDate,
  type Instant,
} from '../common';
import type { DocumentLink } from '../documents';
import type { SickDayBalance } from './benefits';

export const LEAVE_STATUSES = ['Pending', 'Approved', 'Rejected', 'Cancelled'] as const;
export type LeaveStatus = (typeof LEAVE_STATUSES)[number];

/** As much of a request as an admin may see. */
export interface LeaveDates {
  id: string;
  userId: string;
  userName: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
  workingDays: number;
  status: LeaveStatus;
}

export interface LeaveRequest extends LeaveDates {
  reason: string;
  certificateDocumentId: string | null;
  certificate: DocumentLink | null;
  managerId: string;
  managerName: string;
  managerComment: string | null;
  createdAt: Instant;
  decidedAt: Instant | null;
  /** The employee's balance in the request's year, as it stands now. */
  balance: SickDayBalance;
}

export const leaveInput = z.object({
  startDate: calendarDateField,
  endDate: calendarDateField,
  reason: requiredText(1000, 'Enter a reason.'),
});
export type LeaveInput = z.output<typeof leaveInput>;

export const decisionInput = z.object({ comment: orBlank(freeText(1000)).default(null) });
export type DecisionInput = z.output<typeof decisionInput>;

export const leaveQuery = pageQuery.extend({
  year: yearField.optional(),
  status: z.enum(LEAVE_STATUSES, 'Choose a status from the list.').optional(),
});
export type LeaveQuery = z.output<typeof leaveQuery>;

export const approvalQuery = pageQuery.extend({ decided: flagField.optional() });
export type ApprovalQuery = z.output<typeof approvalQuery>;
