import type { CaseStatus, CaseType, ClockTime, ProcedureKind } from '@docketwell/domain';
import type { Day } from '../history';
import type { Paper } from '../papers';
import type { Person } from '../people';

export interface ProcedureStep {
  step: 'procedure';
  kind: ProcedureKind;
  description: string;
  /** Unless set, the next action is the story's next procedure. */
  next?: [day: Day, label?: string, time?: ClockTime];
  paper?: Paper;
}

export type Step = { day: Day; by: 'officer' | 'lawyer' } & (
  | ProcedureStep
  | { step: 'upload'; paper: Paper }
  | { step: 'message'; body: string; linksLatestPaper?: boolean }
  | { step: 'move'; status: CaseStatus }
);

export interface CaseStory {
  title: string;
  type: CaseType;
  opposingParty?: string;
  courtRef?: string;
  description: string;
  opened: Day;
  /** Omar unless set. */
  officer?: Person;
  lawyer?: Person;
  firstHearing?: [day: Day, time: ClockTime];
  /** In the order of time. */
  steps: Step[];
}

const procedure =
  (kind: ProcedureKind) =>
  (day: Day, description: string, more?: Pick<ProcedureStep, 'next' | 'paper'>): Step => ({
    step: 'procedure',
    by: 'lawyer',
    day,
    kind,
    description,
    ...more,
  });

export const hearing = procedure('hearing');
export const filing = procedure('filing');
export const followUp = procedure('follow-up');
export const judgement = procedure('judgement');
export const settlement = procedure('settlement');
export const note = procedure('other');

const message =
  (by: Step['by']) =>
  (day: Day, body: string, more?: { linksLatestPaper: true }): Step => ({ step: 'message', by, day, body, ...more });

export const officerWrites = message('officer');
export const lawyerWrites = message('lawyer');

export const upload = (day: Day, paper: Paper): Step => ({ step: 'upload', by: 'officer', day, paper });
export const move = (day: Day, status: CaseStatus): Step => ({ step: 'move', by: 'officer', day, status });
