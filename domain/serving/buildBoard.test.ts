import { expect, it } from 'vitest';
import { BEER, OrderScenario, SAUSAGE } from '@/test/support/OrderScenario';
import { buildBoard, getUrgency } from './buildBoard';

const NO_FILTER = { categoryIds: [], articleIds: [] };

it('sorts tables by their oldest undelivered line', () => {
  const orders = [
    new OrderScenario([BEER], { tableNo: 1, startedAt: '2027-07-10T18:05:00.000Z' }),
    new OrderScenario([BEER], { tableNo: 2, startedAt: '2027-07-10T18:09:00.000Z' }),
    new OrderScenario([BEER], { tableNo: 2, startedAt: '2027-07-10T18:01:00.000Z' }),
  ];

  const board = buildBoard(
    orders.map((order) => order.state),
    NO_FILTER,
  );

  expect(board.map((group) => group.tableNo)).toEqual([2, 1]);
});

it('keeps a delivered line while its order has undelivered ones', () => {
  const order = new OrderScenario([BEER, SAUSAGE]);
  order.deliver(1);

  expect(buildBoard([order.state], NO_FILTER)[0].lines.map((line) => line.pendingQty)).toEqual([0, 1]);
});

it('closes a group once the lines within the filter are delivered', () => {
  const order = new OrderScenario([BEER, SAUSAGE]);
  order.deliver(1);

  expect(buildBoard([order.state], { categoryIds: [], articleIds: [BEER.articleId] })).toEqual([]);
});

it.each([
  [4, 'normal'],
  [5, 'waiting'],
  [9, 'waiting'],
  [10, 'late'],
])('rates %i minutes as %s', (minutes, expected) => {
  expect(getUrgency(minutes)).toBe(expected);
});
