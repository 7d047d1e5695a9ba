import { z } from 'zod';
import { addressSchema } from '../accounts/accountSettings';
import type { Role } from '../accounts/permissions';
import { dateSchema, idSchema, nameSchema, timestampSchema } from '../common/schemas';
import { festivalSettingSchema } from '../settings/settingBase';

export const moduleNameSchema = z.enum(['qr', 'stock', 'vouchers', 'fiscal', 'printing', 'deposit']);
export const operationModeSchema = z.enum(['cloud', 'local', 'hybrid']);

/** Its `festivalId` equals its `id`. */
export const festivalSchema = festivalSettingSchema.extend({
  type: z.literal('festival'),
  name: nameSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  mode: operationModeSchema,
  status: z.enum(['planned', 'active', 'closed']),
  venueAddress: addressSchema.nullable(),
  businessDayCutoffHour: z.int().min(0).max(12),
  modules: z.record(moduleNameSchema, z.boolean()),
  /** The `updatedAt` of the version that last switched each module off. */
  modulesDisabledAt: z.partialRecord(moduleNameSchema, timestampSchema),
});

export const createFestivalRequestSchema = festivalSchema
  .pick({ name: true, startDate: true, endDate: true, mode: true })
  .extend({ id: idSchema.optional() })
  .refine((festival) => festival.endDate >= festival.startDate, {
    path: ['endDate'],
    params: { reason: 'endBeforeStart' },
  });

export const festivalStatusRequestSchema = z.object({ status: festivalSchema.shape.status.exclude(['planned']) });

export type Festival = z.infer<typeof festivalSchema>;
export type ModuleName = z.infer<typeof moduleNameSchema>;
export type OperationMode = z.infer<typeof operationModeSchema>;
export type CreateFestivalRequest = z.infer<typeof createFestivalRequestSchema>;

/** An element of `GET /festivals`. */
export type FestivalListItem = Festival & { roles: Role[] };

export const FESTIVAL_DEFAULTS = {
  status: 'planned',
  venueAddress: null,
  businessDayCutoffHour: 5,
  modules: { qr: false, stock: true, vouchers: true, fiscal: false, printing: true, deposit: true },
  modulesDisabledAt: {},
} satisfies Partial<Festival>;
