import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { MAX_IMPORT_ROWS, MAX_UNPACKED_BYTES } from '@docketwell/domain';
import { ZipArchive } from 'archiver';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { sameInSheet } from './cellText';
import { damageIn } from './damage';
import { readSheet } from './readSheet';
import { csvFile, xlsxFile } from './testing/sheets';
import { writeSheet } from './writeSheet';

const folder = await mkdtemp(join(tmpdir(), 'docketwell-sheets-'));
afterAll(() => rm(folder, { recursive: true }));

async function read(kind, { bytes }, dateOrder?) {
  const path = join(folder, 'sheet');
  await writeFile(path, bytes);
  return readSheet({ path, kind, dateOrder });
}

const openedOn = (...dates) => csvFile('Title;Opened', ...dates.map((date) => `Lease;${date}`));
const datesIn = ({ rows }) => rows.map(({ values }) => values.openedOn);

test.each([
  ['a byte-order mark and Windows line ends', '\ufeffFull name,E-mail,Sick days\r\nZoë Martin,zoe@example.com,15\r\n'],
  [
    'semicolons under a title',
    'Staff, 2027, all sites;;\n;;\nFull name;E-mail;Sick days\nZoë Martin;zoe@example.com;15,0',
  ],
  ['tabs', 'Full name\tE-mail\tSick days\nZoë Martin\tzoe@example.com\t15'],
  ['other headings in another order', 'SICK_DAYS, Email ,Desk,name\n15, zoe@example.com ,4B,Zoë Martin\n,,,\n'],
  ['repeated headings', 'Full name,E-mail,Sick days\nZoë Martin,zoe@example.com,15\nFull name,E-mail,Sick days'],
  ['a name broken to fit its column', 'Full name,E-mail,Sick days\n"Zoë\nMartin",zoe@example.com,15'],
  ['pasted text', 'Full name,E-mail,Sick days\nZoe\u0308\u00a0Martin,\u202azoe@example.com\u202c,15'],
])('a file with %s reads like a clean one', async (_, text) => {
  expect(await read('people', csvFile(text))).toMatchObject({
    rows: [{ values: { fullName: 'Zoë Martin', email: 'zoe@example.com', sickDaysAllowed: '15' } }],
    problems: [],
  });
});

test("a workbook's list is found behind a sheet of notes, and its rows keep their numbers", async () => {
  const list = [
    ['Docket'],
    [],
    ['Title', 'Opened', 'Court reference', 'Shelf'],
    ['Lease', new Date('2026-02-03'), 412],
  ];

  expect(await read('cases', await xlsxFile([['Read me']], list))).toMatchObject({
    rows: [{ row: 4, values: { title: 'Lease', openedOn: '2026-02-03', courtRef: '412' } }],
    ignoredColumns: ['Shelf'],
  });
});

test('a number too long for a workbook does not pass for a court reference', async () => {
  const { rows } = await read(
    'cases',
    await xlsxFile([
      ['Title', 'Court reference'],
      ['Lease', 2025001234567890],
    ]),
  );

  expect(damageIn(rows[0].values.courtRef)).toContain('shortened');
});

test.each([
  '2025/11/23',
  '23.11.2025',
  '11/23/25',
  '23-Nov-25',
  'Sunday, November 23rd, 2025',
  '٢٣/١١/٢٠٢٥',
  '2025-11-23 00:00',
])('%s is 23 November 2025', async (written) => {
  expect(datesIn(await read('cases', openedOn(written)))).toEqual(['2025-11-23']);
});

test('a date that reads two ways is asked about, unless the answer or another date settles it', async () => {
  expect(await read('cases', openedOn('03/02/2026'))).toMatchObject({
    ambiguousDate: '03/02/2026',
    problems: [{ row: 2, column: 'Opened' }],
  });
  expect(datesIn(await read('cases', openedOn('03/02/2026'), 'mdy'))).toEqual(['2026-03-02']);
  expect(datesIn(await read('cases', openedOn('03/02/2026', '23/11/2025')))).toEqual(['2026-02-03', '2025-11-23']);
  expect((await read('cases', openedOn('03/02/2026', '23/11/2025', '11/23/2025'))).ambiguousDate).toBe('03/02/2026');
});

