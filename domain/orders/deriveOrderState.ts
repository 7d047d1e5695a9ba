import { groupBy, sumBy, uniqBy } from 'es-toolkit';
import { filterRecords, sortRecords, type StampedRecord } from '../sync/records';
import { calculateLineTotal } from './calculateLineTotal';
import { deriveLineState } from './deriveLineState';
import type { LineState, OrderState, OrderStatus } from './orderState';

function deriveStatus(lines: LineState[]): OrderStatus {
  if (lines.every((line) => line.cancelledQty === line.qty)) return 'cancelled';
  if (lines.every((line) => line.pendingQty === 0)) return 'delivered';
  return lines.some((line) => line.deliveredQty > 0) ? 'partly_delivered' : 'open';
}

/**
 * Derives the state of one order from its records. The result is the same for any sequence and any
 * repetition of `orderRecords`. Returns `null` until the order record itself has arrived.
 */
export function deriveOrderState(orderRecords: StampedRecord[]): OrderState | null {
  const records = sortRecords(uniqBy(orderRecords, (record) => record.id));
  const [order] = filterRecords(records, 'order');
  if (!order) return null;

  const receipts = filterRecords(records, 'receipt');
  const recordsByLineId = groupBy(records, (record) => ('lineId' in record ? record.lineId : ''));
  const sources = [
    ...order.lines.map((line) => ({ line, origin: order })),
    ...filterRecords(records, 'lineReplacement').map((origin) => ({ line: origin.line, origin })),
  ];
  const lines = uniqBy(sources, ({ line }) => line.id).map(({ line, origin }) =>
    deriveLineState({ order, line, origin, receipts, lineRecords: recordsByLineId[line.id] ?? [] }),
  );
  const [firstReceipt] = receipts;
  const isReleased = firstReceipt !== undefined || records.some(({ type }) => type === 'orderRelease');
  const isOverLimit = !isReleased && records.some(({ type }) => type === 'orderHold');

  return {
    order,
    lines,
    receipts,
    status: deriveStatus(lines),
    isHeld: isOverLimit || (order.source === 'qr' && receipts.length === 0),
    isOverLimit,
    countedAt: order.source === 'qr' ? (firstReceipt?.createdAt ?? null) : order.createdAt,
    dueCents: sumBy(lines, (line) => calculateLineTotal(line, line.unpaidQty)),
    lastRecordAt: (records.at(-1) ?? order).createdAt,
  };
}
