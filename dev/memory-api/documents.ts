import {
  caseDocumentDeletionProblem,
  certificateChangeProblem,
  certificateKeeperProblem,
  DOCUMENT_MIME_TYPES,
  documentInput,
  documentSizeProblem,
  downloadName,
  enforce,
  LEGAL_ROLES,
  outcomeProblem,
  parseInput,
  refuse,
  reportKeeperProblem,
  ROLES,
  UNSUPPORTED_DOCUMENT,
  type Document,
  type DocumentInput,
} from '@docketwell/domain';
import type { Api } from '../../src/types/api';
import type { DeviceFile } from '../../src/types/device';
import { notify, retractNotices } from './agenda/notices';
import { audit, auditPage } from './audit';
import { createOnce, type Call, type Routes } from './call';
import { recordActivity } from './legal/activity';
import { requireProcedure } from './legal/procedures';
import { byId, pageOf, required, where } from './lists';
import { readAppointment } from './medical/appointments';
import { readLeave } from './medical/leave';
import {
  inCase,
  requireCase,
  requireLiveCase,
  userOf,
  visibleAppointments,
  visibleCases,
  visibleLeave,
} from './scopes';
import { insert, removeWhere, type DocumentRow } from './tables';

const NOWHERE = { caseId: null, procedureId: null, ownerUserId: null, leaveRequestId: null, appointmentId: null };
type Place = Pick<Document, keyof typeof NOWHERE>;

const holderId = (place: Place): string | null => place.caseId ?? place.leaveRequestId ?? place.appointmentId;

function requireDocument(call: Call, id: string): DocumentRow {
  const holders = [...visibleCases(call), ...visibleLeave(call), ...visibleAppointments(call)];
  const visible = call.documents.filter((row) => byId(holders, holderId(row)));
  return required(visible, id, 'document');
}

function readDocument(call: Call, id: string): Document {
  const { file: _, ...row } = requireDocument(call, id);
  return { ...row, uploadedByName: userOf(call, row.uploadedBy).fullName };
}

/** Refuses a caller who may not change the documents of this place now. */
function checkPlace(call: Call, { caseId, leaveRequestId, appointmentId }: Place): void {
  if (leaveRequestId) {
    const request = readLeave(call, leaveRequestId);
    enforce(certificateKeeperProblem(call.caller, request) ?? certificateChangeProblem(request));
  } else if (appointmentId) {
    const appointment = readAppointment(call, appointmentId);
    enforce(reportKeeperProblem(call.caller) ?? outcomeProblem(appointment));
  } else {
    requireLiveCase(call, caseId);
  }
}

function auditDocument(call: Call, row: DocumentRow, action: 'create' | 'delete' | 'open'): void {
  const { id, caseId, ownerUserId, title, fileName } = row;
  const values = caseId && { [action === 'create' ? 'after' : 'before']: { title, fileName } };
  audit(call, { entity: 'document', entityId: id, caseId, subjectId: ownerUserId, action, ...values });
}

function discard(call: Call, row: DocumentRow): void {
  removeWhere(call.documents, { id: row.id });
  auditDocument(call, row, 'delete');
  retractNotices(call, { targetId: row.appointmentId ?? row.id });
}

function addDocument(call: Call, input: DocumentInput, file: DeviceFile): DocumentRow {
  const { mimeType, sizeBytes } = file;
  enforce(documentSizeProblem(sizeBytes));
  if (!DOCUMENT_MIME_TYPES.includes(mimeType)) refuse(UNSUPPORTED_DOCUMENT);
  const fields = { ...NOWHERE, ...input };
  if (fields.procedureId) fields.caseId = requireProcedure(call, fields.procedureId).caseId;
  checkPlace(call, fields);

  const replaced = call.documents.find((row) => row.ownerUserId && holderId(row) === holderId(fields));
  if (replaced) discard(call, replaced);
  // A device's file does not give up its bytes, so it is taken at its word, and neither hashed nor read.
  const content = { file, mimeType, sizeBytes, sha256: '', storageKey: file.uri, textState: 'none' } as const;
  const row = insert(call.documents, {
    ...fields,
    ...content,
    uploadedBy: call.caller.id,
    uploadedAt: call.now,
    deleted: false,
  });

  auditDocument(call, row, 'create');
  if (row.caseId)
    recordActivity(call, requireCase(call, row.caseId), null, { kind: 'document_added', targetId: row.id });
  if (row.ownerUserId && row.appointmentId)
    notify(call, row.ownerUserId, { kind: 'report_ready', targetId: row.appointmentId });
  return row;
}

function deleteDocument(call: Call, id: string): Document {
  const document = readDocument(call, id);
  checkPlace(call, document);
  const legalCase = byId(call.cases, document.caseId);
  if (legalCase) {
    enforce(caseDocumentDeletionProblem(call.caller, document, legalCase));
    recordActivity(call, legalCase, null);
  }
  discard(call, requireDocument(call, id));
  return { ...document, deleted: true };
}

export const documentCalls = ({ read, write }: Routes): Api['documents'] => ({
  list: read(LEGAL_ROLES, (call, caseId, query) => {
    const documents = inCase(call, call.documents, caseId).map(({ id }) => readDocument(call, id));
    return pageOf(documents.reverse(), query);
  }),
  get: read(ROLES, readDocument),
  openings: read(ROLES, (call, id, query) =>
    auditPage(call, where(call.auditEntries, { entityId: requireDocument(call, id).id, action: 'open' }), query),
  ),
  upload: write(ROLES, (call, input, file, key, transfer) => {
    transfer.onProgress?.(file.sizeBytes);
    const id = createOnce(call, key, () => addDocument(call, parseInput(documentInput, input), file));
    return readDocument(call, id);
  }),
  download: read(ROLES, (call, { id }) => {
    const row = requireDocument(call, id);
    if (row.ownerUserId) auditDocument(call, row, 'open');
    return { ...row.file, name: downloadName(row) };
  }),
  remove: write(ROLES, deleteDocument),
});
