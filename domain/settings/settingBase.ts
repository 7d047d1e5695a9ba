import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/schemas';

/** Fields of every setting that belongs to the whole club. */
export const clubSettingSchema = z.object({
  id: idSchema,
  festivalId: z.null(),
  isArchived: z.boolean(),
  updatedAt: timestampSchema,
  nodeId: idSchema,
});

/** Fields of every setting that belongs to one festival. */
export const festivalSettingSchema = clubSettingSchema.extend({ festivalId: idSchema });

/** Part of an edit request: the `updatedAt` that the form was opened with, or `null` for a new record. */
export const editVersionSchema = z.object({ expectedUpdatedAt: timestampSchema.nullable().default(null) });
