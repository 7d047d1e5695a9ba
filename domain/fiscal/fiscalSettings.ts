import { z } from 'zod';
import { createTextSchema, idSchema, reasonSchema, timestampSchema } from '../common/schemas';
import { festivalSettingSchema } from '../settings/settingBase';
import { moduleFailureSchema, tseValuesSchema } from './fiscalSignature';
import { MAX_MODULE_URL_LENGTH, moduleAddressSchema } from './moduleAddressSchema';

/** The address that last passed the connection test, at `updatedAt`. Its `id` is that of the festival. */
export const fiscalConnectionSchema = festivalSettingSchema.extend({
  type: z.literal('fiscalConnection'),
  url: z.url({ protocol: /^https?$/ }).max(MAX_MODULE_URL_LENGTH),
  tseSerial: tseValuesSchema.shape.tseSerial,
});

export const moduleInfoSchema = z.object({
  tseSerial: tseValuesSchema.shape.tseSerial,
  /** Base64. */
  certificate: createTextSchema(10_000),
});

/** A module that the festival has used. It keeps the long certificate out of each signature. */
export const fiscalModuleSchema = festivalSettingSchema.extend({
  type: z.literal('fiscalModule'),
  ...moduleInfoSchema.shape,
});

/** Written by the signing node when the module fails. Its only edit is its end. */
export const fiscalOutageSchema = festivalSettingSchema.extend({
  type: z.literal('fiscalOutage'),
  reason: moduleFailureSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
});

/** An admin's explanation for the unsigned records of a period. Never edited. */
export const outageCauseSchema = festivalSettingSchema.extend({
  type: z.literal('outageCause'),
  text: reasonSchema,
  authorId: idSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
});

export const connectionRequestSchema = z.object({ url: moduleAddressSchema });
export const outageCauseRequestSchema = outageCauseSchema.pick({ text: true });

export type FiscalConnection = z.infer<typeof fiscalConnectionSchema>;
export type ModuleInfo = z.infer<typeof moduleInfoSchema>;
export type FiscalOutage = z.infer<typeof fiscalOutageSchema>;
export type OutageCause = z.infer<typeof outageCauseSchema>;
export type ConnectionRequest = z.infer<typeof connectionRequestSchema>;
export type OutageCauseRequest = z.infer<typeof outageCauseRequestSchema>;
