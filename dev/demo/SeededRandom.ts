import { createHash } from 'node:crypto';
import { sumBy } from 'es-toolkit';

/** Random choices that the same `seed` repeats. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string | number) {}

  /** Returns a number from 0 up to, but excluding, 1. */
  getFraction(): number {
    this.drawCount += 1;
    return createHash('sha256').update(`${this.seed}/${this.drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  /** Includes both bounds. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  getBoolean(probability: number): boolean {
    return this.getFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[], getWeight: (item: Item) => number = () => 1): Item {
    let remainingWeight = this.getFraction() * sumBy(items, getWeight);
    for (const item of items) {
      remainingWeight -= getWeight(item);
      if (remainingWeight < 0) return item;
    }
    throw new RangeError('items has no element with a positive weight');
  }
}
