import { keyDateDetails, keyDateTitle, type KeyDate } from '@docketwell/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useKeyDateWrites } from '../../hooks/data/keyDates';
import { useAppForm } from '../../hooks/useAppForm';
import { useAddToCalendar } from '../../hooks/useHandOver';
import { useShowForm } from '../../hooks/useSheet';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useUser';
import type { Action, Actions } from '../../types/ui';
import { withTime } from '../../utils/dates';
import { ButtonRow, Card, DateTile, Row } from '../basics';
import { FormSheet, TextField } from '../forms';
import { MenuButton } from '../sheets';

type OpenDate = Pick<KeyDate, 'id' | 'caseId' | 'procedureKind' | 'date' | 'time' | 'label'>;

interface Props {
  keyDate: OpenDate;
  detail: string;
  onPress?(): void;
  children?: ReactNode;
}

/** An open key date. From its day on, the two ways to settle it come out of the menu. */
export function KeyDateCard({ keyDate, detail, onPress, children }: Props): ReactElement {
  const navigation = useNavigation();
  const [writes, toast, showForm, today] = [useKeyDateWrites(), useToast(), useShowForm(), useToday()];
  const { id, caseId, date } = keyDate;
  const title = withTime(keyDateTitle(keyDate.procedureKind, keyDate.label), keyDate.time);
  const isDue = date <= today;

  async function markDone(): Promise<void> {
    await writes.markDone(id);
    toast('Marked done', { label: 'Undo', onPress: () => writes.reopen(id) });
  }

  const settling: Action[] = [
    {
      label: 'Record outcome',
      icon: 'create-outline',
      onPress: () => navigation.navigate('ProcedureForm', { caseId, outcomeOf: id }),
    },
    { label: 'Mark done', icon: 'checkmark', onPress: markDone },
  ];
  const menu: Actions = [
    ...(isDue ? [] : settling),
    {
      label: 'Set time and label',
      icon: 'time-outline',
      onPress: () => showForm((close) => <DetailsSheet keyDate={keyDate} close={close} />),
    },
    useAddToCalendar({ kind: 'key_date', id }),
  ];

  return (
    <Card>
      <Row
        leading={<DateTile date={date} tint={date < today ? 'red' : 'teal'} />}
        {...{ title, detail, onPress }}
        brief
        control={<MenuButton title={title} actions={menu} />}
      />
      {children}
      {isDue && <ButtonRow actions={settling} />}
    </Card>
  );
}

function DetailsSheet({ keyDate, close }: { keyDate: OpenDate; close(): void }): ReactElement {
  const { describe } = useKeyDateWrites();
  const form = useAppForm({
    name: 'key-date',
    schema: keyDateDetails,
    initial: { time: keyDate.time ?? '', label: keyDate.label ?? '' },
    save: (details) => describe(keyDate.id, details),
    onSaved: close,
  });

  return (
    <FormSheet title="Time and label" form={form} submitLabel="Save">
      <TextField {...form.field('time')} label="Time" placeholder="09:30" optional />
      <TextField {...form.field('label')} label="Label" placeholder="Expert hearing" optional />
    </FormSheet>
  );
}
