import { use, useEffect, useEffectEvent } from 'react';
import { inBackground } from '../services/faults';
import { useApp } from '../stores/context';
import { InFrontContext } from './data/reads';
import { useInForeground, useOnline } from './useOnline';

/** Tells the server that the user has seen something, once it really is in front of them. `unseen` names it, or is falsy. */
export function useWhenSeen(unseen: unknown, markSeen: () => Promise<unknown>): void {
  const { device } = useApp();
  const inView = [use(InFrontContext), useInForeground(), useOnline()].every(Boolean);
  const tell = useEffectEvent(() => inBackground(device, 'unexpected', markSeen()));

  useEffect(() => {
    if (unseen && inView) tell();
  }, [unseen, inView]);
}
