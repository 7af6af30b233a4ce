import { MINUTE_MS, wallClockWithOffset } from '@fitness/core';

export interface Clock {
  nowMs(): number;
}

/** The only place where the server reads the time. Tests and the demo's history pass a clock of their own. */
export const systemClock: Clock = { nowMs: () => Date.now() };

/** As `toISOString`, which took a tenth of the time of a page of messages. */
export function isoOf(instantMs: number): string {
  const { date, time } = wallClockWithOffset(instantMs, 0);
  const rest = String(instantMs % MINUTE_MS).padStart(5, '0');
  return `${date}T${time}:${rest.slice(0, 2)}.${rest.slice(2)}Z`;
}

/** When the job runner next wakes. */
export const nextMinuteMs = (nowMs: number): number => nowMs - (nowMs % MINUTE_MS) + MINUTE_MS;
