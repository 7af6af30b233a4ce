import { useMemo } from 'react';
import { type Loadable, withData } from '@/lib/hooks/api/loadable';
import { useApiQuery } from '@/lib/hooks/api/useApiQuery';
import { useNow } from '@/lib/hooks/time/useNow';
import { type Training, trainingAt } from '@/lib/training';
import { useOutbox } from '@/stores/outbox';

/** Stays right offline: the day rolls over, and queued writes count while they can still arrive. */
export function useTraining(): Loadable<Training> {
  const query = useApiQuery('getHome', {});
  const writes = useOutbox((state) => state.writes);
  const nowMs = useNow();
  const home = query.data;
  const training = useMemo(() => home && trainingAt(home, writes, nowMs), [home, writes, nowMs]);
  return withData(query, training);
}
