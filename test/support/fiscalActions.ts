import { randomUUID } from 'node:crypto';
import { FESTIVAL_DEFAULTS } from '@wimpel/domain/festivals/festival';
import { createOrder } from '@wimpel/domain/orders/createOrder';
import { createReversal } from '@wimpel/domain/receipts/createReversal';
import { createCashBookEntry } from '@wimpel/domain/shifts/cashBook';
import { createShiftClosing } from '@wimpel/domain/shifts/createShiftClosing';
import { summarizeOpenShift } from '@wimpel/domain/shifts/shiftSummary';
import { calculateExpectedCash } from '@wimpel/domain/shifts/shiftTotals';
import { filterRecords } from '@wimpel/domain/sync/records';
import { findNextRecord } from '@wimpel/server/fiscal/signingQueue';
import { signPendingRecords } from '@wimpel/server/fiscal/signPendingRecords';
import { getSetting } from '@wimpel/server/settings/settingQueries';
import { saveSetting } from '@wimpel/server/settings/writeSettings';
import { writeNodeRecords } from '@wimpel/server/sync/writeNodeRecords';
import { createSeedLines } from '@/dev/demo/createSeedLines';

/** Options of `createTestFestival` with the fiscal module on. */
export const FISCAL_OPTIONS = { modules: { ...FESTIVAL_DEFAULTS.modules, fiscal: true } };

/** Edits a setting whose id is that of the club, such as `club` or `datevSettings`. */
export function editClubSetting(festival, type, changes) {
  return festival.runWrite(async (write) =>
    saveSetting(write, { ...(await getSetting(write, type, festival.clubId)), ...changes }),
  );
}

/** Takes and settles an order on a `ScriptedRegister`, and returns the receipt. */
export function writeSale(register, lines, { timeMs = Date.now(), ...payment } = {}) {
  const order = register.takeOrder(timeMs - 1, 7, lines);
  return filterRecords(register.payOrder(timeMs, order, payment), 'receipt')[0];
}

/** Reverses the whole receipt with its tip, unless `overrides` says otherwise. */
export function writeReversal(register, original, { timeMs = Date.now(), ...overrides } = {}) {
  const qtyByLineId = Object.fromEntries(original.lines.map((line) => [line.lineId, line.qty]));
  const defaults = { relatedReceipts: [], reason: 'Complaint', refundsTip: true, reversesDepositReturns: true };
  register.write(timeMs, (context) => createReversal({ ...defaults, original, qtyByLineId, ...overrides }, context));
}

export function writeCashEntry(register, { timeMs = Date.now(), ...overrides } = {}) {
  const input = { direction: 'out', kind: 'purchase', amountCents: 2000, reason: 'Buns', ...overrides };
  return register.write(timeMs, (context) => createCashBookEntry(input, context)).at(-1);
}

/** Closes the register's open shift, or the shift of `summary`, with the expected cash plus `differenceCents`. */
export function writeClosing(
  register,
  { timeMs = Date.now(), differenceCents = 0, summary = summarizeOpenShift(register.state), ...overrides } = {},
) {
  const countedCents = Math.max(0, calculateExpectedCash(summary.shift.floatCents, summary.totals) + differenceCents);
  const input = { ...register.seeded, summary, countedCents, denominationCounts: [], ...overrides };
  register.write(timeMs, (context) => [createShiftClosing(input, { ...context, registerId: register.registerId })]);
}

/** Books a sale on a new register and returns the receipt. */
export async function bookSale(festival, lines = [[1, 'Beer']], options = {}) {
  const register = festival.createRegister('waiter');
  const receipt = writeSale(register, lines, options);
  await festival.bookRegisters(register);
  return receipt;
}

/** Books a shift in which `writeRecords` acts on a new register, and its closing. */
export async function bookClosedShift(festival, writeRecords, closingOptions) {
  const register = festival.createRegister('cashier');
  writeRecords(register);
  writeClosing(register, closingOptions);
  await festival.bookRegisters(register);
}

export function bookNodeOrder(festival, seeds) {
  const order = createOrder({ tableNo: 3, lines: createSeedLines(festival.menu, seeds), tableLines: [] }, randomUUID);
  return festival.runWrite((write) => writeNodeRecords(write, [{ ...order, source: 'qr', guestCode: 'C234' }]));
}

/** Signs without the background loop, which must not be responsible for the festival. */
export async function signAllRecords(context, { clubId, festivalId }) {
  do await signPendingRecords(context, { clubId, festivalId });
  while (await findNextRecord({ db: context.db, clubId, festivalId }));
}
