import { CASE_TYPE_LABELS, isNewFor, keyDateTitle, type Case } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FILL } from '../../constants/layout';
import { useNow, useToday, useUser } from '../../hooks/useUser';
import { agoText, dueText, shortDate } from '../../utils/dates';
import { dotted } from '../../utils/text';
import { AppText, Card, CardFooter, IconTile, Inline, Meta, Pill, Stack, StatusPill } from '../basics';

interface Props {
  legalCase: Case;
  /** In My cases, the date that sorts the list takes the lawyer's place. */
  mine?: boolean;
  selected: boolean;
  onPress(): void;
}

export function CaseCard({ legalCase, mine, selected, onPress }: Props): ReactElement {
  const { title, number, type, status, dueDate, dueKind, dueLabel, needsLawyer, unreadMessages, nextActionDate } =
    legalCase;
  const [today, now, isNew] = [useToday(), useNow(), isNewFor(useUser(), legalCase)];

  return (
    <Card selected={selected} onPress={onPress}>
      <Inline gap="md" style={styles.top}>
        <IconTile icon="briefcase" tint="teal" />
        <Stack gap="xs" fill>
          <Inline wrap style={styles.top}>
            <AppText type="strong" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <StatusPill status={status} />
          </Inline>
          <AppText type="caption" tone="quiet">
            {dotted(number, CASE_TYPE_LABELS[type])}
          </AppText>
        </Stack>
      </Inline>
      {(isNew || !!dueDate || needsLawyer || unreadMessages > 0) && (
        <Inline wrap>
          {isNew && <Pill label="New" tint="blue" icon="sparkles" />}
          {!!dueDate && (
            <Pill
              label={dotted(keyDateTitle(dueKind, dueLabel), dueText(dueDate, today))}
              tint={dueDate < today ? 'red' : 'grey'}
              icon="alarm-outline"
            />
          )}
          {needsLawyer && <Pill label="Needs lawyer" tint="amber" />}
          {unreadMessages > 0 && <Pill label={`${unreadMessages} unread`} tint="teal" icon="chatbubble" />}
        </Inline>
      )}
      <CardFooter>
        {mine ? (
          <Meta
            shrinks
            icon="calendar-outline"
            text={nextActionDate ? `Next action ${shortDate(nextActionDate, today)}` : 'No next action'}
          />
        ) : (
          <Meta shrinks icon="person-outline" text={legalCase.lawyerName ?? 'No lawyer yet'} />
        )}
        <Meta icon="time-outline" text={agoText(legalCase.updatedAt, now)} />
      </CardFooter>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  // In large type the pill drops below the title.
  title: { ...FILL, minWidth: 130 },
});
