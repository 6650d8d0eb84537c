import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { DESK_FROM_WIDTH, FILL } from '../../constants/layout';
import { PALETTES } from '../../constants/theme';
import { DeskContext, PaletteContext } from '../../hooks/useTheme';
import { useApp } from '../../stores/context';

export function ThemedRoot({ children }: { children: ReactNode }): ReactElement {
  const { preferences, device } = useApp();
  const theme = useStore(preferences, (chosen) => chosen.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[theme === 'system' ? system : theme];
  const { left, right } = useSafeAreaInsets();
  useEffect(() => device.showScheme?.(palette.scheme), [device, palette]);

  return (
    <GestureHandlerRootView style={[FILL, { backgroundColor: palette.page, paddingLeft: left, paddingRight: right }]}>
      <StatusBar style="light" />
      <PaletteContext value={palette}>
        <DeskContext value={useWindowDimensions().width >= DESK_FROM_WIDTH}>{children}</DeskContext>
      </PaletteContext>
    </GestureHandlerRootView>
  );
}
