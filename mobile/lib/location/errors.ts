import { FIX_TIMEOUT_MS, MAX_ACCURACY_M, SECOND_MS } from '@fitness/core';

const MESSAGES = {
  denied: 'Your location confirms where you train, and the app is not allowed to read it.',
  approximate: 'An approximate location covers a few kilometres, so it cannot confirm where you train.',
  'services-off': 'Location is switched off on this device, so the app cannot confirm where you train.',
  'no-fix': `No position within ${MAX_ACCURACY_M} m arrived in ${FIX_TIMEOUT_MS / SECOND_MS} seconds.`,
};

type LocationErrorReason = keyof typeof MESSAGES;

/** Its message is fit to show. */
export class LocationError extends Error {
  constructor(readonly reason: LocationErrorReason) {
    super(MESSAGES[reason]);
  }
}

/** The system's own failures all mean the same to the user: there is no position. */
export function asLocationError(error: unknown): LocationError {
  return error instanceof LocationError ? error : new LocationError('no-fix');
}
