import { bookingInput, yearOf, type CalendarDate, type Provider, type Slot } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { Callout } from '../../components/feedback';
import { Field, FormScreen, TextField, useField } from '../../components/forms';
import { useAppointmentWrites } from '../../hooks/data/appointments';
import { useMedicalSummary } from '../../hooks/data/benefits';
import { useAskForReminders } from '../../hooks/data/reminders';
import { useAppForm } from '../../hooks/useAppForm';
import { useKeptState } from '../../hooks/useKeptInput';
import { useTask } from '../../hooks/useTask';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useUser';
import type { ScreenProps } from '../../types/routes';
import { longDate, weekdayDate, withTime } from '../../utils/dates';
import { DateStrip } from './booking/DateStrip';
import { ProviderChoice } from './booking/ProviderChoice';
import { SlotChoice } from './booking/SlotChoice';

interface Choice {
  provider: Provider | null;
  /** Null stands for the first day with a free slot. */
  day: CalendarDate | null;
  slot: Slot | null;
}

export function BookScreen({ navigation }: ScreenProps<'Book'>): ReactElement {
  const [{ book }, toast, today] = [useAppointmentWrites(), useToast(), useToday()];
  const [askForReminders] = useTask(useAskForReminders());
  const [{ provider, day, slot }, setChoice] = useKeptState<Choice>('booking:choice', {
    provider: null,
    day: null,
    slot: null,
  });
  const date = day ?? today;
  const insurance = useMedicalSummary(yearOf(date)).data?.insurance;

  const form = useAppForm({
    name: 'booking',
    schema: bookingInput,
    initial: { providerId: '', start: '', reason: '' },
    save: (input, { idempotencyKey }) => book(input, idempotencyKey),
    onSaved({ id }) {
      toast('Appointment booked');
      navigation.replace('Appointment', { id });
      askForReminders();
    },
  });
  const { error: providerError, register: registerProvider } = useField(form.field('providerId'));
  const { error: slotError, register: registerSlot } = useField(form.field('start'));

  function choose(changes: Partial<Choice>): void {
    const next = { provider, day, slot: null, ...changes };
    setChoice(next);
    form.set('providerId', next.provider?.id ?? '');
    form.set('start', next.slot?.start ?? '');
  }

  return (
    <FormScreen
      title="Book appointment"
      // Looking at providers and times is nothing that could be lost.
      form={{ ...form, changed: !!form.values.reason }}
      submitLabel={slot ? `Confirm ${withTime(weekdayDate(date, today), slot.time)}` : 'Confirm'}
    >
      {insurance && Number(insurance.remaining) === 0 && (
        <Callout
          kind="warning"
          message={`Your insurance for ${yearOf(date)} is used up. You can still book, but this visit may not be covered.`}
        />
      )}
      <Field label="Provider" register={registerProvider} error={providerError}>
        <ProviderChoice chosen={provider} onChoose={(chosen) => choose({ provider: chosen })} />
      </Field>
      {provider && (
        <>
          <Field label="Date" hint={longDate(date)}>
            <DateStrip date={date} onChange={(chosen) => choose({ day: chosen })} />
          </Field>
          <Field label="Time" register={registerSlot} error={slotError}>
            <SlotChoice
              providerId={provider.id}
              date={date}
              seeksFreeDay={!day}
              start={form.values.start}
              onChoose={(chosen) => choose({ slot: chosen })}
              onDate={(chosen) => choose({ day: chosen })}
            />
          </Field>
          <TextField {...form.field('reason')} label="Reason" hint="Only you can read this." multiline />
        </>
      )}
    </FormScreen>
  );
}
