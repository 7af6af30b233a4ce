export interface Clock {
  nowMs(): number;
}

/** The only place where the server reads the time. Tests and the demo's history pass a clock of their own. */
export const systemClock: Clock = { nowMs: () => Date.now() };

export function isoOf(instantMs: number): string {
  return new Date(instantMs).toISOString();
}
