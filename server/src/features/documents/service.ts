import {
  documentSizeProblem,
  enforce,
  notFound,
  refuse,
  UNSUPPORTED_DOCUMENT,
  type Document,
  type DocumentInput,
} from '@docketwell/domain';
import type { Call } from '../../call';
import { createOnce } from '../../http/idempotency';
import type { IncomingFile } from '../../services/fileStore';
import { audit } from '../audit/record';
import { documentTypeOf } from './fileType';
import { lockHolder } from './holders';
import { readDocument } from './presenter';

type Audited = Pick<Document, 'id' | 'caseId' | 'ownerUserId' | 'title' | 'fileName'>;

function auditDocument(call: Call, document: Audited, action: 'create' | 'delete' | 'open'): Promise<void> {
  const { id, caseId, ownerUserId, title, fileName } = document;
  // Admins read the entries on medical documents, and a title or a file name can give a diagnosis away.
  const values = caseId ? { [action === 'create' ? 'after' : 'before']: { title, fileName } } : {};
  return audit(call, { entity: 'document', entityId: id, caseId, subjectId: ownerUserId, action, ...values });
}

async function markDeleted(call: Call, id: string): Promise<void> {
  const [, [document]] = await call.db.Document.update(
    { deleted: true },
    { where: { id, deleted: false }, returning: true },
  );
  await auditDocument(call, document ?? refuse(notFound('document')), 'delete');
}

export async function addDocument(
  call: Call,
  { title, fileName, ...place }: DocumentInput,
  file: IncomingFile,
): Promise<Document> {
  const { db, files, caller, clock, idempotencyKey } = call;
  enforce(documentSizeProblem(file.size));
  const mimeType = (await documentTypeOf(file.path)) ?? refuse(UNSUPPORTED_DOCUMENT);

  const id = await createOnce(call, db.Document, async () => {
    const holder = await lockHolder(call, place);
    enforce(holder.additionProblem);
    if (holder.replaces) await markDeleted(call, holder.replaces);

    const document = await db.Document.create({
      ...holder.place,
      title,
      fileName,
      mimeType,
      sizeBytes: file.size,
      sha256: file.sha256,
      storageKey: await files.keep(file),
      textState: holder.place.caseId && !mimeType.startsWith('image/') ? 'pending' : 'none',
      uploadedBy: caller.id,
      uploadedAt: clock(),
      idempotencyKey,
    });
    await auditDocument(call, document, 'create');
    await holder.added(document);
    return document;
  });
  return readDocument(call, id);
}

/** The row and the bytes stay. */
export function deleteDocument(call: Call, id: string): Promise<Document> {
  return call.db.transaction(async () => {
    const document = await readDocument(call, id);
    // The case holds it, even when its procedure has been deleted.
    const holder = await lockHolder(call, { ...document, procedureId: null });
    enforce(holder.deletionProblem?.(document));
    await markDeleted(call, id);
    await holder.removed(id);
    return { ...document, deleted: true };
  });
}

/** Call it before sending the bytes: each opening of a medical document is audited. */
export async function openDocument(call: Call, id: string): Promise<Document> {
  const document = await readDocument(call, id);
  if (document.ownerUserId) await auditDocument(call, document, 'open');
  return document;
}
