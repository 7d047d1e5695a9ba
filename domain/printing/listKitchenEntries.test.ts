import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { OrderScenario, SAUSAGE } from '@/test/support/OrderScenario';
import { listKitchenEntries } from './listKitchenEntries';

function orderSausages(qty) {
  return new OrderScenario([{ ...SAUSAGE, qty }]);
}

function summarizeEntries({ records }) {
  return listKitchenEntries([], records).map(({ kind, line }) => `${kind} ${line.qty}`);
}

function deliverByHand(scenario, qty) {
  return Object.assign(scenario.deliver(qty), { authorId: randomUUID() });
}

it('adds nothing for a split payment', () => {
  const scenario = orderSausages(5);
  scenario.pay(3);

  expect(summarizeEntries(scenario)).toEqual(['order 5']);
});

it('lists the old and the new line of a change', () => {
  const scenario = orderSausages(2);
  scenario.change({ qty: 3 });

  expect(summarizeEntries(scenario)).toEqual(['order 2', 'change 2', 'change 3']);
});

it('cancels only the units that were not served', () => {
  const scenario = orderSausages(3);
  deliverByHand(scenario, 2);
  scenario.cancel(3);

  expect(summarizeEntries(scenario)).toEqual(['order 3', 'cancellation 1']);
});

it('cancels a line that counts as delivered only because it was printed', () => {
  const scenario = orderSausages(2);
  scenario.deliver(2);
  scenario.cancel(2);

  expect(summarizeEntries(scenario)).toEqual(['order 2', 'cancellation 2']);
});

it('cancels a printed line after it was changed', () => {
  const scenario = orderSausages(2);
  scenario.deliver(2);
  scenario.change({ note: 'No mustard' });
  scenario.cancel(2, scenario.state.lines[1]);

  expect(summarizeEntries(scenario).at(-1)).toBe('cancellation 2');
});

it('ignores the move of a served line', () => {
  const scenario = orderSausages(2);
  deliverByHand(scenario, 2);
  scenario.move(3);

  expect(summarizeEntries(scenario)).toEqual(['order 2']);
});

it('lists nothing for a counter sale', () => {
  const scenario = orderSausages(2);
  deliverByHand(scenario, 2).operationId = scenario.state.order.operationId;

  expect(summarizeEntries(scenario)).toEqual([]);
});

it('lists nothing for a held order', () => {
  const scenario = orderSausages(2);
  scenario.state.order.source = 'qr';
  scenario.cancel(1);

  expect(summarizeEntries(scenario)).toEqual([]);
});

it('lists a held order once, at the time of its first payment', () => {
  const scenario = orderSausages(2);
  scenario.state.order.source = 'qr';
  const { createdAt } = scenario.pay(1);
  scenario.pay(1);

  expect(listKitchenEntries([], scenario.records)).toMatchObject([{ kind: 'order', issuedAt: createdAt }]);
});
