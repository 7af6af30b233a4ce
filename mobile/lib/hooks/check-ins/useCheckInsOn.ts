import { type CheckIn, type DateString, mondayOf, sundayOf } from '@fitness/core';
import { type Loadable, withData } from '@/lib/hooks/api/loadable';
import { useApiQuery } from '@/lib/hooks/api/useApiQuery';
import { usePendingWrites } from '@/lib/hooks/outbox/usePendingWrites';
import { isUnsent } from '@/stores/outbox';

export interface ShownCheckIn extends CheckIn {
  /** Set while it is known only from the outbox, where its photo is too. */
  outbox?: 'unsent' | 'sent';
}

/** My check-ins of one day, oldest first, queued ones included. A whole week is fetched at a time. */
export function useCheckInsOn(date: DateString): Loadable<ShownCheckIn[]> {
  const query = useApiQuery('listCheckIns', { query: { from: mondayOf(date), to: sundayOf(date) } });
  const saved = query.data?.checkIns.filter((checkIn) => checkIn.date === date);
  const queued = usePendingWrites()
    .flatMap((write): ShownCheckIn[] =>
      write.kind === 'createCheckIn'
        ? [{ ...write.request.expected, outbox: isUnsent(write) ? 'unsent' : 'sent' }]
        : [],
    )
    .filter((checkIn) => checkIn.date === date && !saved?.some(({ id }) => id === checkIn.id));

  return withData(query, queued.length > 0 ? [...(saved ?? []), ...queued] : saved);
}
