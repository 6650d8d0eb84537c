import { plusDays, type AgendaQuery } from '@docketwell/domain';
import { useQuery } from '@tanstack/react-query';
import { useApp, useWorkspace } from '../../stores/context';
import type { Api } from '../../types/api';
import { cacheWholeCase } from '../data/cases';
import { caseListSource } from '../data/caseSources';
import { listOptions, UNSEEN } from '../data/reads';
import { useHasRole, useToday, useUser } from '../useUser';

const DAYS_AHEAD = 7;

async function casesOnAgenda(api: Api, query: AgendaQuery): Promise<Set<string>> {
  const caseIds = new Set<string>();
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await api.agenda.list({ ...query, cursor });
    for (const item of items) if (item.kind === 'key_date') caseIds.add(item.caseId);
    cursor = nextCursor ?? undefined;
  } while (cursor);
  return caseIds;
}

/** Keeps My cases, and every case with a date in the coming week, ready for a corridor without a signal. */
export function useCasesCachedAhead(): void {
  const { api } = useApp();
  const { client } = useWorkspace().cache;
  const [today, lawyerId] = [useToday(), useUser().id];

  useQuery({
    queryKey: ['legal', 'cached-ahead', today],
    enabled: useHasRole('lawyer'),
    meta: UNSEEN,
    async queryFn() {
      const caseIds = await casesOnAgenda(api, { to: plusDays(today, DAYS_AHEAD), overdue: false, lawyerId });
      await client.prefetchInfiniteQuery(listOptions(caseListSource(api, { mine: true })));
      for (const id of caseIds) await cacheWholeCase(client, api, id);
      return caseIds.size;
    },
  });
}
