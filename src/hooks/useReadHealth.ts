import type { Problem } from '@docketwell/domain';
import { notifyManager, type Query } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useWorkspace } from '../stores/context';
import { isPassing, OFFLINE, problemOf } from '../utils/problems';
import { useOnline } from './useOnline';

interface ReadHealth {
  /** While offline: when the oldest data on screen was read. */
  readAt: number | null;
  /** Why data on screen could not be read again. */
  problem: Problem | null;
  retry(): Promise<void>;
}

export function useReadHealth(): ReadHealth {
  const { client } = useWorkspace().cache;
  const online = useOnline();
  const subscribe = useCallback(
    (notify: () => void) => client.getQueryCache().subscribe(notifyManager.batchCalls(notify)),
    [client],
  );
  const shown = (): Query[] =>
    client.getQueryCache().findAll({ type: 'active', predicate: ({ state }) => state.data !== undefined });

  function oldestRead(): number | null {
    const times = online ? [] : shown().flatMap(({ meta, state }) => (meta?.unseen ? [] : [state.dataUpdatedAt]));
    return times.length > 0 ? Math.min(...times) : null;
  }

  function firstProblem(): Problem | null {
    const problems = shown().flatMap(({ state }) => (state.error ? [problemOf(state.error)] : []));
    return problems.find((problem) => isPassing(problem) && problem !== OFFLINE) ?? null;
  }

  return {
    readAt: useSyncExternalStore(subscribe, oldestRead),
    problem: useSyncExternalStore(subscribe, firstProblem),
    retry: () => client.refetchQueries({ type: 'active' }),
  };
}
