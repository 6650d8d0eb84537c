import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { AppScope } from '../../stores/context';

/** Ties the app to its device and its sign-in for as long as it runs. */
export function useAppLifecycle({ api, device, session }: AppScope): void {
  useEffect(() => {
    const { start, follow } = session.getState();
    onlineManager.setEventListener(device.watchOnline);
    const foreground = AppState.addEventListener('change', (state) => focusManager.setFocused(state !== 'background'));
    const stopWatchingServer = api.auth.watch(follow);
    const stopWatchingTabs = device.tabs?.onUserChange(() => void start());
    void start().then(device.hideSplash);

    return () => {
      foreground.remove();
      stopWatchingServer();
      stopWatchingTabs?.();
    };
  }, [api, device, session]);
}
