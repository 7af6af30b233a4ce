import { PLACE_RADIUS_M, type Place, type RouteRequest } from '@fitness/core';
import { useMemo } from 'react';
import { type Loadable, withData } from '@/lib/hooks/api/loadable';
import { useApiQuery } from '@/lib/hooks/api/useApiQuery';
import { usePendingWrites } from '@/lib/hooks/outbox/usePendingWrites';
import type { QueuedWrite } from '@/stores/outbox';

function withWrite(places: Place[], write: QueuedWrite): Place[] {
  const without = (id: string): Place[] => places.filter((place) => place.id !== id);
  // Not parsed again: it may have been queued under an earlier release's rules.
  const including = ({
    radiusM = PLACE_RADIUS_M.default,
    ...place
  }: RouteRequest<'createPlace'>['body']): Place[] => [...without(place.id), { ...place, radiusM }];
  switch (write.kind) {
    case 'createPlace':
      return including(write.request.body);
    case 'updatePlace':
      return including({ ...write.request.params, ...write.request.body });
    case 'deletePlace':
      return without(write.request.params.id);
    default:
      return places;
  }
}

export function usePlaces(): Loadable<Place[]> {
  const query = useApiQuery('listPlaces', {});
  const pending = usePendingWrites();
  const saved = query.data?.places;
  const places = useMemo(
    () => saved && [...pending.reduce(withWrite, saved)].sort((a, b) => a.name.localeCompare(b.name)),
    [saved, pending],
  );
  return withData(query, places);
}
