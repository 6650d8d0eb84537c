import { benefitInput, countOf, CURRENCIES, type BenefitInput } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { FormSheet, MoneyField, SelectField, TextField } from '../../components/forms';
import { PickerSheet } from '../../components/sheets';
import { useBenefitWrites } from '../../hooks/data/benefits';
import { useAppForm } from '../../hooks/useAppForm';
import { useToast } from '../../hooks/useToast';

const CURRENCY_OPTIONS = CURRENCIES.map(({ code, currency }) => ({ value: code, label: code, detail: currency }));

interface Props {
  year: number;
  /** Without one, it is for every employee who has no benefit that year. */
  employee?: { id: string; fullName: string };
  start: Partial<BenefitInput>;
  close(): void;
}

export function BenefitSheet({ year, employee, start, close }: Props): ReactElement {
  const [writes, toast] = [useBenefitWrites(), useToast()];
  const { insuranceLimit = '', currency = 'USD', sickDaysAllowed = '' } = start;

  const form = useAppForm({
    name: 'benefit',
    schema: benefitInput,
    initial: { insuranceLimit, currency, sickDaysAllowed: String(sickDaysAllowed) },
    save: async (input) =>
      employee
        ? (await writes.set(employee.id, year, input)).userName
        : countOf((await writes.fill(year, input)).created, 'employee'),
    onSaved(whom) {
      toast(`Benefits saved for ${whom}`);
      close();
    },
  });

  return (
    <FormSheet
      title={employee?.fullName ?? 'Everybody who has none'}
      detail={`Benefits for ${year}`}
      form={form}
      submitLabel="Save benefits"
    >
      <SelectField {...form.field('currency')} label="Currency" placeholder="Choose a currency" initialLabel={currency}>
        {(picking) => <PickerSheet {...picking} options={CURRENCY_OPTIONS} />}
      </SelectField>
      <MoneyField {...form.field('insuranceLimit')} label="Insurance limit" currency={form.values.currency} />
      <TextField {...form.field('sickDaysAllowed')} label="Sick days allowed" inputMode="numeric" />
    </FormSheet>
  );
}
