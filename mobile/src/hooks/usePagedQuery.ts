import { type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { readBody } from '@/api/client';
import type { PageQuery, PageRequest } from '@/api/paging';
import type { Loadable } from '@/utils/loadable';

const PAGE_SIZE = 50;

export interface PagedQuery<Item> extends Loadable<Item[]> {
  /** Pass it to a list's onEndReached. */
  loadNextPage: () => void;
}

/** Loads a list that can be too long to hold whole, one page at a time. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  requestPage: (query: PageQuery) => PageRequest<Item>,
): PagedQuery<Item> {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readBody(requestPage({ cursor: pageParam || undefined, limit: PAGE_SIZE })),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  });
  return {
    data: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    error,
    refetch,
    loadNextPage() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
