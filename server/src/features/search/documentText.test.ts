import { expect, test, vi } from 'vitest';
import { busyEmployee } from '../../../../dev/testing/busyEmployee';
import { docxFile, pdfFile, pngFile } from '../../../../dev/testing/files';
import { attach, fieldOf, itemsOf, startLegalTeam } from '../../../../dev/testing/legalTeam';
import { sql } from '../../db/sql';

const { server, db, assignedCase, jobsDone } = await startLegalTeam();

async function caseWith(...files) {
  const opened = await assignedCase();
  const documents = await Promise.all(files.map((file) => attach(opened.lawyer, { caseId: opened.caseId }, file)));
  await jobsDone();
  return { ...opened, documents, find: (q) => itemsOf(opened.lawyer, `/search?${new URLSearchParams({ q })}`) };
}

/** Draws a glyph for each text, from the left, and says what each stands for as a PDF with Arabic does. */
function pdfOfGlyphs(glyphs) {
  const codes = glyphs.map((_, index) => (65 + index).toString(16));
  const meanings = glyphs.map(
    (text, index) => `<${codes[index]}> <${Buffer.from(text, 'utf16le').swap16().toString('hex')}>`,
  );
  const stream = (content) => `<< /Length ${content.length} >> stream\n${content}\nendstream`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 600 800] /Resources << /Font << /F 4 0 R >> >> /Contents 6 0 R >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /ToUnicode 5 0 R >>',
    stream(
      `1 begincodespacerange <00> <ff> endcodespacerange ${glyphs.length} beginbfchar ${meanings.join(' ')} endbfchar`,
    ),
    stream(`BT /F 12 Tf 60 700 Td <${codes.join('')}> Tj ET`),
  ].map((content, index) => `${index + 1} 0 obj\n${content}\nendobj\n`);
  return { name: 'ruling.pdf', bytes: Buffer.from(`%PDF-1.4\n${objects.join('')}trailer << /Root 1 0 R >>\n%%EOF`) };
}

test('a PDF is found once, on the page of the match, also across a line or a page', async () => {
  const { find } = await caseWith(
    await pdfFile(['Damages were claimed.', 'The court awards liquidated\ndamages with statutory', 'interest.']),
  );

  expect(await find('"liquidated damages"')).toMatchObject([
    {
      kind: 'document',
      title: 'Exhibit',
      page: 2,
      excerpt: 'The court awards liquidated damages with statutory',
      matches: [[17, 35]],
    },
  ]);
  expect(await find('"statutory interest"')).toMatchObject([{ page: 2 }]);
  expect(await find('exhibit claimed interest')).toMatchObject([{ page: 1 }]);
  expect(await find('exhibit')).toMatchObject([{ page: null, excerpt: 'Exhibit' }]);
});

test('Arabic in a PDF is found as it is typed, ligatures included', async () => {
  const { find } = await caseWith(pdfOfGlyphs(['م', 'لا', 'س', 'ل', 'ا', ' ', 'ر', 'ا', 'د']));
  expect(await find('"دار السلام"')).toMatchObject([{ excerpt: 'دار السلام' }]);
});

test('a Word file goes from pending to indexed, and its lawyer gets a hint', async () => {
  const hint = vi.spyOn(server.runtime.live, 'hint');
  const { lawyer, caseId, path, documents, find } = await caseWith(
    await docxFile(['Dear Sir,', 'The résiliation stands.']),
  );

  expect(documents[0].textState).toBe('pending');
  expect(await fieldOf(lawyer, `${path}/documents`, 'textState')).toEqual(['indexed']);
  expect(await find('resiliation')).toMatchObject([{ page: null, excerpt: 'Dear Sir, The résiliation stands.' }]);
  // One for the upload, and one for its text.
  expect(hint.mock.calls.filter(([ids, sent]) => ids.includes(lawyer.id) && sent.caseId === caseId)).toHaveLength(2);
});

test('a text with more distinct words than the index can hold is searchable from its start', async () => {
  const { find } = await caseWith(
    await docxFile([Array.from({ length: 120_000 }, (_, index) => `ref${index}`).join(' ')]),
  );
  expect(await find('"ref50000 ref50001"')).toHaveLength(1);
  expect(await find('ref119999')).toEqual([]);
});

test('a scan, a broken file and an image are kept, and found by their title alone', async () => {
  const { bytes } = await docxFile(['Cut short']);
  const { lawyer, path, find } = await caseWith(
    await pdfFile(''),
    { name: 'broken.pdf', bytes: Buffer.from('%PDF-1.7 and no more') },
    { name: 'broken.docx', bytes: bytes.subarray(0, -30) },
    pngFile(),
  );

  expect(await fieldOf(lawyer, `${path}/documents`, 'textState')).toEqual(Array(4).fill('none'));
  expect(await find('exhibit')).toHaveLength(4);
});

test('a document that is deleted while it is being read leaves no text', async () => {
  const { lawyer, caseId, find } = await caseWith();
  const { id } = await attach(lawyer, { caseId }, await pdfFile('Misfiled'));
  await lawyer.delete(`/documents/${id}`);
  await jobsDone();

  expect(await find('misfiled')).toEqual([]);
  expect(await db.all(sql`SELECT text FROM document_passages WHERE document_id = ${id}`)).toEqual([]);
});

test('a medical document is never indexed', async () => {
  const { employee, leave } = await busyEmployee(server, ['legal_officer']);
  const place = { ownerUserId: employee.id, leaveRequestId: leave.id, title: 'Biopsy' };
  const { id } = await attach(employee, place, await pdfFile('Biopsy'));
  await jobsDone();

  expect((await employee.get(`/documents/${id}`)).textState).toBe('none');
  expect(await db.all(sql`SELECT kind FROM search_entries WHERE words LIKE '%biopsy%'`)).toEqual([]);
});
