import type { InboxItem } from '@fitness/core';
import { InfiniteQueryObserver, infiniteQueryOptions } from '@tanstack/react-query';
import { callApi } from '@/lib/api/client';
import { cacheKeys, queryClient } from '@/lib/query/client';

export const INBOX_QUERY = infiniteQueryOptions({
  queryKey: cacheKeys.pages('listNotifications', {}),
  queryFn: ({ pageParam }) => callApi('listNotifications', { query: { before: pageParam } }),
  initialPageParam: Number.MAX_SAFE_INTEGER,
  getNextPageParam: (page) => page.nextBefore,
});

/** The latest page, or nothing on a failure. It shares the bell's request, also when an event restarts that. */
export function fetchLatestItems(): Promise<InboxItem[]> {
  const observer = new InfiniteQueryObserver(queryClient, { ...INBOX_QUERY, staleTime: 0 });
  return new Promise((resolve) => {
    const stop = observer.subscribe(({ isFetchedAfterMount, isError, data }) => {
      if (!isFetchedAfterMount) return;
      stop();
      resolve(isError ? [] : (data?.pages[0]?.notifications ?? []));
    });
  });
}
