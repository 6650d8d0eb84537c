import { countOf, leaveActionProblem, yearOf, type LeaveRequest } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { Button, ButtonRow, Choices, Inline, Meta } from '../../components/basics';
import { DocumentChip } from '../../components/documents';
import { Callout, type BlankProps } from '../../components/feedback';
import { PagedList, Screen } from '../../components/layout';
import { LeaveCard } from '../../components/medical';
import { FILL } from '../../constants/layout';
import { useApprovals, useLeaveWrites } from '../../hooks/data/leave';
import { useKeptState } from '../../hooks/useKeptInput';
import { useShowForm } from '../../hooks/useSheet';
import { useToast } from '../../hooks/useToast';
import { useUser } from '../../hooks/useUser';
import { CommentSheet } from './CommentSheet';

const VIEWS = [
  { value: false, label: 'Waiting' },
  { value: true, label: 'Decided' },
];

const NONE_WAITING: BlankProps = {
  icon: 'checkmark-done',
  tint: 'green',
  title: 'No requests waiting',
  detail: 'Sick leave requests from your direct reports appear here.',
};
const NONE_DECIDED: BlankProps = {
  icon: 'checkmark-done',
  title: 'No decisions yet',
  detail: 'What you approve or reject appears here.',
};

export function ApprovalsScreen(): ReactElement {
  const [decided, setDecided] = useKeptState('approvals', false);
  return (
    <Screen
      title="Approvals"
      place="section"
      toolbar={<Choices label="Show" layout="spread" options={VIEWS} value={decided} onChange={setDecided} />}
    >
      <PagedList key={String(decided)} list={useApprovals(decided)} empty={decided ? NONE_DECIDED : NONE_WAITING}>
        {(request) => <ApprovalCard key={request.id} request={request} />}
      </PagedList>
    </Screen>
  );
}

function ApprovalCard({ request }: { request: LeaveRequest }): ReactElement {
  const [{ act }, toast, showForm, user] = [useLeaveWrites(), useToast(), useShowForm(), useUser()];
  const { id, status, balance, certificate } = request;
  const obstacle = leaveActionProblem(user.id, 'approve', request);
  const askWhy = (action: 'reject' | 'withdraw'): void =>
    showForm((close) => <CommentSheet {...{ request, action, close }} />);

  async function approve(): Promise<void> {
    await act(id, 'approve', { comment: null });
    toast(`Approved for ${request.userName}`);
  }

  return (
    <LeaveCard request={request} named>
      {certificate && <DocumentChip document={certificate} />}
      <Meta
        icon="bed-outline"
        text={`Balance: ${balance.remaining} of ${countOf(balance.allowed, 'day')} left in ${yearOf(request.startDate)}`}
      />
      {status === 'Pending' && obstacle && <Callout kind="warning" message={obstacle.message} />}
      {status === 'Pending' && (
        <Inline>
          <Button label="Reject" destructive compact style={FILL} onPress={() => askWhy('reject')} />
          <Button label="Approve" compact style={FILL} disabled={!!obstacle} onPress={approve} />
        </Inline>
      )}
      {!leaveActionProblem(user.id, 'withdraw', request) && (
        <ButtonRow actions={[{ label: 'Withdraw approval', onPress: () => askWhy('withdraw') }]} />
      )}
    </LeaveCard>
  );
}
