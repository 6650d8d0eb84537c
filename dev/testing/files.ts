import { buffer } from 'node:stream/consumers';
import { crc32, deflateSync } from 'node:zlib';
import { ZipArchive } from 'archiver';
import { PDFDocument } from 'pdf-lib';
import yauzl from 'yauzl';

// Each builder gives `{ name, bytes }`, which is what a client's `upload` takes.

/** One page for each text, in Latin letters. A text may hold line breaks. */
export async function pdfFile(pages: string | string[] = 'Statement of claim', name = 'document.pdf') {
  const pdf = await PDFDocument.create();
  for (const text of [pages].flat()) pdf.addPage().drawText(text, { x: 60, y: 760, size: 12, lineHeight: 16 });
  return { name, bytes: Buffer.from(await pdf.save()) };
}

/** A PDF that opens, padded to exactly this many bytes. */
export async function pdfFileOfSize(size: number, name = 'large.pdf') {
  const { bytes } = await pdfFile();
  const ending = bytes.subarray(bytes.lastIndexOf('startxref'));
  return { name, bytes: Buffer.concat([bytes, Buffer.alloc(size - bytes.length - ending.length, '\n'), ending]) };
}

function pngChunk(type: string, data: Buffer) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** A black square of 16 pixels a side. */
export function pngFile(name = 'picture.png') {
  const bytes = Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    pngChunk('IHDR', Buffer.from([0, 0, 0, 16, 0, 0, 0, 16, 8, 0, 0, 0, 0])),
    pngChunk('IDAT', deflateSync(Buffer.alloc(17 * 16))),
    pngChunk('IEND', Buffer.alloc(0)),
  ]);
  return { name, bytes };
}

export async function zipFile(entries: Record<string, string>, name = 'archive.zip') {
  const zip = new ZipArchive();
  for (const [path, content] of Object.entries(entries)) zip.append(content, { name: path });
  const [bytes] = await Promise.all([buffer(zip), zip.finalize()]);
  return { name, bytes };
}

/** Each entry as `[name, bytes]`, in the archive's order. */
export async function unzip(bytes: Buffer) {
  const zip = await yauzl.fromBufferPromise(bytes);
  const entries = [];
  for await (const entry of zip.eachEntry()) {
    entries.push([entry.fileName, await buffer(await zip.openReadStreamPromise(entry))]);
  }
  return entries;
}

export function docxFile(paragraphs: string[], name = 'letter.docx') {
  const schemas = 'http://schemas.openxmlformats.org';
  const type = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml';
  const body = paragraphs.map((text) => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`).join('');
  return zipFile(
    {
      '[Content_Types].xml': `<Types xmlns="${schemas}/package/2006/content-types"><Override PartName="/word/document.xml" ContentType="${type}"/></Types>`,
      'word/document.xml': `<w:document xmlns:w="${schemas}/wordprocessingml/2006/main"><w:body>${body}</w:body></w:document>`,
    },
    name,
  );
}
