import { sumBy } from 'es-toolkit';
import type { Receipt } from './receipt';
import type { ReceiptLine } from './receiptContent';

/** Returns the lines among `receipts` that reverse line `lineId` of `original`. */
export function findReversalLines(original: Receipt, lineId: string, receipts: Receipt[]): ReceiptLine[] {
  return receipts
    .filter((receipt) => receipt.reversal?.receiptId === original.id)
    .flatMap((reversal) => reversal.lines.filter((line) => line.lineId === lineId));
}

/** Returns how many units of the line `original` still pays for. Excess reversals do not go below 0. */
export function getUnreversedQty(original: Receipt, lineId: string, receipts: Receipt[]): number {
  const line = original.reversal ? undefined : original.lines.find((candidate) => candidate.lineId === lineId);
  if (!line) return 0;
  return Math.max(0, line.qty + sumBy(findReversalLines(original, lineId, receipts), (reversed) => reversed.qty));
}
