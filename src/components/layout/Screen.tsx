import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FILL, READABLE } from '../../constants/layout';
import { BRAND, CORNER, GAP, LIFT, ON_BRAND } from '../../constants/theme';
import { PaletteContext, themedStyles, useAtDesk, usePalette } from '../../hooks/useTheme';
import { Button, Stack } from '../basics';
import { Header, type HeaderProps } from './Header';

interface Props extends HeaderProps {
  /** A search field. With one, a phone's header is teal. */
  search?: ReactNode;
  /** Filters or tabs under the title. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ search, toolbar, footer, children, ...header }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const atDesk = useAtDesk();
  const { top, bottom } = useSafeAreaInsets();
  const teal = !!search && !atDesk;

  return (
    <View style={styles.screen}>
      <View style={[styles.bar, teal && styles.tealBar, { paddingTop: top }]}>
        <Stack style={styles.barContent}>
          <PaletteContext value={teal ? ON_BRAND : palette}>
            <Header {...header} />
            <PaletteContext value={palette}>{search}</PaletteContext>
            {toolbar}
          </PaletteContext>
        </Stack>
      </View>
      <View style={FILL}>{children}</View>
      {!atDesk && header.action && (
        <Button {...header.action} kind="accent" style={[styles.floating, { marginBottom: bottom }]} />
      )}
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottom }} style={[styles.footer, { paddingBottom: bottom }]}>
          <Stack gap="sm" style={styles.barContent}>
            {footer}
          </Stack>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  bar: { backgroundColor: palette.card, borderBottomWidth: 1, borderBottomColor: palette.line },
  tealBar: { backgroundColor: BRAND.teal, borderBottomWidth: 0 },
  barContent: { ...READABLE, paddingHorizontal: GAP.gutter, paddingVertical: 14 },
  footer: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.line },
  floating: {
    position: 'absolute',
    right: GAP.gutter,
    bottom: GAP.xl,
    borderRadius: CORNER.round,
    boxShadow: LIFT.floating,
  },
}));
