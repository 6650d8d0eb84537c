import type { Hint } from '@docketwell/domain';
import { useEffect } from 'react';
import { inBackground } from '../../services/faults';
import { useApp, useWorkspace } from '../../stores/context';
import { purgeLostCases } from '../../stores/lostCases';
import { useInForeground, useOnline } from '../useOnline';

/** An import or a busy department sends hints in bursts, and one read answers them all. */
const GATHER_MS = 150;

const EVERYTHING: Hint = { topic: 'accounts' };

export function useLiveUpdates(): void {
  const { api, device } = useApp();
  const workspace = useWorkspace();
  const inContact = [useOnline(), useInForeground()].every(Boolean);

  useEffect(() => {
    if (!inContact) return;
    const gathering = new Map<string, ReturnType<typeof setTimeout>>();
    const purge = (): void => inBackground(device, 'storage', purgeLostCases(api, workspace));

    function onHint(hint: Hint): void {
      const key = JSON.stringify(hint);
      if (gathering.has(key)) return;
      const timer = setTimeout(() => {
        gathering.delete(key);
        void workspace.cache.outdate(hint);
        const mayHaveLostCases = hint.topic === 'accounts' || (hint.topic === 'legal' && !hint.caseId);
        if (mayHaveLostCases) purge();
      }, GATHER_MS);
      gathering.set(key, timer);
    }

    purge();
    const stop = api.listen({ onHint, onConnect: () => onHint(EVERYTHING) });
    return () => {
      stop();
      gathering.forEach((timer) => clearTimeout(timer));
    };
  }, [api, device, inContact, workspace]);
}
