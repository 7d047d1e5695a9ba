import { expect, it } from 'vitest';
import { BEER, createVoucher, OrderScenario, returnSteins, SAUSAGE, STEIN } from '@/test/support/OrderScenario';
import { listTransactions } from './listTransactions';
import { formatProcessData } from './processData';

/** Returns what is signed for the scenario's last record. */
function listProcessData(scenario) {
  const findLine = (lineId) => scenario.state.lines.find((line) => line.id === lineId);
  return listTransactions(scenario.records.at(-1), { isSmallBusiness: false, findLine }).map(formatProcessData);
}

const createRound = () => new OrderScenario([{ ...STEIN, qty: 2 }, SAUSAGE]);

it('lists an order’s articles and deposit', () => {
  expect(listProcessData(createRound())).toEqual(['2;"Stein";4.00\r2;"Pfand";2.00\r1;"Sausage";3.50']);
});

it('doubles the quotes in a name', () => {
  expect(listProcessData(new OrderScenario([{ ...BEER, name: 'Käse "groß"' }]))).toEqual(['1;"Käse ""groß""";4.00']);
});

it('signs own consumption apart from the rest of its order', () => {
  const scenario = new OrderScenario([{ ...BEER, ownUse: true }, SAUSAGE]);

  expect(listProcessData(scenario)).toEqual(['1;"Sausage";3.50', 'AVSachbezug^4.00_0.00_0.00_0.00_-4.00^']);
});

it.each([
  ['a cancellation', (scenario) => scenario.cancel(1), '-1;"Stein";4.00\r-1;"Pfand";2.00'],
  [
    'a payment without its change',
    (scenario) => scenario.payAll({ tipCents: 100, cashGivenCents: 2000 }),
    'Beleg^12.00_3.50_0.00_0.00_1.00^16.50:Bar',
  ],
  [
    'a reversal',
    (scenario) => scenario.reverse(scenario.payAll({ tipCents: 100 }), 1, { refundsTip: true }),
    'Beleg^-6.00_-3.50_0.00_0.00_-1.00^-10.50:Bar',
  ],
  [
    'a discount',
    (scenario) => scenario.payAll({ voucher: createVoucher('percent', 10) }),
    'Beleg^11.20_3.15_0.00_0.00_0.00^14.35:Bar',
  ],
  [
    'a deposit return',
    (scenario) => scenario.returnDeposit(returnSteins(1)),
    'Beleg^-2.00_0.00_0.00_0.00_0.00^-2.00:Bar',
  ],
  ['a float', (scenario) => scenario.openShift(15_000), 'Beleg^0.00_0.00_0.00_0.00_150.00^150.00:Bar'],
  [
    'a counter-entry',
    (scenario) => scenario.correctCash(scenario.bookCash('out', 500)),
    'Beleg^0.00_0.00_0.00_0.00_5.00^5.00:Bar',
  ],
])('formats %s', (_name, act, expected) => {
  const scenario = createRound();

  act(scenario);

  expect(listProcessData(scenario)).toEqual([expected]);
});

it('puts a small business’s sales into the bucket without VAT', () => {
  const scenario = new OrderScenario([BEER, SAUSAGE], { club: { isSmallBusiness: true } });

  scenario.payAll();

  expect(listProcessData(scenario)).toEqual(['Beleg^0.00_0.00_0.00_0.00_7.50^7.50:Bar']);
});
