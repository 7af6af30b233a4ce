import type { SkipRequest } from '@fitness/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { callApi } from '@/lib/api/client';
import { type Loadable, withData } from '@/lib/hooks/api/loadable';
import { cacheKeys } from '@/lib/query/client';

/** Sent and received requests, newest first, a page at a time. */
export function useSkipHistory(): Loadable<SkipRequest[]> & { hasOlder: boolean; loadOlder(): void } {
  const query = useInfiniteQuery({
    queryKey: cacheKeys.pages('listSkipRequests', {}),
    queryFn: ({ pageParam }) => callApi('listSkipRequests', { query: { before: pageParam } }),
    initialPageParam: Number.MAX_SAFE_INTEGER,
    getNextPageParam: (page) => page.nextBefore,
  });
  const requests = query.data?.pages.flatMap((page) => page.skipRequests);

  return {
    ...withData(query, requests),
    hasOlder: query.hasNextPage,
    loadOlder() {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
