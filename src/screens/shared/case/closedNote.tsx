import { closedProblem, type Case } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { Callout } from '../../../components/feedback';

export function closedNote(legalCase: Case): ReactElement | null {
  const problem = closedProblem(legalCase);
  return problem && <Callout kind="info" icon="lock-closed" message={problem.message} />;
}
