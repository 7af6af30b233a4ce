import { LocationError } from './errors';
import type { GpsReading } from './fix';

// expo-location's web watch drops errors and mixes up the ids of its watches, so this uses the browser's own.

/** A browser does not say that its location is approximate. Every reading is just this rough, or worse. */
export const APPROXIMATE_FROM_M: number = 1000;

/** The browser asks, and reports a refusal, when the watch starts. */
export async function requireLocationAccess(): Promise<void> {
  if (!('geolocation' in navigator)) throw new LocationError('services-off');
}

export function watchGps(
  onReading: (reading: GpsReading) => void,
  onError: (error: LocationError) => void,
): () => void {
  const watchId = navigator.geolocation.watchPosition(
    // `maximumAge: 0` rules out a cached position. Its timestamp says only when the position last changed.
    ({ coords: { latitude: lat, longitude: lng, accuracy: accuracyM } }) =>
      onReading({ lat, lng, accuracyM, mocked: false, takenAtMs: Date.now() }),
    // Any other error is a gap in the signal, and the watch goes on.
    (error) => {
      if (error.code === error.PERMISSION_DENIED) onError(new LocationError('denied'));
    },
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(watchId);
}
