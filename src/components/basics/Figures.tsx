import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { themedStyles } from '../../hooks/useTheme';

/** A few numbers side by side, each above its name. */
export function Figures({ figures }: { figures: Record<string, number> }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Object.entries(figures).map(([name, figure], index) => (
        <View key={name} style={[styles.figure, index > 0 && styles.ruled]}>
          <AppText type="title">{figure.toLocaleString('en')}</AppText>
          <AppText type="caption" tone="quiet" style={styles.name}>
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row' },
  figure: { flex: 1, alignItems: 'center' },
  ruled: { borderLeftWidth: 1, borderLeftColor: palette.line },
  name: { textAlign: 'center' },
}));
