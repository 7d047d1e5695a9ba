import { z } from 'zod';
import { idSchema, tableNoSchema, timestampSchema } from '../common/schemas';
import { orderLineSchema, orderSchema } from '../orders/orderRecords';

export const MAX_PRINT_ATTEMPTS = 3;

export const slipLineSchema = orderLineSchema
  .pick({ id: true, categoryId: true, name: true, qty: true, note: true, takeAway: true })
  .extend({
    orderId: idSchema,
    /** The old line of a change. */
    isReplaced: z.boolean(),
  });

const kitchenContentSchema = z.object({
  kind: z.enum(['order', 'change', 'cancellation', 'move']),
  tableNo: tableNoSchema,
  /** Set for a move. */
  fromTableNo: tableNoSchema.nullable(),
  guestCode: orderSchema.shape.guestCode,
  lines: z.array(slipLineSchema).min(1),
});

/** What prints on request. The node lays it out when it prints, so no record holds a person's name. */
export const documentContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('receipt'), receiptId: idSchema }),
  z.object({ kind: z.literal('shiftReport'), shiftId: idSchema }),
  z.object({ kind: z.literal('test') }),
]);

export const slipRecordSchema = z.object({
  type: z.literal('slip'),
  id: idSchema,
  /** Two nodes that receive the same operation each write a record, with the same `slipId`. */
  slipId: idSchema,
  printerId: idSchema,
  /** The user whom the slip names and whom a failure notifies. */
  userId: idSchema.nullable(),
  /** The node that was responsible for printing when the record was written. */
  printingNodeId: idSchema,
  /** The same content may already be on paper. */
  isCopy: z.boolean(),
  /** The slip's age counts from here. */
  requestedAt: timestampSchema,
  /** The time on the paper. A reprint keeps that of its original. */
  issuedAt: timestampSchema,
  content: z.discriminatedUnion('kind', [kitchenContentSchema, documentContentSchema]),
});

export const printerFaultSchema = z.enum([
  'unreachable',
  'noResponse',
  'connectionLost',
  'paperOut',
  'coverOpen',
  'printerError',
  'unprintable',
]);

const failureCauseSchema = z.enum([...printerFaultSchema.options, 'unclaimed', 'expired', 'printerRemoved']);

export const slipResultSchema = z.object({
  type: z.literal('slipResult'),
  id: idSchema,
  slipId: idSchema,
  /** `skipped`: no paper was needed any more. `resolved`: a person has dealt with the failure. */
  outcome: z.enum(['printed', 'unconfirmed', 'skipped', 'failed', 'resolved']),
  cause: failureCauseSchema.nullable(),
  attempts: z.int().min(0).max(MAX_PRINT_ATTEMPTS),
  mayHavePrinted: z.boolean(),
});

export type SlipLine = z.infer<typeof slipLineSchema>;
export type KitchenContent = z.infer<typeof kitchenContentSchema>;
export type DocumentContent = z.infer<typeof documentContentSchema>;
export type SlipContent = KitchenContent | DocumentContent;
export type SlipRecord = z.infer<typeof slipRecordSchema>;
export type SlipResult = z.infer<typeof slipResultSchema>;
export type PrinterFault = z.infer<typeof printerFaultSchema>;
export type FailureCause = z.infer<typeof failureCauseSchema>;

export function isKitchenContent(content: SlipContent): content is KitchenContent {
  return 'lines' in content;
}
