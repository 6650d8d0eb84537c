import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipArchive } from 'archiver';
import type { Services } from '../../services';
import { DOCUMENTS_FOLDER, renderPage } from './page';
import type { CaseFile } from './service';

/** Opens one document at a time, and lets go of it when the reader hangs up. */
export async function writeArchive({ files, settings }: Services, caseFile: CaseFile, output: Writable): Promise<void> {
  const zip = new ZipArchive();
  const page = renderPage(caseFile, settings.timeZone);
  const sent = pipeline(zip, output);
  const entryWritten = (): Promise<unknown> => Promise.race([once(zip, 'entry'), sent]);

  zip.append(page, { name: `${caseFile.legalCase.number}.html`, date: caseFile.takenAt });
  await entryWritten();
  for (const { storageKey, entryName, uploadedAt } of caseFile.documents) {
    const bytes = createReadStream(files.pathOf(storageKey)).on('error', (error) => zip.destroy(error));
    // These formats are compressed already.
    zip.append(bytes, { name: `${DOCUMENTS_FOLDER}/${entryName}`, date: uploadedAt, store: true });
    await entryWritten().finally(() => bytes.destroy());
  }
  await Promise.all([zip.finalize(), sent]);
}
