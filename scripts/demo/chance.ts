import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** A random source that gives the same run for the same seed. */
export class Chance {
  private readonly generator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
  }

  happens(probability: number): boolean {
    return uniformFloat64(this.generator) < probability;
  }

  /** Both ends included. */
  between(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  pick<Item>(items: readonly Item[]): Item {
    return inTurn(items, this.between(0, items.length - 1));
  }
}

/** Starts again from the first item after the last. */
export function inTurn<Item>(items: readonly Item[], turn: number): Item {
  const item = items[turn % items.length];
  if (item === undefined) throw new Error('There is nothing to choose from');
  return item;
}
