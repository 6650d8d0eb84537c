import fc from 'fast-check';
import { expect, test } from 'vitest';
import { benefitInput } from './benefits';
import { CURRENCIES, formatMoney, moneyLeft, readAmount } from './money';

const SEEDED = { seed: 30030, numRuns: 400 };

const currencies = fc.constantFrom(...CURRENCIES);
const minorUnits = fc.oneof(fc.bigInt(0n, 9_999_999n), fc.bigInt(0n, 99_999_999_999n));

function written(units: bigint, digits: number) {
  const text = String(units).padStart(digits + 1, '0');
  return digits ? `${text.slice(0, -digits)}.${text.slice(-digits)}` : text;
}

test.each([
  ['1200', 'USD', '1200.00'],
  ['1,200.50', 'USD', '1200.50'],
  ['1200,50', 'USD', '1200.50'],
  ['1,200', 'USD', '1200.00'],
  ['.5', 'USD', '0.50'],
  ['$ 1,200', 'CAD', '1200.00'],
  ['1200 usd', 'USD', '1200.00'],
  ['1.200,50 €', 'EUR', '1200.50'],
  ['1’200.50', 'CHF', '1200.50'],
  ['12,34,567.8', 'INR', '1234567.80'],
  ['١٬٢٠٠٫٥٠', 'SAR', '1200.50'],
  ['1.250', 'KWD', '1.250'],
  ['1 200,500', 'KWD', '1200.500'],
  ['1,200,500', 'KWD', '1200500.000'],
  ['1,200', 'JPY', '1200'],
  ['1200.00', 'JPY', '1200'],
  ['12,5', null, '12.50'],
])('%s in %s is %s', (typed, currency, amount) => {
  expect(readAmount(typed, currency)).toEqual({ amount });
});

test.each(['', '.', '-5', '(5)', '1e3', 'NaN', 'Infinity', '1.2.3', '1,2,3', '12 34', '1$2', '12USD34', '€12', '12k'])(
  '"%s" is no amount of dollars',
  (typed) => {
    expect(readAmount(typed, 'USD').problem).toMatch(/^Enter an amount/);
  },
);

test.each([
  ['1.200', 'EUR', '1.200 can be read two ways. Write 1200 or 1.20.'],
  ['1,200', 'KWD', '1,200 can be read two ways. Write 1200 or 1.200.'],
  ['1200.505', 'USD', 'Use at most 2 decimals.'],
  ['1.2345', 'KWD', 'Use at most 3 decimals.'],
  ['10.5', 'JPY', 'JPY has no decimals.'],
  ['100000000000', 'USD', 'Use at most 11 digits before the decimals.'],
])('%s in %s is neither guessed nor rounded', (typed, currency, problem) => {
  expect(readAmount(typed, currency)).toEqual({ problem });
});

test('an amount reads back as itself, both as stored and as shown', () => {
  fc.assert(
    fc.property(currencies, minorUnits, ({ code, digits }, units) => {
      const amount = written(units, digits);
      expect(readAmount(amount, code)).toEqual({ amount });
      expect(readAmount(formatMoney(amount, code), code)).toEqual({ amount });
    }),
    SEEDED,
  );
});

test('an amount written in any country is read exactly, or called ambiguous', () => {
  const locales = fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'ar-EG');
  const kinds = fc.constantFrom(['JPY', 0], ['USD', 2], ['KWD', 3]);
  fc.assert(
    fc.property(locales, kinds, minorUnits, (locale, [code, digits], units) => {
      const amount = written(units, digits);
      const typed = Number(amount).toLocaleString(locale, { minimumFractionDigits: digits });
      const reading = readAmount(typed, code);
      expect(reading).toEqual(reading.problem ? { problem: expect.stringContaining('two ways') } : { amount });
    }),
    SEEDED,
  );
});

test('what is left is exact, and never below zero', () => {
  fc.assert(
    fc.property(currencies, minorUnits, minorUnits, ({ code, digits }, limit, used) => {
      expect(moneyLeft(written(limit, digits), written(used, digits), code)).toBe(
        written(limit > used ? limit - used : 0n, digits),
      );
    }),
    SEEDED,
  );
});

test('the server understands the limit that the form understood', () => {
  const fromForm = benefitInput.parse({ insuranceLimit: '250,5', currency: ' kwd', sickDaysAllowed: '15' });

  expect(fromForm).toEqual({ insuranceLimit: '250.500', currency: 'KWD', sickDaysAllowed: 15 });
  expect(benefitInput.parse(fromForm)).toEqual(fromForm);
});
