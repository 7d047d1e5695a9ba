import { mapValues, sumBy } from 'es-toolkit';
import { z } from 'zod';
import type { Receipt } from '../receipts/receipt';
import { sumDepositReturns, sumDiscounts } from '../receipts/receiptContent';
import type { ImmutableRecord } from '../sync/records';
import type { CashBookEntry } from './shiftRecords';

/** Sums over a shift's cash movements. Every field is additive, so the arrival order does not matter. */
export const shiftTotalsSchema = z.object({
  receiptCount: z.int(),
  cashBookEntryCount: z.int(),
  /** Goods at their list price, without deposit. */
  soldCents: z.int(),
  /** The part of goods at their list price that reversals took back. The fields below are net of reversals. */
  reversedCents: z.int(),
  discountCents: z.int(),
  depositTakenCents: z.int(),
  depositReturnedCents: z.int(),
  tipCents: z.int(),
  cashInCents: z.int(),
  cashOutCents: z.int(),
  standardRateGrossCents: z.int(),
  standardRateVatCents: z.int(),
  reducedRateGrossCents: z.int(),
  reducedRateVatCents: z.int(),
  zeroRateGrossCents: z.int(),
});

export type ShiftTotals = z.infer<typeof shiftTotalsSchema>;
export type CashMovement = Receipt | CashBookEntry;

export const EMPTY_SHIFT_TOTALS: ShiftTotals = mapValues(shiftTotalsSchema.shape, () => 0);

export function isCashMovement<Item extends ImmutableRecord>(record: Item): record is Item & CashMovement {
  return record.type === 'receipt' || record.type === 'cashBookEntry';
}

function getReceiptTotals({ lines, depositReturns, tipCents, vatTotals }: Receipt): Partial<ShiftTotals> {
  const chargedLines = lines.filter((line) => !line.ownUse);
  const goodsCents = sumBy(chargedLines, (line) => line.qty * line.unitPriceCents);
  const [standard, reduced, zero] = [19, 7, 0].map((rate) => vatTotals.find((total) => total.rate === rate));
  return {
    receiptCount: 1,
    soldCents: Math.max(0, goodsCents),
    reversedCents: Math.max(0, -goodsCents),
    discountCents: sumDiscounts(lines),
    depositTakenCents: sumBy(chargedLines, (line) => line.qty * line.depositCents),
    depositReturnedCents: sumDepositReturns(depositReturns),
    tipCents,
    standardRateGrossCents: standard?.grossCents,
    standardRateVatCents: standard?.vatCents,
    reducedRateGrossCents: reduced?.grossCents,
    reducedRateVatCents: reduced?.vatCents,
    zeroRateGrossCents: zero?.grossCents,
  };
}

function getMovementTotals(movement: CashMovement): Partial<ShiftTotals> {
  if (movement.type === 'receipt') return getReceiptTotals(movement);
  const { amountCents } = movement;
  return { cashBookEntryCount: 1, cashInCents: Math.max(0, amountCents), cashOutCents: Math.max(0, -amountCents) };
}

export function addMovement(totals: ShiftTotals, movement: CashMovement): ShiftTotals {
  const added = getMovementTotals(movement);
  return mapValues(totals, (value, field) => value + (added[field] ?? 0));
}

export function subtractMovement(totals: ShiftTotals, movement: CashMovement): ShiftTotals {
  const subtracted = getMovementTotals(movement);
  return mapValues(totals, (value, field) => value - (subtracted[field] ?? 0));
}

export function calculateDepositBalance(totals: ShiftTotals): number {
  return totals.depositTakenCents - totals.depositReturnedCents;
}

/** Returns the cash from goods and deposit, without tips. */
export function calculateTakings(totals: ShiftTotals): number {
  return totals.soldCents - totals.reversedCents - totals.discountCents + calculateDepositBalance(totals);
}

/** Returns what the purse should hold, tips included. */
export function calculateExpectedCash(floatCents: number, totals: ShiftTotals): number {
  return floatCents + calculateTakings(totals) + totals.tipCents + totals.cashInCents - totals.cashOutCents;
}
