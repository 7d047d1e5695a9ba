import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { v4 as createUuid } from 'uuid';

/** The source of every decision in a run, so that its seed replays it. */
export class Random {
  constructor(seed) {
    this.generator = mersenne(seed);
  }

  /** Both bounds are included. */
  drawInt(min, max) {
    return uniformInt(this.generator, min, max);
  }

  drawBoolean(percent = 50) {
    return this.drawInt(1, 100) <= percent;
  }

  /** Returns `undefined` for an empty list. */
  drawItem(items) {
    return items[this.drawInt(0, Math.max(0, items.length - 1))];
  }

  drawId() {
    return createUuid({ random: Uint8Array.from({ length: 16 }, () => this.drawInt(0, 255)) });
  }
}
