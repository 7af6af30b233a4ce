import { FIX_TIMEOUT_MS } from '@fitness/core';
import { LocationError, asLocationError } from './errors';
import { type Fix, freshFixOf } from './fix';
import { APPROXIMATE_FROM_M, requireLocationAccess, watchGps } from './gps';

function failureAfter(accuraciesM: number[]): LocationError {
  const isApproximate = accuraciesM.length > 0 && Math.min(...accuraciesM) >= APPROXIMATE_FROM_M;
  return new LocationError(isApproximate ? 'approximate' : 'no-fix');
}

/** The first fresh fix that is accurate enough. Throws only `LocationError`. Aborting switches the GPS off. */
export async function getCurrentFix(signal?: AbortSignal): Promise<Fix> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopWatching: (() => void) | undefined;
  try {
    await requireLocationAccess(true);
    return await new Promise<Fix>((resolve, reject) => {
      const accuraciesM: number[] = [];
      const giveUp = (): void => reject(failureAfter(accuraciesM));
      if (signal?.aborted) return giveUp();
      signal?.addEventListener('abort', giveUp);
      timer = setTimeout(giveUp, FIX_TIMEOUT_MS);
      stopWatching = watchGps((reading) => {
        if (reading.accuracyM !== null) accuraciesM.push(reading.accuracyM);
        const fix = freshFixOf(reading);
        if (fix) resolve(fix);
      }, reject);
    });
  } catch (error) {
    throw asLocationError(error);
  } finally {
    clearTimeout(timer);
    stopWatching?.();
  }
}
