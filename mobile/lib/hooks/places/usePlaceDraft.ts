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

export function newPlaceAt(pin: Coordinates | null): PlaceValues {
  return { id: randomUUID(), name: '', radiusM: PLACE_RADIUS_M.default, pin };
}

function valuesOf(place?: Place): PlaceValues {
  if (!place) return newPlaceAt(null);
  const { lat, lng, ...rest } = place;
  return { ...rest, pin: { lat, lng } };
}

/** A saved place being edited, or a new one. `unsaved` resumes an interrupted form. */
export function usePlaceDraft(place?: Place, unsaved?: PlaceValues): PlaceDraft {
  const draft = useDraft(pinnedPlace, unsaved ?? valuesOf(place));
  if (place || !draft.parsed) return draft;
  // A complete new place may have been sent already, and the server would take other values under its id for a repeat.
  return { ...draft, change: (changes) => draft.change({ ...changes, id: randomUUID() }) };
}
