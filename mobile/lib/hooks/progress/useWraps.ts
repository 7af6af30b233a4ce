import type { Wrap } from '@fitness/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { callApi } from '@/lib/api/client';
import { type Loadable, withData } from '@/lib/hooks/api/loadable';
import { cacheKeys } from '@/lib/query/client';

interface Wraps extends Loadable<Wrap[]> {
  hasOlder: boolean;
  isLoadingOlder: boolean;
  olderError: Error | null;
  loadOlder(): void;
}

/** Newest first, a page at a time. */
export function useWraps(): Wraps {
  const query = useInfiniteQuery({
    queryKey: cacheKeys.pages('listWraps', {}),
    queryFn: ({ pageParam }) => callApi('listWraps', { query: pageParam ? { before: pageParam } : {} }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextBefore,
  });
  const wraps = query.data?.pages.flatMap((page) => page.wraps);

  return {
    ...withData(query, wraps),
    hasOlder: query.hasNextPage,
    isLoadingOlder: query.isFetchingNextPage,
    olderError: query.isFetchNextPageError ? query.error : null,
    loadOlder: () => void query.fetchNextPage(),
  };
}
