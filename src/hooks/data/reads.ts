import type { Page, PageQuery, Problem } from '@docketwell/domain';
import { infiniteQueryOptions, keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { createContext, use, useMemo } from 'react';
import type { ReadKey } from '../../services/cache/keys';
import { problemOf } from '../../utils/problems';

/** False under a screen that is not in front. Its reads rest, and are read again when it returns. */
export const InFrontContext = createContext(true);

/** Marks a read that no screen shows, so that the offline banner does not give its age. */
export const UNSEEN = { unseen: true };

export interface Read<Data> {
  /** The last data read, which stays when a later read fails. */
  data: Data | undefined;
  problem: Problem | null;
  refetch(): Promise<unknown>;
}

export interface ListRead<Item> extends Read<Item[]> {
  /** The items are those of the previous filter, and the new ones are on their way. */
  outdated: boolean;
  hasMore: boolean;
  loadMore(): Promise<unknown>;
}

export interface Source<Data> {
  key: ReadKey;
  read(): Promise<Data>;
}

export interface ListSource<Item> {
  key: ReadKey;
  read(page: PageQuery): Promise<Page<Item>>;
  /** For a list with filters: keeps its rows in view while those of a new filter load. */
  filtered?: boolean;
}

export function useRead<Data>({ key, read }: Source<Data>): Read<Data> {
  const { data, error, refetch } = useQuery({ queryKey: key, queryFn: read, subscribed: use(InFrontContext) });
  return { data, problem: error && problemOf(error), refetch };
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- TanStack Query infers its options' type.
export function listOptions<Item>({ key, read }: ListSource<Item>) {
  return infiniteQueryOptions({
    queryKey: key,
    queryFn: ({ pageParam }) => read({ cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** A row that moves while its list is being paged can arrive twice. */
function itemsOf<Item extends { id: string }>(pages: Page<Item>[]): Item[] {
  return [...new Map(pages.flatMap(({ items }) => items.map((item) => [item.id, item]))).values()];
}

export function useList<Item extends { id: string }>(source: ListSource<Item>): ListRead<Item> {
  const { data, error, refetch, hasNextPage, fetchNextPage, isPlaceholderData } = useInfiniteQuery({
    ...listOptions(source),
    subscribed: use(InFrontContext),
    placeholderData: source.filtered ? keepPreviousData : undefined,
  });
  return {
    data: useMemo(() => data && itemsOf(data.pages), [data]),
    problem: error && problemOf(error),
    refetch,
    outdated: isPlaceholderData,
    hasMore: hasNextPage,
    loadMore: fetchNextPage,
  };
}
