import { APPOINTMENT_STATUS_LABELS, outcomeInput, outcomeProblem, type Appointment } from '@docketwell/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card, Facts, StatusPill } from '../../components/basics';
import { AttachmentsField, DocumentRow, UploadRow, withAttachments } from '../../components/documents';
import { ChoiceField, Field, FormScreen, MoneyField } from '../../components/forms';
import { AwaitedScreen } from '../../components/layout';
import { useConfirm } from '../../components/sheets';
import { useAppointment, useAppointmentWrites } from '../../hooks/data/appointments';
import { useQueueUploads, useUploads } from '../../hooks/data/uploads';
import { useAppForm } from '../../hooks/useAppForm';
import { useToast } from '../../hooks/useToast';
import { useNow } from '../../hooks/useUser';
import type { ScreenProps } from '../../types/routes';
import { longDate } from '../../utils/dates';

const OUTCOMES = (['Attended', 'NoShow'] as const).map((value) => ({ value, label: APPOINTMENT_STATUS_LABELS[value] }));

export function OutcomeScreen({ route: { params } }: ScreenProps<'Outcome'>): ReactElement {
  return (
    <AwaitedScreen title="Outcome" read={useAppointment(params.id)}>
      {(appointment) => <OutcomeForm appointment={appointment} />}
    </AwaitedScreen>
  );
}

function OutcomeForm({ appointment }: { appointment: Appointment }): ReactElement {
  const navigation = useNavigation();
  const [{ recordOutcome }, queue, confirm, toast, now] = [
    useAppointmentWrites(),
    useQueueUploads(),
    useConfirm(),
    useToast(),
    useNow(),
  ];
  const { id, userId, userName, status, currency, report, date, time } = appointment;
  const uploads = useUploads({ appointmentId: id });
  const stillAhead = status === 'Booked' && Date.parse(appointment.start) > now;

  const form = useAppForm({
    name: `outcome:${id}`,
    schema: outcomeInput(currency).and(withAttachments),
    edited: appointment,
    initial: { status: status === 'NoShow' ? status : 'Attended', cost: appointment.cost ?? '', attachments: [] },
    confirm: () =>
      !stillAhead ||
      confirm({
        title: 'This appointment has not started',
        message: `It is on ${longDate(date)} at ${time}. Record its outcome now?`,
        confirm: 'Record it now',
      }),
    async save({ attachments, ...outcome }) {
      await recordOutcome(id, outcome);
      await queue(attachments, {
        place: { ownerUserId: userId, appointmentId: id },
        placeName: `Report for ${userName}`,
      });
    },
    onSaved() {
      toast('Outcome saved');
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title="Outcome"
      trailing={<StatusPill status={status} />}
      form={form}
      submitLabel="Save outcome"
      blocker={outcomeProblem(appointment)}
    >
      <Facts facts={{ Employee: userName, Provider: appointment.providerName, Date: longDate(date), Time: time }} />
      <ChoiceField {...form.field('status')} label="Outcome" options={OUTCOMES} />
      {form.values.status === 'Attended' && (
        <MoneyField
          {...form.field('cost')}
          label="Cost"
          currency={currency}
          hint={
            currency
              ? `In ${currency}. It counts against the insurance limit.`
              : 'This employee has no benefits for that year yet.'
          }
          optional
        />
      )}
      {(!!report || uploads.length > 0) && (
        <Field label="Report">
          {report && (
            <Card>
              <DocumentRow document={report} deletableFrom="medical" />
            </Card>
          )}
          {uploads.map((upload) => (
            <Card key={upload.id}>
              <UploadRow upload={upload} />
            </Card>
          ))}
        </Field>
      )}
      {uploads.length === 0 && (
        <AttachmentsField
          {...form.field('attachments')}
          label={report ? 'Replace the report' : 'Report'}
          optional
          single
        />
      )}
    </FormScreen>
  );
}
