import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { DOC, DOCUMENT_MIME_TYPES, PDF } from '@docketwell/domain';
import CFB from 'cfb';
import { fileTypeFromFile } from 'file-type';

const SAME_AS: Record<string, string> = { 'image/apng': 'image/png', 'image/heif': 'image/heic' };

/** Word, Excel and installers share one container, and only Word's holds this stream at its root. */
async function isWordContainer(path: string): Promise<boolean> {
  const bytes = await readFile(path);
  try {
    return CFB.find(CFB.read(bytes, { type: 'buffer' }), '/WordDocument') !== null;
  } catch {
    return false;
  }
}

/** Readers accept a header anywhere in the first 1,024 bytes. A web page that merely quotes one is no PDF. */
async function hasLatePdfHeader(path: string): Promise<boolean> {
  const head = (await buffer(createReadStream(path, { end: 1023 }))).toString('latin1');
  const start = head.search(/%PDF-\d/);
  return start >= 0 && !/<[a-z!?]/i.test(head.slice(0, start));
}

/** The accepted type that the bytes show, or null. */
export async function documentTypeOf(path: string): Promise<string | null> {
  const found = (await fileTypeFromFile(path))?.mime;
  if (!found) return (await hasLatePdfHeader(path)) ? PDF : null;
  if (found === 'application/x-cfb') return (await isWordContainer(path)) ? DOC : null;
  const mimeType = SAME_AS[found] ?? found;
  return DOCUMENT_MIME_TYPES.includes(mimeType) ? mimeType : null;
}
