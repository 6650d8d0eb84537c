import type { Runtime } from '../../call';
import { sql } from '../../db/sql';
import { runIsolated } from '../../isolation/runIsolated';
import { audienceOf } from '../cases/activity';
import type { Passage } from './passages';
import type { FileToRead } from './textReader';

const READER = new URL('textReader', import.meta.url);
const LIMITS = { maxSeconds: 60, maxBytes: 512 * 1024 * 1024 };

/** The job that makes the text inside a case's document searchable. Running it twice changes nothing. */
export async function indexDocumentText({ db, files, live }: Runtime, id: string): Promise<void> {
  const waiting = { id, textState: 'pending', deleted: false } as const;
  const document = await db.Document.findOne({ where: waiting });
  if (!document?.caseId) return;

  const { caseId, mimeType, storageKey } = document;
  const input = { path: files.pathOf(storageKey), mimeType };
  const passages = (await runIsolated<FileToRead, Passage[]>(READER, { input, limits: LIMITS })) ?? [];
  // One run of words, so that a phrase is found across a page break.
  const allWords = `${passages.map(({ words }) => words.trimEnd()).join('')} `;

  await db.transaction(async () => {
    const textState = passages.length > 0 ? 'indexed' : 'none';
    const [stillWaiting] = await db.Document.update({ textState }, { where: waiting });
    if (!stillWaiting) return;

    await db.run(sql`
      INSERT INTO document_passages SELECT ${id}::uuid, *
      FROM json_to_recordset(${JSON.stringify(passages)}) AS passage (position integer, page integer, text text, words text)`);
    await db.run(
      sql`UPDATE search_entries SET words = words || ${allWords} WHERE case_id = ${caseId} AND record_id = ${id}`,
    );
    live.hint(await audienceOf(db, await db.Case.findByPk(caseId, { rejectOnEmpty: true })), {
      topic: 'legal',
      caseId,
    });
  });
}
