import { describe, expect, test } from 'vitest';
import {
  calendarDateField,
  clockTimeField,
  emailField,
  freeText,
  orBlank,
  requiredText,
  wholeNumberField,
} from './fields';

describe.each([
  {
    name: 'a date',
    field: calendarDateField,
    reads: [['2028-02-29', '2028-02-29']],
    refuses: [
      '2027-02-29',
      '2100-02-29',
      '2027-04-31',
      '2027-13-01',
      '0000-01-01',
      '2200-01-01',
      '2027-03-01T00:00Z',
      '',
      null,
    ],
  },
  {
    name: 'a time',
    field: clockTimeField,
    reads: [
      ['9:30', '09:30'],
      ['2:30 PM', '14:30'],
      ['8am', '08:00'],
      ['12 p.m.', '12:00'],
      ['12:15 am', '00:15'],
      ['09.30', '09:30'],
      [' 0930', '09:30'],
      ['٠٩:٣٠', '09:30'],
    ],
    refuses: ['24:00', '09:60', '9', '9:3', '14:30 am', 'noon', 930],
  },
  {
    name: 'an e-mail address',
    field: emailField,
    reads: [['  Dana.Reed@Example.COM ', 'dana.reed@example.com']],
    refuses: ['', 'dana', 'dana@example.com, eve@example.com', 'dana@example.com\nBcc: eve@example.com', {}],
  },
  {
    name: 'a whole number',
    field: wholeNumberField(0, 366),
    reads: [
      [0, 0],
      [' 366 ', 366],
      ['٢١', 21],
    ],
    refuses: ['', '-1', 1.5, '1e2', 367, true, null],
  },
  {
    name: 'required text',
    field: requiredText(5, 'Enter a word.'),
    reads: [
      [' flu ', 'flu'],
      ['🤒', '🤒'],
    ],
    refuses: ['   ', 'toolong', 'a\0b', '\ud83e', undefined],
  },
  {
    name: 'optional text',
    field: orBlank(freeText(5)),
    reads: [
      ['  ', null],
      [' ok ', 'ok'],
    ],
    refuses: ['toolong', 5],
  },
])('$name', ({ field, reads, refuses }) => {
  test.each(reads)('reads %j as %j, and accepts that again', (typed, value) => {
    expect(field.parse(typed)).toBe(value);
    expect(field.parse(value)).toBe(value);
  });

  test.each(refuses)('refuses %j and says what to do', (typed) => {
    expect(field.safeParse(typed).error?.issues[0].message).toMatch(/(Enter|Choose|Use|Type) .*\.$/);
  });
});
