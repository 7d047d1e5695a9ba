import { expect, it } from 'vitest';
import { LIMITS } from '../common/limits';
import { calculateRecipeCost } from './costs';
import { calculateMargin, sortByMargin } from './margins';

const COSTS = {
  lager: { packQtyMilli: 50_000, packCostCents: 14_000 },
  napkin: { packQtyMilli: 1_000_000, packCostCents: 1400 },
  fork: { packQtyMilli: 1_000_000, packCostCents: 1400 },
};

function calculateCost(qtyMilliByIngredient) {
  const lines = Object.entries(qtyMilliByIngredient).map(([ingredientId, qtyMilli]) => ({ ingredientId, qtyMilli }));
  return calculateRecipeCost(lines, COSTS);
}

it('costs 0.5 l from a 50 l keg for €140 at €1.40', () => {
  expect(calculateCost({ lager: 500 })).toBe(140);
});

it('rounds a recipe once, after summing its lines', () => {
  expect(calculateCost({ napkin: 1000, fork: 1000 })).toBe(3);
});

it('caps the cost at what an order line can hold', () => {
  expect(calculateCost({ lager: LIMITS.qtyMilli })).toBe(LIMITS.priceCents);
});

it('has no margin without a recipe', () => {
  expect(calculateMargin(400, calculateCost({}))).toBeNull();
});

it('has no percentage for a free article', () => {
  expect(calculateMargin(0, 140)).toEqual({ cents: -140, percent: null });
});

it('sorts an article without a recipe below one that makes a loss', () => {
  const items = [null, 500, 140].map((unitCostCents) => ({ article: { priceCents: 400 }, unitCostCents }));

  expect(sortByMargin(items, 'cents').map((item) => item.unitCostCents)).toEqual([140, 500, null]);
});
