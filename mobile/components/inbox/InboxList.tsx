import type { InboxItem } from '@fitness/core';
import { FlashList } from '@shopify/flash-list';
import { router, useFocusEffect } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { type ReactElement, useCallback, useState } from 'react';
import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { useMarkInboxRead } from '@/lib/hooks/inbox/writes';

const SENT_AT = {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
} as const;

export function InboxList({
  items,
  onEndReached,
}: {
  items: InboxItem[];
  onEndReached: () => void;
}): ReactElement {
  // Opening the inbox reads it, but what was new stays marked until it is left.
  const [readUpTo] = useState(() => items.find(({ read }) => read)?.position ?? 0);
  const { mutate: markRead } = useMarkInboxRead();
  const newestUnread = items.find(({ read }) => !read)?.position;
  useFocusEffect(
    useCallback(() => {
      if (newestUnread !== undefined) markRead({ position: newestUnread });
    }, [markRead, newestUnread]),
  );

  return (
    <FlashList
      data={items}
      keyExtractor={({ position }) => String(position)}
      onEndReached={onEndReached}
      renderItem={({ item }) => (
        <ListRow
          title={item.title}
          subtitle={`${item.body}\n${new Date(item.createdAt).toLocaleString(undefined, SENT_AT)}`}
          trailing={item.position > readUpTo && <Badge label="New" tone="primary" />}
          chevron={item.position <= readUpTo}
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
