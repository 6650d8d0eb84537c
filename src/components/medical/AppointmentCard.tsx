import { formatMoney, PROVIDER_TYPE_LABELS, type Appointment } from '@docketwell/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { STATUS_TINTS } from '../../constants/looks';
import { useToday } from '../../hooks/useUser';
import { weekdayDate, withTime } from '../../utils/dates';
import { dotted } from '../../utils/text';
import { AppText, Card, CardFooter, DateTile, Meta, Row, StatusPill } from '../basics';
import { DocumentChip } from '../documents';

interface Props {
  appointment: Appointment;
  /** An admin's card names the employee, and leads to the outcome. */
  forAdmin?: boolean;
  children?: ReactNode;
}

export function AppointmentCard({ appointment, forAdmin, children }: Props): ReactElement {
  const navigation = useNavigation();
  const { id, date, time, status, providerName, cost, currency, report } = appointment;

  return (
    <Card>
      <Row
        leading={<DateTile date={date} tint={STATUS_TINTS[status]} />}
        title={forAdmin ? appointment.userName : providerName}
        detail={withTime(weekdayDate(date, useToday()), time)}
        trailing={<StatusPill status={status} />}
        onPress={() => navigation.navigate(forAdmin ? 'Outcome' : 'Appointment', { id })}
      />
      {report && <DocumentChip document={report} />}
      <CardFooter>
        <Meta
          shrinks
          icon="location-outline"
          text={dotted(
            forAdmin ? providerName : PROVIDER_TYPE_LABELS[appointment.providerType],
            appointment.providerCity,
          )}
        />
        {!!cost && <AppText type="label">{formatMoney(cost, currency)}</AppText>}
      </CardFooter>
      {children}
    </Card>
  );
}
