import { RuleError } from '../common/RuleError';
import type { CreateId, VatRate } from '../common/schemas';
import type { ImmutableRecord } from '../sync/records';
import type { LineOptions } from './cart';
import {
  orderLineSchema,
  type Cancellation,
  type Delivery,
  type DeliveryUndo,
  type LineReplacement,
  type TableMove,
} from './orderRecords';
import type { LineSelection, LineState } from './orderState';

export interface LineChange extends LineOptions {
  line: LineState;
  /** The quantity that replaces the line's unpaid quantity. */
  qty: number;
  vatRate: VatRate;
  reason: string;
  changedAt: string;
}

export function createDelivery({ line, qty }: LineSelection, createId: CreateId): Delivery {
  return { type: 'delivery', id: createId(), orderId: line.orderId, lineId: line.id, qty };
}

export function createDeliveryUndo({ id, orderId, lineId }: Delivery, createId: CreateId): DeliveryUndo {
  return { type: 'deliveryUndo', id: createId(), orderId, lineId, deliveryId: id };
}

/** Throws if `qty` exceeds the unpaid quantity: paid units need a reversal. */
export function createCancellation(
  { line, qty }: LineSelection,
  { kind, reason }: Pick<Cancellation, 'kind' | 'reason'>,
  createId: CreateId,
): Cancellation {
  if (qty < 1 || qty > line.unpaidQty) {
    throw new RuleError(
      line.paidQty > 0 ? 'linePaid' : 'lineNotOpen',
      `qty (${qty}) is not within 1 and unpaidQty (${line.unpaidQty}) of line ${line.id}`,
    );
  }
  return { type: 'cancellation', id: createId(), orderId: line.orderId, lineId: line.id, kind, qty, reason };
}

export function createTableMove(line: LineState, toTableNo: number, createId: CreateId): TableMove {
  return {
    type: 'tableMove',
    id: createId(),
    orderId: line.orderId,
    lineId: line.id,
    fromTableNo: line.tableNo,
    toTableNo,
    moveCount: line.moveCount + 1,
  };
}

/** Cancels the unpaid quantity of a line and adds its replacement to the same order. */
export function createLineChange(
  { line, reason, changedAt, ...changes }: LineChange,
  createId: CreateId,
): ImmutableRecord[] {
  const cancellation = createCancellation({ line, qty: line.unpaidQty }, { kind: 'change', reason }, createId);
  const deliveredUnpaidQty = Math.min(line.unpaidQty, Math.max(0, line.deliveredQty - line.paidQty));
  const replacement: LineReplacement = {
    type: 'lineReplacement',
    id: createId(),
    orderId: line.orderId,
    lineId: line.id,
    line: orderLineSchema.parse({ ...line, ...changes, id: createId() }),
    tableNo: line.tableNo,
    orderedAt: line.pendingQty > 0 ? line.orderedAt : changedAt,
    deliveredQty: Math.min(deliveredUnpaidQty, changes.qty),
  };
  return [cancellation, replacement];
}
