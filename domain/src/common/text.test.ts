import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countOf, foldText } from './text';

test.each([
  ['Société', 'societe'],
  ['أحمد', 'احمد'],
  ['مُحَمَّـــد', 'محمد'],
  ['مستشفى', 'مستشفي'],
  ['شركة', 'شركه'],
  ['STRAẞE', 'strasse'],
  ['İSTANBUL', 'istanbul'],
  ['Łódź', 'lodz'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['O’Brien', "o'brien"],
  ['٢٠٢٧/۱۴', '2027/14'],
  ['two \u00a0\n words', 'two words'],
  ['\u202bحكم\u202c \u2068Acme\u2069', 'حكم acme'],
  ['Kran\u00adken', 'kranken'],
])('%s folds to %s', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

test('folding folded text changes nothing', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.integer({ min: 0x20, max: 0x6ff }).map((code) => String.fromCharCode(code)) }),
      (text) => {
        expect(foldText(foldText(text))).toBe(foldText(text));
      },
    ),
    { seed: 7, numRuns: 500 },
  );
});

test('a count takes the right number of its noun', () => {
  expect([0, 1, 1200].map((count) => countOf(count, 'day'))).toEqual(['0 days', '1 day', '1,200 days']);
});
