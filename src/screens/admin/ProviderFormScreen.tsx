import { EVERY_WEEKDAY, PROVIDER_TYPE_LABELS, providerInput, WEEKDAY_LABELS, type Provider } from '@docketwell/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ButtonRow, Columns } from '../../components/basics';
import { ChoiceField, Field, FormScreen, ManyField, TextField } from '../../components/forms';
import { AwaitedScreen } from '../../components/layout';
import { useConfirm } from '../../components/sheets';
import { useProvider, useProviderWrites } from '../../hooks/data/providers';
import { useAppForm } from '../../hooks/useAppForm';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../types/routes';
import { optionsFrom } from '../../utils/text';
import { changedFields } from '../../utils/values';

const WEEKDAYS = Object.entries(WEEKDAY_LABELS).map(([day, label]) => ({ value: Number(day), label }));

export function ProviderFormScreen({ route: { params } }: ScreenProps<'ProviderForm'>): ReactElement {
  return params?.id ? <Editing id={params.id} /> : <ProviderForm />;
}

function Editing({ id }: { id: string }): ReactElement {
  return (
    <AwaitedScreen title="Edit provider" read={useProvider(id)}>
      {(edited) => <ProviderForm edited={edited} />}
    </AwaitedScreen>
  );
}

function ProviderForm({ edited }: { edited?: Provider }): ReactElement {
  const navigation = useNavigation();
  const [writes, toast] = [useProviderWrites(), useToast()];
  const form = useAppForm({
    name: `provider:${edited?.id}`,
    schema: providerInput,
    edited,
    initial: {
      name: edited?.name ?? '',
      type: edited?.type ?? 'clinic',
      city: edited?.city ?? '',
      openHours: edited?.openHours ?? '08:00-16:00',
      slotMinutes: String(edited?.slotMinutes ?? 30),
      openWeekdays: edited?.openWeekdays ?? [...EVERY_WEEKDAY],
      active: edited?.active ?? true,
    },
    save: (input, { idempotencyKey, base }) =>
      base ? writes.update(base.id, changedFields(base, input)) : writes.create(input, idempotencyKey),
    onSaved() {
      toast('Provider saved');
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={edited ? 'Edit provider' : 'Add provider'} form={form} submitLabel="Save provider">
      <TextField {...form.field('name')} label="Name" autoCapitalize="words" autoFocus={!edited} />
      <ChoiceField {...form.field('type')} label="Type" options={optionsFrom(PROVIDER_TYPE_LABELS)} />
      <TextField {...form.field('city')} label="City" autoCapitalize="words" />
      <Columns count={2} minWidth={150}>
        <TextField {...form.field('openHours')} label="Opening hours" />
        <TextField {...form.field('slotMinutes')} label="Slot minutes" inputMode="numeric" />
      </Columns>
      <ManyField
        {...form.field('openWeekdays')}
        label="Open on"
        options={WEEKDAYS}
        hint={edited && 'Changing the days or hours leaves existing bookings as they are.'}
      />
      {edited && <ProviderActions provider={edited} />}
    </FormScreen>
  );
}

function ProviderActions({ provider: { id, name, active } }: { provider: Provider }): ReactElement {
  const navigation = useNavigation();
  const [{ update }, confirm, toast] = [useProviderWrites(), useConfirm(), useToast()];
  const showBookings = (): void => navigation.navigate('ProviderBookings', { id });

  async function deactivate(): Promise<void> {
    const message = 'It takes no new bookings. You see the existing ones next, to keep or cancel.';
    if (!(await confirm({ title: `Deactivate ${name}?`, message, confirm: 'Deactivate', destructive: true }))) return;
    await update(id, { active: false });
    showBookings();
  }

  return (
    <Field label="Bookings" hint={active ? undefined : 'This provider is inactive, and takes no new bookings.'}>
      <ButtonRow
        actions={[
          { label: 'See bookings', onPress: showBookings },
          active && { label: 'Deactivate', destructive: true, onPress: deactivate },
          !active && {
            label: 'Reactivate',
            onPress: () => update(id, { active: true }).then(() => toast('Provider reactivated')),
          },
        ]}
      />
    </Field>
  );
}
