import type { Case, Message } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Pill } from '../../../components/basics';
import { DocumentChip } from '../../../components/documents';
import { PagedList } from '../../../components/layout';
import { FILL } from '../../../constants/layout';
import { BRAND, CORNER, GAP, LIFT, ON_BRAND } from '../../../constants/theme';
import { useMessages, useMessageWrites } from '../../../hooks/data/messages';
import { PaletteContext, themedStyles, usePalette } from '../../../hooks/useTheme';
import { useNow, useUser } from '../../../hooks/useUser';
import { useWhenSeen } from '../../../hooks/useWhenSeen';
import { dateOf, dayName, timeOf } from '../../../utils/dates';
import { dotted } from '../../../utils/text';
import { Composer } from './Composer';

export function MessagesSection({
  legalCase: { id, unreadMessages },
  focusId,
}: {
  legalCase: Case;
  focusId?: string;
}): ReactElement {
  const styles = useStyles();
  const messages = useMessages(id);
  const { markRead } = useMessageWrites();
  const today = dateOf(useNow());
  const lastShown = messages.data?.at(-1)?.position ?? 0;
  useWhenSeen(unreadMessages > 0 && lastShown, () => markRead(id, lastShown));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-useSafeAreaInsets().bottom}
      style={FILL}
    >
      <View style={FILL}>
        <PagedList
          thread
          list={messages}
          focusId={focusId}
          empty={{
            icon: 'chatbubbles',
            title: 'No messages yet',
            detail: 'The department and the case’s lawyer read what is written here.',
          }}
        >
          {(message, previous) => (
            <>
              {dateOf(message.sentAt) !== (previous && dateOf(previous.sentAt)) && (
                <View style={styles.day}>
                  <Pill label={dayName(dateOf(message.sentAt), today)} tint="grey" />
                </View>
              )}
              <Bubble message={message} focused={message.id === focusId} />
            </>
          )}
        </PagedList>
      </View>
      <Composer caseId={id} />
    </KeyboardAvoidingView>
  );
}

function Bubble({ message, focused }: { message: Message; focused: boolean }): ReactElement {
  const [styles, palette] = [useStyles(), usePalette()];
  const { senderId, body, document } = message;
  const own = senderId === useUser().id;
  const readByOthers = message.readBy.some((reader) => reader !== senderId);

  return (
    <View style={[styles.bubble, own ? styles.own : styles.theirs, focused && styles.focused]}>
      <PaletteContext value={own ? ON_BRAND : palette}>
        {!own && (
          <AppText type="tag" tone="primary">
            {message.senderName}
          </AppText>
        )}
        {!!body && <AppText paragraph>{body}</AppText>}
        {document && <DocumentChip document={document} />}
        {!body && !document && (
          <AppText type="small" tone="quiet">
            The linked document was deleted.
          </AppText>
        )}
        <AppText type="caption" tone="quiet" style={styles.time}>
          {dotted(timeOf(message.sentAt), own && readByOthers && 'Read')}
        </AppText>
      </PaletteContext>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  day: { alignItems: 'center' },
  bubble: {
    maxWidth: '75%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    gap: GAP.xs,
    borderRadius: CORNER.card,
    boxShadow: LIFT.card,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 6, backgroundColor: BRAND.teal },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: 6, backgroundColor: palette.card },
  focused: { boxShadow: `0 0 0 3px ${BRAND.accent}` },
  time: { textAlign: 'right' },
}));
