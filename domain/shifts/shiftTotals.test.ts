import { expect, it } from 'vitest';
import { BEER, OrderScenario, returnSteins, STEIN } from '@/test/support/OrderScenario';
import { calculateChange } from '../money/calculateChange';
import { getCashInstruction } from '../receipts/getCashInstruction';
import { calculateDepositBalance } from './shiftTotals';

it('counts the sale, not the banknote', () => {
  const scenario = new OrderScenario([BEER]);
  scenario.openShift(10_000);

  expect(calculateChange(scenario.payAll({ cashGivenCents: 5000 }))).toBe(4600);
  expect(scenario.expectedCents).toBe(10_400);
});

it('includes a tip in the expected cash and lists it on its own', () => {
  const scenario = new OrderScenario([{ ...BEER, unitPriceCents: 1250 }]);
  scenario.payAll({ cashGivenCents: 2000, tipCents: 100 });

  expect(scenario.expectedCents).toBe(1350);
  expect(scenario.register.shiftTotals).toMatchObject({ soldCents: 1250, tipCents: 100 });
});

it('pays out when more deposit comes back than the bill costs', () => {
  const scenario = new OrderScenario([STEIN]);
  const receipt = scenario.payAll({ depositReturns: returnSteins(4) });

  expect(getCashInstruction(receipt)).toEqual({ kind: 'payOut', cents: 200 });
  expect(scenario.register.shiftTotals).toMatchObject({
    soldCents: 400,
    depositTakenCents: 200,
    depositReturnedCents: 800,
  });
});

it('returns one of three deposits', () => {
  const scenario = new OrderScenario([{ ...STEIN, qty: 3 }]);

  expect(scenario.payAll().totalCents).toBe(1800);
  expect(scenario.returnDeposit(returnSteins(1))).toMatchObject({ number: 2, totalCents: -200 });
  expect(calculateDepositBalance(scenario.register.shiftTotals)).toBe(400);
});

it('reverses a deposit return only once', () => {
  const scenario = new OrderScenario([STEIN]);
  const original = scenario.returnDeposit(returnSteins(2));
  const reversal = scenario.reverse(original, 0, { reversesDepositReturns: true });

  expect(() => scenario.reverse(original, 0, { reversesDepositReturns: true, relatedReceipts: [reversal] })).toThrow(
    expect.objectContaining({ code: 'alreadyReversed' }),
  );
  expect(scenario.expectedCents).toBe(0);
});
