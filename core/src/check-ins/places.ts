import { tidyName } from '../text/invisible';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Circle extends Coordinates {
  radiusM: number;
}

export const PLACE_RADIUS_M = { min: 50, default: 150, max: 500 } as const;

const EARTH_RADIUS_M = 6_371_008.8;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Great-circle distance, by the haversine formula. */
export function distanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export interface PlaceDistance<Place> {
  place: Place;
  distanceM: number;
  inside: boolean;
}

/** Nearest first. */
export function placesByDistance<Place extends Circle>(
  fix: Coordinates,
  places: readonly Place[],
): PlaceDistance<Place>[] {
  return places
    .map((place) => {
      const metres = distanceM(fix, place);
      return { place, distanceM: metres, inside: metres <= place.radiusM };
    })
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** A place is new on this many days of checking in there. */
export const NEW_PLACE_VISITS = 3;

/** Whether an edit starts a place's record again: it covers ground that it did not, or passes for another place. */
export function restartsVisits<Place extends Circle & { name: string }>(
  before: Place,
  after: Place,
): boolean {
  const isMoved = before.lat !== after.lat || before.lng !== after.lng;
  // Saving tidies a name that was stored untidy, which is no renaming.
  return isMoved || after.radiusM > before.radiusM || tidyName(before.name) !== tidyName(after.name);
}
