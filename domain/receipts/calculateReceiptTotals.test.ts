import { expect, it } from 'vitest';
import { BEER, OrderScenario, SAUSAGE } from '@/test/support/OrderScenario';

it('rounds VAT once per rate, not per line', () => {
  const receipt = new OrderScenario(Array(10).fill({ ...BEER, unitPriceCents: 250 })).payAll();

  expect(receipt.vatTotals).toEqual([{ rate: 19, grossCents: 2500, vatCents: 399 }]);
});

it('taxes the deposit at the rate of its article', () => {
  const receipt = new OrderScenario([{ ...BEER, qty: 2, depositCents: 200 }, SAUSAGE]).payAll();

  expect(receipt.vatTotals).toEqual([
    { rate: 19, grossCents: 1200, vatCents: 192 },
    { rate: 7, grossCents: 350, vatCents: 23 },
  ]);
});

it.each([
  ['staff', [400, 350]],
  ['club', [453, 397]],
])('taxes a tip kept by the %s on gross amounts %j', (tipRecipient, expected) => {
  const receipt = new OrderScenario([BEER, SAUSAGE], { club: { tipRecipient } }).payAll({ tipCents: 100 });

  expect(receipt.vatTotals.map((total) => total.grossCents)).toEqual(expected);
});

it('charges no VAT for a small business', () => {
  const receipt = new OrderScenario([BEER], { club: { isSmallBusiness: true } }).payAll();

  expect(receipt.vatTotals).toEqual([{ rate: 0, grossCents: 400, vatCents: 0 }]);
});
