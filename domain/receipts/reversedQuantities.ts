import { sumBy } from 'es-toolkit';
import type { Receipt } from './receipt';
import type { DepositReturn, ReceiptLine } from './receiptContent';

export function findReversals<Item extends Receipt>(original: Receipt, receipts: Item[]): Item[] {
  return receipts.filter((receipt) => receipt.reversal?.receiptId === original.id);
}

/** Returns the id of the receipt that `receipt` reverses, or its own id if it is no reversal. */
export function getOriginalId(receipt: Receipt): string {
  return receipt.reversal?.receiptId ?? receipt.id;
}

/** Returns the lines among `receipts` that reverse line `lineId` of `original`. */
export function findReversalLines(original: Receipt, lineId: string, receipts: Receipt[]): ReceiptLine[] {
  return findReversals(original, receipts).flatMap((reversal) =>
    reversal.lines.filter((line) => line.lineId === lineId),
  );
}

/** Returns how many units of the line `original` still pays for. Excess reversals do not go below 0. */
export function getUnreversedQty(original: Receipt, lineId: string, receipts: Receipt[]): number {
  const line = original.reversal ? undefined : original.lines.find((candidate) => candidate.lineId === lineId);
  if (!line) return 0;
  return Math.max(0, line.qty + sumBy(findReversalLines(original, lineId, receipts), (reversed) => reversed.qty));
}

/** A receipt's deposit returns are reversed all together or not at all. */
export function getUnreversedDepositReturns(original: Receipt, receipts: Receipt[]): DepositReturn[] {
  const isReversed = findReversals(original, receipts).some((reversal) => reversal.depositReturns.length > 0);
  return original.reversal || isReversed ? [] : original.depositReturns;
}

export function isReversible(original: Receipt, receipts: Receipt[]): boolean {
  return (
    original.lines.some((line) => getUnreversedQty(original, line.lineId, receipts) > 0) ||
    getUnreversedDepositReturns(original, receipts).length > 0
  );
}
