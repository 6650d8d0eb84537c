import { z } from 'zod';
import {
  conflict,
  countOf,
  idField,
  pageQuery,
  searchField,
  wholeNumberField,
  yearField,
  type Problem,
} from '../common';
import type { Appointment } from './appointments';
import { amountOrIssue, currencyField, fitsCurrency, moneyLeft, toMoney, typedAmountField, type Money } from './money';

export interface Benefit {
  id: string;
  userId: string;
  userName: string;
  year: number;
  insuranceLimit: Money;
  currency: string;
  sickDaysAllowed: number;
}

export interface InsuranceBalance {
  limit: Money;
  used: Money;
  remaining: Money;
  currency: string;
}

export interface SickDayBalance {
  allowed: number;
  taken: number;
  remaining: number;
}

export interface MedicalSummary {
  year: number;
  insurance: InsuranceBalance | null;
  sickDays: SickDayBalance | null;
  nextAppointment: Appointment | null;
  /** Null while no active manager approves this employee's leave. */
  approverName: string | null;
}

export const BENEFITS_NOT_SET = 'Benefits not yet set';

export function insuranceBalance({ insuranceLimit, currency }: BenefitInput, used: string): InsuranceBalance {
  return {
    limit: toMoney(insuranceLimit, currency),
    used: toMoney(used, currency),
    remaining: moneyLeft(insuranceLimit, used, currency),
    currency,
  };
}

export function sickDayBalance(allowed: number, taken: number): SickDayBalance {
  return { allowed, taken, remaining: allowed - taken };
}

export const benefitInput = z
  .object({ insuranceLimit: typedAmountField, currency: currencyField, sickDaysAllowed: wholeNumberField(0, 366) })
  .transform((input, context) => ({
    ...input,
    insuranceLimit: amountOrIssue(input.insuranceLimit, input.currency, 'insuranceLimit', context),
  }));
export type BenefitInput = z.output<typeof benefitInput>;

/** What an employee has already drawn on a year's benefit. */
export interface BenefitUse {
  used: string;
  taken: number;
}

export function benefitChangeProblem(current: BenefitUse & { currency: string }, next: BenefitInput): Problem | null {
  if (next.sickDaysAllowed < current.taken) {
    const message = `The allowance cannot be below the ${countOf(current.taken, 'day')} already approved.`;
    return conflict('below_approved', message, 'sickDaysAllowed');
  }
  if (next.currency !== current.currency && Number(current.used) > 0) {
    const message = `Costs are already recorded in ${current.currency} for this year. Clear them before changing the currency.`;
    return conflict('currency_in_use', message, 'currency');
  }
  return null;
}

/** A cost recorded while its employee had no benefit, with the currency that it is about to get. */
export interface EarlierCost {
  userName: string;
  cost: string;
  currency: string;
}

export function earlierCostProblem({ userName, cost, currency }: EarlierCost): Problem | null {
  const message = `${userName} has a cost with decimals in this year, and ${currency} has none. Correct that cost first.`;
  return fitsCurrency(cost, currency) ? null : conflict('currency_in_use', message, 'currency');
}

export const summaryQuery = z.object({ year: yearField.optional() });

export const benefitQuery = pageQuery.extend({
  year: yearField.optional(),
  q: searchField.optional(),
  userId: idField().optional(),
});
export type BenefitQuery = z.output<typeof benefitQuery>;

/** What copying the previous year's benefits into a year does, among active employees. */
export interface BenefitCopyPlan {
  copied: number;
  alreadySet: number;
  nothingToCopy: number;
}
