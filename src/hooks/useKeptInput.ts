import { useEffect, useEffectEvent, useState, type Dispatch, type SetStateAction } from 'react';
import { useApp } from '../stores/context';

// These carry input across a sign-in that the server has ended, in memory and for the same person alone.

export function useKept<Value>(key: string): Value | undefined {
  const { session } = useApp();
  return useState(() => session.getState().interrupted?.input.get(key) as Value | undefined)[0];
}

export function useKeep(key: string, value: unknown): void {
  const { session } = useApp();
  const latest = useEffectEvent(() => value);

  useEffect(() => {
    const before = session.getState();
    before.interrupted?.input.delete(key);
    return () => {
      const { workspace, interrupted } = session.getState();
      if (before.workspace && !workspace) interrupted?.input.set(key, latest());
    };
  }, [key, session]);
}

export function useKeptState<Value>(key: string, initial: Value): [Value, Dispatch<SetStateAction<Value>>] {
  const state = useState(useKept<Value>(key) ?? initial);
  useKeep(key, state[0]);
  return state;
}
