import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { LIMITS } from '../common/limits';
import { amountCentsSchema, idSchema, noteSchema, quantitySchema, tableNoSchema } from '../common/schemas';
import { GUEST_LIMITS } from './guestLimits';

const requestLineSchema = z.object({
  articleId: idSchema,
  qty: quantitySchema.max(GUEST_LIMITS.quantity),
  note: noteSchema,
  /** The price plus deposit that the guest saw. It is compared with the menu and never booked. */
  expectedUnitCents: amountCentsSchema,
});

export const guestOrderRequestSchema = z.object({
  tableNo: tableNoSchema,
  lines: z
    .array(requestLineSchema)
    .min(1)
    .max(GUEST_LIMITS.linesPerOrder)
    .refine(
      (lines) => sumBy(lines, (line) => line.qty * line.expectedUnitCents) <= LIMITS.amountCents,
      `total must not exceed ${LIMITS.amountCents} cents`,
    ),
});

export type GuestOrderRequest = z.infer<typeof guestOrderRequestSchema>;
