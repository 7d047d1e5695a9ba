import { expect, it } from 'vitest';
import { BEER, OrderScenario } from '@/test/support/OrderScenario';

it('takes the next receipt number and names the original', () => {
  const order = new OrderScenario([BEER]);
  const original = order.payAll();

  expect(order.reverse(original, 1)).toMatchObject({ number: 2, reversal: { receiptId: original.id, number: 1 } });
});

it('negates the total, the tip and the VAT', () => {
  const order = new OrderScenario([BEER]);

  const reversal = order.reverse(order.payAll({ tipCents: 50 }), 1, { refundsTip: true });

  expect(reversal).toMatchObject({ totalCents: -400, tipCents: -50, vatTotals: [{ vatCents: -64 }] });
});

it.each([
  [false, 400],
  [true, 0],
])('with cancelsLines %s leaves %i cents due', (cancelsLines, expected) => {
  const order = new OrderScenario([BEER]);

  order.reverse(order.payAll(), 1, { cancelsLines });

  expect(order.state.dueCents).toBe(expected);
});

it('refuses to reverse a unit twice', () => {
  const order = new OrderScenario([BEER]);
  const original = order.payAll();
  order.reverse(original, 1);

  expect(() => order.reverse(original, 1)).toThrow(expect.objectContaining({ code: 'alreadyReversed' }));
});
