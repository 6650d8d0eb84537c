import {
  CASE_STATUS_LABELS,
  closedProblem,
  countOf,
  STATUS_MOVES,
  type Case,
  type CaseStatus,
} from '@docketwell/domain';
import { useNavigation } from '@react-navigation/native';
import { LawyerSheet } from '../../../components/cases';
import { useConfirm } from '../../../components/sheets';
import { useCaseWrites } from '../../../hooks/data/cases';
import { useKeyDates } from '../../../hooks/data/keyDates';
import { useHandOver } from '../../../hooks/useHandOver';
import { useShowSheet } from '../../../hooks/useSheet';
import { useToast } from '../../../hooks/useToast';
import { useHasRole, useToday } from '../../../hooks/useUser';
import { useApp } from '../../../stores/context';
import type { Action, Actions, Option } from '../../../types/ui';
import { weekdayDate } from '../../../utils/dates';

export interface CaseActions {
  edit: Action | false;
  assign: Action | false;
  moves: Actions;
  records: Actions;
}

function wordsForMove(from: CaseStatus, to: CaseStatus): Omit<Action, 'onPress'> {
  if (to === 'Closed') return { label: 'Close case', icon: 'lock-closed-outline' };
  if (to === 'Suspended') return { label: 'Suspend', icon: 'pause-outline' };
  return from === 'Closed' ? { label: 'Reopen', icon: 'lock-open-outline' } : { label: 'Resume', icon: 'play-outline' };
}

export function useCaseActions(legalCase: Case): CaseActions {
  const navigation = useNavigation();
  const { records } = useApp();
  const [writes, confirm, showSheet, toast, handOver] = [
    useCaseWrites(),
    useConfirm(),
    useShowSheet(),
    useToast(),
    useHandOver(),
  ];
  const { id, status, version, lawyerId, lawyerName, dueDate } = legalCase;
  const [isOfficer, today] = [useHasRole('legal_officer'), useToday()];
  const editable = isOfficer && !closedProblem(legalCase);
  const openDates = useKeyDates(id).data?.filter(({ doneAt }) => !doneAt).length;

  async function assign(): Promise<void> {
    const lawyer = await showSheet<Option<string>>((onPick) => (
      <LawyerSheet title="Choose a lawyer" value={lawyerId ?? ''} onPick={onPick} />
    ));
    if (!lawyer || lawyer.value === lawyerId) return;
    const message = `${lawyerName} loses access to this case at once.`;
    if (lawyerId && !(await confirm({ title: `Reassign to ${lawyer.label}?`, message, confirm: 'Reassign' }))) return;
    await writes.update(id, { lawyerId: lawyer.value, version });
    toast(`Assigned to ${lawyer.label}`);
  }

  function confirmClosing(): Promise<boolean> {
    const dates = openDates ? countOf(openDates, 'open date') : 'open dates';
    const warning = dueDate
      ? `It has ${dates}, from ${weekdayDate(dueDate, today)}, which will leave the agenda. `
      : '';
    const message = `${warning}A closed case takes no procedures or documents until it is reopened.`;
    return confirm({ title: 'Close this case?', message, confirm: 'Close case', destructive: !!dueDate });
  }

  async function move(to: CaseStatus): Promise<void> {
    if (to === 'Closed' && !(await confirmClosing())) return;
    await writes.move(id, to);
    toast(`The case is now ${CASE_STATUS_LABELS[to].toLowerCase()}`);
  }

  return {
    edit: editable && {
      label: 'Edit case',
      icon: 'create-outline',
      onPress: () => navigation.navigate('CaseForm', { id }),
    },
    assign: editable && { label: lawyerId ? 'Reassign' : 'Assign lawyer', icon: 'person-outline', onPress: assign },
    moves: STATUS_MOVES[status].map((to) => isOfficer && { ...wordsForMove(status, to), onPress: () => move(to) }),
    records: [
      { label: 'History', icon: 'time-outline', onPress: () => navigation.navigate('CaseHistory', { id }) },
      { label: 'Get the case file', icon: 'archive-outline', onPress: () => handOver(records.caseFile(legalCase)) },
    ],
  };
}
