import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER, GAP } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { useApp } from '../../stores/context';
import type { Attachment } from '../../types/ui';
import { Blank } from '../feedback';
import { toAttachment } from './attachments';

interface Props {
  disabled: boolean;
  onDrop(attachments: Attachment[]): unknown;
  children: ReactNode;
}

export function DropArea({ disabled, onDrop, children }: Props): ReactNode {
  const styles = useStyles();
  const { DropZone } = useApp().device;
  const [hovering, setHovering] = useState(false);
  if (!DropZone) return children;

  return (
    <DropZone disabled={disabled} onHover={setHovering} onDrop={(files) => onDrop(files.map(toAttachment))}>
      {children}
      {hovering && (
        <View style={styles.cover}>
          <Blank icon="cloud-upload" title="Drop to add to this case" />
        </View>
      )}
    </DropZone>
  );
}

const useStyles = themedStyles((palette) => ({
  cover: {
    position: 'absolute',
    inset: GAP.md,
    justifyContent: 'center',
    borderRadius: CORNER.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.primary,
    backgroundColor: palette.card,
    opacity: 0.95,
    pointerEvents: 'none',
  },
}));
