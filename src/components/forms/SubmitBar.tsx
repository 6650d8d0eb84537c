import type { Problem } from '@docketwell/domain';
import type { ReactElement } from 'react';
import type { FormStatus } from '../../hooks/useAppForm';
import { useOnline } from '../../hooks/useOnline';
import type { Action } from '../../types/ui';
import { isPassing } from '../../utils/problems';
import { Button } from '../basics';
import { Callout } from '../feedback';

export interface SubmitProps {
  form: FormStatus;
  submitLabel: string;
  /** A rule that the input breaks as it stands. */
  blocker?: Problem | null;
  destructive?: boolean;
  worksOffline?: boolean;
}

function remedyFor(problem: Problem, { submit, rebase }: FormStatus): Action | false {
  if (problem.code === 'stale') return { label: 'Load the latest', onPress: rebase };
  return isPassing(problem) && { label: 'Retry', onPress: submit };
}

export function SubmitBar({ form, submitLabel, blocker, destructive, worksOffline }: SubmitProps): ReactElement {
  const offline = !useOnline() && !worksOffline;
  const problem = blocker ?? form.problem;
  return (
    <>
      {offline && (
        <Callout
          kind="warning"
          icon="cloud-offline-outline"
          message="This form needs a connection. What you entered is kept."
        />
      )}
      {!offline && problem && <Callout kind="error" message={problem.message} action={remedyFor(problem, form)} />}
      <Button
        label={submitLabel}
        destructive={destructive}
        busy={form.submitting}
        disabled={offline || !!blocker}
        onPress={form.submit}
      />
    </>
  );
}
