import { commentProblem, decisionInput, enforce, type LeaveRequest } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { FormSheet, TextField } from '../../components/forms';
import { useLeaveWrites } from '../../hooks/data/leave';
import { useAppForm } from '../../hooks/useAppForm';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useUser';
import { periodText } from '../../utils/dates';
import { dotted } from '../../utils/text';

const WORDS = {
  reject: {
    title: 'Reject this request?',
    submit: 'Reject',
    done: 'Request rejected',
    hint: 'The employee reads this.',
  },
  withdraw: {
    title: 'Withdraw this approval?',
    submit: 'Withdraw approval',
    done: 'Approval withdrawn',
    hint: 'The employee reads this, and gets the days back.',
  },
};

interface Props {
  request: LeaveRequest;
  action: keyof typeof WORDS;
  close(): void;
}

export function CommentSheet({ request, action, close }: Props): ReactElement {
  const [{ act }, toast, today] = [useLeaveWrites(), useToast(), useToday()];
  const words = WORDS[action];
  const form = useAppForm({
    name: 'decision',
    schema: decisionInput,
    initial: { comment: '' },
    save(input) {
      enforce(commentProblem(action, input.comment));
      return act(request.id, action, input);
    },
    onSaved() {
      toast(words.done);
      close();
    },
  });

  return (
    <FormSheet
      title={words.title}
      detail={dotted(request.userName, periodText(request, today))}
      form={form}
      submitLabel={words.submit}
      destructive
    >
      <TextField {...form.field('comment')} label="Comment" hint={words.hint} multiline autoFocus />
    </FormSheet>
  );
}
