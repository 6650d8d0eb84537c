import {
  caseDocumentDeletionProblem,
  certificateChangeProblem,
  certificateKeeperProblem,
  enforce,
  notFound,
  outcomeProblem,
  refuse,
  reportKeeperProblem,
  type Document,
  type Problem,
} from '@docketwell/domain';
import type { Call } from '../../call';
import type { DocumentRow } from '../../db/models/documents';
import { addJobs } from '../../jobs/queue';
import { lockAppointment } from '../appointments/scope';
import { recordActivity } from '../cases/activity';
import { lockLiveCase } from '../cases/scope';
import { lockLeaveRequest } from '../leave/service';
import { notify, retractNotices } from '../notices/notify';
import { readProcedure } from '../procedures/presenter';
import { addToSearch, documentEntry, removeFromSearch } from '../search/entries';
import { hintMedicalChange } from '../users/standing';

export type Place = Partial<
  Pick<Document, 'caseId' | 'procedureId' | 'ownerUserId' | 'leaveRequestId' | 'appointmentId'>
>;

/** The case, leave request or appointment that holds a document, locked for a caller who may change its documents. */
export interface Holder {
  place: Place;
  /** A certificate or a report stands alone, so a new one replaces this. */
  replaces: string | null;
  additionProblem?: Problem | null;
  deletionProblem?(document: Document): Problem | null;
  added(document: DocumentRow): Promise<void>;
  removed(documentId: string): Promise<void>;
}

async function lockCaseHolder(call: Call, place: Place): Promise<Holder> {
  const { procedureId } = place;
  const caseId = procedureId ? (await readProcedure(call, procedureId)).caseId : place.caseId;
  if (!caseId || caseId !== (place.caseId ?? caseId)) refuse(notFound('procedure'));
  const legalCase = await lockLiveCase(call, caseId);

  return {
    place: { caseId, procedureId },
    replaces: null,
    deletionProblem: (document) => caseDocumentDeletionProblem(call.caller, document, legalCase),
    async added(document) {
      await addToSearch(call.db, [documentEntry(caseId, document)]);
      if (document.textState === 'pending') await addJobs(call.db, 'index_document', [{ id: document.id }]);
      await recordActivity(call, legalCase, {}, { kind: 'document_added', targetId: document.id });
    },
    async removed(documentId) {
      await removeFromSearch(call.db, caseId, documentId);
      await retractNotices(call, documentId);
      await recordActivity(call, legalCase, {});
    },
  };
}

async function lockCertificateHolder(call: Call, id: string, { ownerUserId }: Place): Promise<Holder> {
  const request = await lockLeaveRequest(call, id);
  if (request.userId !== ownerUserId) refuse(notFound('request'));
  enforce(certificateKeeperProblem(call.caller, request) ?? certificateChangeProblem(request));

  async function link(certificateDocumentId: string | null): Promise<void> {
    await call.db.LeaveRequest.update({ certificateDocumentId }, { where: { id } });
    call.live.hint([request.userId, request.managerId], { topic: 'medical' });
  }
  return {
    place: { ownerUserId, leaveRequestId: id },
    replaces: request.certificateDocumentId,
    added: (document) => link(document.id),
    removed: () => link(null),
  };
}

async function lockReportHolder(call: Call, id: string, { ownerUserId }: Place): Promise<Holder> {
  const appointment = await lockAppointment(call, id);
  const { userId } = appointment;
  if (userId !== ownerUserId) refuse(notFound('appointment'));
  enforce(reportKeeperProblem(call.caller));

  async function link(reportDocumentId: string | null): Promise<void> {
    await appointment.update({ reportDocumentId });
    await retractNotices(call, id);
    await hintMedicalChange(call, [userId]);
  }
  return {
    place: { ownerUserId, appointmentId: id },
    replaces: appointment.reportDocumentId,
    additionProblem: outcomeProblem(appointment),
    async added(document) {
      await link(document.id);
      await notify(call, [{ userId, kind: 'report_ready', targetId: id }]);
    },
    removed: () => link(null),
  };
}

export function lockHolder(call: Call, place: Place): Promise<Holder> {
  if (place.leaveRequestId) return lockCertificateHolder(call, place.leaveRequestId, place);
  if (place.appointmentId) return lockReportHolder(call, place.appointmentId, place);
  return lockCaseHolder(call, place);
}
