import { SECOND_MS } from '@fitness/core';
import * as Location from 'expo-location';
import { serverNowMs } from '@/stores/clock';
import { LocationError, asLocationError } from './errors';
import type { GpsReading } from './fix';

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: SECOND_MS,
  // Without a zero distance, Android sends nothing to someone who is standing still.
  distanceInterval: 0,
  // Declining Android's offer of better accuracy returns to the app, which restarts the watch and so the offer.
  mayShowUserSettingsDialog: false,
};

/** A phone reports an approximate location with its permission, so a rough reading is only a weak signal. */
export const APPROXIMATE_FROM_M: number = Infinity;

/** Throws what stands in the way of a precise position. `ask` lets the system show its prompt. */
export async function requireLocationAccess(ask: boolean): Promise<void> {
  if (!(await Location.hasServicesEnabledAsync())) throw new LocationError('services-off');
  const { granted, ios, android } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!granted) throw new LocationError('denied');
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') throw new LocationError('approximate');
}

function readingOf({ coords, timestamp, mocked = false }: Location.LocationObject): GpsReading {
  // Android may stamp a position with satellite time, which agrees with the server and not with a wrong phone.
  const ageMs = Math.min(Math.abs(Date.now() - timestamp), Math.abs(serverNowMs() - timestamp));
  const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
  return { lat, lng, accuracyM, mocked, takenAtMs: Date.now() - ageMs };
}

/** Returns the function that stops it, which works even before the system has started the watch. */
export function watchGps(
  onReading: (reading: GpsReading) => void,
  onError: (error: LocationError) => void,
): () => void {
  let stopped = false;
  const starting = Location.watchPositionAsync(WATCH_OPTIONS, (location) => {
    if (!stopped) onReading(readingOf(location));
  }).catch((error: unknown) => {
    if (!stopped) onError(asLocationError(error));
  });
  return () => {
    stopped = true;
    void starting.then((subscription) => subscription?.remove());
  };
}
