import { sum } from 'es-toolkit';

/** Splits non-negative `totalCents` in proportion to `weights` by the largest remainder method. */
export function allocateProportionally(totalCents: number, weights: number[]): number[] {
  const weightSum = sum(weights);
  if (weightSum <= 0) throw new RangeError(`sum of weights (${weightSum}) must be positive`);

  const shares = weights.map((weight) => ({
    cents: Math.floor((totalCents * weight) / weightSum),
    remainder: (totalCents * weight) % weightSum,
  }));
  const unallocatedCents = totalCents - sum(shares.map((share) => share.cents));
  const roundedUpShares = [...shares]
    .sort((left, right) => right.remainder - left.remainder)
    .slice(0, unallocatedCents);
  return shares.map((share) => share.cents + (roundedUpShares.includes(share) ? 1 : 0));
}
