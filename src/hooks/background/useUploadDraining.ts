import { useEffect } from 'react';
import { useWorkspace } from '../../stores/context';
import { useInForeground, useOnline } from '../useOnline';

/** A server that comes back makes no sound, unlike a network that does. */
const TRY_AGAIN_MS = 30_000;

export function useUploadDraining(): void {
  const { drain } = useWorkspace().uploads.getState();
  const [online, inForeground] = [useOnline(), useInForeground()];

  useEffect(() => {
    const timer = setInterval(drain, TRY_AGAIN_MS);
    drain();
    return () => clearInterval(timer);
  }, [drain, online, inForeground]);
}
