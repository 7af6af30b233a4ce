import { type Place, placesByDistance } from '@fitness/core';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Whereabouts } from '@/lib/check-ins/draft';
import type { Shot } from '@/lib/check-ins/shot';
import { useOnForeground } from '@/lib/hooks/device/useOnForeground';
import { areaNameAt } from '@/lib/location/area-name';
import { getCurrentFix } from '@/lib/location/current-fix';
import { type LocationError, asLocationError } from '@/lib/location/errors';
import { requireLocationAccess } from '@/lib/location/gps';

interface Search {
  whereabouts: Whereabouts | null;
  error: LocationError | null;
  retry(): void;
}

/** Where a shot was taken: its own fix, or else the first one after it. */
export function useWhereabouts(shot: Shot, places: Place[]): Search {
  const [whereabouts, setWhereabouts] = useState<Whereabouts | null>(null);
  const [error, setError] = useState<LocationError | null>(null);

  const locate = useEffectEvent(async (signal: AbortSignal): Promise<Whereabouts> => {
    const fix = shot.fix ?? (await getCurrentFix(signal));
    const atSavedPlace = placesByDistance(fix, places).some(({ inside }) => inside);
    return { fix, areaName: atSavedPlace ? null : await areaNameAt(fix) };
  });

  useEffect(() => {
    if (error) return;
    const search = new AbortController();
    locate(search.signal).then(setWhereabouts, (failure: unknown) => {
      if (!search.signal.aborted) setError(asLocationError(failure));
    });
    return () => search.abort();
  }, [error]);

  const retry = (): void => setError(null);
  useOnForeground(() => {
    if (error) requireLocationAccess(false).then(retry, (refusal) => setError(asLocationError(refusal)));
  });

  return { whereabouts, error, retry };
}
