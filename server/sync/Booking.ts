import type { OrderState } from '@wimpel/domain/orders/orderState';
import type { OrderBundle, StampedRecord } from '@wimpel/domain/sync/records';
import type { FestivalWrite } from '../changes/runFestivalWrite';

/** What a projection receives, inside the transaction that stores the records. */
export interface Booking extends FestivalWrite {
  /** The records that are new to this node. Each record is in exactly one booking. */
  records: StampedRecord[];
  /** All records of each order that `records` touch. */
  bundles: OrderBundle[];
  /** The state of those orders whose order record has arrived. */
  orders: OrderState[];
  /** The orders whose order record is in `records`. No earlier booking had them in `orders`. */
  newOrderIds: Set<string>;
}
