import { z } from 'zod';
import { amountCentsSchema, idSchema } from '../common/schemas';

/** Its `id` is the id of the shift. */
export const shiftOpeningSchema = z.object({
  type: z.literal('shiftOpening'),
  id: idSchema,
  floatCents: amountCentsSchema,
});

export type ShiftOpening = z.infer<typeof shiftOpeningSchema>;
