import { type GroupSummary, mondayOf, scoreIn, wallClockAt } from '@fitness/core';
import { type Loadable, withData } from '@/lib/hooks/loadable';
import { useRouteQuery } from '@/lib/hooks/useRoute';
import type { Training } from '@/lib/training';
import { useClock } from '@/stores/clock';
import { useSession } from '@/stores/session';
import { rankWith } from './my-rank';

export interface RankedGroup extends GroupSummary {
  /** Null on 0, and undefined while the phone has only an earlier week's scores. */
  myRank: number | null | undefined;
}

export function useRankedGroups(training: Training | undefined): Loadable<RankedGroup[]> {
  const query = useRouteQuery('listGroups', {});
  const myId = useSession((state) => state.session?.userId);
  const skewMs = useClock((state) => state.skewMs);

  function myRankIn(group: GroupSummary): RankedGroup['myRank'] {
    if (!training || !myId) return undefined;
    const { offsets, week, ledger } = training;
    const fetchedOn = wallClockAt(offsets, query.dataUpdatedAt + skewMs).date;
    if (mondayOf(fetchedOn) < week.monday) return undefined;
    return rankWith(group, myId, scoreIn(ledger.facts, week.monday));
  }

  return withData(
    query,
    query.data?.groups.map((group) => ({ ...group, myRank: myRankIn(group) })),
  );
}
