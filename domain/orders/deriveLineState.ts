import { clamp, sumBy } from 'es-toolkit';
import { compareStrings } from '../common/compareStrings';
import { MINUTE_MS } from '../common/time';
import type { Receipt } from '../receipts/receipt';
import { getUnreversedQty } from '../receipts/reversedQuantities';
import { filterRecords, type Stamped, type StampedRecord } from '../sync/records';
import type { LineReplacement, Order, OrderLine } from './orderRecords';
import type { LineState } from './orderState';

const LATE_ARRIVAL_THRESHOLD_MS = MINUTE_MS;

interface LineInput {
  order: Stamped<Order>;
  line: OrderLine;
  /** The record that added the line. */
  origin: Stamped<Order | LineReplacement>;
  /** The order's receipts and reversals, sorted. */
  receipts: Stamped<Receipt>[];
  /** The records whose `lineId` is this line, sorted. */
  lineRecords: StampedRecord[];
}

export function deriveLineState({ order, line, origin, receipts, lineRecords }: LineInput): LineState {
  const payments = receipts
    .map((receipt) => ({ receiptId: receipt.id, qty: getUnreversedQty(receipt, line.id, receipts) }))
    .filter((payment) => payment.qty > 0);
  const paidQty = sumBy(payments, (payment) => payment.qty);

  // A payment beats a concurrent cancellation, because the cash has moved.
  const cancellations = filterRecords(lineRecords, 'cancellation');
  const cancellableQty = Math.max(0, line.qty - paidQty);
  const cancelledQty = Math.min(
    sumBy(cancellations, (cancellation) => cancellation.qty),
    cancellableQty,
  );
  const lastCancellation = cancelledQty > 0 ? cancellations.at(-1) : undefined;

  const undoneIds = new Set(filterRecords(lineRecords, 'deliveryUndo').map((undo) => undo.deliveryId));
  const deliveries = filterRecords(lineRecords, 'delivery').filter((delivery) => !undoneIds.has(delivery.id));
  const inheritedQty = origin.type === 'lineReplacement' ? origin.deliveredQty : 0;
  const deliveredQty = Math.min(inheritedQty + sumBy(deliveries, (delivery) => delivery.qty), line.qty);
  const pendingQty = clamp(line.qty - cancelledQty - deliveredQty, 0, line.qty);

  const lastMove = filterRecords(lineRecords, 'tableMove')
    .sort((left, right) => left.moveCount - right.moveCount || compareStrings(left.id, right.id))
    .at(-1);
  // A guest's waiting time starts with the payment, which sends the order to the kitchen.
  const guestPayment = order.source === 'qr' ? receipts[0] : undefined;
  const arrivalDelayMs = Date.parse(origin.receivedAt ?? origin.createdAt) - Date.parse(origin.createdAt);

  return {
    orderId: order.id,
    visitId: order.visitId,
    tableNo: lastMove?.toTableNo ?? origin.tableNo,
    moveCount: lastMove?.moveCount ?? 0,
    orderedAt: origin.type === 'lineReplacement' ? origin.orderedAt : (guestPayment ?? origin).createdAt,
    authorId: origin.authorId,
    isUnsent: origin.receivedAt === null,
    isLateArrival: arrivalDelayMs > LATE_ARRIVAL_THRESHOLD_MS,
    paidQty,
    cancelledQty,
    unpaidQty: cancellableQty - cancelledQty,
    deliveredQty,
    pendingQty,
    deliveries,
    deliveredAt: pendingQty === 0 ? (deliveries.at(-1)?.createdAt ?? null) : null,
    cancelledAt: lastCancellation?.createdAt ?? null,
    cancelReason: lastCancellation?.reason ?? null,
    paidReceiptId: payments.at(-1)?.receiptId ?? null,
    // Last, because V8 is many times slower at adding properties after a spread.
    ...line,
  };
}
