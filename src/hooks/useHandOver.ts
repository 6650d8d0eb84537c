import { useApp } from '../stores/context';
import type { RecordsApi } from '../types/api';
import type { DeviceFile } from '../types/device';
import type { Action } from '../types/ui';

/** Waits for a file from the server, then shares it on a phone or saves it in a browser. */
export function useHandOver(): (download: Promise<DeviceFile>) => Promise<void> {
  const { toasts, session } = useApp();
  return async (download) => {
    const { workspace } = session.getState();
    toasts.setState({ toast: { kind: 'working', message: 'Getting the file…' } });
    const file = await download.finally(() => toasts.setState({ toast: null }));
    // Whoever holds the device after a sign-out must not be handed it.
    if (session.getState().workspace === workspace) await file.handOver();
    else file.release();
  };
}

export function useAddToCalendar(item: Parameters<RecordsApi['calendarFile']>[0]): Action {
  const { records } = useApp();
  const handOver = useHandOver();
  return { label: 'Add to calendar', icon: 'calendar-outline', onPress: () => handOver(records.calendarFile(item)) };
}
