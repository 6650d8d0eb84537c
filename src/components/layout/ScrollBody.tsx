import { createContext, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_CLEARANCE, READABLE } from '../../constants/layout';
import { GAP } from '../../constants/theme';
import { useAtDesk } from '../../hooks/useTheme';
import { Inline, Stack } from '../basics';

/** Scrolls the body around a view to that view. */
export const RevealContext = createContext<((view: View) => void) | null>(null);

/** A screen's content: a readable column that scrolls, and keeps the field in use above the keyboard. */
export function ScrollBody({ children, gap }: { children: ReactNode; gap?: keyof typeof GAP }): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + FLOATING_CLEARANCE;
  const scroller = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const column = useRef<View>(null);

  function reveal(view: View): void {
    if (column.current)
      view.measureLayout(column.current, (_, y) => scroller.current?.scrollTo({ y: y - GAP.gutter, animated: false }));
  }

  return (
    <KeyboardAwareScrollView
      ref={scroller}
      tabIndex={0}
      bottomOffset={FLOATING_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    >
      <Stack ref={column} gap={gap} style={[styles.column, { paddingBottom }]}>
        <RevealContext value={reveal}>{children}</RevealContext>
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