test.each([
  ['cases', 'Title,Opened\nLease,30/02/2026', 'a date that exists'],
  ['cases', 'Title,Opened\nLease,45984', 'Format the column as Date'],
  ['cases', 'Title,Status\nLease, north wing,Open', 'more cells than there are headings'],
  ['people', 'E-mail;Insurance limit\na@example.com;5.000', 'two ways'],
  ['people', 'E-mail,Insurance limit\na@example.com,1.23E+06', 'shortened'],
])('among %s, the row of %j has a problem that says "%s"', async (kind, text, cause) => {
  expect((await read(kind, csvFile(text))).problems).toMatchObject([
    { row: 2, message: expect.stringContaining(cause) },
  ]);
});

test.each([
  ['in a Windows code page', Buffer.from('Title\nSociété', 'latin1'), 'CSV UTF-8'],
  ['in UTF-16', Buffer.from('Title\nLease', 'utf16le'), 'CSV UTF-8'],
  ['that is a cut-off workbook', (await xlsxFile([['Title']])).bytes.subarray(0, 500), 'cannot be read'],
  ['with two lists', (await xlsxFile([['Title'], ['A']], [['Title'], ['B']])).bytes, 'both list cases'],
  ['that is empty', '', 'no row of headings'],
  ['with an unclosed quotation', 'Title\n"Lease\nWages', 'Row 2 has a quotation mark'],
  ['with a heading twice', 'Title,Status,STATUS\nLease,Open,Closed', 'Two columns are headed "Status"'],
])('a file %s is refused with the cause', async (_, bytes, cause) => {
  await expect(read('cases', { bytes })).rejects.toThrow(cause);
});

test('50,000 rows are read, one more is refused, and a far longer file is not read to its end', async () => {
  const titles = (count, end = '') => csvFile(`Title\n${'a\n'.repeat(count)}${end}`);

  expect((await read('cases', titles(MAX_IMPORT_ROWS))).rows).toHaveLength(MAX_IMPORT_ROWS);
  await expect(read('cases', titles(MAX_IMPORT_ROWS + 1))).rejects.toThrow('more than 50,000 rows');
  await expect(read('cases', titles(3 * MAX_IMPORT_ROWS, '"unclosed'))).rejects.toThrow('more than 50,000 rows');
});

test('a workbook that would unpack to more than the cap is refused', async () => {
  const archive = new ZipArchive({ zlib: { level: 1 } });
  void archive.append(Buffer.alloc(MAX_UNPACKED_BYTES + 1), { name: 'xl/worksheets/sheet1.xml' }).finalize();

  await expect(read('cases', { bytes: await buffer(archive) })).rejects.toThrow('once it is unpacked');
});

test.each(['csv', 'xlsx'])('any text written to %s reads back as the same text', async (format) => {
  const unit = fc.oneof(
    fc.constantFrom(...'=+-@\'",; \t\r\n\f\u00a0\u200f\u0301', '_x000D_'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  const texts = fc.sample(fc.string({ unit }), { seed: 6, numRuns: 2000 }).map((text) => text.trim());
  const records = texts.map((text, index) => ({ number: String(index), title: text, description: text }));

  const { rows } = await read('cases', {
    bytes: await writeSheet({ kind: 'cases', purpose: 'export', format, records }),
  });

  expect(rows).toHaveLength(texts.length);
  const changed = texts.filter((text, index) => {
    const { title = text, description = text } = rows[index].values;
    return !sameInSheet(text, title) || !sameInSheet(text, description);
  });
  expect(changed).toEqual([]);
});
