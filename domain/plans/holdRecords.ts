import { z } from 'zod';
import { idSchema } from '../common/schemas';

/** A node has received the order beyond the free limit. */
export const orderHoldSchema = z.object({ type: z.literal('orderHold'), id: idSchema, orderId: idSchema });

/** Ends every hold of the order, whichever arrives first. */
export const orderReleaseSchema = orderHoldSchema.extend({ type: z.literal('orderRelease') });
