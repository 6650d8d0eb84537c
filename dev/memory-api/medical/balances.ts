import { sickDayBalance, yearOf, type BenefitUse, type SickDayBalance } from '@docketwell/domain';
import type { Call } from '../call';
import { where } from '../lists';
import type { BenefitRow } from '../tables';

export function benefitOf({ benefits }: Call, userId: string, year: number): BenefitRow | undefined {
  return where(benefits, { userId, year })[0];
}

export function drawnBy({ appointments, leave }: Call, userId: string, year: number): BenefitUse {
  const visits = where(appointments, { userId, status: 'Attended' }).filter(({ date }) => yearOf(date) === year);
  const absences = where(leave, { userId, status: 'Approved' }).filter(({ startDate }) => yearOf(startDate) === year);
  return {
    // No currency has more than four decimals, so rounding takes the floats' error out again.
    used: visits.reduce((sum, { cost }) => sum + Number(cost), 0).toFixed(4),
    taken: absences.reduce((sum, { workingDays }) => sum + workingDays, 0),
  };
}

export function sickDaysOf(call: Call, userId: string, year: number): SickDayBalance | null {
  const benefit = benefitOf(call, userId, year);
  return benefit ? sickDayBalance(benefit.sickDaysAllowed, drawnBy(call, userId, year).taken) : null;
}
