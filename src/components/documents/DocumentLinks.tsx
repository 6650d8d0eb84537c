import type { DocumentLink } from '@docketwell/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TOUCH_SIZE } from '../../constants/layout';
import { documentLook } from '../../constants/looks';
import { CORNER, GAP } from '../../constants/theme';
import { useDocumentWrites } from '../../hooks/data/documents';
import { useHandOver } from '../../hooks/useHandOver';
import { themedStyles, usePalette } from '../../hooks/useTheme';
import { useToast } from '../../hooks/useToast';
import { useApp } from '../../stores/context';
import type { Action } from '../../types/ui';
import { dotted } from '../../utils/text';
import { AppText, Icon, IconTile, Row, Touchable } from '../basics';
import { MenuButton, useConfirm } from '../sheets';

export function DocumentChip({ document }: { document: DocumentLink }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Document', { id: document.id })} style={styles.chip}>
      <Icon name={documentLook(document.mimeType).icon} size={16} color={usePalette().primary} />
      <AppText type="label" numberOfLines={1} style={styles.title}>
        {document.title}
      </AppText>
    </Touchable>
  );
}

export function useHandOverAction(document: DocumentLink): Required<Pick<Action, 'label' | 'icon' | 'onPress'>> {
  const { api, device } = useApp();
  const handOver = useHandOver();
  const label = device.files.handOverLabel;
  return {
    label,
    icon: label === 'Share' ? 'share-outline' : 'download-outline',
    onPress: () => handOver(api.documents.download(document)),
  };
}

interface RowProps {
  document: DocumentLink;
  detail?: string;
  /** Set where the user may delete it. */
  deletableFrom?: 'legal' | 'medical' | false;
}

export function DocumentRow({ document, detail, deletableFrom }: RowProps): ReactElement {
  const navigation = useNavigation();
  const writes = useDocumentWrites(deletableFrom || 'legal');
  const [confirm, toast, handOver] = [useConfirm(), useToast(), useHandOverAction(document)];
  const { id, title } = document;
  const look = documentLook(document.mimeType);

  async function remove(): Promise<void> {
    const message = `Nobody will be able to open “${title}” any more. The deletion is recorded.`;
    if (!(await confirm({ title: 'Delete this document?', message, confirm: 'Delete', destructive: true }))) return;
    await writes.remove(id);
    toast('Document deleted');
  }

  return (
    <Row
      leading={<IconTile {...look} />}
      title={title}
      detail={dotted(look.label, detail)}
      onPress={() => navigation.navigate('Document', { id })}
      control={
        <MenuButton
          title={title}
          actions={[
            handOver,
            !!deletableFrom && { label: 'Delete', icon: 'trash-outline', destructive: true, onPress: remove },
          ]}
        />
      }
    />
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: GAP.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: CORNER.chip,
    backgroundColor: palette.field,
  },
  title: { flexShrink: 1 },
}));
