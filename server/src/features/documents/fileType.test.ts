import { DOC, DOCX, PDF } from '@docketwell/domain';
import CFB from 'cfb';
import { expect, test } from 'vitest';
import { docxFile, pdfFile, pngFile, zipFile } from '../../../../dev/testing/files';
import { attach, startLegalTeam } from '../../../../dev/testing/legalTeam';

const { assignedCase } = await startLegalTeam();
const { lawyer, caseId } = await assignedCase();
const upload = (content, name) => attach(lawyer.raw, { caseId }, { name, bytes: Buffer.from(content, 'latin1') });

const pdf = (await pdfFile()).bytes;
const padded = (head) => head.padEnd(64, '\0');

function containerWith(stream) {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, stream, Buffer.alloc(8192));
  return Buffer.from(CFB.write(container, { type: 'buffer' }));
}

/** The stream's second sector names itself as the next one. */
function containerWithLoop() {
  const bytes = containerWith('/WordDocument');
  const sector = CFB.find(CFB.read(bytes, { type: 'buffer' }), '/WordDocument').start + 1;
  bytes.writeInt32LE(sector, (bytes.readInt32LE(76) + 1) * 512 + sector * 4);
  bytes.writeInt32LE(sector, bytes.indexOf('WordDocument', 'utf16le') + 116);
  return bytes;
}

test.each([
  [PDF, pdf],
  [PDF, Buffer.concat([Buffer.alloc(1000, ' '), pdf])],
  ['image/png', pngFile().bytes],
  ['image/jpeg', padded('\xff\xd8\xff\xe0')],
  ['image/gif', padded('GIF89a')],
  ['image/webp', padded('RIFF\x38\0\0\0WEBPVP8 ')],
  ['image/heic', padded('\0\0\0\x18ftypheic')],
  ['image/tiff', padded('II*\0\x08\0\0\0')],
  [DOC, containerWith('/WordDocument')],
  [DOCX, (await docxFile(['Dear Sir'])).bytes],
])('the bytes make it %s, whatever its name', async (mimeType, content) => {
  expect(await upload(content, 'notes.txt')).toMatchObject({ status: 201, body: { mimeType } });
});

test.each([
  ['plain text', 'Dear Sir'],
  ['SVG', '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>'],
  ['HTML that quotes a PDF header', '<html><!-- %PDF-1.7 --></html>'],
  ['a ZIP', (await zipFile({ 'a.txt': 'text' })).bytes],
  ['an old Excel file', containerWith('/Workbook')],
  ['a file that only embeds a Word document', containerWith('/Object/WordDocument')],
  ['a Word file whose sectors form a loop', containerWithLoop()],
])('%s is refused', async (_, content) => {
  expect((await upload(content, 'letter.doc')).status).toBe(415);
});

test('an empty file is refused', async () => {
  expect((await upload('', 'empty.pdf')).body.message).toBe('This file is empty.');
});
