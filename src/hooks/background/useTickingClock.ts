import { MINUTE_MS } from '@docketwell/domain';
import { useEffect } from 'react';
import { useWorkspace } from '../../stores/context';
import { useInForeground } from '../useOnline';

export function useTickingClock(): void {
  const { clock } = useWorkspace();
  const inForeground = useInForeground();

  useEffect(() => {
    if (!inForeground) return;
    const tick = (): void => clock.setState({ deviceNow: Date.now() });
    const timer = setInterval(tick, MINUTE_MS);
    tick();
    return () => clearInterval(timer);
  }, [clock, inForeground]);
}
