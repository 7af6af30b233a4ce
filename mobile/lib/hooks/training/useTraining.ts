import type { DateString } from '@fitness/core';
import { useMemo } from 'react';
import { type Loadable, withData } from '@/lib/hooks/api/loadable';
import { useApiQuery } from '@/lib/hooks/api/useApiQuery';
import { useNow } from '@/lib/hooks/time/useNow';
import { type Training, trainingAt } from '@/lib/training';
import { type QueuedWrite, isUnsent, useOutbox } from '@/stores/outbox';

const anyWrite = (): boolean => true;
const cannotLapse = (write: QueuedWrite): boolean => write.kind !== 'createCheckIn' || !isUnsent(write);

function useTrainingWith(counts: (write: QueuedWrite) => boolean): Loadable<Training> {
  const query = useApiQuery('getHome', {});
  const writes = useOutbox((state) => state.writes);
  const nowMs = useNow();
  const home = query.data;
  const training = useMemo(
    () => home && trainingAt(home, writes.filter(counts), nowMs),
    [home, writes, counts, nowMs],
  );
  return withData(query, training);
}

/** Stays right offline: the day rolls over, and queued writes count while they can still arrive. */
export function useTraining(): Loadable<Training> {
  return useTrainingWith(anyWrite);
}

export function useTrainingIfCheckInsFail(): Loadable<Training> {
  return useTrainingWith(cannotLapse);
}

/** The days that are done only if a check-in that still waits here arrives. */
export function useUnsentSessionDates(): DateString[] {
  const datesOf = ({ data }: Loadable<Training>): DateString[] =>
    data?.ledger.facts.sessions.map(({ date }) => date) ?? [];
  const certain = datesOf(useTrainingIfCheckInsFail());
  return datesOf(useTraining()).filter((date) => !certain.includes(date));
}
