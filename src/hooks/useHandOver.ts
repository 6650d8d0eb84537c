import { useApp } from '../stores/context';
import type { DeviceFile } from '../types/device';

/** Waits for a file from the server, then shares it on a phone or saves it in a browser. */
export function useHandOver(): (download: Promise<DeviceFile>) => Promise<void> {
  const { toasts } = useApp();
  return async (download) => {
    toasts.setState({ toast: { kind: 'working', message: 'Getting the file…' } });
    const file = await download.finally(() => toasts.setState({ toast: null }));
    await file.handOver();
  };
}
