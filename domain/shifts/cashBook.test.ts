import { expect, it } from 'vitest';
import { BEER, OrderScenario } from '@/test/support/OrderScenario';
import { cashBookInputSchema } from './cashBook';

const INPUT = { direction: 'out', kind: 'purchase', amountCents: '5', reason: 'Ice' };

it.each([
  ['123,4', 12_340],
  ['123.40', 12_340],
  ['1.234,50', 123_450],
])('reads %s as %i cents', (text, expectedCents) => {
  expect(cashBookInputSchema.parse({ ...INPUT, amountCents: text }).amountCents).toBe(expectedCents);
});

it('refuses a purchase that brings cash in', () => {
  expect(cashBookInputSchema.safeParse({ ...INPUT, direction: 'in' }).success).toBe(false);
});

it('corrects an entry only once', () => {
  const scenario = new OrderScenario([BEER]);
  const entry = scenario.bookCash('out', 2000);
  scenario.correctCash(entry);

  expect(() => scenario.correctCash(entry)).toThrow(expect.objectContaining({ code: 'alreadyCorrected' }));
});
