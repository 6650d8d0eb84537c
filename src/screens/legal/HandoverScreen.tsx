import { CASE_STATUS_LABELS, countOf, handoverInput } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { Card, Choices, Toggle } from '../../components/basics';
import { LawyerSheet } from '../../components/cases';
import { Field, FormScreen, SelectField, useField, type FieldProps } from '../../components/forms';
import { ShortList } from '../../components/layout';
import { useConfirm } from '../../components/sheets';
import { useCaseCounts, useCases, useCaseWrites } from '../../hooks/data/cases';
import { useAppForm } from '../../hooks/useAppForm';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../types/routes';
import { dotted } from '../../utils/text';
import { toggled } from '../../utils/values';
import { totalOf } from './CaseFilters';

export function HandoverScreen({ navigation }: ScreenProps<'Handover'>): ReactElement {
  const [{ handOver }, confirm, toast] = [useCaseWrites(), useConfirm(), useToast()];
  const form = useAppForm({
    name: 'handover',
    schema: handoverInput,
    initial: { fromLawyerId: '', toLawyerId: '', caseIds: null },
    confirm: ({ caseIds }) =>
      confirm({
        title: `Hand over ${caseIds ? countOf(caseIds.length, 'case') : 'all live cases'}?`,
        message: 'The present lawyer loses access at once. The new one is told, and sees each case as New.',
        confirm: 'Hand over',
      }),
    save: (input) => handOver(input),
    onSaved({ moved }) {
      toast(`${countOf(moved, 'case')} handed over`);
      navigation.goBack();
    },
  });
  const { fromLawyerId, caseIds } = form.values;

  return (
    <FormScreen title="Hand over cases" form={form} submitLabel="Hand over">
      <SelectField
        {...form.field('fromLawyerId')}
        label="From"
        placeholder="Choose a lawyer"
        onChoose={() => form.set('caseIds', caseIds && [])}
      >
        {(picking) => <LawyerSheet {...picking} withFormer />}
      </SelectField>
      <SelectField {...form.field('toLawyerId')} label="To" placeholder="Choose a lawyer">
        {(picking) => <LawyerSheet {...picking} />}
      </SelectField>
      {!!fromLawyerId && (
        <CasesField key={fromLawyerId} {...form.field('caseIds')} label="Cases" lawyerId={fromLawyerId} />
      )}
    </FormScreen>
  );
}

function CasesField({ lawyerId, ...props }: FieldProps & { lawyerId: string }): ReactElement {
  const { value: chosen, onChange, register, error, disabled } = useField<string[] | null>(props);
  const cases = useCases({ lawyerId, view: 'live' });
  const counts = useCaseCounts({ lawyerId, view: 'live' }).data;
  const isListed = (caseId: string): boolean => !!cases.data?.some(({ id }) => id === caseId);
  const options = [
    { value: true, label: counts ? `All live cases (${totalOf(counts)})` : 'All live cases' },
    { value: false, label: 'Choose cases' },
  ];

  return (
    <Field {...props} register={register} error={error}>
      <Choices
        label={props.label}
        options={options}
        value={!chosen}
        disabled={disabled}
        onChange={(all) => onChange(all ? null : (chosen ?? []))}
      />
      {chosen && (
        <ShortList list={cases} whenEmpty="This lawyer has no live cases.">
          {({ id, title, number, status }) => (
            <Card>
              <Toggle
                label={title}
                detail={dotted(number, CASE_STATUS_LABELS[status])}
                checked={chosen.includes(id)}
                onChange={() => onChange(toggled(chosen.filter(isListed), id))}
              />
            </Card>
          )}
        </ShortList>
      )}
    </Field>
  );
}
