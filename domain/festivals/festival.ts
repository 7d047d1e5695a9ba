import { z } from 'zod';
import { addressSchema } from '../accounts/accountSettings';
import { languageSchema } from '../accounts/authSchemas';
import type { Role } from '../accounts/permissions';
import { dateSchema, idSchema, nameSchema, timestampSchema } from '../common/schemas';
import type { UnlockFields } from '../plans/unlock';
import { festivalSettingSchema } from '../settings/settingBase';

export const MAX_CUTOFF_HOUR = 12;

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
  businessDayCutoffHour: z.int().min(0).max(MAX_CUTOFF_HOUR),
  modules: z.record(moduleNameSchema, z.boolean()),
  /** The `updatedAt` of the version that last switched each module off. */
  modulesDisabledAt: z.partialRecord(moduleNameSchema, timestampSchema),
  isFiscalMandatory: z.boolean(),
  /** An admin chose to sell without the fiscal module, which is also the default. */
  isFiscalOffConfirmed: z.boolean(),
  /** The `updatedAt` of each version that switched the fiscal module on or off. */
  fiscalSwitchedAt: z.array(timestampSchema),
  /** The node on which the fiscal module last passed its connection test. */
  signingNodeId: idSchema.nullable(),
});

function hasOrderedDates({ startDate, endDate }: Pick<Festival, 'startDate' | 'endDate'>): boolean {
  return endDate >= startDate;
}

const END_BEFORE_START = { path: ['endDate'], params: { reason: 'endBeforeStart' } };

/** What fills the menu of a new festival. */
export const festivalTemplateSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('starter'), language: languageSchema }),
  z.object({ type: z.literal('copy'), sourceFestivalId: idSchema }),
]);

export const createFestivalRequestSchema = festivalSchema
  .pick({ name: true, startDate: true, endDate: true, mode: true })
  .extend({ id: idSchema.optional(), template: festivalTemplateSchema.nullish() })
  .refine(hasOrderedDates, END_BEFORE_START);

/** The fields of the edit form. Parsing a festival with it drops all others. */
export const festivalDetailsSchema = festivalSchema
  .pick({ name: true, startDate: true, endDate: true, mode: true, venueAddress: true, businessDayCutoffHour: true })
  .refine(hasOrderedDates, END_BEFORE_START);

/** Names the details that the form was opened with, because status and modules also change `updatedAt`. */
export const editFestivalRequestSchema = z.object({
  details: festivalDetailsSchema,
  expectedDetails: festivalDetailsSchema,
});

export const moduleRequestSchema = z.object({ module: moduleNameSchema, isEnabled: z.boolean() });

export const festivalStatusRequestSchema = z.object({ status: festivalSchema.shape.status.exclude(['planned']) });

export type Festival = z.infer<typeof festivalSchema>;
export type ModuleName = z.infer<typeof moduleNameSchema>;
export type OperationMode = z.infer<typeof operationModeSchema>;
export type CreateFestivalRequest = z.infer<typeof createFestivalRequestSchema>;
export type FestivalTemplate = z.infer<typeof festivalTemplateSchema>;
export type FestivalDetails = z.infer<typeof festivalDetailsSchema>;
export type EditFestivalRequest = z.infer<typeof editFestivalRequestSchema>;
export type ModuleRequest = z.infer<typeof moduleRequestSchema>;

/** An element of `GET /festivals`. */
export type FestivalListItem = Festival & UnlockFields & { roles: Role[] };

export const FESTIVAL_DEFAULTS = {
  status: 'planned',
  venueAddress: null,
  businessDayCutoffHour: 5,
  modules: { qr: false, stock: true, vouchers: true, fiscal: false, printing: true, deposit: true },
  modulesDisabledAt: {},
  isFiscalMandatory: false,
  isFiscalOffConfirmed: false,
  fiscalSwitchedAt: [],
  signingNodeId: null,
} satisfies Partial<Festival>;
