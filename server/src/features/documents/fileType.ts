import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { DOC, DOCUMENT_MIME_TYPES, PDF } from '@docketwell/domain';
import { fileTypeFromFile } from 'file-type';
import { runIsolated } from '../../isolation/runIsolated';
import type { ContainerFacts } from './containerReader';

const SAME_AS: Record<string, string> = { 'image/apng': 'image/png', 'image/heif': 'image/heic' };

const CONTAINER_READER = new URL('containerReader', import.meta.url);
const CONTAINER_LIMITS = { maxSeconds: 30, maxBytes: 384 * 1024 * 1024 };

async function isWordContainer(path: string): Promise<boolean> {
  const facts = await runIsolated<string, ContainerFacts>(CONTAINER_READER, { input: path, limits: CONTAINER_LIMITS });
  return facts?.isWord ?? false;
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
