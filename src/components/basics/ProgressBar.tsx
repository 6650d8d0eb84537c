import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CORNER } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';

export function ProgressBar({ label, done, total }: { label: string; done: number; total: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.min(100, Math.round((done / total) * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: 8, borderRadius: CORNER.round, overflow: 'hidden', backgroundColor: palette.line },
  done: { height: '100%', borderRadius: CORNER.round, backgroundColor: palette.primary },
}));
