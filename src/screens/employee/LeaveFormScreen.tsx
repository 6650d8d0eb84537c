import {
  countWorkingDays,
  leaveInput,
  leaveProblem,
  MAX_PAGE_SIZE,
  standingProblem,
  yearOf,
  type Problem,
} from '@docketwell/domain';
import type { ReactElement } from 'react';
import { Card, Columns, Figures } from '../../components/basics';
import { AttachmentsField, withAttachments } from '../../components/documents';
import { DateField, FormScreen, TextField, wholeDate } from '../../components/forms';
import { useMedicalSummary } from '../../hooks/data/benefits';
import { useLeaveWrites, useOwnLeave } from '../../hooks/data/leave';
import { useQueueUploads } from '../../hooks/data/uploads';
import { useAppForm } from '../../hooks/useAppForm';
import { useKeptState } from '../../hooks/useKeptInput';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useUser';
import type { ScreenProps } from '../../types/routes';
import { isPassing } from '../../utils/problems';
import { certificateOf } from './OwnLeaveCard';

const schema = leaveInput.and(withAttachments);

export function LeaveFormScreen({ navigation }: ScreenProps<'LeaveForm'>): ReactElement {
  const [writes, queue, toast, today] = [useLeaveWrites(), useQueueUploads(), useToast(), useToday()];
  const [endChosen, setEndChosen] = useKeptState('leave:endChosen', false);
  const form = useAppForm({
    name: 'leave',
    schema,
    initial: { startDate: '', endDate: '', reason: '', attachments: [] },
    save: async ({ attachments, ...input }, { idempotencyKey }) =>
      queue(attachments, certificateOf(await writes.request(input, idempotencyKey))),
    onSaved() {
      toast('Request sent');
      navigation.popTo('Leave');
    },
  });

  const [startDate, endDate] = [wholeDate(form.values.startDate), wholeDate(form.values.endDate)];
  const year = yearOf(startDate ?? today);
  const summary = useMedicalSummary(year).data;
  const requests = useOwnLeave({ year, limit: MAX_PAGE_SIZE }).data;

  function brokenRule(): Problem | null {
    // A request whose reply was lost overlaps itself, and must still be able to try again.
    const unanswered = form.submitting || (form.problem && isPassing(form.problem));
    if (!summary || !requests || unanswered) return null;
    const standing = { hasApprover: !!summary.approverName, balance: summary.sickDays, requests };
    return startDate && endDate ? leaveProblem({ startDate, endDate }, standing) : standingProblem(standing);
  }

  return (
    <FormScreen
      title="Request leave"
      subtitle={summary?.approverName ? `Goes to ${summary.approverName}` : undefined}
      form={form}
      submitLabel="Submit request"
      blocker={brokenRule()}
    >
      <Columns count={2} minWidth={176}>
        <DateField
          {...form.field('startDate')}
          label="Start date"
          onChoose={(date) => endChosen || form.set('endDate', date)}
        />
        <DateField {...form.field('endDate')} label="End date" onChoose={() => setEndChosen(true)} />
      </Columns>
      {summary?.sickDays && (
        <Card>
          <Figures
            figures={{
              'Working days requested': startDate && endDate ? countWorkingDays(startDate, endDate) : 0,
              [`Remaining in ${year}`]: summary.sickDays.remaining,
            }}
          />
        </Card>
      )}
      <TextField {...form.field('reason')} label="Reason" hint="Only you and your manager can read this." multiline />
      <AttachmentsField
        {...form.field('attachments')}
        label="Medical certificate"
        hint="You can also add it later."
        optional
        single
      />
    </FormScreen>
  );
}
