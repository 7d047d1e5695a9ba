import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@wimpel/domain/common/time';
import { createCancellation } from '@wimpel/domain/orders/lineActions';
import type { OrderState } from '@wimpel/domain/orders/orderState';
import { createDepositReturn } from '@wimpel/domain/receipts/depositReturns';
import { createShiftOpening } from '@wimpel/domain/registers/registerState';
import { getFestivalDay, shiftDay } from '@wimpel/domain/reports/reportScope';
import { getBusinessDayStart } from '@wimpel/domain/reports/slots';
import { filterRecords } from '@wimpel/domain/sync/records';
import type { Voucher } from '@wimpel/domain/vouchers/promotion';
import { runFestivalWrite } from '@wimpel/server/changes/runFestivalWrite';
import type { ServerContext } from '@wimpel/server/context';
import { savePromotion } from '@wimpel/server/vouchers/savePromotion';
import { groupBy, range, sortBy, uniq } from 'es-toolkit';
import { ScriptedRegister } from './ScriptedRegister';
import { SeededRandom } from './SeededRandom';
import { bookScriptedRegisters } from './bookScriptedRegisters';
import type { LineSeed } from './createSeedLines';
import { DEMAND_BY_HOUR, getPopularity, getTypicalWaitSeconds } from './demoDemand';
import { writeReversal, writeShiftClosing } from './scriptedActions';
import type { SeededFestival } from './seedClub';

const OPENING_HOUR = 10.5;
const CLOSING_HOUR = 26;
/** From an order to its receipts. It is constant, so that receipt numbers rise with time. */
const VISIT_DURATION_MS = 20 * MINUTE_MS;

interface DayScript {
  random: SeededRandom;
  voucher: Voucher;
  counter: ScriptedRegister;
  cashier: ScriptedRegister;
  sellers: ScriptedRegister[];
}

function settleOrder(
  { random, voucher, cashier }: DayScript,
  seller: ScriptedRegister,
  order: OrderState,
  timeMs: number,
): void {
  const isSale = order.dueCents > 0;
  const payment = {
    tipCents: isSale && random.getBoolean(0.4) ? 50 * random.getInteger(1, 6) : 0,
    voucher: random.getBoolean(0.06) ? voucher : null,
  };
  const [receipt] = filterRecords(seller.payOrder(timeMs, order, payment), 'receipt');
  if (!receipt || !isSale) return;

  const returns = order.lines
    .filter((line) => line.depositCents > 0)
    .map(({ qty, depositCents, vatRate }) => ({ count: qty, depositCents, vatRate }));
  if (random.getBoolean(0.01)) {
    writeReversal(seller, timeMs + 1, receipt);
  } else if (returns.length > 0 && random.getBoolean(0.93)) {
    cashier.write(timeMs + 1, (context) => createDepositReturn(seller.seeded.club, returns, context));
  }
}

function serveTable(script: DayScript, hour: number, timeMs: number): void {
  const { random, counter, sellers } = script;
  const seller = random.pickItem(sellers, ({ role }) => (role === 'waiter' ? 2 : 1));
  const ownUse = random.getBoolean(0.03);
  const items = range(random.getInteger(2, 5)).map(() =>
    random.pickItem(seller.seeded.menu.items, (item) => getPopularity(item, hour)),
  );
  const seeds = uniq(items).map(({ label }): LineSeed => [random.getInteger(1, 5), label, { ownUse }]);
  const order = seller.takeOrder(timeMs, random.getInteger(1, 60), seeds);

  if (random.getBoolean(0.02)) {
    const cause = { kind: 'cancellation', reason: 'Falscher Tisch' } as const;
    seller.write(timeMs + MINUTE_MS, ({ createId }) =>
      order.lines.map((line) => createCancellation({ line, qty: line.qty }, cause, createId)),
    );
    return;
  }
  for (const [categoryName, lines] of Object.entries(groupBy(order.lines, (line) => line.categoryName))) {
    const waitSeconds = Math.round(getTypicalWaitSeconds(categoryName) * (0.7 + 1.6 * random.getFraction() ** 2));
    counter.deliverOrder(timeMs + waitSeconds * SECOND_MS, { ...order, lines });
  }
  settleOrder(script, seller, order, timeMs + VISIT_DURATION_MS);
}

async function seedVoucher(context: ServerContext, seeded: SeededFestival): Promise<Voucher> {
  const code = 'EHRENGAST';
  const promotion = await runFestivalWrite(context, seeded, (write) =>
    savePromotion(write, randomUUID(), {
      name: 'Ehrengäste',
      kind: 'fixed',
      value: 1000,
      codeSource: { code, maxUses: null },
      isActive: true,
      expectedUpdatedAt: null,
    }),
  );
  return { promotion, code, index: 0 };
}

/** Books closed shifts with about `dailyOrderCount` orders for each day of the festival, up to the present. */
export async function seedSales(
  context: ServerContext,
  seeded: SeededFestival,
  dailyOrderCount: number,
): Promise<void> {
  const { name, startDate, endDate } = seeded.festival;
  const nowMs = context.clock.now();
  const random = new SeededRandom(name);
  const voucher = await seedVoucher(context, seeded);
  const counter = new ScriptedRegister(seeded, 'counter');
  const cashier = new ScriptedRegister(seeded, 'cashier');
  const sellers = [new ScriptedRegister(seeded, 'waiter'), new ScriptedRegister(seeded, 'admin'), cashier];

  for (const dayIndex of range(getFestivalDay(endDate, startDate))) {
    const midnightMs = Date.parse(getBusinessDayStart(shiftDay(startDate, dayIndex), seeded.club.timeZone, 0));
    const visits = range(Math.round(dailyOrderCount * (dayIndex === 1 ? 1.2 : 0.9)))
      .map(() => random.pickItem(DEMAND_BY_HOUR, ([, weight]) => weight))
      .map(([hour]) => ({ hour, timeMs: midnightMs + Math.floor((hour + random.getFraction()) * HOUR_MS) }))
      .filter(({ timeMs }) => timeMs + VISIT_DURATION_MS < nowMs);
    if (visits.length === 0) continue;

    for (const seller of sellers) {
      seller.write(midnightMs + OPENING_HOUR * HOUR_MS, (register) => [createShiftOpening(15_000, register)]);
    }
    for (const { hour, timeMs } of sortBy(visits, ['timeMs']))
      serveTable({ random, voucher, counter, cashier, sellers }, hour, timeMs);
    for (const seller of sellers) {
      writeShiftClosing(
        seller,
        Math.min(nowMs, midnightMs + CLOSING_HOUR * HOUR_MS),
        random.pickItem([0, 0, 0, -50, 100]),
      );
    }
    await bookScriptedRegisters(context, [counter, ...sellers]);
  }
}
