import { MINUTE_MS, SECOND_MS } from '@fitness/core';
import { AppState } from 'react-native';
import { serverNowMs } from '@/stores/clock';
import { isOnline, useConnection } from '@/stores/connection';
import { refresh } from './client';
import { INVALIDATED_BY_TIME } from './invalidated';

/** Every zone's midnight, and its Monday 06:00, falls on a quarter of an hour. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
/** A timer for the exact moment would make every phone ask in the same second. */
const LOOK_EVERY_MS = 30 * SECOND_MS;

/** Keeps a screen that is left open true for everyone on it. Returns a function that stops it. */
export function watchPassingTime(): () => void {
  // On the phone's clock, so that learning the server's time does not pass for time going by.
  let lookedAtMs = Date.now();
  const timer = setInterval(() => {
    const hasTurned = serverNowMs() % QUARTER_HOUR_MS < Date.now() - lookedAtMs;
    lookedAtMs = Date.now();
    // Coming to the front and reconnecting fetch everything anyway.
    const isInUse = AppState.currentState !== 'background' && isOnline(useConnection.getState());
    if (hasTurned && isInUse) void refresh(INVALIDATED_BY_TIME);
  }, LOOK_EVERY_MS);
  return () => clearInterval(timer);
}
