import { expect, it } from 'vitest';
import { calculateFestivalCosts } from './costs';
import { calculateResult, sumCosts } from './figures';

const TENT = { date: '2027-06-01', costGroup: 'equipment', amountCents: 1000 };
const INPUT = {
  festival: { startDate: '2027-07-09', endDate: '2027-07-10' },
  filter: {},
  recipeCostCents: 3000,
  festivalRecipeCostCents: 3000,
};

it.each([
  ['recipe costs', 500, 6000],
  ['goods expenses', 4000, 5000],
])('subtracts only the %s if they are higher', (_name, amountCents, expected) => {
  const costs = calculateFestivalCosts({ ...INPUT, expenses: [TENT, { ...TENT, costGroup: 'goods', amountCents }] });

  expect(calculateResult(10_000, costs)).toBe(expected);
});

it.each([
  ['2027-07-09', 1000],
  ['2027-07-10', 0],
])('counts an expense from before the festival on its first day only (%s)', (day, expected) => {
  const costs = calculateFestivalCosts({
    ...INPUT,
    recipeCostCents: 0,
    filter: { from: day, to: day },
    expenses: [TENT],
  });

  expect(sumCosts(costs)).toBe(expected);
});
