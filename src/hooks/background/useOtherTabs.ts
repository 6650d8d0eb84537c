import { useEffect } from 'react';
import { inBackground } from '../../services/faults';
import { useApp, useWorkspace } from '../../stores/context';

/** Takes in the queue and the drafts that another tab has saved, so that this one does not write over them. */
export function useOtherTabs(): void {
  const { device } = useApp();
  const { uploads, drafts } = useWorkspace();

  useEffect(
    () =>
      device.tabs?.onVaultChange(() =>
        inBackground(device, 'storage', Promise.all([uploads.getState().reload(), drafts.persist.rehydrate()])),
      ),
    [device, drafts, uploads],
  );
}
