import { z } from 'zod';
import { LIMITS } from '../common/limits';
import {
  counterSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  noteSchema,
  priceCentsSchema,
  quantitySchema,
  reasonSchema,
  tableNoSchema,
  timestampSchema,
  vatRateSchema,
} from '../common/schemas';
import { recipeLinesSchema } from '../stock/stockSettings';

/** Copies the article's data at the time of sale, so that later edits never change it. */
export const orderLineSchema = z.object({
  id: idSchema,
  articleId: idSchema,
  name: createTextSchema(100).min(1),
  categoryId: idSchema,
  categoryName: nameSchema,
  qty: quantitySchema,
  unitPriceCents: priceCentsSchema,
  depositCents: priceCentsSchema,
  vatRate: vatRateSchema,
  /** `null` if the article had no recipe. */
  unitCostCents: priceCentsSchema.nullable(),
  recipeLines: recipeLinesSchema.default([]),
  note: noteSchema,
  takeAway: z.boolean(),
  ownUse: z.boolean(),
});

const lineReferenceSchema = z.object({ id: idSchema, orderId: idSchema, lineId: idSchema });

export const orderSchema = z.object({
  type: z.literal('order'),
  id: idSchema,
  tableNo: tableNoSchema,
  /** Shared by the orders that a table takes until nothing is due on it. */
  visitId: idSchema,
  source: z.enum(['staff', 'qr']),
  guestCode: createOptionalTextSchema(10),
  lines: z
    .array(orderLineSchema)
    .min(1)
    .max(LIMITS.linesPerOrder)
    .refine((lines) => new Set(lines.map((line) => line.id)).size === lines.length, 'line ids must be unique'),
});

/** The new line of a change. The same operation cancels the replaced quantity of `lineId`. */
export const lineReplacementSchema = lineReferenceSchema.extend({
  type: z.literal('lineReplacement'),
  line: orderLineSchema,
  tableNo: tableNoSchema,
  /** That of the replaced line while it was still pending, so that the table keeps its position on the board. */
  orderedAt: timestampSchema,
  /** Units that were delivered as part of the replaced line and are not prepared again. */
  deliveredQty: z.int().min(0).max(LIMITS.quantity),
});

export const deliverySchema = lineReferenceSchema.extend({
  type: z.literal('delivery'),
  qty: quantitySchema,
});

export const deliveryUndoSchema = lineReferenceSchema.extend({
  type: z.literal('deliveryUndo'),
  deliveryId: idSchema,
});

export const cancellationSchema = lineReferenceSchema.extend({
  type: z.literal('cancellation'),
  kind: z.enum(['cancellation', 'change', 'writeOff']),
  qty: quantitySchema,
  reason: reasonSchema,
});

export const tableMoveSchema = lineReferenceSchema.extend({
  type: z.literal('tableMove'),
  fromTableNo: tableNoSchema,
  toTableNo: tableNoSchema,
  moveCount: counterSchema,
});

export type OrderLine = z.infer<typeof orderLineSchema>;
export type Order = z.infer<typeof orderSchema>;
export type LineReplacement = z.infer<typeof lineReplacementSchema>;
export type Delivery = z.infer<typeof deliverySchema>;
export type DeliveryUndo = z.infer<typeof deliveryUndoSchema>;
export type Cancellation = z.infer<typeof cancellationSchema>;
export type TableMove = z.infer<typeof tableMoveSchema>;
