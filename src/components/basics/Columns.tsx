import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GAP } from '../../constants/theme';

/** Lays its children out in equal columns. With `minWidth` fewer may fit, and a short row is stretched. */
export function Columns({
  count,
  minWidth,
  children,
  ...rest
}: ViewProps & { count: number; minWidth?: number }): ReactElement {
  return (
    <View {...rest} style={styles.grid}>
      {(Children.toArray(children) as ReactElement[]).map((child) => (
        <View
          key={child.key}
          style={[styles.cell, { width: `${Math.floor(10_000 / count) / 100}%`, minWidth, flexGrow: minWidth }]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP.md / 2 },
  cell: { padding: GAP.md / 2 },
});
