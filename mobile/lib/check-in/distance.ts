const METRES_PER_KM = 1000;
const WHOLE_KM_FROM = 10;

/** "40 m", "1.2 km", "35 km". */
export function formatDistance(distanceM: number): string {
  const metres = Math.round(distanceM);
  if (metres < METRES_PER_KM) return `${metres} m`;
  const km = metres / METRES_PER_KM;
  return `${km.toFixed(km < WHOLE_KM_FROM ? 1 : 0)} km`;
}
