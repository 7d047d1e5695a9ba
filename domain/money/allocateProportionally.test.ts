import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { allocateProportionally } from './allocateProportionally';

it('gives the remaining cent to the largest remainder', () => {
  expect(allocateProportionally(100, [400, 350])).toEqual([53, 47]);
});

it('allocates exactly the total', () => {
  const weightsArbitrary = fc.array(fc.integer({ min: 1, max: 100_000 }), { minLength: 1 });

  fc.assert(
    fc.property(fc.nat(100_000), weightsArbitrary, (totalCents, weights) => {
      expect(sum(allocateProportionally(totalCents, weights))).toBe(totalCents);
    }),
    { seed: 2027 },
  );
});
