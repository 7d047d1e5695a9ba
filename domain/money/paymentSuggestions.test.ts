import { expect, it } from 'vitest';
import { suggestCashAmounts, suggestTips } from './paymentSuggestions';

it.each([
  [400, [500, 1000, 2000]],
  [1350, [1500, 2000, 5000]],
  [1900, [2000, 5000, 10_000]],
  [2100, [2500, 3000, 5000]],
  [31_200, [31_500, 32_000, 35_000]],
])('suggests round cash amounts above %i cents', (dueCents, expected) => {
  expect(suggestCashAmounts(dueCents)).toEqual(expected);
});

it.each([
  [1250, [50, 100, 250]],
  [1900, [100, 200, 300]],
])('suggests tips that round up %i cents', (totalCents, expected) => {
  expect(suggestTips(totalCents)).toEqual(expected);
});
