import { useNavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ConnectionBanner } from '../components/feedback';
import { FILL } from '../constants/layout';
import { useAtDesk } from '../hooks/useTheme';
import type { Routes } from '../types/routes';
import { InFront } from './InFront';
import { FORMS, type TableRow } from './screenTable';
import { Sidebar } from './Sidebar';

const Stack = createNativeStackNavigator<Routes>();

/** At a desk the stack grows all day, like the browser's history. Only its top and its forms stay mounted. */
const MOUNTED_SCREENS = 5;

/** In a browser, this leaves the hiding of covered screens to `InFront`. */
const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

export function RootStack({ screens }: { screens: TableRow[] }): ReactElement {
  const atDesk = useAtDesk();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        presentation: PRESENTATION,
        animation: useReducedMotion() ? 'none' : 'default',
      }}
      screenLayout={({ route, children }) => <NearTop routeKey={route.key}>{children}</NearTop>}
      layout={({ state, navigation, children }) => (
        <View style={styles.shell}>
          {atDesk && <Sidebar state={state} dispatch={navigation.dispatch} />}
          <View role="main" style={FILL}>
            <ConnectionBanner>{children}</ConnectionBanner>
          </View>
        </View>
      )}
    >
      {screens.map(({ name, title, component }) => (
        <Stack.Screen key={name} name={name} component={component} options={{ title }} />
      ))}
    </Stack.Navigator>
  );
}

function NearTop({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const buried = useNavigationState(({ routes }) =>
    routes.slice(0, -MOUNTED_SCREENS).some(({ key, name }) => key === routeKey && !FORMS.includes(name)),
  );
  return !buried && <InFront>{children}</InFront>;
}

const styles = StyleSheet.create({ shell: { flex: 1, flexDirection: 'row' } });
