import { type Coordinates, LIMITS } from '@fitness/core';
import { reverseGeocodeAsync } from 'expo-location';

const GEOCODE_TIMEOUT_MS = 1500;

/** The neighbourhood or town. Partners see it, so it is never a street. Null offline, or when it is slow. */
export async function areaNameAt({ lat, lng }: Coordinates): Promise<string | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const [address] = await Promise.race([
    reverseGeocodeAsync({ latitude: lat, longitude: lng }).catch(() => []),
    new Promise<[]>((resolve) => (timer = setTimeout(() => resolve([]), GEOCODE_TIMEOUT_MS))),
  ]);
  clearTimeout(timer);
  const parts = new Set([address?.district, address?.city ?? address?.subregion].filter(Boolean));
  return [...[...parts].join(', ')].slice(0, LIMITS.areaNameCharacters).join('') || null;
}
