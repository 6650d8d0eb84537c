import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import type { Look } from '../../types/ui';
import { AppText } from './AppText';
import { Card } from './Card';
import { CountBadge } from './Pill';
import { IconTile } from './Tile';

interface Props extends Look {
  label: string;
  detail?: string;
  count?: number;
  onPress(): unknown;
}

export function LinkTile({ icon, tint, label, detail, count, onPress }: Props): ReactElement {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} tint={tint} />
      <View style={styles.words}>
        <AppText type="strong">{label}</AppText>
        {detail !== undefined && (
          <AppText type="caption" tone="quiet">
            {detail || ' '}
          </AppText>
        )}
      </View>
      <View aria-hidden style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'flex-start', gap: GAP.md },
  words: { alignSelf: 'stretch', gap: 2 },
  badge: { position: 'absolute', top: 14, right: 14 },
});
