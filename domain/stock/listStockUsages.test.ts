import { randomUUID } from 'node:crypto';
import { sumBy } from 'es-toolkit';
import { expect, it } from 'vitest';
import { BEER, OrderScenario } from '@/test/support/OrderScenario';
import { listStockUsages } from './listStockUsages';

function orderFiveBeers(options = {}) {
  return new OrderScenario([
    { ...BEER, ...options, qty: 5, recipeLines: [{ ingredientId: randomUUID(), qtyMilli: 500 }] },
  ]);
}

function sumUsedMilli({ state, records }) {
  return sumBy(listStockUsages(state, records), (usage) => usage.qtyMilli);
}

it('uses stock for own consumption', () => {
  expect(sumUsedMilli(orderFiveBeers({ ownUse: true }))).toBe(2500);
});

it('returns cancelled units that were not delivered', () => {
  const scenario = orderFiveBeers();
  scenario.cancel(2);

  expect(sumUsedMilli(scenario)).toBe(1500);
});

it('keeps the delivered units of a cancelled line', () => {
  const scenario = orderFiveBeers();
  scenario.deliver(4);
  scenario.cancel(5);

  expect(sumUsedMilli(scenario)).toBe(2000);
});

it('returns cancelled units whose delivery is undone', () => {
  const scenario = orderFiveBeers();
  const delivery = scenario.deliver(5);
  scenario.cancel(5);
  scenario.undoDelivery(delivery);

  expect(sumUsedMilli(scenario)).toBe(0);
});

it('does not use delivered units again when their line is changed twice', () => {
  const scenario = orderFiveBeers();
  scenario.deliver(5);
  scenario.change({ qty: 6 });
  scenario.change({ ownUse: true }, scenario.state.lines[1]);

  expect(sumUsedMilli(scenario)).toBe(3000);
});

it('uses nothing for an unpaid guest order', () => {
  const scenario = orderFiveBeers();
  scenario.records[0].source = 'qr';

  expect(sumUsedMilli(scenario)).toBe(0);
});
