import type {
  AuditEntry,
  Case,
  CaseCounts,
  CaseFilter,
  CaseOverview,
  Lawyer,
  LawyerQuery,
  SearchHit,
} from '@docketwell/domain';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { caseKey } from '../../services/cache/keys';
import { useApp, useWorkspace } from '../../stores/context';
import type { Api } from '../../types/api';
import { caseListSource, caseSources } from './caseSources';
import { listOptions, useList, useRead, type ListRead, type ListSource, type Read } from './reads';
import { useWrites } from './writes';

const FRESH_ENOUGH_MS = 5 * 60_000;

export function useCases(filter: CaseFilter): ListRead<Case> {
  return useList(caseListSource(useApp().api, filter));
}

export function useCaseCounts(filter: CaseFilter): Read<CaseCounts> {
  const { cases } = useApp().api;
  return useRead({ key: ['legal', 'counts', filter], read: () => cases.counts(filter) });
}

export function useCase(id: string): Read<Case> {
  return useRead(caseSources(useApp().api, id).summary);
}

/** Reads every section of a case, so that all of it is there offline. */
export async function cacheWholeCase(client: QueryClient, api: Api, id: string): Promise<void> {
  const { summary, ...sections } = caseSources(api, id);
  const staleTime = FRESH_ENOUGH_MS;
  await Promise.all([
    client.prefetchQuery({ queryKey: summary.key, queryFn: summary.read, staleTime }),
    ...Object.values<ListSource<unknown>>(sections).map((section) =>
      client.prefetchInfiniteQuery({ ...listOptions(section), staleTime }),
    ),
  ]);
}

export function useWholeCaseCached({ id, updatedAt }: Case): void {
  const { api } = useApp();
  const { client } = useWorkspace().cache;
  useEffect(() => void cacheWholeCase(client, api, id), [client, api, id, updatedAt]);
}

export function useCaseHistory(id: string): ListRead<AuditEntry> {
  const { cases } = useApp().api;
  return useList({ key: caseKey(id, 'history'), read: (page) => cases.history(id, page) });
}

export function useLawyers(query: LawyerQuery): ListRead<Lawyer> {
  const { cases } = useApp().api;
  return useList({
    key: ['legal', 'lawyers', query],
    read: (page) => cases.lawyers({ ...query, ...page }),
    filtered: true,
  });
}

export function useCaseOverview(): Read<CaseOverview> {
  return useRead({ key: ['legal', 'overview'], read: useApp().records.overview });
}

export function useSearchHits(q: string): ListRead<SearchHit> {
  const { records } = useApp();
  return useList({ key: ['legal', 'search', q], read: (page) => records.search({ q, ...page }), filtered: true });
}

export function useCaseWrites(): Pick<Api['cases'], 'create' | 'update' | 'move' | 'markSeen' | 'handOver'> {
  return useWrites('legal', useApp().api.cases, 'create', 'update', 'move', 'markSeen', 'handOver');
}
