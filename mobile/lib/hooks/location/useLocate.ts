import type { Coordinates } from '@fitness/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { getCurrentFix } from '@/lib/location/current-fix';
import { LocationError, asLocationError } from '@/lib/location/errors';
import type { Fix } from '@/lib/location/fix';

interface Locating {
  fix: Fix | undefined;
  error: LocationError | null;
  isPending: boolean;
  locate(): void;
}

/** One fix on request. Leaving the screen switches the GPS off. */
export function useLocate(onLocated: (pin: Coordinates) => void): Locating {
  const search = useRef<AbortController>(null);
  const { data, error, isPending, mutate } = useMutation({
    mutationFn: (signal: AbortSignal) => getCurrentFix(signal),
    retry: false,
  });

  useEffect(() => () => search.current?.abort(), []);

  function locate(): void {
    search.current = new AbortController();
    mutate(search.current.signal, { onSuccess: ({ lat, lng }) => onLocated({ lat, lng }) });
  }

  return { fix: data, error: error && asLocationError(error), isPending, locate };
}
