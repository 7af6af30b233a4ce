import { useMemo } from 'react';
import { type Training, trainingAt } from '@/lib/training';
import { type Loadable, withData } from './loadable';
import { useNow } from './useNow';
import { useRouteQuery } from './useRoute';
import { usePendingWrites } from './useWrite';

/** Stays right offline: the day rolls over, and queued writes count. */
export function useTraining(): Loadable<Training> {
  const query = useRouteQuery('getHome', {});
  const pending = usePendingWrites();
  const nowMs = useNow();
  const home = query.data;
  const training = useMemo(() => home && trainingAt(home, pending, nowMs), [home, pending, nowMs]);
  return withData(query, training);
}
