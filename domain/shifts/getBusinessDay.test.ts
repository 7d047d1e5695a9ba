import { groupBy, mapValues, sumBy } from 'es-toolkit';
import { expect, it } from 'vitest';
import { BEER, OrderScenario } from '@/test/support/OrderScenario';
import { getBusinessDay } from './getBusinessDay';

it('keeps a night that passes midnight on one business day', () => {
  const receipts = ['2027-07-10T23:50+02:00', '2027-07-11T01:30+02:00', '2027-07-11T10:00+02:00'].map((startedAt) =>
    new OrderScenario([BEER], { startedAt }).payAll(),
  );
  const receiptsByDay = groupBy(receipts, (receipt) => getBusinessDay(receipt.createdAt, 'Europe/Berlin', 5));

  expect(mapValues(receiptsByDay, (group) => sumBy(group, (receipt) => receipt.totalCents))).toEqual({
    '2027-07-10': 800,
    '2027-07-11': 400,
  });
});

it.each([
  ['2027-10-31T03:59:00.000Z', '2027-10-30'],
  ['2027-10-31T04:00:00.000Z', '2027-10-31'],
])('cuts off at 05:00 local time when summer time ends: %s', (timestamp, expectedDay) => {
  expect(getBusinessDay(timestamp, 'Europe/Berlin', 5)).toBe(expectedDay);
});
