import { clamp } from 'es-toolkit';
import type { LineReplacement } from '../orders/orderRecords';
import type { LineState, OrderState } from '../orders/orderState';
import { filterRecords, sortRecords, type StampedRecord } from '../sync/records';

/** What one order line has taken of one ingredient. */
export interface StockUsage {
  orderId: string;
  lineId: string;
  ingredientId: string;
  /** The time of the sale. A cancellation reduces the usage at that time, so it never adds to a later count. */
  usedAt: string;
  qtyMilli: number;
}

/** Returns the delivered units that a changed line took over, whose stock the replaced line has already used. */
function getInheritedQty(replacement: LineReplacement, lines: LineState[]): number {
  const replaced = lines.find((line) => line.id === replacement.lineId);
  if (!replaced) return 0;
  return clamp(replaced.deliveredQty + replaced.cancelledQty - replaced.qty, 0, replacement.deliveredQty);
}

/** Every unit uses stock unless it was cancelled before its delivery. `records` are those of the order. */
export function listStockUsages({ order, lines, receipts }: OrderState, records: StampedRecord[]): StockUsage[] {
  // A guest's order reaches the kitchen only when it is paid.
  const sale = order.source === 'qr' ? receipts[0] : order;
  if (!sale) return [];
  const replacements = sortRecords(filterRecords(records, 'lineReplacement'));

  return lines.flatMap((line) => {
    const replacement = replacements.find((candidate) => candidate.line.id === line.id);
    const usedQty = line.deliveredQty + line.pendingQty - (replacement ? getInheritedQty(replacement, lines) : 0);
    if (usedQty <= 0) return [];
    return line.recipeLines.map(({ ingredientId, qtyMilli }) => ({
      orderId: order.id,
      lineId: line.id,
      ingredientId,
      usedAt: (replacement ?? sale).createdAt,
      qtyMilli: usedQty * qtyMilli,
    }));
  });
}
