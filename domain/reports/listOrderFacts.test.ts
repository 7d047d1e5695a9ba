import { expect, it } from 'vitest';
import { BEER } from '@/test/support/OrderScenario';
import { listOrderFacts } from './listOrderFacts';

const ORDER = {
  type: 'order',
  id: 'order',
  operationId: 'first',
  authorId: 'waiter',
  createdAt: '2027-07-10T17:00:00.000Z',
  source: 'staff',
  lines: [{ ...BEER, id: 'line', qty: 2 }],
};
const DELIVERY = {
  type: 'delivery',
  id: 'delivery',
  operationId: 'second',
  authorId: 'counter',
  createdAt: '2027-07-10T17:05:00.000Z',
  orderId: 'order',
  lineId: 'line',
  qty: 2,
};

function listWaitsSeconds(records) {
  return listOrderFacts(records).waits.map((fact) => fact.key.seconds);
}

it('measures the wait from order to delivery', () => {
  expect(listWaitsSeconds([ORDER, DELIVERY])).toEqual([300]);
});

it.each([
  ['a counter sale', { operationId: ORDER.operationId }],
  ['a delivery that a node wrote', { authorId: null }],
  ['a partial delivery', { qty: 1 }],
])('measures no wait for %s', (_name, overrides) => {
  expect(listWaitsSeconds([ORDER, { ...DELIVERY, ...overrides }])).toEqual([]);
});

it('measures the wait of a guest order from its payment', () => {
  const lines = [{ ...BEER, orderId: 'order', lineId: 'line', qty: 2, discountCents: 0 }];
  const receipt = { type: 'receipt', id: 'receipt', createdAt: '2027-07-10T17:04:00.000Z', reversal: null, lines };

  expect(listWaitsSeconds([{ ...ORDER, source: 'qr' }, receipt, DELIVERY])).toEqual([60]);
});

it('does not count an unpaid guest order', () => {
  expect(listOrderFacts([{ ...ORDER, source: 'qr' }]).totals).toEqual([]);
});
