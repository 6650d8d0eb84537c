import { LINKS, type AuditAction, type LeaveRequest, type LeaveStatus } from '@docketwell/domain';
import type { Call } from '../../call';
import { audit } from '../audit/record';
import { mailNotice, notify, retractNotices } from '../notices/notify';
import { hintMedicalChange } from '../users/standing';

type Request = Pick<LeaveRequest, 'id' | 'userId' | 'managerId' | 'startDate' | 'endDate' | 'workingDays' | 'status'>;

/** Audits a request as it now stands, without its reason or comment, and tells whoever must act on it or know of it. */
export async function announceLeave(
  call: Call,
  action: AuditAction,
  request: Request,
  statusBefore?: LeaveStatus,
): Promise<void> {
  const { id, userId, managerId, startDate, endDate, workingDays, status } = request;
  await audit(call, {
    entity: 'leave_request',
    entityId: id,
    subjectId: userId,
    action,
    before: statusBefore && { status: statusBefore },
    after: { startDate, endDate, workingDays, status, managerId },
  });

  await retractNotices(call, id);
  if (status === 'Pending') {
    await notify(call, [{ userId: managerId, kind: 'leave_requested', targetId: id }]);
    await mailNotice(call, [managerId], {
      kind: 'leaveRequests',
      subject: 'A leave request is waiting for you',
      link: LINKS.approvals,
    });
  } else {
    await notify(call, [{ userId, kind: 'leave_decided', targetId: id, detail: status }]);
    await mailNotice(call, [userId], {
      kind: 'leaveDecisions',
      subject: 'Your leave request has a decision',
      link: LINKS.leave,
    });
  }
  await hintMedicalChange(call, [userId, managerId]);
}
