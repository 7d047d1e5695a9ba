import { isOrderComplete, isUnpaidGuestOrder } from '@wimpel/domain/orders/orderState';
import { pick } from 'es-toolkit';
import { buildUpsert, type RowWrite } from '../database/rowWrites';
import type { Booking } from '../sync/Booking';
import { ORDER_LINE_FIELDS } from './tables';

export function buildOrderWrites({ clubId, festivalId, orders }: Booking): RowWrite[] {
  const orderRows = orders.map((state) => ({
    clubId,
    festivalId,
    ...pick(state.order, ['id', 'registerId', 'tableNo', 'visitId', 'createdAt', 'source', 'guestCode']),
    ...pick(state, ['status', 'lastRecordAt', 'countedAt', 'isOverLimit']),
    createdBy: state.order.authorId,
    dueCents: isUnpaidGuestOrder(state) ? 0 : state.dueCents,
    isComplete: isOrderComplete(state),
    isUnpaidGuestOrder: isUnpaidGuestOrder(state),
  }));
  // A guest order gets its line rows with its payment, so that no report counts what was never sold.
  const soldOrders = orders.filter((state) => !isUnpaidGuestOrder(state));
  const lineRows = soldOrders.flatMap((state) =>
    state.lines.map((line) => ({ clubId, festivalId, ...pick(line, ORDER_LINE_FIELDS) })),
  );

  return [
    buildUpsert('orders', ['id', 'clubId'], orderRows),
    buildUpsert('orderLines', ['orderId', 'id', 'clubId'], lineRows),
  ];
}
