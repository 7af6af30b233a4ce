import { HOUR_MS, MINUTE_MS } from '@fitness/core';

/** "5 h 12 min", "6 h", "12 min". */
export function formatDuration(durationMs: number): string {
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (hours === 0) return `${minutes} min`;
  return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
}

const METRES_PER_KM = 1000;
const WHOLE_KM_FROM = 10;

/** "40 m", "1.2 km", "35 km". */
export function formatDistance(distanceM: number): string {
  const metres = Math.round(distanceM);
  if (metres < METRES_PER_KM) return `${metres} m`;
  const km = metres / METRES_PER_KM;
  return `${km.toFixed(km < WHOLE_KM_FROM ? 1 : 0)} km`;
}

const MAX_BADGE_COUNT = 99;

export function badgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}
