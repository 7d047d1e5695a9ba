import { idSchema } from '@wimpel/domain/common/schemas';
import { z } from 'zod';

export const festivalParamsSchema = z.object({ festivalId: idSchema });

/** For `/festivals/:festivalId/<collection>/:id`. */
export const itemParamsSchema = festivalParamsSchema.extend({ id: idSchema });
