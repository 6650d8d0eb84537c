import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { FILL } from '../../constants/layout';
import { useOnline } from '../../hooks/useOnline';
import { useReadHealth } from '../../hooks/useReadHealth';
import { usePalette } from '../../hooks/useTheme';
import { useNow } from '../../hooks/useUser';
import { dateOf, momentText, timeOf } from '../../utils/dates';
import { Callout } from './Callout';

/** Stands above every screen, and says when what they show may be out of date. */
export function ConnectionBanner({ children }: { children: ReactNode }): ReactElement {
  const online = useOnline();
  const { readAt, problem, retry } = useReadHealth();
  const insets = useSafeAreaInsets();
  const { scheme, tints } = usePalette();
  const today = dateOf(useNow());

  const age = readAt
    ? ` Showing data from ${dateOf(readAt) === today ? timeOf(readAt) : momentText(readAt, today)}.`
    : '';
  const message = online ? problem?.message : `You’re offline.${age}`;

  return (
    <View style={FILL}>
      {!!message && (
        <View style={{ paddingTop: insets.top, backgroundColor: tints.amber.wash }}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <Callout
            square
            kind="warning"
            icon={online ? undefined : 'cloud-offline-outline'}
            message={message}
            action={online && { label: 'Retry', onPress: retry }}
          />
        </View>
      )}
      <SafeAreaInsetsContext value={message ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}
