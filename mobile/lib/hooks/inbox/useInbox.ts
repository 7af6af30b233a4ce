import type { InboxItem } from '@fitness/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { type Loadable, withData } from '@/lib/hooks/api/loadable';
import { INBOX_QUERY } from '@/lib/push/inbox-query';

/** Newest first, a page at a time. */
export function useInbox(): Loadable<InboxItem[]> & { unread: number | undefined; loadOlder(): void } {
  const query = useInfiniteQuery(INBOX_QUERY);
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
