import { access } from 'node:fs/promises';
import {
  MAX_PAGE_SIZE,
  type AuditEntry,
  type Case,
  type Document,
  type Instant,
  type KeyDate,
  type Message,
  type Page,
  type PageQuery,
  type Procedure,
} from '@docketwell/domain';
import type { Call } from '../../call';
import { audit } from '../audit/record';
import { audienceOf } from '../cases/activity';
import { listCaseHistory, readCase } from '../cases/presenter';
import { lockCase } from '../cases/scope';
import { listCaseDocuments } from '../documents/presenter';
import { listKeyDates } from '../key-dates/presenter';
import { listMessages } from '../messages/presenter';
import { listProcedures } from '../procedures/presenter';
import { withEntryNames } from './entryNames';

/** Everything in a case at one moment, each list oldest first. */
export interface CaseFile {
  legalCase: Case;
  keyDates: KeyDate[];
  procedures: Procedure[];
  documents: (Document & { entryName: string })[];
  messages: Message[];
  history: AuditEntry[];
  takenBy: string;
  takenAt: Instant;
}

type CaseList<Item> = (call: Call, caseId: string, query: PageQuery) => Promise<Page<Item>>;

async function readWhole<Item>(list: CaseList<Item>, call: Call, caseId: string, cursor?: string): Promise<Item[]> {
  const { items, nextCursor } = await list(call, caseId, { cursor, limit: MAX_PAGE_SIZE });
  return nextCursor ? items.concat(await readWhole(list, call, caseId, nextCursor)) : items;
}

/** A document may have been deleted because it never belonged here, and the file goes to outsiders. */
function withoutDeletedNames(history: AuditEntry[], documents: Document[]): AuditEntry[] {
  const kept = new Set(documents.map(({ id }) => id));
  return history.map((entry) =>
    entry.entity === 'document' && !kept.has(entry.entityId) ? { ...entry, before: null, after: null } : entry,
  );
}

/** The case is locked while its lists are read, so that they agree, and is free again before any byte is sent. */
export function takeCaseFile(call: Call, id: string): Promise<CaseFile> {
  const { db, files, caller, clock, live } = call;
  return db.transaction(async () => {
    const locked = await lockCase(call, id);
    const documents = (await readWhole(listCaseDocuments, call, id)).reverse();
    // Once the download has begun, a missing file can only break it off.
    await Promise.all(documents.map(({ storageKey }) => access(files.pathOf(storageKey))));
    await audit(call, { entity: 'case', entityId: id, caseId: id, action: 'export' });
    live.hint(await audienceOf(db, locked), { topic: 'legal', caseId: id });

    return {
      legalCase: await readCase(call, id),
      keyDates: (await readWhole(listKeyDates, call, id)).sort((one, other) => one.date.localeCompare(other.date)),
      procedures: (await readWhole(listProcedures, call, id)).reverse(),
      documents: withEntryNames(documents),
      messages: (await readWhole(listMessages, call, id)).sort((one, other) => one.position - other.position),
      history: withoutDeletedNames(await readWhole(listCaseHistory, call, id), documents).reverse(),
      takenBy: (await db.User.findByPk(caller.id, { rejectOnEmpty: true })).fullName,
      takenAt: clock().toISOString(),
    };
  });
}
