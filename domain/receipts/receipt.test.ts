import { expect, it } from 'vitest';
import { BEER, OrderScenario } from '@/test/support/OrderScenario';
import { receiptSchema } from './receipt';

it.each([
  ['totalCents', 399],
  ['cashGivenCents', 399],
  ['tipCents', -1],
  ['vatTotals', []],
])('names %s when it contradicts the lines', (field, value) => {
  const receipt = new OrderScenario([BEER]).payAll();

  expect(receiptSchema.safeParse({ ...receipt, [field]: value }).error.issues).toMatchObject([{ path: [field] }]);
});
