import { onWindowEvent } from './onWindowEvent';

export function watchOnline(listener: (online: boolean) => void): () => void {
  const stopOnline = onWindowEvent('online', () => listener(true));
  const stopOffline = onWindowEvent('offline', () => listener(false));
  listener(navigator.onLine);

  return () => {
    stopOnline();
    stopOffline();
  };
}
