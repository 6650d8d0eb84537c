import { certificateChangeProblem, leaveActionProblem, NO_APPROVER, type LeaveRequest } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { ButtonRow, Meta } from '../../components/basics';
import { DocumentRow, UploadRow, useAttach } from '../../components/documents';
import { LeaveCard } from '../../components/medical';
import { useConfirm } from '../../components/sheets';
import { useMedicalSummary } from '../../hooks/data/benefits';
import { useLeaveWrites } from '../../hooks/data/leave';
import { useUploads } from '../../hooks/data/uploads';
import { useToast } from '../../hooks/useToast';
import { useThisYear } from '../../hooks/useUser';
import type { Destination } from '../../types/ui';

export function certificateOf({ id, userId }: LeaveRequest): Destination {
  return { place: { ownerUserId: userId, leaveRequestId: id }, placeName: 'Medical certificate' };
}

export function OwnLeaveCard({ request }: { request: LeaveRequest }): ReactElement {
  const [{ act }, confirm, toast] = [useLeaveWrites(), useConfirm(), useToast()];
  const { id, userId, status, certificate } = request;
  const attach = useAttach(certificateOf(request));
  const uploads = useUploads({ leaveRequestId: id });
  const stranded = useMedicalSummary(useThisYear()).data?.approverName === null;
  const takesCertificate = !certificate && uploads.length === 0 && status !== 'Cancelled';

  async function cancel(): Promise<void> {
    const message = 'Your manager will no longer be asked to decide it.';
    if (
      !(await confirm({
        title: 'Cancel this request?',
        message,
        confirm: 'Cancel request',
        decline: 'Keep it',
        destructive: true,
      }))
    )
      return;
    await act(id, 'cancel', { comment: null });
    toast('Request cancelled');
  }

  return (
    <LeaveCard request={request}>
      {status === 'Pending' && (
        <Meta shrinks icon="person-outline" text={stranded ? NO_APPROVER.message : `With ${request.managerName}`} />
      )}
      {certificate && (
        <DocumentRow
          document={certificate}
          detail="Certificate"
          deletableFrom={!certificateChangeProblem(request) && 'medical'}
        />
      )}
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
      <ButtonRow
        actions={[
          takesCertificate && { label: 'Add certificate', onPress: () => attach() },
          !leaveActionProblem(userId, 'cancel', request) && {
            label: 'Cancel request',
            destructive: true,
            onPress: cancel,
          },
        ]}
      />
    </LeaveCard>
  );
}
