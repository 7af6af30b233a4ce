import { useMemo } from 'react';
import { type Loadable, withData } from '@/lib/hooks/api/loadable';
import { useApiQuery } from '@/lib/hooks/api/useApiQuery';
import { usePendingWrites } from '@/lib/hooks/outbox/usePendingWrites';
import { useNow } from '@/lib/hooks/time/useNow';
import { type Training, trainingAt } from '@/lib/training';

/** Stays right offline: the day rolls over, and queued writes count. */
export function useTraining(): Loadable<Training> {
  const query = useApiQuery('getHome', {});
  const pending = usePendingWrites();
  const nowMs = useNow();
  const home = query.data;
  const training = useMemo(() => home && trainingAt(home, pending, nowMs), [home, pending, nowMs]);
  return withData(query, training);
}
