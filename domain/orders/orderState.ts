import { HOUR_MS, MINUTE_MS, toTimestamp } from '../common/time';
import type { Receipt } from '../receipts/receipt';
import type { Stamped } from '../sync/records';
import type { Delivery, Order, OrderLine } from './orderRecords';

/** How long an order with nothing due stays on devices and boards after its last record. */
export const SETTLED_ORDER_RETENTION_MS = 2 * HOUR_MS;

/** How long a guest has to pay their order. */
export const GUEST_PAYMENT_TIMEOUT_MS = 30 * MINUTE_MS;

/** How long an unpaid guest order stays on devices. It exceeds the timeout, so that a payment in progress succeeds. */
export const UNPAID_GUEST_ORDER_RETENTION_MS = GUEST_PAYMENT_TIMEOUT_MS + 15 * MINUTE_MS;

export interface LineState extends OrderLine {
  orderId: string;
  visitId: string;
  /** The table after all moves. */
  tableNo: number;
  moveCount: number;
  orderedAt: string;
  authorId: string | null;
  /** Only this device holds the line so far. */
  isUnsent: boolean;
  /** The line reached the node noticeably later than it was taken. */
  isLateArrival: boolean;
  /** Paid minus reversed. Exceeds `qty` if two devices settled the same units. */
  paidQty: number;
  cancelledQty: number;
  unpaidQty: number;
  deliveredQty: number;
  /** Neither delivered nor cancelled. */
  pendingQty: number;
  /** The deliveries that were not undone, oldest first. */
  deliveries: Stamped<Delivery>[];
  deliveredAt: string | null;
  cancelledAt: string | null;
  cancelReason: string | null;
  paidReceiptId: string | null;
}

export type OrderStatus = 'open' | 'partly_delivered' | 'delivered' | 'cancelled';

export interface OrderState {
  order: Stamped<Order>;
  lines: LineState[];
  /** Receipts and reversals that name a line of this order, oldest first. */
  receipts: Stamped<Receipt>[];
  status: OrderStatus;
  /** The order stays off boards and printers for now. */
  isHeld: boolean;
  /** The order is held because it arrived beyond the free limit. */
  isOverLimit: boolean;
  /** When the order counts toward the free limit, or `null` for an unpaid guest order. */
  countedAt: string | null;
  dueCents: number;
  lastRecordAt: string;
}

/** A quantity of one line that an action applies to. */
export interface LineSelection {
  line: LineState;
  qty: number;
}

/** Until its first receipt, a guest's order is only a request: no table owes it and nobody prepares it. */
export function isUnpaidGuestOrder({ order, receipts }: OrderState): boolean {
  return order.source === 'qr' && receipts.length === 0;
}

/** Returns whether the order has left devices and boards. */
export function isOrderExpired(order: OrderState, nowMs: number): boolean {
  if (isUnpaidGuestOrder(order)) return order.lastRecordAt < toTimestamp(nowMs - UNPAID_GUEST_ORDER_RETENTION_MS);
  return order.dueCents === 0 && order.lastRecordAt < toTimestamp(nowMs - SETTLED_ORDER_RETENTION_MS);
}

/** Returns whether nothing is left to pay or deliver. */
export function isOrderComplete(order: OrderState): boolean {
  return order.dueCents === 0 && order.lines.every((line) => line.pendingQty === 0);
}
