import { caseInput, MINUTE_MS, procedureInput } from '@docketwell/domain';
import type { Call } from '../../../server/src/call';
import { markCaseSeen, moveCase, openCase } from '../../../server/src/features/cases/service';
import { listKeyDates } from '../../../server/src/features/key-dates/presenter';
import { describeKeyDate } from '../../../server/src/features/key-dates/service';
import { markMessagesRead, sendMessage } from '../../../server/src/features/messages/service';
import { addProcedure } from '../../../server/src/features/procedures/service';
import type { Day, History } from '../history';
import { uploadPaper, type Paper } from '../papers';
import type { Person } from '../people';
import { CLOSED_CASES } from './closedCases';
import { DISPUTES } from './disputes';
import { NEW_CASES } from './newCases';
import { SLOW_CASES } from './slowCases';
import type { CaseStory, ProcedureStep, Step } from './story';

/** Nobody has yet looked at the assignments and messages of this day or later. */
const UNSEEN_SINCE: Day = -2;
const MINUTES_BETWEEN_STEPS = 23;

function addCase({ add, dateOf, instantOf, idOf }: History, story: CaseStory): void {
  const { opened, officer = 'omar', lawyer, firstHearing, steps } = story;
  const readers = new Set<Person>(['omar', 'lena', lawyer ?? officer]);
  const file = { caseId: '', number: '', latestPaperId: '' };

  // The title's length gives each case a time of day of its own.
  const momentOf = (day: Day, turn: number): Date =>
    new Date(instantOf(day, '08:00').getTime() + (story.title.length * 2 + turn * MINUTES_BETWEEN_STEPS) * MINUTE_MS);

  async function open(call: Call): Promise<void> {
    const firstHearingDate = firstHearing && dateOf(firstHearing[0]);
    const lawyerId = lawyer && (await idOf(lawyer));
    const { id, number } = await openCase(call, caseInput.parse({ ...story, firstHearingDate, lawyerId }));
    Object.assign(file, { caseId: id, number });
    const [hearing] = (await listKeyDates(call, id, {})).items;
    if (hearing && firstHearing) await describeKeyDate(call, hearing.id, { time: firstHearing[1], label: null });
  }

  async function attach(call: Call, paper: Paper, procedureId?: string): Promise<void> {
    const source = `Nordhaven Logistics  ·  Case ${file.number}`;
    file.latestPaperId = (await uploadPaper(call, { caseId: file.caseId, procedureId }, source, paper)).id;
  }

  async function record(call: Call, step: Step & ProcedureStep): Promise<void> {
    const following = steps.find((other) => other.step === 'procedure' && other.day > step.day);
    const [nextDay, nextActionLabel, nextActionTime] = step.next ?? [following?.day];
    const keyDates = await listKeyDates(call, file.caseId, {});
    const input = procedureInput.parse({
      ...step,
      date: call.today,
      nextActionDate: nextDay === undefined ? null : dateOf(nextDay),
      nextActionLabel,
      nextActionTime,
      closesKeyDateId: keyDates.items.find(({ date, doneAt }) => !doneAt && date === call.today)?.id,
    });
    const { id } = await addProcedure(call, file.caseId, input);
    if (step.paper) await attach(call, step.paper, id);
  }

  function take(call: Call, step: Step): Promise<unknown> {
    switch (step.step) {
      case 'procedure':
        return record(call, step);
      case 'upload':
        return attach(call, step.paper);
      case 'message':
        return sendMessage(call, file.caseId, {
          ...step,
          documentId: step.linksLatestPaper ? file.latestPaperId : null,
        });
      case 'move':
        return moveCase(call, file.caseId, step.status);
    }
  }

  add(momentOf(opened, 0), officer, open);
  if (lawyer && opened < UNSEEN_SINCE) add(momentOf(opened, 1), lawyer, (call) => markCaseSeen(call, file.caseId));

  for (const [index, step] of steps.entries()) {
    const at = momentOf(step.day, index + 1);
    add(at, (step.by === 'lawyer' && lawyer) || officer, (call) => take(call, step));
    if (step.step !== 'message' || step.day >= UNSEEN_SINCE) continue;
    for (const reader of readers) add(at, reader, (call) => markMessagesRead(call, file.caseId));
  }
}

export function addCases(history: History): void {
  for (const story of [...CLOSED_CASES, ...SLOW_CASES, ...DISPUTES, ...NEW_CASES]) addCase(history, story);
}
