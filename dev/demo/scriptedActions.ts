import { createReversal, type ReversalInput } from '@wimpel/domain/receipts/createReversal';
import type { Receipt } from '@wimpel/domain/receipts/receipt';
import { createShiftClosing } from '@wimpel/domain/shifts/createShiftClosing';
import { summarizeOpenShift } from '@wimpel/domain/shifts/shiftSummary';
import { calculateExpectedCash } from '@wimpel/domain/shifts/shiftTotals';
import type { Stamped, StampedRecord } from '@wimpel/domain/sync/records';
import type { ScriptedRegister } from './ScriptedRegister';

/** Reverses and cancels all of `original`, unless `overrides` says otherwise. */
export function writeReversal(
  register: ScriptedRegister,
  timeMs: number,
  original: Stamped<Receipt>,
  overrides: Partial<ReversalInput> = {},
): StampedRecord[] {
  const qtyByLineId = Object.fromEntries(original.lines.map((line) => [line.lineId, line.qty]));
  const input = {
    original,
    qtyByLineId,
    relatedReceipts: [],
    reason: 'Reklamation',
    cancelsLines: true,
    refundsTip: false,
  };
  return register.write(timeMs, (context) => createReversal({ ...input, ...overrides }, context));
}

/** Closes the open shift, if there is one, with a count that is off by `differenceCents`. */
export function writeShiftClosing(register: ScriptedRegister, timeMs: number, differenceCents = 0): void {
  const summary = summarizeOpenShift(register.state);
  if (!summary) return;
  const countedCents = Math.max(0, calculateExpectedCash(summary.shift.floatCents, summary.totals) + differenceCents);
  const input = { ...register.seeded, summary, countedCents, denominationCounts: [] };
  register.write(timeMs, (context) => [createShiftClosing(input, { ...context, registerId: register.registerId })]);
}
