// The entry of the isolated process that reads one document.
import { readFile } from 'node:fs/promises';
import { PDF } from '@docketwell/domain';
import WordExtractor from 'word-extractor';
import { serveIsolated } from '../../isolation/serveIsolated';
import { passagesOf, type PageText } from './passages';
import { pdfText } from './pdfText';

export interface FileToRead {
  path: string;
  mimeType: string;
}

async function wordText(bytes: Buffer): Promise<PageText[]> {
  const word = await new WordExtractor().extract(bytes);
  const parts = [word.getBody(), word.getFootnotes(), word.getEndnotes(), word.getTextboxes(), word.getHeaders()];
  return parts.map((text) => ({ page: null, text }));
}

await serveIsolated(async ({ path, mimeType }: FileToRead) => {
  const bytes = await readFile(path);
  // A locked or broken file has no text to give. The parsers report some of those outside their promise.
  const pages = await new Promise<PageText[]>((resolve, reject) => {
    process.on('uncaughtException', reject);
    (mimeType === PDF ? pdfText : wordText)(bytes).then(resolve, reject);
  }).catch(() => []);
  return passagesOf(pages);
});
