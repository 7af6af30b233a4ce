import { type Coordinates, SECOND_MS, isUsableAccuracy } from '@fitness/core';

/** Short enough that nobody has walked out of a place since. */
const FIX_FRESH_FOR_MS = 10 * SECOND_MS;

/** Whatever the GPS last said, however rough. */
export interface GpsReading extends Coordinates {
  accuracyM: number | null;
  mocked: boolean;
  /** On the phone's clock. */
  takenAtMs: number;
}

/** A reading that is good enough to check in with. */
export interface Fix extends GpsReading {
  accuracyM: number;
}

export function freshFixOf(reading: GpsReading | null): Fix | null {
  if (!reading || !isUsableAccuracy(reading.accuracyM)) return null;
  if (Math.abs(Date.now() - reading.takenAtMs) > FIX_FRESH_FOR_MS) return null;
  return { ...reading, accuracyM: reading.accuracyM };
}
