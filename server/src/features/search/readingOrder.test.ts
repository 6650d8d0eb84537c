import { expect, test } from 'vitest';
import { inReadingOrder } from './readingOrder';

/** Pieces side by side from the left. A space is a gap. */
const line = (texts) =>
  texts.map((text, index) => ({ text, left: index * 5, width: 5, height: 10, endsLine: index === texts.length - 1 }));

test.each([
  [['د', 'ض', ' ', 'م', 'ك', 'ح'], 'حكم ضد'],
  [['Acme', ' ', 'Ltd', ' ', 'د', 'ض', ' ', '41', '2', ' ', 'م', 'ك', 'ح'], 'حكم 412 ضد Acme Ltd'],
  [['The claim of', ' ', 'ر', 'و', 'ن', ' ', 'was heard'], 'The claim of نور was heard'],
])('%j, drawn from the left, reads %s', (texts, read) => {
  expect(inReadingOrder([...line(['Ruling']), ...line(texts)])).toBe(`Ruling\n${read}\n`);
});
