import { registerRootComponent } from 'expo';
import { useState, type ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FaultBoundary } from './src/components/feedback';
import { ThemedRoot } from './src/components/layout';
import { useAppLifecycle } from './src/hooks/background/useAppLifecycle';
import { SessionGate } from './src/navigation/SessionGate';
import { createApi } from './src/services/api';
import { AppContext, createAppScope, type AppServices } from './src/stores/context';
import type { Device } from './src/types/device';

export function App(services: AppServices): ReactElement {
  const [scope] = useState(() => createAppScope(services));
  useAppLifecycle(scope);

  return (
    <AppContext value={scope}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemedRoot>
            <FaultBoundary scope={scope}>
              <SessionGate />
            </FaultBoundary>
          </ThemedRoot>
        </KeyboardProvider>
      </SafeAreaProvider>
    </AppContext>
  );
}

/** What an entry point calls, with the server's origin and the device that it has put together. */
export function launch(serverUrl: string, device: Device): void {
  const services = { device, ...createApi(serverUrl, device) };
  registerRootComponent(() => <App {...services} />);
}
