import { messageInput, type DocumentLink } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { View, type TextInputKeyPressEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Chip, GrowingInput, IconButton, Inline, InputFrame, Stack } from '../../../components/basics';
import { LookupSheet, type Picking } from '../../../components/sheets';
import { FILL, READABLE } from '../../../constants/layout';
import { GAP } from '../../../constants/theme';
import { useCaseDocuments } from '../../../hooks/data/documents';
import { useMessageDraft } from '../../../hooks/data/messages';
import { useOnline } from '../../../hooks/useOnline';
import { useShowSheet } from '../../../hooks/useSheet';
import { useTask } from '../../../hooks/useTask';
import { themedStyles, useAtDesk } from '../../../hooks/useTheme';
import type { Option } from '../../../types/ui';

/** Only a browser's key events tell of Shift and of a half-composed character. */
function isPlainEnter({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = nativeEvent as Partial<KeyboardEvent>;
  return key === 'Enter' && shiftKey === false && !isComposing;
}

export function Composer({ caseId }: { caseId: string }): ReactElement {
  const styles = useStyles();
  const { draft, change, send } = useMessageDraft(caseId);
  const [online, atDesk, showSheet] = [useOnline(), useAtDesk(), useShowSheet()];
  const written = !!draft.body.trim() || !!draft.document;
  const fault = written && messageInput.shape.body.safeParse(draft.body).error?.issues[0]?.message;
  const sendable = written && online && !fault;
  const [submit] = useTask(() => sendable && send());

  async function linkDocument(): Promise<void> {
    const picked = await showSheet<Option<DocumentLink>>((onPick) => (
      <DocumentSheet title="Link a document" caseId={caseId} onPick={onPick} />
    ));
    if (picked) change({ document: picked.value });
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    if (!atDesk || !isPlainEnter(event)) return;
    event.preventDefault();
    submit();
  }

  return (
    <View style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <Stack gap="sm" style={styles.content}>
        {!online && written && (
          <AppText type="caption" tone="quiet">
            Saved as a draft. Send it when you’re online.
          </AppText>
        )}
        {!!fault && (
          <AppText role="alert" type="small" tone="danger">
            {fault}
          </AppText>
        )}
        {draft.document && (
          <Chip
            label={draft.document.title}
            aria-label={`Unlink ${draft.document.title}`}
            icon="close"
            style={styles.linked}
            onPress={() => change({ document: null })}
          />
        )}
        <Inline>
          <IconButton label="Link a document" icon="attach" onPress={linkDocument} />
          <View style={FILL}>
            <InputFrame invalid={!!fault}>
              <GrowingInput
                aria-label="Message"
                placeholder="Write a message"
                value={draft.body}
                onChangeText={(body) => change({ body })}
                onKeyPress={sendOnEnter}
                style={styles.input}
              />
            </InputFrame>
          </View>
          <IconButton label="Send" icon="send" ground="primary" disabled={!sendable} onPress={submit} />
        </Inline>
      </Stack>
    </View>
  );
}

function DocumentSheet({ caseId, ...picking }: Picking<DocumentLink> & { caseId: string }): ReactElement {
  return (
    <LookupSheet
      {...picking}
      list={useCaseDocuments(caseId)}
      toOption={({ id, title, fileName, mimeType }) => ({
        value: { id, title, fileName, mimeType },
        label: title,
        detail: fileName,
      })}
      whenEmpty="This case has no documents yet. Add one under Documents first."
    />
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.line },
  content: { ...READABLE, padding: GAP.md },
  linked: { alignSelf: 'flex-start' },
  input: { maxHeight: 140 },
}));
