import type { Order } from '@wimpel/domain/orders/orderRecords';
import type { LineState, OrderState } from '@wimpel/domain/orders/orderState';
import type { FestivalColumns } from '../database/tables';

export const ORDER_LINE_FIELDS = [
  'orderId',
  'id',
  'articleId',
  'name',
  'categoryId',
  'categoryName',
  'qty',
  'unitPriceCents',
  'depositCents',
  'vatRate',
  'unitCostCents',
  'note',
  'takeAway',
  'ownUse',
  'tableNo',
  'authorId',
  'orderedAt',
  'paidQty',
  'cancelledQty',
  'deliveredQty',
  'deliveredAt',
  'cancelledAt',
  'cancelReason',
  'paidReceiptId',
] as const satisfies (keyof LineState)[];

interface OrderRow
  extends FestivalColumns, Omit<Order, 'type' | 'lines'>, Pick<OrderState, 'status' | 'dueCents' | 'lastRecordAt'> {
  registerId: string;
  /** `null` for a guest. */
  createdBy: string | null;
  createdAt: string;
  isComplete: boolean;
  countedAt: string | null;
  isOverLimit: boolean;
  /** Such an order is no sale yet, and its `dueCents` is 0. */
  isUnpaidGuestOrder: boolean;
}

export interface OrderTables {
  orders: OrderRow;
  orderLines: FestivalColumns & Pick<LineState, (typeof ORDER_LINE_FIELDS)[number]>;
}
