import type { CreateId } from '../common/schemas';
import type { Delivery, Order } from './orderRecords';

/** Returns the deliveries of a counter sale. They belong in the operation that holds `order`. */
export function createOrderDeliveries(order: Order, createId: CreateId): Delivery[] {
  return order.lines.map(({ id, qty }) => ({ type: 'delivery', id: createId(), orderId: order.id, lineId: id, qty }));
}
