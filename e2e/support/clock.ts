import { MovableClock } from '../../server/src/testing';

/** Runs on from wherever it is set, as it must beside an app whose own clock is ticking. */
export class TickingClock extends MovableClock {
  override nowMs(): number {
    return super.nowMs() + Math.round(performance.now());
  }

  override set(instant: string | number): void {
    super.set(instant);
    this.advance(-Math.round(performance.now()));
  }
}
