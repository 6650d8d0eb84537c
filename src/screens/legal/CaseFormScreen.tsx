import { CASE_TYPE_LABELS, caseInput, closedProblem, type Case } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { LawyerSheet } from '../../components/cases';
import { ChoiceField, DateField, FormScreen, SelectField, TextField } from '../../components/forms';
import { AwaitedScreen } from '../../components/layout';
import { useCase, useCaseWrites } from '../../hooks/data/cases';
import { useAppForm } from '../../hooks/useAppForm';
import { useAtDesk } from '../../hooks/useTheme';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../types/routes';
import { optionsFrom } from '../../utils/text';
import { changedFields } from '../../utils/values';

type Props = Pick<ScreenProps<'CaseForm'>, 'navigation'>;

const NO_LAWYER = 'No lawyer yet';

export function CaseFormScreen({ route: { params }, navigation }: ScreenProps<'CaseForm'>): ReactElement {
  return params?.id ? <Editing id={params.id} navigation={navigation} /> : <CaseForm navigation={navigation} />;
}

function Editing({ id, navigation }: Props & { id: string }): ReactElement {
  return (
    <AwaitedScreen title="Edit case" read={useCase(id)}>
      {(edited) => <CaseForm edited={edited} navigation={navigation} />}
    </AwaitedScreen>
  );
}

function CaseForm({ edited, navigation }: Props & { edited?: Case }): ReactElement {
  const [writes, toast, atDesk] = [useCaseWrites(), useToast(), useAtDesk()];
  const form = useAppForm({
    name: `case:${edited?.id}`,
    schema: caseInput,
    edited,
    initial: {
      title: edited?.title ?? '',
      courtRef: edited?.courtRef ?? '',
      opposingParty: edited?.opposingParty ?? '',
      type: edited?.type ?? 'civil',
      description: edited?.description ?? '',
      firstHearingDate: edited?.firstHearingDate ?? '',
      lawyerId: edited?.lawyerId ?? '',
    },
    save: (input, { idempotencyKey, base }) =>
      base
        ? writes.update(base.id, { ...changedFields(base, input), version: base.version })
        : writes.create(input, idempotencyKey),
    onSaved({ id, number }) {
      toast(`Case ${number} saved`);
      if (edited) navigation.goBack();
      else if (atDesk) navigation.popTo('Cases', { open: id });
      else navigation.replace('Case', { id });
    },
  });

  return (
    <FormScreen
      title={edited ? 'Edit case' : 'New case'}
      subtitle={edited?.number}
      form={form}
      submitLabel="Save case"
      blocker={edited && closedProblem(edited)}
    >
      <TextField {...form.field('title')} label="Title" autoFocus={!edited} />
      <TextField {...form.field('courtRef')} label="Court or reference number" optional />
      <TextField {...form.field('opposingParty')} label="Opposing party" autoCapitalize="words" optional />
      <ChoiceField {...form.field('type')} label="Type" options={optionsFrom(CASE_TYPE_LABELS)} />
      <TextField {...form.field('description')} label="Description" multiline optional />
      <DateField {...form.field('firstHearingDate')} label="First hearing date" optional />
      <SelectField
        {...form.field('lawyerId')}
        label="Lawyer"
        placeholder={NO_LAWYER}
        initialLabel={edited?.lawyerName}
        optional={!edited?.lawyerId}
      >
        {(picking) => <LawyerSheet {...picking} none={!edited?.lawyerId && NO_LAWYER} />}
      </SelectField>
    </FormScreen>
  );
}
