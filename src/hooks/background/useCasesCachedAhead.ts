import { plusDays } from '@docketwell/domain';
import { useQuery } from '@tanstack/react-query';
import { useApp, useWorkspace } from '../../stores/context';
import { cacheWholeCase } from '../data/cases';
import { caseListSource } from '../data/caseSources';
import { listOptions, UNSEEN } from '../data/reads';
import { useHasRole, useToday, useUser } from '../useUser';

const DAYS_AHEAD = 7;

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
      const { items } = await api.agenda.list({ to: plusDays(today, DAYS_AHEAD), overdue: false, lawyerId });
      const caseIds = new Set(items.flatMap((item) => (item.kind === 'key_date' ? [item.caseId] : [])));
      await client.prefetchInfiniteQuery(listOptions(caseListSource(api, { mine: true })));
      for (const id of caseIds) await cacheWholeCase(client, api, id);
      return caseIds.size;
    },
  });
}
