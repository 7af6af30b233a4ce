import { type Week, laterOf, mondayOf, mondaysIn, weekOf } from '@fitness/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { callApi } from '@/lib/api/client';
import { cacheKeys } from '@/lib/query/client';
import type { Training } from '@/lib/training';

interface WeekHistory {
  /** Newest first, from this week back. */
  weeks: Week[];
  /** Whether the list has yet to reach the routine's first week. */
  hasOlder: boolean;
  error: Error | null;
  isFetching: boolean;
  loadOlder(): void;
}

/** Recent weeks are worked out here, so they are right offline. Settled ones come a page at a time. */
export function useWeekHistory({ ledger, moment, today }: Training): WeekHistory {
  const firstMonday = mondayOf(ledger.facts.routine?.startedOn ?? today);
  const localFrom = laterOf(firstMonday, ledger.settled?.before ?? firstMonday);
  const hasSettledWeeks = firstMonday < localFrom;

  const query = useInfiniteQuery({
    queryKey: cacheKeys.pages('listWeeks', { before: localFrom }),
    queryFn: ({ pageParam }) => callApi('listWeeks', { query: { before: pageParam } }),
    initialPageParam: localFrom,
    getNextPageParam: (page) => page.nextBefore,
    enabled: hasSettledWeeks,
  });

  const recent = mondaysIn({ from: localFrom, to: today })
    .reverse()
    .map((monday) => weekOf(ledger.facts, monday, moment));
  const hasOlder = hasSettledWeeks && (!query.data || query.hasNextPage);

  return {
    weeks: [...recent, ...(query.data?.pages.flatMap((page) => page.weeks) ?? [])],
    hasOlder,
    error: query.error,
    isFetching: query.isFetching,
    loadOlder() {
      if (hasOlder) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
