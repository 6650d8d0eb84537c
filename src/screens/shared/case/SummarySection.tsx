import { CASE_TYPE_LABELS, formatDate, keyDateTitle, type Case } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { AppText, ButtonRow, Card, Facts, Heading } from '../../../components/basics';
import { Callout } from '../../../components/feedback';
import { ScrollBody } from '../../../components/layout';
import { useNow, useToday } from '../../../hooks/useUser';
import { agoText, dueText, weekdayDate } from '../../../utils/dates';
import { dotted } from '../../../utils/text';
import { closedNote } from './closedNote';
import { KeyDates } from './KeyDates';
import type { CaseActions } from './useCaseActions';

export function SummarySection({ legalCase, actions }: { legalCase: Case; actions: CaseActions }): ReactElement {
  const [today, now] = [useToday(), useNow()];
  const { dueDate, nextActionDate, firstHearingDate, description } = legalCase;

  return (
    <ScrollBody>
      {closedNote(legalCase)}
      {legalCase.needsLawyer && <Callout kind="warning" message="Needs lawyer" />}
      <ButtonRow actions={[actions.assign, ...actions.moves]} />
      <KeyDates legalCase={legalCase} />

      <Heading title="Details" action={actions.edit} />
      <Facts
        facts={{
          Title: legalCase.title,
          Lawyer: legalCase.lawyerName ?? 'No lawyer yet',
          Type: CASE_TYPE_LABELS[legalCase.type],
          'Opposing party': legalCase.opposingParty,
          'Court reference': legalCase.courtRef,
          Due: dueDate && dotted(keyDateTitle(legalCase.dueKind, legalCase.dueLabel), dueText(dueDate, today)),
          'Next action': nextActionDate && weekdayDate(nextActionDate, today),
          'First hearing': firstHearingDate && formatDate(firstHearingDate),
          Opened: dotted(formatDate(legalCase.openedOn), legalCase.createdByName),
          'Last activity': agoText(legalCase.updatedAt, now),
        }}
      />
      {!!description && (
        <>
          <Heading title="Description" />
          <Card>
            <AppText paragraph>{description}</AppText>
          </Card>
        </>
      )}
      <ButtonRow actions={actions.records} />
    </ScrollBody>
  );
}
