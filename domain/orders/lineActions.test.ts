import { expect, it } from 'vitest';
import { BEER, OrderScenario, SAUSAGE } from '@/test/support/OrderScenario';
import { listOpenTables } from './tables';

it('refuses to cancel a paid line', () => {
  const order = new OrderScenario([BEER]);
  order.payAll();

  expect(() => order.cancel(1)).toThrow(expect.objectContaining({ code: 'linePaid' }));
});

it('moves the balance and the pending quantity to the other table', () => {
  const order = new OrderScenario([{ ...SAUSAGE, qty: 2 }], { tableNo: 10 });

  order.move(3);

  expect(listOpenTables([order.state])).toMatchObject([
    { tableNo: 3, dueCents: 700, lines: [{ pendingQty: 2, cancelledQty: 0 }] },
  ]);
});

it('replaces a changed line within the same order', () => {
  const order = new OrderScenario([{ ...SAUSAGE, qty: 2 }]);

  order.change({ qty: 3, note: 'No mustard' });

  expect(order.state.lines).toMatchObject([{ cancelledQty: 2 }, { unpaidQty: 3, note: 'No mustard' }]);
});

it('prepares only the additional unit when a delivered line is increased', () => {
  const order = new OrderScenario([{ ...SAUSAGE, qty: 2 }]);
  order.deliver(2);

  order.change({ qty: 3 });

  expect(order.state.lines.map((line) => line.pendingQty)).toEqual([0, 1]);
});

it('keeps a changed line on the table that it was moved to', () => {
  const order = new OrderScenario([SAUSAGE]);
  order.move(3);

  order.change({ qty: 2 });

  expect(listOpenTables([order.state])).toMatchObject([{ tableNo: 3, dueCents: 700 }]);
});
