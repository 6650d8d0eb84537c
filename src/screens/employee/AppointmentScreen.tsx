import { formatMoney, PROVIDER_TYPE_LABELS } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { AppText, Card, Facts, Heading, IconTile, RowCard, StatusPill } from '../../components/basics';
import { DocumentRow } from '../../components/documents';
import { Awaited } from '../../components/feedback';
import { Screen, ScrollBody } from '../../components/layout';
import { BookingActions } from '../../components/medical';
import { PROVIDER_LOOKS } from '../../constants/looks';
import { useAppointment } from '../../hooks/data/appointments';
import type { ScreenProps } from '../../types/routes';
import { longDate } from '../../utils/dates';
import { dotted } from '../../utils/text';

export function AppointmentScreen({ route: { params } }: ScreenProps<'Appointment'>): ReactElement {
  return (
    <Screen title="Appointment">
      <Awaited read={useAppointment(params.id)}>
        {(appointment) => {
          const { providerType, status, cost, reason, report } = appointment;
          return (
            <ScrollBody>
              <RowCard
                leading={<IconTile {...PROVIDER_LOOKS[providerType]} />}
                title={appointment.providerName}
                detail={dotted(PROVIDER_TYPE_LABELS[providerType], appointment.providerCity)}
                trailing={<StatusPill status={status} />}
              />
              <Facts
                facts={{
                  Date: longDate(appointment.date),
                  Time: appointment.time,
                  Cost: cost && formatMoney(cost, appointment.currency),
                }}
              />
              {!!reason && (
                <Card>
                  <AppText type="small" tone="quiet">
                    Reason · only you can read this
                  </AppText>
                  <AppText paragraph>{reason}</AppText>
                </Card>
              )}
              {report && (
                <>
                  <Heading title="Report" />
                  <Card>
                    <DocumentRow document={report} />
                  </Card>
                </>
              )}
              {status === 'Booked' && <BookingActions appointment={appointment} />}
            </ScrollBody>
          );
        }}
      </Awaited>
    </Screen>
  );
}
