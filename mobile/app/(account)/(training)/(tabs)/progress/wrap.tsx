import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { WrapList } from '@/components/progress/WrapList';
import { LoadedTab } from '@/components/shell/LoadedTab';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { callApi } from '@/lib/api/client';
import { messageOf } from '@/lib/api/errors';
import { cacheKeys } from '@/lib/query/client';

export default function WrapTab(): ReactElement {
  const query = useInfiniteQuery({
    queryKey: cacheKeys.pages('listWraps', {}),
    queryFn: ({ pageParam }) => callApi('listWraps', { query: pageParam ? { before: pageParam } : {} }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextBefore,
  });
  return (
    <LoadedTab query={query}>
      {({ pages }) => (
        <>
          <WrapList wraps={pages.flatMap((page) => page.wraps)} />
          {query.isFetchNextPageError && <Notice tone="warning" message={messageOf(query.error)} />}
          {query.hasNextPage && (
            <Button
              label="Load earlier wraps"
              variant="ghost"
              loading={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </>
      )}
    </LoadedTab>
  );
}
