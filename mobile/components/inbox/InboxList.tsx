import type { InboxItem } from '@fitness/core';
import { FlashList } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { type ReactElement, useEffect, useState } from 'react';
import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { useIsInFront } from '@/lib/hooks/device/useIsInFront';
import { useMarkInboxRead } from '@/lib/hooks/inbox/writes';

export function InboxList({
  items,
  onEndReached,
}: {
  items: InboxItem[];
  onEndReached: () => void;
}): ReactElement {
  // Opening the inbox reads it, but what was new stays marked until it is left.
  const [marked, setMarked] = useState<ReadonlySet<number>>(new Set());
  const unread = items.filter(({ read }) => !read).map(({ position }) => position);
  if (unread.some((position) => !marked.has(position))) setMarked(new Set([...marked, ...unread]));

  const { mutate: markRead } = useMarkInboxRead();
  const isInFront = useIsInFront();
  const [newestUnread] = unread;
  useEffect(() => {
    if (isInFront && newestUnread !== undefined) markRead({ position: newestUnread });
  }, [isInFront, markRead, newestUnread]);

  return (
    <FlashList
      data={items}
      keyExtractor={({ position }) => String(position)}
      onEndReached={onEndReached}
      renderItem={({ item }) => (
        <ListRow
          title={item.title}
          subtitle={`${item.body}\n${format(item.createdAt, 'EEE d MMM, HH:mm')}`}
          trailing={marked.has(item.position) && <Badge label="New" tone="primary" />}
          chevron={!marked.has(item.position)}
          onPress={() => router.navigate(item.path)}
          className="border-b border-border px-4 py-3"
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon={Bell}
          title="Nothing here yet"
          text="Skip requests, new partners, leaderboard news and weeks at risk will show up here."
        />
      }
    />
  );
}
