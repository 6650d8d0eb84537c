import { actsAs, hasRole, type Actor, type User } from '../accounts';
import { conflict, invalid, type Problem } from '../common';
import { CASE_STATUS_LABELS, type Case, type CaseStatus } from './cases';

/** The moves that the department makes by hand. Assignment and the first procedure make the others. */
export const STATUS_MOVES: Record<CaseStatus, readonly CaseStatus[]> = {
  Open: ['Closed'],
  Assigned: ['Closed'],
  InProgress: ['Suspended', 'Closed'],
  Suspended: ['InProgress', 'Closed'],
  Closed: ['InProgress'],
};

export function statusMoveProblem(from: CaseStatus, to: CaseStatus): Problem | null {
  if (STATUS_MOVES[from].includes(to)) return null;
  const message =
    from === to
      ? `This case is already ${CASE_STATUS_LABELS[to]}.`
      : `A case cannot move from ${CASE_STATUS_LABELS[from]} to ${CASE_STATUS_LABELS[to]}.`;
  return conflict('status_move', message);
}

export function statusOnceAssigned(status: CaseStatus): CaseStatus {
  return status === 'Open' ? 'Assigned' : status;
}

export function statusAfterProcedure(status: CaseStatus): CaseStatus {
  return status === 'Assigned' ? 'InProgress' : status;
}

/** Guards everything in a case except its messages. */
export function closedProblem({ status }: Pick<Case, 'status'>): Problem | null {
  return status === 'Closed'
    ? conflict('case_closed', 'This case is closed. The legal department can reopen it.')
    : null;
}

export function staleProblem(thing: string, stored: { version: number }, sent: { version: number }): Problem | null {
  return stored.version === sent.version
    ? null
    : conflict('stale', `Somebody changed this ${thing} after you opened it, so nothing was saved.`);
}

export const LAWYER_NEVER_CLEARED = conflict(
  'lawyer_required',
  'A lawyer can be replaced, but not removed.',
  'lawyerId',
);

export function lawyerProblem(lawyer: Pick<User, 'active' | 'roles'> | null): Problem | null {
  return actsAs(lawyer, 'lawyer') ? null : invalid('lawyerId', 'Choose an active user who has the lawyer role.');
}

/** `found` counts the lawyer's live cases, or those of them that were chosen. */
export function handoverProblem(found: number, chosenIds?: readonly string[] | null): Problem | null {
  if (found === 0) return conflict('nothing_to_hand_over', 'This lawyer holds no such live case.');
  return chosenIds && found !== new Set(chosenIds).size
    ? conflict(
        'cases_changed',
        'Some of these cases were closed or reassigned meanwhile, so none was moved. Choose again.',
      )
    : null;
}

export function isNewFor(actor: Actor, legalCase: { lawyerId: string | null; lawyerSeenAt: unknown }): boolean {
  return hasRole(actor, 'lawyer') && legalCase.lawyerId === actor.id && !legalCase.lawyerSeenAt;
}

export function caseNumber(year: number, serial: number): string {
  return `C-${year}-${String(serial).padStart(4, '0')}`;
}
