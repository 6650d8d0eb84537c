import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_CLEARANCE, READABLE } from '../../constants/layout';
import { GAP } from '../../constants/theme';
import { useAtDesk } from '../../hooks/useTheme';
import { Inline, Stack } from '../basics';

/** A screen's content: a readable column that scrolls, and keeps the field in use above the keyboard. */
export function ScrollBody({ children, gap }: { children: ReactNode; gap?: keyof typeof GAP }): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + FLOATING_CLEARANCE;
  return (
    <KeyboardAwareScrollView tabIndex={0} bottomOffset={FLOATING_CLEARANCE} keyboardShouldPersistTaps="handled">
      <Stack gap={gap} style={[styles.column, { paddingBottom }]}>
        {children}
      </Stack>
    </KeyboardAwareScrollView>
  );
}

/** A row that scrolls sideways under a thumb, and wraps at a desk, where a mouse could not scroll it. */
export function SideScroll({ children }: { children: ReactNode }): ReactElement {
  if (useAtDesk()) return <Inline wrap>{children}</Inline>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.edgeToEdge}
    >
      <Inline style={styles.row}>{children}</Inline>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { ...READABLE, padding: GAP.gutter },
  edgeToEdge: { marginHorizontal: -GAP.gutter, flexGrow: 0 },
  row: { paddingHorizontal: GAP.gutter },
});
