import { HOUR_MS, MINUTE_MS, toTimestamp } from '@wimpel/domain/common/time';
import { deriveOrderState } from '@wimpel/domain/orders/deriveOrderState';
import {
  createCancellation,
  createDelivery,
  createDeliveryUndo,
  createLineChange,
  createTableMove,
} from '@wimpel/domain/orders/lineActions';
import { createDepositReturn } from '@wimpel/domain/receipts/depositReturns';
import { getUnreversedQty } from '@wimpel/domain/receipts/reversedQuantities';
import { createShiftOpening } from '@wimpel/domain/registers/registerState';
import { filterRecords } from '@wimpel/domain/sync/records';
import { saveSetting } from '@wimpel/server/settings/writeSettings';
import { range, sortBy, sumBy } from 'es-toolkit';
import { SeededRandom } from '@/dev/demo/SeededRandom';
import { writeReversal, writeShiftClosing } from '@/dev/demo/scriptedActions';
import { addPromotion } from './cashActions';
import { addBeerRecipe } from './stockFixtures';
import { createTestFestival } from './testFestival';

/** Daylight saving time ends during the festival. */
const DATES = { startDate: '2025-10-25', endDate: '2025-10-26' };
const START_MS = Date.parse('2025-10-25T16:00:00Z');
const DURATION_MS = 20 * HOUR_MS;
const ONE_STEIN = [{ count: 1, depositCents: 200, vatRate: 19 }];

// Each action returns the records that it wrote, or none if `line` does not allow it.

function payLines({ random, register, timeMs, order, vouchers }) {
  const selections = order.lines
    .filter((line) => line.unpaidQty > 0)
    .map((line) => ({ line, qty: random.getInteger(1, line.unpaidQty) }));
  if (selections.length === 0) return [];
  return register.payOrder(timeMs, order, {
    selections,
    tipCents: random.pickItem([0, 0, 35, 120]),
    voucher: random.pickItem([null, null, ...vouchers]),
    depositReturns: random.getBoolean(0.2) ? ONE_STEIN : [],
  });
}

function payLinesTwice(step) {
  return step.registers.slice(0, 2).flatMap((register) => payLines({ ...step, register }));
}

function reverseLine({ random, register, timeMs, order, line }) {
  const original = order.receipts.find((receipt) => receipt.id === line.paidReceiptId);
  if (!original) return [];
  return writeReversal(register, timeMs, original, {
    relatedReceipts: order.receipts,
    qtyByLineId: { [line.id]: random.getInteger(1, getUnreversedQty(original, line.id, order.receipts)) },
    cancelsLines: random.getBoolean(0.5),
    refundsTip: random.getBoolean(0.5),
  });
}

function cancelUnit({ random, register, timeMs, line }) {
  if (line.unpaidQty === 0) return [];
  const cause = { kind: random.pickItem(['cancellation', 'writeOff']), reason: 'Guest left' };
  return register.write(timeMs, ({ createId }) => [createCancellation({ line, qty: 1 }, cause, createId)]);
}

function changeLine({ random, register, timeMs, line }) {
  if (line.unpaidQty === 0) return [];
  const { vatRate, takeAway, ownUse } = line;
  const change = {
    line,
    vatRate,
    takeAway,
    ownUse,
    note: 'Changed',
    qty: random.getInteger(1, 4),
    reason: 'Mistyped',
    changedAt: toTimestamp(timeMs),
  };
  return register.write(timeMs, ({ createId }) => createLineChange(change, createId));
}

function moveLine({ register, timeMs, line }) {
  return register.write(timeMs, ({ createId }) => [createTableMove(line, line.tableNo + 1, createId)]);
}

function toggleDelivery({ counter, timeMs, line }) {
  if (line.pendingQty > 0)
    return counter.write(timeMs, ({ createId }) => [createDelivery({ line, qty: line.pendingQty }, createId)]);
  const delivery = line.deliveries.at(-1);
  return delivery ? counter.write(timeMs, ({ createId }) => [createDeliveryUndo(delivery, createId)]) : [];
}

