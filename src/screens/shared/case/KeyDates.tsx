import { closedProblem, formatDate, keyDateTitle, type Case, type KeyDate } from '@docketwell/domain';
import { useState, type ReactElement } from 'react';
import { Button, DateTile, Heading, RowCard } from '../../../components/basics';
import { KeyDateCard } from '../../../components/cases';
import { ShortList } from '../../../components/layout';
import { useKeyDates, useKeyDateWrites } from '../../../hooks/data/keyDates';
import { useToday } from '../../../hooks/useUser';
import { dueText, withTime } from '../../../utils/dates';
import { dotted } from '../../../utils/text';

export function KeyDates({ legalCase }: { legalCase: Case }): ReactElement {
  const all = useKeyDates(legalCase.id);
  const [{ reopen }, today] = [useKeyDateWrites(), useToday()];
  const [showsAll, setShowsAll] = useState(false);
  const live = !closedProblem(legalCase);
  const isOpen = ({ doneAt }: KeyDate): boolean => live && !doneAt;
  const hasOthers = all.data?.every(isOpen) === false;
  const open = { ...all, data: all.data?.filter(isOpen), hasMore: all.hasMore && !hasOthers };

  return (
    <>
      <Heading
        title="Key dates"
        action={hasOthers && { label: showsAll ? 'Show open' : 'Show all', onPress: () => setShowsAll(!showsAll) }}
      />
      <ShortList
        list={showsAll ? all : open}
        whenEmpty={
          live
            ? 'No open dates. A procedure’s next-action date appears here.'
            : 'A closed case has no dates on the agenda.'
        }
      >
        {(keyDate) =>
          isOpen(keyDate) ? (
            <KeyDateCard keyDate={keyDate} detail={dueText(keyDate.date, today)} />
          ) : (
            <RowCard
              leading={<DateTile date={keyDate.date} tint="grey" />}
              title={withTime(keyDateTitle(keyDate.procedureKind, keyDate.label), keyDate.time)}
              detail={dotted(formatDate(keyDate.date), keyDate.doneAt ? 'Done' : 'Left open')}
              control={live && <Button label="Not done" kind="plain" compact onPress={() => reopen(keyDate.id)} />}
            />
          )
        }
      </ShortList>
    </>
  );
}
