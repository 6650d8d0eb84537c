const cursorOf = (...values) => Buffer.from(JSON.stringify(values)).toString('base64url');

const SOME_ID = '3f2b8c1e-9d4a-4b6f-8a7c-5e1d2c3b4a59';

/** Text at the edge of what PostgreSQL, a date, a number, a search or a header can take. */
export const BAD_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '\u0301', '\u202e', '😀', 'ﷺ'.repeat(100), 'a\r\nBcc: b@example.com'],
  ...["'", '"', '\\', '%_', '$1 :id ?', '{a,b}', '!(a & :* | <->', '__proto__', 'constructor', 'null', 'a '.repeat(99)],
  ...['0', '-1', '1.5', '1e400', 'NaN', '2147483648', '9'.repeat(30), '٣', '1900', '2199', 'true'],
  ...['0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31', '2027-02-30', '2199-12', '24:00', '24:00-24:00'],
  ...['2027-03-02T14:00:00+23:59', '2199-12-31T23:59:59.9999999Z', '1900-01-01T00:00:00+14:00'],
  ...[SOME_ID, SOME_ID.toUpperCase(), `{${SOME_ID}}`, '00000000-0000-0000-0000-000000000000'],
];

export const BAD_JSON = [
  ...BAD_TEXTS,
  ...[undefined, null, true, 0, -1, 0.5, 2 ** 31 - 1, 2 ** 53, 1e308],
  ...[[], [null], [[]], [SOME_ID, SOME_ID], {}, { $ne: null }, { toString: 1 }],
];

const INSTANT = '2027-03-01T00:00:00.000Z';
const BAD_KEYS = ['0000-01-01T00:00:00.000Z', '2027-02-30', '\0', '\ud800', '9'.repeat(19), 2 ** 53 - 1, -1, 0.5, null];

/** Some are in the shape of a real cursor, so that they get as far as the query. */
export const BAD_CURSORS = [
  ...['.', '..', '=', cursorOf()],
  ...[INSTANT, '2027-03-01', ...BAD_KEYS].flatMap((key) => [
    cursorOf(key, SOME_ID),
    cursorOf('2027-03-01', key, SOME_ID),
    `.${cursorOf(key, SOME_ID)}`,
  ]),
];

export const BAD_PATH_PARTS = ['%', '%00', '%ED%A0%80', '..%2F..', '__proto__', '-1', '9'.repeat(30)];