function returnDeposit({ register, timeMs }) {
  return register.write(timeMs, (context) => createDepositReturn(register.seeded.club, ONE_STEIN, context));
}

const WEIGHTED_ACTIONS = [
  [payLines, 6],
  [toggleDelivery, 6],
  [reverseLine, 3],
  [cancelUnit, 2],
  [changeLine, 2],
  [moveLine, 1],
  [payLinesTwice, 1],
  [returnDeposit, 1],
];

function writeOrderHistory(script, startMs) {
  const { random, registers } = script;
  const seeds = range(random.getInteger(1, 4)).map(() => [
    random.getInteger(1, 5),
    random.pickItem(['Beer', 'Stein', 'Cola', 'Sausage', 'Fries']),
    { ownUse: random.getBoolean(0.1), takeAway: random.getBoolean(0.2) },
  ]);
  const records = [random.pickItem(registers).takeOrder(startMs, random.getInteger(1, 20), seeds).order];
  for (const stepIndex of range(random.getInteger(2, 8))) {
    const order = deriveOrderState(records);
    const [action] = random.pickItem(WEIGHTED_ACTIONS, ([, weight]) => weight);
    const timeMs = startMs + 2 * (stepIndex + 1) * MINUTE_MS;
    records.push(
      ...action({ ...script, order, timeMs, line: random.pickItem(order.lines), register: random.pickItem(registers) }),
    );
  }
  return records;
}

/** Starts from the receipt's total, so that it is independent of the reports' own formula. */
function calculateExpectedRevenue({ totalCents, lines, depositReturns }) {
  const takenCents = sumBy(lines, (line) => (line.ownUse ? 0 : line.qty * line.depositCents));
  return totalCents - takenCents + sumBy(depositReturns, ({ count, depositCents }) => count * depositCents);
}

/**
 * Books a festival with every kind of sale and correction, and closed shifts. The registers arrive in random order.
 * Returns the test festival with its `receipts`, its final `orders` and `expectedRevenueCents`.
 */
export async function createRandomFestival(server, seed, { orderCount = 60, ...festivalFields } = {}) {
  const random = new SeededRandom(seed);
  const created = await createTestFestival(server, { ...DATES, ...festivalFields });
  const club = await created.runWrite((write) =>
    saveSetting(write, {
      ...created.club,
      address: { street: 'Am Festplatz 1', postalCode: '73527', city: 'Lindach' },
      taxNumber: '83085/12345',
      isSmallBusiness: seed % 3 === 0,
      tipRecipient: seed % 2 === 0 ? 'club' : 'staff',
    }),
  );
  const festival = await addBeerRecipe(server, { ...created, club });
  const promotions = [
    await addPromotion(festival, { codeSource: { code: 'FIXED', maxUses: null } }),
    await addPromotion(festival, { kind: 'percent', value: 15, codeSource: { code: 'PERCENT', maxUses: null } }),
  ];
  const vouchers = promotions.map((promotion) => ({ promotion, code: promotion.codes[0], index: 0 }));
  const counter = festival.createRegister('counter');
  const registers = ['cashier', 'cashier', 'admin'].map(festival.createRegister);

  for (const register of registers)
    register.write(START_MS - MINUTE_MS, (context) => [createShiftOpening(50_000, context)]);
  const histories = range(orderCount).map((index) =>
    writeOrderHistory(
      { random, registers, counter, vouchers },
      START_MS + Math.floor((index * DURATION_MS) / orderCount),
    ),
  );
  for (const register of registers) writeShiftClosing(register, START_MS + DURATION_MS + HOUR_MS);

  const arrivals = [counter, ...registers].map((register) => ({ register, position: random.getFraction() }));
  for (const { register } of sortBy(arrivals, ['position'])) await festival.bookRegisters(register);

  const receipts = filterRecords(histories.flat(), 'receipt');
  return {
    ...festival,
    receipts,
    orders: histories.map(deriveOrderState),
    expectedRevenueCents: sumBy(receipts, calculateExpectedRevenue),
  };
}
