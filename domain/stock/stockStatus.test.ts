import { expect, it } from 'vitest';
import { countLowPortions, countPortions, getStockStatus } from './stockStatus';

const createLevel = (qtyMilli, isTracked = true) => ({ qtyMilli, countedAt: null, isTracked });
const LEVELS = { sausage: createLevel(40_000), roll: createLevel(7500), mustard: createLevel(-200, false) };
const createLines = (...ingredientIds) => ingredientIds.map((ingredientId) => ({ ingredientId, qtyMilli: 1000 }));

it('counts the whole portions of the scarcest ingredient', () => {
  expect(countPortions(createLines('sausage', 'roll'), LEVELS)).toBe(7);
});

it('ignores an ingredient that was never bought or counted', () => {
  expect(countPortions(createLines('sausage', 'mustard'), LEVELS)).toBe(40);
});

it('reports no low portions for a cluster with a well-stocked variant', () => {
  const items = [{ recipeLines: createLines('roll') }, { recipeLines: createLines('sausage') }];

  expect(countLowPortions(items, LEVELS)).toBeNull();
});

it.each([
  [-1, 'oversold'],
  [0, 'empty'],
  [5000, 'low'],
  [5001, 'sufficient'],
])('rates %i at a threshold of 5000 as %s', (qtyMilli, status) => {
  expect(getStockStatus({ id: 'roll', lowQtyMilli: 5000 }, { roll: createLevel(qtyMilli) })).toBe(status);
});
