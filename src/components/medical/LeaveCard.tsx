import { countOf, type LeaveDates, type LeaveRequest } from '@docketwell/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { STATUS_TINTS } from '../../constants/looks';
import { CORNER, GAP } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useUser';
import { periodText } from '../../utils/dates';
import { AppText, Card, DateTile, InitialsTile, Row, StatusPill } from '../basics';

interface Props {
  request: LeaveDates & Partial<LeaveRequest>;
  /** For somebody else's request. */
  named?: boolean;
  children?: ReactNode;
}

export function LeaveCard({ request, named, children }: Props): ReactElement {
  const styles = useStyles();
  const { userName, startDate, status, reason, managerName, managerComment } = request;
  const period = periodText(request, useToday());

  return (
    <Card>
      <Row
        leading={named ? <InitialsTile name={userName} /> : <DateTile date={startDate} tint={STATUS_TINTS[status]} />}
        title={named ? userName : period}
        detail={named ? period : undefined}
        trailing={<StatusPill status={status} />}
      >
        <AppText type="small" tone="quiet">
          {countOf(request.workingDays, 'working day')}
        </AppText>
      </Row>
      {!!reason && (
        <AppText type="small" paragraph>
          {reason}
        </AppText>
      )}
      {!!managerComment && (
        <View style={styles.comment}>
          <AppText type="tag" tone="quiet">
            {managerName}
          </AppText>
          <AppText type="small" paragraph>
            {managerComment}
          </AppText>
        </View>
      )}
      {children}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  comment: { padding: GAP.md, gap: 2, borderRadius: CORNER.chip, backgroundColor: palette.field },
}));
