import { randomUUID } from 'node:crypto';
import { createReversal } from '@wimpel/domain/receipts/createReversal';
import { createShiftOpening } from '@wimpel/domain/registers/registerState';
import { createShiftClosing } from '@wimpel/domain/shifts/createShiftClosing';
import { summarizeOpenShift } from '@wimpel/domain/shifts/shiftSummary';
import { savePromotion } from '@wimpel/server/vouchers/savePromotion';
import { fetchShift } from '@/services/api/cashApi';
import { getClub, getFestival } from '@/utils/settingSelectors';

/** Creates the €5 code FEST, valid once, unless `overrides` says otherwise. */
export function addPromotion(festival, overrides = {}) {
  const defaults = { name: 'Helper voucher', kind: 'fixed', value: 500, isActive: true, expectedUpdatedAt: null };
  const request = { ...defaults, codeSource: { code: 'FEST', maxUses: 1 }, ...overrides };
  return festival.runWrite((write) => savePromotion(write, randomUUID(), request));
}

/** Sends a GET request for a path below the festival. */
export async function getAs(festival, role, path) {
  return (await festival.createHttpClient(role)).get(`/festivals/${festival.festivalId}${path}`);
}

export async function openShift(device, floatCents) {
  const [opening] = await device.commit((context) => [createShiftOpening(floatCents, context)]);
  return opening;
}

export function closeShift(device, countedCents, summary = summarizeOpenShift(device.view.register)) {
  const { settings } = device.view;
  const input = {
    summary,
    countedCents,
    denominationCounts: [],
    club: getClub(settings),
    festival: getFestival(settings),
  };
  return device.commit((context) => [createShiftClosing(input, context)]);
}

export async function closeShiftRemotely(festival, shiftId, countedCents) {
  const cashier = await festival.startDevice('cashier');
  await closeShift(cashier, countedCents, await fetchShift(cashier.services.api, shiftId));
  await cashier.sync();
}

/** Takes and settles an order on table 1, and returns the receipt. */
export async function sellLines(device, lines, overrides) {
  await device.takeOrder(1, lines);
  return device.payTable(1, overrides);
}

export function reverseReceipt(device, original, overrides = {}) {
  const qtyByLineId = Object.fromEntries(original.lines.map((line) => [line.lineId, line.qty]));
  const input = {
    original,
    qtyByLineId,
    relatedReceipts: [],
    reason: 'Complaint',
    cancelsLines: true,
    refundsTip: false,
  };
  return device.commit((context) => createReversal({ ...input, ...overrides }, context));
}

/** Books two beers that a waiter and the admin both settle. */
export async function bookDoublePayment(festival, tableNo) {
  const order = await festival.bookOrder(tableNo, [[2, 'Beer']]);
  const registers = [festival.createRegister('waiter'), festival.createRegister('admin')];
  registers.forEach((register, index) => register.payOrder(Date.now() + index, order));
  await festival.bookRegisters(...registers);
}
