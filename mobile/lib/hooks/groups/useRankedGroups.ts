import { type GroupSummary, mondayOf, scoreIn, wallClockAt } from '@fitness/core';
import { type Loadable, withData } from '@/lib/hooks/api/loadable';
import { rankWith } from '@/lib/leaderboard/my-rank';
import type { Training } from '@/lib/training';
import { useClock } from '@/stores/clock';
import { useMyId } from '@/stores/login';
import { useGroups } from './queries';

export interface RankedGroup extends GroupSummary {
  /** Null on 0, and undefined while the phone has only an earlier week's scores. */
  myRank: number | null | undefined;
}

export function useRankedGroups(training: Training | undefined): Loadable<RankedGroup[]> {
  const query = useGroups();
  const myId = useMyId();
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
