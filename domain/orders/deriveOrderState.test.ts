import fc from 'fast-check';
import { expect, it } from 'vitest';
import { BEER, OrderScenario } from '@/test/support/OrderScenario';
import { deriveOrderState } from './deriveOrderState';

const orderBeers = (qty, fields = {}) => new OrderScenario([{ ...BEER, qty, ...fields }]);

/** Each acts on the line as it was ordered, like a device that has seen none of the other actions. */
const CONCURRENT_ACTIONS = {
  deliver: (order, line, qty) => order.deliver(qty, line),
  deliverAndUndo: (order, line, qty) => order.undoDelivery(order.deliver(qty, line)),
  cancel: (order, line, qty) => order.cancel(qty, line),
  move: (order, line, qty) => order.move(qty, line),
  change: (order, line, qty) => order.change({ qty }, line),
  pay: (order, line, qty) => order.pay(qty, line),
  payAndReverse: (order, line, qty) => order.reverse(order.pay(qty, line), 1),
};

const recordsArbitrary = fc
  .array(fc.tuple(fc.constantFrom(...Object.keys(CONCURRENT_ACTIONS)), fc.integer({ min: 1, max: 5 }), fc.nat(3)))
  .map((actions) => {
    const order = orderBeers(5);
    const { line, timeMs } = order;
    for (const [name, qty, delayMs] of actions) {
      order.timeMs = timeMs + delayMs;
      CONCURRENT_ACTIONS[name](order, line, qty);
    }
    return order.records;
  });

it('derives the same state for any sequence and repetition of records', () => {
  fc.assert(
    fc.property(recordsArbitrary, fc.gen(), (records, generate) => {
      const repeated = [...records, ...generate(fc.subarray, records)];
      const shuffled = generate(fc.shuffledSubarray, repeated, { minLength: repeated.length });

      expect(deriveOrderState(shuffled)).toEqual(deriveOrderState(records));
    }),
    { seed: 2027, numRuns: 500 },
  );
});

it('keeps unpaid, cancelled, delivered and pending quantities within the ordered quantity', () => {
  fc.assert(
    fc.property(recordsArbitrary, (records) => {
      for (const { qty, unpaidQty, cancelledQty, deliveredQty, pendingQty } of deriveOrderState(records).lines) {
        expect(Math.min(unpaidQty, cancelledQty, deliveredQty, pendingQty)).toBeGreaterThanOrEqual(0);
        expect(Math.max(unpaidQty + cancelledQty, deliveredQty + pendingQty)).toBeLessThanOrEqual(qty);
      }
    }),
    { seed: 2027, numRuns: 500 },
  );
});

it('leaves 8.00 open after three of five beers are paid', () => {
  const order = orderBeers(5);

  const receipt = order.pay(3);

  expect([receipt.totalCents, order.state.dueCents]).toEqual([1200, 800]);
});

it('charges the deposit per unit', () => {
  expect(orderBeers(3, { depositCents: 200 }).state.dueCents).toBe(1800);
});

it('charges nothing for own consumption', () => {
  expect(orderBeers(3, { depositCents: 200, ownUse: true }).state.dueCents).toBe(0);
});

it('lets a payment beat a concurrent cancellation', () => {
  const order = orderBeers(2);
  const unpaidLine = order.line;

  order.cancel(2, unpaidLine);
  order.pay(2, unpaidLine);

  expect(order.line).toMatchObject({ paidQty: 2, cancelledQty: 0 });
});

it('counts two undos of one delivery once', () => {
  const order = orderBeers(3);
  order.deliver(1);
  const delivery = order.deliver(1);

  order.undoDelivery(delivery);
  order.undoDelivery(delivery);

  expect(order.line.deliveredQty).toBe(1);
});

it('caps concurrent reversals at the quantity of their receipt', () => {
  const order = orderBeers(2);
  const receipt = order.pay(1);
  order.pay(1);

  order.reverse(receipt, 1, { relatedReceipts: [] });
  order.reverse(receipt, 1, { relatedReceipts: [] });

  expect(order.line.paidQty).toBe(1);
});

it('prefers the move with the higher moveCount, whatever the clocks say', () => {
  const order = orderBeers(1);
  order.move(3);

  order.timeMs = 0;
  order.move(4);

  expect(order.line.tableNo).toBe(4);
});

it.each([
  ['open', () => {}],
  ['partly_delivered', (order) => order.deliver(1)],
  ['delivered', (order) => order.deliver(2)],
  ['cancelled', (order) => order.cancel(2)],
])('derives the status %s', (expected, act) => {
  const order = orderBeers(2);

  act(order);

  expect(order.state.status).toBe(expected);
});

it('marks a line that reached the node minutes after it was taken', () => {
  const [record] = orderBeers(1).records;

  expect(deriveOrderState([{ ...record, receivedAt: '2027-07-10T18:05:00.000Z' }]).lines[0].isLateArrival).toBe(true);
});
