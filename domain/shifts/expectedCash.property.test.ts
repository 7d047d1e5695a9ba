import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { BEER, createVoucher, OrderScenario, returnSteins } from '@/test/support/OrderScenario';
import { sumDiscounts } from '../receipts/receiptContent';
import { getUnreversedQty, isReversible } from '../receipts/reversedQuantities';
import { filterRecords } from '../sync/records';

const PARAMETERS = { seed: 20_270_710, numRuns: 200 };

const createInteger = (min, max) => fc.integer({ min, max });
const linesArbitrary = fc.array(
  fc
    .record({
      qty: createInteger(1, 7),
      unitPriceCents: createInteger(0, 1999),
      depositCents: fc.constantFrom(0, 50, 200),
      vatRate: fc.constantFrom(0, 7, 19),
    })
    .map((fields) => ({ ...BEER, ...fields })),
  { minLength: 1, maxLength: 4 },
);
const saleArbitrary = fc.record({
  action: fc.constant('sellLines'),
  lines: linesArbitrary,
  discount: fc.option(
    fc.oneof(
      fc.tuple(fc.constant('fixed'), createInteger(1, 9000)),
      fc.tuple(fc.constant('percent'), createInteger(1, 100)),
    ),
  ),
  steinCount: createInteger(0, 9),
  tipCents: createInteger(0, 300),
  changeCents: createInteger(0, 5000),
});
const actionArbitrary = fc.oneof(
  saleArbitrary,
  fc.record({ action: fc.constant('returnDeposit'), steinCount: createInteger(1, 20) }),
  fc.record({
    action: fc.constant('bookCash'),
    direction: fc.constantFrom('in', 'out'),
    cents: createInteger(1, 50_000),
    isCorrected: fc.boolean(),
  }),
  fc.record({ action: fc.constantFrom('reverseUnit', 'reverseRest'), index: fc.nat() }),
);

/** Drives a register, and counts in `cents` the cash that changes hands without using the shift totals. */
class PurseModel {
  scenario = new OrderScenario([BEER]);
  /** Each receipt with the cash that its guest has not got back. */
  sales = [];

  constructor(floatCents) {
    this.cents = floatCents;
    this.scenario.openShift(floatCents);
  }

  get receipts() {
    return filterRecords(this.scenario.records, 'receipt');
  }

  sellLines({ lines, discount, steinCount, tipCents, changeCents }) {
    const [kind, value] = discount ?? ['fixed', 0];
    const goodsCents = sumBy(lines, (line) => line.qty * line.unitPriceCents);
    const discountCents = kind === 'fixed' ? Math.min(value, goodsCents) : Math.round((goodsCents * value) / 100);
    const depositCents = sumBy(lines, (line) => line.qty * line.depositCents) - steinCount * 200;
    const paidCents = goodsCents - discountCents + depositCents + tipCents;
    const receipt = this.scenario.payAll({
      selections: new OrderScenario(lines).state.lines.map((line) => ({ line, qty: line.qty })),
      voucher: discount && createVoucher(kind, value),
      depositReturns: steinCount > 0 ? returnSteins(steinCount) : [],
      tipCents,
      cashGivenCents: paidCents + changeCents,
    });
    this.cents += paidCents;
    this.sales.push({ receipt, paidCents });
  }

  returnDeposit({ steinCount }) {
    this.cents -= steinCount * 200;
    this.sales.push({ receipt: this.scenario.returnDeposit(returnSteins(steinCount)), paidCents: -steinCount * 200 });
  }

  bookCash({ direction, cents, isCorrected }) {
    const entry = this.scenario.bookCash(direction, cents);
    if (isCorrected) this.scenario.correctCash(entry);
    else this.cents += direction === 'in' ? cents : -cents;
  }

  /** The guest gets what the reversal receipt says. */
  reverseUnit({ index }) {
    const sale = this.sales[index % this.sales.length];
    const lines = sale?.receipt.lines.filter(({ lineId }) => getUnreversedQty(sale.receipt, lineId, this.receipts) > 0);
    if (!lines?.length) return;
    const qtyByLineId = { [lines[index % lines.length].lineId]: 1 };
    const { cashGivenCents } = this.scenario.reverse(sale.receipt, 0, { qtyByLineId, relatedReceipts: this.receipts });
    this.cents += cashGivenCents;
    sale.paidCents += cashGivenCents;
  }

  /** The guest gets everything that they have not got back yet. */
  reverseRest({ index }) {
    const sale = this.sales[index % this.sales.length];
    if (!sale || !isReversible(sale.receipt, this.receipts)) return;
    const { receipt } = sale;
    const qtyByLineId = Object.fromEntries(
      receipt.lines.map(({ lineId }) => [lineId, getUnreversedQty(receipt, lineId, this.receipts)]),
    );
    this.scenario.reverse(receipt, 0, {
      qtyByLineId,
      relatedReceipts: this.receipts,
      refundsTip: true,
      reversesDepositReturns: true,
    });
    this.cents -= sale.paidCents;
  }
}

it('expects exactly the cash that moved, after any sequence of actions', () => {
  const property = fc.property(
    createInteger(0, 50_000),
    fc.array(actionArbitrary, { maxLength: 30, size: 'max' }),
    (floatCents, actions) => {
      const purse = new PurseModel(floatCents);
      for (const input of actions) {
        purse[input.action](input);
        expect(purse.scenario.expectedCents).toBe(purse.cents);
      }
    },
  );
  fc.assert(property, PARAMETERS);
});

it('makes the partial reversals of a discounted receipt add up to exactly that receipt', () => {
  const property = fc.property(
    saleArbitrary.filter((sale) => sale.discount !== null),
    fc.infiniteStream(fc.nat()),
    (sale, indexes) => {
      const purse = new PurseModel(0);
      purse.sellLines({ ...sale, steinCount: 0, tipCents: 0 });
      for (const index of indexes.take(sumBy(sale.lines, (line) => line.qty))) purse.reverseUnit({ index });

      expect(sumBy(purse.receipts, (receipt) => receipt.totalCents)).toBe(0);
      expect(sumDiscounts(purse.receipts.flatMap((receipt) => receipt.lines))).toBe(0);
    },
  );
  fc.assert(property, PARAMETERS);
});
