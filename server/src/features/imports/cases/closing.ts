import type { CalendarDate, CaseStatus, Problem } from '@docketwell/domain';

interface Closing {
  status: CaseStatus;
  openedOn: CalendarDate;
  closedOn?: CalendarDate | null;
}

export function closingProblem(
  { status, openedOn, closedOn }: Closing,
  today: CalendarDate,
): Pick<Problem, 'message'> | null {
  if (!closedOn) return null;
  if (status !== 'Closed') return { message: 'Only a Closed case has a closing date.' };
  return closedOn < openedOn || closedOn > today
    ? { message: 'The closing date must lie between the opening date and today.' }
    : null;
}
