import { range, sumBy } from 'es-toolkit';
import { expect, it } from 'vitest';
import { BEER, createVoucher, OrderScenario, SAUSAGE, STEIN } from '@/test/support/OrderScenario';
import { encodeUsage, isCodeUsed, listVoucherUseChanges } from './voucherUses';

it('leaves the deposit to pay, however large the voucher is', () => {
  const receipt = new OrderScenario([STEIN]).payAll({ voucher: createVoucher('fixed', 5000) });

  expect(receipt).toMatchObject({ totalCents: 200, paymentType: 'cash' });
});

it('marks a receipt that the voucher covers', () => {
  const receipt = new OrderScenario([BEER]).payAll({ voucher: createVoucher('fixed', 500) });

  expect(receipt).toMatchObject({ totalCents: 0, paymentType: 'voucher' });
});

it('splits a percent discount over the VAT rates', () => {
  const receipt = new OrderScenario([BEER, SAUSAGE]).payAll({ voucher: createVoucher('percent', 10) });

  expect(receipt.vatTotals).toMatchObject([
    { rate: 19, grossCents: 360 },
    { rate: 7, grossCents: 315 },
  ]);
});

it('keeps the use while part of the discount stands', () => {
  const scenario = new OrderScenario([{ ...BEER, qty: 2 }]);
  const original = scenario.payAll({ voucher: createVoucher('fixed', 500) });

  expect(listVoucherUseChanges([scenario.reverse(original, 1)], [original])).toEqual([]);
});

it.each([[[0, 1, 2]], [[1, 0, 2]], [[2, 1, 0]]])(
  'restores the use once if a receipt and two full reversals arrive as %j',
  (indexes) => {
    const scenario = new OrderScenario([BEER]);
    const original = scenario.payAll({ voucher: createVoucher('fixed', 100) });
    const receipts = [original, scenario.reverse(original, 1), scenario.reverse(original, 1, { relatedReceipts: [] })];
    const arrived = indexes.map((index) => receipts[index]);
    const changes = arrived.flatMap((receipt, index) => listVoucherUseChanges([receipt], arrived.slice(0, index)));

    expect(sumBy(changes, (change) => change.delta)).toBe(0);
  },
);

it('encodes the uses of 500 codes in 125 characters', () => {
  const useCounts = range(500).map((index) => index % 3);
  const usage = encodeUsage(useCounts);

  expect(usage.usedCodeBitmap).toHaveLength(125);
  expect(range(500).map((index) => isCodeUsed(usage, index))).toEqual(useCounts.map(Boolean));
});
