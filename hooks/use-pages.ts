import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';

type FetchPage<Item> = (
  cursor: string | undefined,
  signal: AbortSignal,
) => Promise<{ items: Item[]; nextCursor: string | null }>;

/** A list that the server gives a page at a time. The old rows stay while those of a new key are on their way. */
export function usePages<Item>(queryKey: QueryKey, fetchPage: FetchPage<Item>, { persist = true } = {}) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    staleTime: 0,
    meta: { persist },
  });
  return { query, items: query.data?.pages.flatMap((page) => page.items) ?? [] };
}
