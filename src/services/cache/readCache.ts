import { DAY_MS, type Hint } from '@docketwell/domain';
import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import { QueryCache, QueryClient, type InfiniteData } from '@tanstack/react-query';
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
  /** Drops expired reads, and gives the cases that the others tell of. */
  caseIds(): Promise<string[]>;
  /** Drops every read that tells of one of these cases. */
  forgetCases(ids: ReadonlySet<string>): Promise<void>;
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

export function createReadCache(userId: string, store: TextStore): ReadCache {
  let closed = false;
  const persister = experimental_createQueryPersister({
    storage: { ...store, setItem: (key, value) => closed || store.setItem(key, value) },
    prefix: userId,
    buster: FORMAT,
    maxAge: MAX_AGE_MS,
    serialize,
    // By default a read that no screen shows, such as a case cached ahead, would stay as it was saved.
    refetchOnRestore: 'always',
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

  const outdate = (hint: Hint): Promise<void> =>
    client.invalidateQueries({ predicate: ({ queryKey }) => isOutdatedBy(hint, queryKey) });

  const savedReads = async (): Promise<(PersistedQuery & { key: string })[]> =>
    (await store.entries()).map(([key, text]) => ({ key, ...(JSON.parse(text) as PersistedQuery) }));

  return {
    client,
    outdate,

    async caseIds() {
      await persister.persisterGc();
      return [...(await savedReads()), ...client.getQueryCache().getAll()].flatMap(caseIdsOf);
    },

    async forgetCases(ids) {
      const tellsOfThem = (query: Parameters<typeof caseIdsOf>[0]): boolean =>
        caseIdsOf(query).some((id) => ids.has(id));
      await Promise.all((await savedReads()).filter(tellsOfThem).map(({ key }) => store.removeItem(key)));
      // A list goes whole, so what is cached ahead must be read again.
      await Promise.all([client.resetQueries({ predicate: tellsOfThem }), outdate({ topic: 'legal' })]);
    },

    close() {
      closed = true;
      client.clear();
    },
  };
}
