import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_CLEARANCE, READABLE } from '../../constants/layout';
import { BRAND, CORNER, GAP, ON_BRAND } from '../../constants/theme';
import { PaletteContext, useAtDesk } from '../../hooks/useTheme';
import { Stack } from '../basics';
import { usePullToRefresh } from './usePullToRefresh';

export function BrandSurface({ children, ...rest }: ViewProps): ReactElement {
  return (
    <LinearGradient {...rest} colors={BRAND.gradient} start={{ x: 0.2, y: 0 }} end={{ x: 0.8, y: 1 }}>
      <PaletteContext value={ON_BRAND}>{children}</PaletteContext>
    </LinearGradient>
  );
}

function Hero({ children }: { children: ReactNode }): ReactElement {
  return (
    <BrandSurface
      style={[styles.hero, !useAtDesk() && styles.rounded, { paddingTop: useSafeAreaInsets().top + GAP.gutter }]}
    >
      <Stack gap="xs" style={styles.column}>
        {children}
      </Stack>
    </BrandSurface>
  );
}

/** A gradient head whose edge the first card overlaps. */
export function HeroScreen({ hero, children }: { hero: ReactNode; children: ReactNode }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const [scrolled, setScrolled] = useState(false);
  return (
    <>
      <ScrollView
        refreshControl={usePullToRefresh(top)}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y !== 0)}
      >
        <Hero>{hero}</Hero>
        <Stack style={[styles.column, styles.overlap, { paddingBottom: bottom + FLOATING_CLEARANCE }]}>
          {children}
        </Stack>
      </ScrollView>
      {scrolled && <View style={[styles.behindStatusBar, { height: top }]} />}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: GAP.xxxl + GAP.xs },
  rounded: { borderBottomLeftRadius: CORNER.hero, borderBottomRightRadius: CORNER.hero },
  column: { ...READABLE, paddingHorizontal: GAP.gutter },
  overlap: { marginTop: -CORNER.hero },
  behindStatusBar: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: BRAND.teal },
});
