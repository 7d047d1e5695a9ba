import { expect, it } from 'vitest';
import { BEER, OrderScenario, SAUSAGE } from '@/test/support/OrderScenario';
import { MINUTE_MS, toTimestamp } from '../common/time';
import { isOrderExpired } from '../orders/orderState';
import { listOpenTables } from '../orders/tables';
import { createPayment } from '../receipts/createPayment';
import { adjustGuestOrder } from './adjustGuestOrder';
import { getOrderByGuestCode } from './unpaidGuestOrders';

function createGuestScenario() {
  const scenario = new OrderScenario([
    { ...BEER, qty: 2 },
    { ...SAUSAGE, qty: 2 },
  ]);
  Object.assign(scenario.records[0], { source: 'qr', guestCode: 'W7K2M' });
  return scenario;
}

function payAdjusted(scenario, quantities, tableNo = 7) {
  scenario.write((context) => {
    const { records, selections } = adjustGuestOrder(
      scenario.state.lines.map((line, index) => ({ line, qty: quantities[index] })),
      { order: scenario.state.order, tableNo, reason: 'Changed', changedAt: toTimestamp(scenario.timeMs) },
      context.createId,
    );
    return [
      ...records,
      ...createPayment({ club: scenario.club, tableNo, selections, tipCents: 0, cashGivenCents: null }, context),
    ];
  });
}

it.each([
  [[2, 2], 1500],
  [[1, 2], 1100],
  [[0, 2], 700],
  [[3, 0], 1200],
])('releases exactly the paid units for the quantities %j', (quantities, expectedCents) => {
  const scenario = createGuestScenario();

  payAdjusted(scenario, quantities);

  const { lines, receipts } = scenario.state;
  expect(receipts).toMatchObject([{ totalCents: expectedCents }]);
  expect(lines.map((line) => line.pendingQty)).toEqual(lines.map((line) => line.paidQty));
});

it('sends kept and raised lines to the corrected table, as of the payment', () => {
  const scenario = createGuestScenario();

  payAdjusted(scenario, [3, 1], 9);

  expect(listOpenTables([scenario.state])).toMatchObject([
    { tableNo: 9, dueCents: 0, pendingSince: scenario.state.receipts[0].createdAt },
  ]);
});

it('refuses an order that another cashier has settled', () => {
  const scenario = createGuestScenario();
  scenario.payAll();

  expect(() => payAdjusted(scenario, [2, 2])).toThrow('already paid');
});

it.each(['W-7K2M', 'w7k2m', ' w 7k2m '])('finds the order by the text %j', (text) => {
  const { state } = createGuestScenario();

  expect(getOrderByGuestCode([state], text)).toBe(state);
});

it('removes an unpaid order from devices after 45 minutes', () => {
  const { state } = createGuestScenario();
  const createdMs = Date.parse(state.order.createdAt);

  expect(isOrderExpired(state, createdMs + 44 * MINUTE_MS)).toBe(false);
  expect(isOrderExpired(state, createdMs + 46 * MINUTE_MS)).toBe(true);
});
