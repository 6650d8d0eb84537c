import {
  closedProblem,
  PROCEDURE_KIND_LABELS,
  procedureInput,
  type Case,
  type KeyDate,
  type Procedure,
} from '@docketwell/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Columns } from '../../components/basics';
import { AttachmentsField, withAttachments } from '../../components/documents';
import { Callout } from '../../components/feedback';
import { ChoiceField, DateField, FormScreen, TextField } from '../../components/forms';
import { AwaitedScreen } from '../../components/layout';
import { useKeyDate } from '../../hooks/data/keyDates';
import { useProcedure, useProcedureWrites } from '../../hooks/data/procedures';
import { useQueueUploads } from '../../hooks/data/uploads';
import { useAppForm } from '../../hooks/useAppForm';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useUser';
import type { ScreenProps } from '../../types/routes';
import { weekdayDate } from '../../utils/dates';
import { dotted, optionsFrom } from '../../utils/text';
import { changedFields } from '../../utils/values';
import { AwaitedCase } from './case/AwaitedCase';

const schema = procedureInput.and(withAttachments);

interface Props {
  title: string;
  legalCase: Case;
  edited?: Procedure;
  /** The key date whose outcome this records. */
  settles?: KeyDate;
}

export function ProcedureFormScreen({ route: { params } }: ScreenProps<'ProcedureForm'>): ReactElement {
  return (
    <AwaitedCase id={params.caseId} title="Procedure">
      {(legalCase) => {
        if (params.id) return <Editing title="Edit procedure" legalCase={legalCase} id={params.id} />;
        if (params.outcomeOf) return <Settling title="Record outcome" legalCase={legalCase} id={params.outcomeOf} />;
        return <ProcedureForm title="Add procedure" legalCase={legalCase} />;
      }}
    </AwaitedCase>
  );
}

function Editing({ id, ...props }: Props & { id: string }): ReactElement {
  return (
    <AwaitedScreen title={props.title} read={useProcedure(props.legalCase.id, id)}>
      {(edited) => <ProcedureForm {...props} edited={edited} />}
    </AwaitedScreen>
  );
}

function Settling({ id, ...props }: Props & { id: string }): ReactElement {
  return (
    <AwaitedScreen title={props.title} read={useKeyDate(props.legalCase.id, id)}>
      {(settles) => <ProcedureForm {...props} settles={settles} />}
    </AwaitedScreen>
  );
}

function ProcedureForm({ title, legalCase, edited, settles }: Props): ReactElement {
  const navigation = useNavigation();
  const [writes, queue, toast, today] = [useProcedureWrites(), useQueueUploads(), useToast(), useToday()];

  const form = useAppForm({
    name: `procedure:${edited?.id ?? legalCase.id}`,
    schema,
    edited,
    initial: {
      kind: edited?.kind ?? settles?.procedureKind ?? 'hearing',
      date: edited?.date ?? (settles && settles.date < today ? settles.date : today),
      description: edited?.description ?? '',
      nextActionDate: edited?.nextActionDate ?? '',
      nextActionTime: '',
      nextActionLabel: '',
      closesKeyDateId: settles?.id ?? null,
      attachments: [],
    },
    async save({ attachments, ...input }, { idempotencyKey, base }) {
      const { kind, date, description, nextActionDate } = input;
      const saved = await (base
        ? writes.update(base.id, {
            ...changedFields(base, { kind, date, description, nextActionDate }),
            version: base.version,
          })
        : writes.create(legalCase.id, input, idempotencyKey));
      await queue(attachments, { place: { caseId: legalCase.id, procedureId: saved.id }, placeName: legalCase.number });
    },
    onSaved() {
      toast('Procedure saved');
      navigation.goBack();
    },
  });
  const { nextActionDate, nextActionTime, nextActionLabel } = form.values;

  return (
    <FormScreen
      title={title}
      subtitle={dotted(legalCase.number, legalCase.title)}
      form={form}
      submitLabel="Save procedure"
      blocker={closedProblem(legalCase)}
    >
      {settles && (
        <Callout kind="info" message={`Saving marks the date of ${weekdayDate(settles.date, today)} as done.`} />
      )}
      <ChoiceField {...form.field('kind')} label="Kind" options={optionsFrom(PROCEDURE_KIND_LABELS)} />
      <DateField {...form.field('date')} label="Date" />
      <TextField
        {...form.field('description')}
        label="Description"
        placeholder="What happened, and what was decided"
        multiline
        autoFocus={!!settles}
      />
      <DateField
        {...form.field('nextActionDate')}
        label="Next-action date"
        hint="It stays on the agenda until it is marked done."
        optional
      />
      {!edited && [nextActionDate, nextActionTime, nextActionLabel].some(Boolean) && (
        <Columns count={2} minWidth={150}>
          <TextField {...form.field('nextActionTime')} label="Time" placeholder="09:30" optional />
          <TextField {...form.field('nextActionLabel')} label="Label" placeholder="Expert hearing" optional />
        </Columns>
      )}
      <AttachmentsField {...form.field('attachments')} label="Documents" optional />
    </FormScreen>
  );
}
