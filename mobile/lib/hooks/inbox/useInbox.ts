import type { InboxItem } from '@fitness/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { callApi } from '@/lib/api/client';
import { type Loadable, withData } from '@/lib/hooks/api/loadable';
import { cacheKeys } from '@/lib/query/client';

/** Newest first, a page at a time. */
export function useInbox(): Loadable<InboxItem[]> & { unread: number | undefined; loadOlder(): void } {
  const query = useInfiniteQuery({
    queryKey: cacheKeys.pages('listNotifications', {}),
    queryFn: ({ pageParam }) => callApi('listNotifications', { query: { before: pageParam } }),
    initialPageParam: Number.MAX_SAFE_INTEGER,
    getNextPageParam: (page) => page.nextBefore,
  });
  return {
    ...withData(
      query,
      query.data?.pages.flatMap((page) => page.notifications),
    ),
    unread: query.data?.pages[0]?.unread,
    loadOlder() {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
