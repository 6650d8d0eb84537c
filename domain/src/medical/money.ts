import Big from 'big.js';
import { data as isoCurrencies } from 'currency-codes';
import { z } from 'zod';
import { countOf, westernDigits } from '../common';

/** A decimal string with the decimals of its currency. Never a float. */
export type Money = string;

// Codes that start with X are metals and accounting units, except for these regional currencies.
const isSpendable = (code: string): boolean =>
  !code.startsWith('X') || ['XAF', 'XCD', 'XCG', 'XOF', 'XPF'].includes(code);

export const CURRENCIES = isoCurrencies.filter(({ code }) => isSpendable(code));

const DECIMALS = new Map(CURRENCIES.map(({ code, digits }) => [code, digits]));

/** A cost has no currency until its employee has a benefit for that year. */
function decimalsOf(currency: string | null): number {
  return DECIMALS.get(currency ?? '') ?? 2;
}

export function toMoney(amount: string, currency: string | null): Money {
  return new Big(amount).toFixed(decimalsOf(currency));
}

export function fitsCurrency(amount: string, currency: string): boolean {
  return new Big(amount).eq(toMoney(amount, currency));
}

export function moneyLeft(limit: Money, used: Money, currency: string): Money {
  const left = new Big(limit).minus(used);
  return toMoney(left.gt(0) ? left.toFixed() : '0', currency);
}

// Fifteen digits in all survive the trip through a float that formatting takes.
const MAX_WHOLE_DIGITS = 11;

export function formatMoney(amount: Money, currency: string | null): string {
  const decimals = decimalsOf(currency);
  return Number(amount).toLocaleString('en', {
    ...(currency && { style: 'currency', currency }),
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
}

const PLAIN = /^(\d*)(?:\.(\d*))?$/;
const DECIMAL_COMMA = /^(\d*),(\d*)$/;
// One amount groups with one mark, so the comma in 1 200,500 starts decimals. The two-digit groups are India's.
const GROUPED_WITH_POINT = /^([1-9]\d{0,2}(?:(?:,\d{3})+|(?: \d{3})+)|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?$/;
const GROUPED_WITH_COMMA = /^([1-9]\d{0,2}(?:(?:\.\d{3})+|(?: \d{3})+))(?:,(\d*))?$/;

/** CAD, CA$ and $ all name the Canadian dollar. */
function namesCurrency(mark: string, currency: string | null): boolean {
  const sign = formatMoney('0', currency)
    .replace(/[\d.\s]/g, '')
    .toUpperCase();
  return [currency, sign, sign.replace(/^[A-Z]+/, '')].includes(mark.replaceAll(' ', ''));
}

export type AmountReading = { amount: Money; problem?: never } | { amount?: never; problem: string };

/** Reads an amount as people write it: 1200, 1,200.50, 1200,50, 1 200,50 or $1,200. It never guesses or rounds. */
export function readAmount(typed: string, currency: string | null): AmountReading {
  const decimals = decimalsOf(currency);
  const text = westernDigits(typed)
    .toUpperCase()
    .replaceAll('٫', '.')
    .replace(/[\s٬'’]+/g, ' ')
    .trim()
    .replace(/^[^\d.,]+|[^\d.,]+$/g, (mark) => (namesCurrency(mark, currency) ? '' : mark));

  // A point before three digits is the stored form of a three-decimal currency; elsewhere a comma there groups thousands.
  const doubtfulSeparator = decimals >= 3 ? ',' : '.';
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text) && text.includes(doubtfulSeparator)) {
    const small = toMoney(text.replace(',', '.'), currency);
    return { problem: `${text} can be read two ways. Write ${text.replace(doubtfulSeparator, '')} or ${small}.` };
  }

  const parts =
    PLAIN.exec(text) ?? GROUPED_WITH_POINT.exec(text) ?? GROUPED_WITH_COMMA.exec(text) ?? DECIMAL_COMMA.exec(text);
  if (!parts || !/\d/.test(text)) return { problem: 'Enter an amount of zero or more, such as 1200 or 1,200.50.' };

  const whole = (parts[1] ?? '').replace(/\D/g, '');
  const fraction = (parts[2] ?? '').replace(/0+$/, '');
  if (whole.length > MAX_WHOLE_DIGITS)
    return { problem: `Use at most ${MAX_WHOLE_DIGITS} digits before the decimals.` };
  if (fraction.length > decimals) {
    return {
      problem: decimals === 0 ? `${currency} has no decimals.` : `Use at most ${countOf(decimals, 'decimal')}.`,
    };
  }
  return { amount: toMoney(`0${whole}.${fraction}0`, currency) };
}

const currencyMessage = 'Choose a currency such as USD or EUR.';

export const currencyField = z
  .string(currencyMessage)
  .trim()
  .toUpperCase()
  .refine((code) => DECIMALS.has(code), { error: currencyMessage, abort: true });

/** An amount before its currency is known. `amountOrIssue` finishes reading it. */
export const typedAmountField = z
  .union([z.string(), z.number()], 'Enter an amount.')
  .transform(String)
  .pipe(z.string().max(40, 'This amount is too long.'));

export function amountOrIssue(typed: string, currency: string | null, field: string, context: z.RefinementCtx): Money {
  const { amount, problem } = readAmount(typed, currency);
  if (amount !== undefined) return amount;
  context.addIssue({ code: 'custom', path: [field], message: problem });
  return z.NEVER;
}
