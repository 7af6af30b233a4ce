import { type Coordinates, PLACE_RADIUS_M, type Place, coordinateFields, placeInput } from '@fitness/core';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { type Draft, useDraft } from '@/lib/hooks/forms/useDraft';

interface PlaceValues extends Omit<Place, keyof Coordinates> {
  pin: Coordinates | null;
}
export type PlaceDraft = Draft<PlaceValues, Place>;

const pinnedPlace = placeInput
  .omit({ lat: true, lng: true })
  .extend({ pin: z.object(coordinateFields, 'Set where this place is.') })
  .transform(({ pin, ...place }) => ({ ...place, ...pin }));

function valuesOf(place?: Place): PlaceValues {
  if (!place) return { id: randomUUID(), name: '', radiusM: PLACE_RADIUS_M.default, pin: null };
  const { lat, lng, ...rest } = place;
  return { ...rest, pin: { lat, lng } };
}

/** A saved place being edited, or a new one. `unsaved` resumes an interrupted form. */
export function usePlaceDraft(place?: Place, unsaved?: PlaceValues): PlaceDraft {
  return useDraft(pinnedPlace, unsaved ?? valuesOf(place));
}
