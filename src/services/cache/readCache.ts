import { DAY_MS, MAX_CACHED_CASES, type Hint } from '@docketwell/domain';
import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import { QueryCache, QueryClient, type InfiniteData } from '@tanstack/react-query';
import type { Api } from '../../types/api';
import type { TextStore } from '../../types/device';
import { isDenied, problemOf } from '../../utils/problems';
import { caseIdsOf } from './caseIds';
import { isOutdatedBy } from './keys';

/** Raise it when a record's shape changes: reads saved in another format are dropped, and read again. */
const FORMAT = '1';
const MAX_AGE_MS = 7 * DAY_MS;
const SAVED_PAGES = 4;

/** One user's reads, in memory and on the device. */
export interface ReadCache {
  client: QueryClient;
  /** Reads again what is on screen, and marks the rest to be read when next shown. */
  outdate(hint: Hint): Promise<void>;
  /** Drops expired reads, and every read that tells of a case which the server no longer grants. */
  purge(): Promise<void>;
  /** Forgets what is in memory, and saves nothing more. */
  close(): void;
}

/** One long scroll must not push everything else out of a bounded store. */
function serialize(query: PersistedQuery): string {
  const { pages, pageParams } = query.state.data as Partial<InfiniteData<unknown>>;
  const data = pages
    ? { pages: pages.slice(0, SAVED_PAGES), pageParams: pageParams?.slice(0, SAVED_PAGES) }
    : query.state.data;
  return JSON.stringify({ ...query, state: { ...query.state, data } });
}

export function createReadCache(userId: string, api: Api, store: TextStore): ReadCache {
  let closed = false;
  const persister = experimental_createQueryPersister({
    storage: { ...store, setItem: (key, value) => closed || store.setItem(key, value) },
    prefix: userId,
    buster: FORMAT,
    maxAge: MAX_AGE_MS,
    serialize,
  });

  const client = new QueryClient({
    defaultOptions: {
      // Offline, a read fails at once and keeps its last data, where the default would wait in silence.
      queries: { persister: persister.persisterFn, networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        if (!isDenied(problemOf(error))) return;
        query.setState({ data: undefined });
        void persister.removeQueries({ queryKey: query.queryKey });
      },
    }),
  });

  return {
    client,

    outdate: (hint) => client.invalidateQueries({ predicate: ({ queryKey }) => isOutdatedBy(hint, queryKey) }),

    async purge() {
      await persister.persisterGc();
      const saved = (await store.entries()).map(([key, text]) => ({ key, ...(JSON.parse(text) as PersistedQuery) }));
      const cached = [...new Set([...saved, ...client.getQueryCache().getAll()].flatMap(caseIdsOf))];

      const lost = new Set(cached);
      for (let start = 0; start < cached.length; start += MAX_CACHED_CASES) {
        const { caseIds } = await api.cases.granted(cached.slice(start, start + MAX_CACHED_CASES));
        caseIds.forEach((id) => lost.delete(id));
      }

      const tellsOfLostCase = (query: Parameters<typeof caseIdsOf>[0]): boolean =>
        caseIdsOf(query).some((id) => lost.has(id));
      await Promise.all(saved.filter(tellsOfLostCase).map(({ key }) => store.removeItem(key)));
      await client.resetQueries({ predicate: tellsOfLostCase });
    },

    close() {
      closed = true;
      client.clear();
    },
  };
}
