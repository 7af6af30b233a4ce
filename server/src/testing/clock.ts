import type { Clock } from '../platform/clock';

/** Stands still until it is moved. */
export class MovableClock implements Clock {
  private instantMs = 0;

  constructor(instant: string | number) {
    this.set(instant);
  }

  nowMs(): number {
    return this.instantMs;
  }

  /** Takes ISO 8601 with a zone, or milliseconds since 1970. */
  set(instant: string | number): void {
    this.instantMs = new Date(instant).getTime();
  }

  advance(durationMs: number): void {
    this.instantMs += durationMs;
  }
}
