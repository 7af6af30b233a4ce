import { useEffect, useState } from 'react';
import { useOnForeground } from '@/lib/hooks/device/useOnForeground';
import { type LocationError, asLocationError } from '@/lib/location/errors';
import type { GpsReading } from '@/lib/location/fix';
import { requireLocationAccess, watchGps } from '@/lib/location/gps';

interface GpsWatch {
  reading: GpsReading | null;
  error: LocationError | null;
  retry(): void;
}

/** Keeps the GPS running while mounted. */
export function useGpsWatch(): GpsWatch {
  const [attempt, setAttempt] = useState({ ask: true });
  const [reading, setReading] = useState<GpsReading | null>(null);
  const [error, setError] = useState<LocationError | null>(null);

  useEffect(() => {
    let current = true;
    let stopWatching: (() => void) | undefined;
    requireLocationAccess(attempt.ask).then(
      () => {
        if (!current) return;
        setError(null);
        stopWatching = watchGps(setReading, setError);
      },
      (refusal: unknown) => current && setError(asLocationError(refusal)),
    );
    return () => {
      current = false;
      stopWatching?.();
    };
  }, [attempt]);

  // Closing the system's prompt is also a return to the app, so asking here would never end.
  useOnForeground(() => setAttempt({ ask: false }));

  return { reading, error, retry: () => setAttempt({ ask: true }) };
}
