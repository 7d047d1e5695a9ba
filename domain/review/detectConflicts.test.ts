import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { BEER, OrderScenario, returnSteins, STEIN } from '@/test/support/OrderScenario';
import { getOverpaidQuantities } from '../receipts/receiptDetails';
import { filterRecords } from '../sync/records';
import { detectExcessRefund, detectOrderConflicts } from './detectConflicts';

function listConflicts(scenario) {
  return detectOrderConflicts(scenario.state, scenario.records);
}

it('finds nothing in a split bill with a cancellation and a reversal', () => {
  const scenario = new OrderScenario([{ ...BEER, qty: 5 }]);
  const receipt = scenario.pay(3);
  scenario.cancel(1);
  scenario.pay(1);
  scenario.reverse(receipt, 2, { cancelsLines: true });

  expect(listConflicts(scenario)).toEqual([]);
});

it('offers to refund only the units that the later receipt paid again', () => {
  const scenario = new OrderScenario([{ ...BEER, qty: 5 }]);
  const { line } = scenario;
  scenario.pay(2);
  const { id: receiptId } = scenario.pay(5, line);

  expect(listConflicts(scenario)).toMatchObject([
    { kind: 'overpayment', amountCents: 800, refund: { receiptId, qtyByLineId: { [line.id]: 2 } } },
  ]);
});

it('cancels no goods when a double payment is reversed', () => {
  const scenario = new OrderScenario([BEER]);
  const { line } = scenario;
  scenario.pay(1);
  const receipt = scenario.pay(1, line);
  scenario.reverse(receipt, 1, { cancelsLines: true, overpaidQtyByLineId: getOverpaidQuantities([scenario.line]) });

  expect(filterRecords(scenario.records, 'cancellation')).toEqual([]);
  expect(listConflicts(scenario)).toEqual([]);
});

it('finds a cancellation that a payment beat', () => {
  const scenario = new OrderScenario([{ ...BEER, qty: 5 }]);
  const { line } = scenario;
  scenario.cancel(2);
  scenario.pay(5, line);

  expect(listConflicts(scenario)).toMatchObject([{ kind: 'paidCancellation', amountCents: 800 }]);
});

it('finds a line that two devices changed', () => {
  const scenario = new OrderScenario([BEER]);
  const { line } = scenario;
  scenario.change({ qty: 2 });
  scenario.change({ qty: 3 }, line);

  expect(listConflicts(scenario)).toMatchObject([{ kind: 'concurrentChange', name: 'Beer', tableNo: 7 }]);
});

it('finds a deposit return that was reversed twice', () => {
  const scenario = new OrderScenario([STEIN]);
  const original = scenario.returnDeposit(returnSteins(1));
  const reversals = range(2).map(() =>
    scenario.reverse(original, 0, { reversesDepositReturns: true, relatedReceipts: [] }),
  );

  expect(detectExcessRefund(original, reversals)).toMatchObject([{ kind: 'excessRefund', amountCents: -200 }]);
});
