import { hasRole } from '@docketwell/domain';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { createStore } from 'zustand';
import { SheetHost } from '../components/sheets';
import { useKeptState } from '../hooks/useKeptInput';
import { usePalette } from '../hooks/useTheme';
import { useUser } from '../hooks/useUser';
import { useApp } from '../stores/context';
import { BackgroundWork } from './BackgroundWork';
import { linkingFor } from './linking';
import { RootStack } from './RootStack';
import { SCREENS } from './screenTable';

const AT_HOME: InitialState = { routes: [{ name: 'Tabs', state: { routes: [{ name: 'Home' }] } }] };

export function SignedInApp(): ReactElement {
  const { followsLink } = useApp().session.getState();
  const [{ roles }, { scheme, page }] = [useUser(), usePalette()];
  const container = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  const [trail] = useKeptState(
    'navigation',
    createStore<InitialState | undefined>(() => (followsLink ? undefined : AT_HOME)),
  );

  const screens = useMemo(
    () => SCREENS.filter((screen) => !screen.roles || hasRole({ roles }, ...screen.roles)),
    [roles],
  );
  const linking = useMemo(() => linkingFor(screens), [screens]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: scheme === 'dark', colors: { ...DefaultTheme.colors, background: page } }),
    [scheme, page],
  );

  function noteTrail(): void {
    trail.setState(container.getRootState(), true);
    setReady(true);
  }

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      linking={linking}
      initialState={trail.getState()}
      documentTitle={{ formatter: (options, route) => `${options?.title ?? route?.name} · Docketwell` }}
      onReady={noteTrail}
      onStateChange={noteTrail}
    >
      <RootStack screens={screens} />
      <SheetHost />
      {ready && <BackgroundWork />}
    </NavigationContainer>
  );
}
