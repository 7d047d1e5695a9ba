import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/schemas';
import { orderSchema, type Order } from '../orders/orderRecords';
import type { Stamped } from '../sync/records';

/**
 * Only a node has stored a guest order, and that node can fail before replicating it. The payment's operation
 * therefore carries the order with its original stamp, and a node that lacks the order books it from there.
 */
export const guestOrderCopySchema = orderSchema.extend({
  type: z.literal('guestOrderCopy'),
  source: z.literal('qr'),
  operationId: idSchema,
  registerId: idSchema,
  createdAt: timestampSchema,
});

export type GuestOrderCopy = z.infer<typeof guestOrderCopySchema>;

export function copyGuestOrder(order: Stamped<Order>): GuestOrderCopy {
  return guestOrderCopySchema.parse({ ...order, type: 'guestOrderCopy' });
}

export function restoreGuestOrder(copy: GuestOrderCopy): Stamped<Order> {
  return { ...copy, type: 'order', authorId: null, receivedAt: copy.createdAt };
}
