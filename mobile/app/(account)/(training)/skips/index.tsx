import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { Loaded } from '@/components/Loaded';
import { AskToSkipButton } from '@/components/skips/AskToSkipButton';
import { SkipRow } from '@/components/skips/SkipRow';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { callApi } from '@/lib/api/client';
import { cacheKeys } from '@/lib/query/client';

const GUTTER = 16;

export default function SkipHistoryScreen(): ReactElement {
  const query = useInfiniteQuery({
    queryKey: cacheKeys.pages('listSkipRequests', {}),
    queryFn: ({ pageParam }) => callApi('listSkipRequests', { query: { before: pageParam } }),
    initialPageParam: Number.MAX_SAFE_INTEGER,
    getNextPageParam: (page) => page.nextBefore,
  });
  const loadOlder = (): void => {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <Screen title="Skip history" scroll={false}>
      <Loaded query={query}>
        {({ pages }) => (
          <FlashList
            data={pages.flatMap((page) => page.skipRequests)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <SkipRow request={item} />}
            ListEmptyComponent={
              <EmptyState
                icon={CalendarOff}
                title="No skip requests yet"
                text="When you cannot train, ask a partner to excuse the day. Requests that you send and receive are kept here."
              />
            }
            ListFooterComponent={
              query.hasNextPage ? (
                <Button
                  label="Load older requests"
                  variant="ghost"
                  loading={query.isFetching}
                  onPress={loadOlder}
                />
              ) : null
            }
            onEndReached={loadOlder}
            contentContainerStyle={{ paddingHorizontal: GUTTER }}
          />
        )}
      </Loaded>
      <AskToSkipButton label="Ask to skip a day" className="m-4" />
    </Screen>
  );
}
