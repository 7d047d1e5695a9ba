import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@wimpel/domain/common/time';
import type { PaymentInput } from '@wimpel/domain/receipts/createPayment';
import { createDepositReturn } from '@wimpel/domain/receipts/depositReturns';
import { createShiftOpening } from '@wimpel/domain/registers/registerState';
import { createCashBookEntry } from '@wimpel/domain/shifts/cashBook';
import { createShiftClosing } from '@wimpel/domain/shifts/createShiftClosing';
import { summarizeOpenShift } from '@wimpel/domain/shifts/shiftSummary';
import { calculateExpectedCash } from '@wimpel/domain/shifts/shiftTotals';
import type { Promotion } from '@wimpel/domain/vouchers/promotion';
import { runFestivalWrite } from '@wimpel/server/changes/runFestivalWrite';
import type { ServerContext } from '@wimpel/server/context';
import { savePromotion } from '@wimpel/server/vouchers/savePromotion';
import { ScriptedRegister } from './ScriptedRegister';
import { bookScriptedRegisters } from './bookScriptedRegisters';
import type { LineSeed } from './createSeedLines';
import type { SeededFestival } from './seedClub';

function seedPromotions(context: ServerContext, seeded: SeededFestival): Promise<Promotion> {
  const common = { isActive: true, expectedUpdatedAt: null };
  return runFestivalWrite(context, seeded, async (write) => {
    await savePromotion(write, randomUUID(), {
      ...common,
      name: 'Musikerrabatt',
      kind: 'percent',
      value: 20,
      codeSource: { code: 'MUSIK20', maxUses: null },
    });
    return savePromotion(write, randomUUID(), {
      ...common,
      name: 'Helfergutschein',
      kind: 'fixed',
      value: 500,
      codeSource: { batchSize: 30 },
    });
  });
}

function sellOrder(
  register: ScriptedRegister,
  timeMs: number,
  tableNo: number,
  seeds: LineSeed[],
  payment: Partial<PaymentInput> = {},
): void {
  const order = register.takeOrder(timeMs, tableNo, seeds);
  register.deliverOrder(timeMs + 3 * MINUTE_MS, order);
  register.payOrder(timeMs + 5 * MINUTE_MS, order, payment);
}

/** Creates vouchers, a closed shift that is 50 cents short, and an open shift. */
export async function seedCash(context: ServerContext, seeded: SeededFestival): Promise<void> {
  const promotion = await seedPromotions(context, seeded);
  const vouchers = promotion.codes.map((code, index) => ({ promotion, code, index }));
  const cashier = new ScriptedRegister(seeded, 'cashier');
  const subtractMinutes = (minutes: number): number => context.clock.now() - minutes * MINUTE_MS;

  cashier.write(subtractMinutes(240), (register) => [createShiftOpening(15_000, register)]);
  sellOrder(
    cashier,
    subtractMinutes(220),
    3,
    [
      [6, 'Festbier'],
      [4, 'Steakweck'],
    ],
    { tipCents: 400 },
  );
  sellOrder(
    cashier,
    subtractMinutes(190),
    8,
    [
      [2, 'Currywurst'],
      [2, 'Cola'],
    ],
    { voucher: vouchers[0] },
  );
  cashier.write(subtractMinutes(160), (register) =>
    createDepositReturn(seeded.club, [{ count: 4, depositCents: 300, vatRate: 19 }], register),
  );
  cashier.write(subtractMinutes(150), (register) =>
    createCashBookEntry({ direction: 'out', kind: 'purchase', amountCents: 1850, reason: 'Brötchen' }, register),
  );
  cashier.write(subtractMinutes(120), (register) => {
    const summary = summarizeOpenShift(cashier.state);
    if (!summary) throw new Error(`register ${cashier.registerId} has no open shift`);
    const countedCents = calculateExpectedCash(summary.shift.floatCents, summary.totals) - 50;
    return [
      createShiftClosing(
        { ...seeded, summary, countedCents, denominationCounts: [] },
        { ...register, registerId: cashier.registerId },
      ),
    ];
  });

  cashier.write(subtractMinutes(110), (register) => [createShiftOpening(10_000, register)]);
  sellOrder(
    cashier,
    subtractMinutes(90),
    12,
    [
      [4, 'Riesling'],
      [2, 'Wurstsalat'],
    ],
    { tipCents: 100 },
  );
  sellOrder(
    cashier,
    subtractMinutes(60),
    17,
    [
      [3, 'Kaffee'],
      [3, 'Apfelkuchen'],
    ],
    { voucher: vouchers[2] },
  );
  await bookScriptedRegisters(context, [cashier]);
}
