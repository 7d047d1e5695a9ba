import { z } from 'zod';
import { createOptionalTextSchema, idSchema, nameSchema } from '../common/schemas';
import { clubSettingSchema } from '../settings/settingBase';
import { emailSchema } from './authSchemas';
import { roleSchema } from './permissions';

export const CLUB_DEFAULTS = {
  address: null,
  taxNumber: null,
  timeZone: 'Europe/Berlin',
  isSmallBusiness: false,
  tipRecipient: 'staff',
} as const;

export const addressSchema = z.object({
  street: nameSchema,
  postalCode: nameSchema.max(10),
  city: nameSchema,
});

export const clubSchema = clubSettingSchema.extend({
  type: z.literal('club'),
  name: nameSchema,
  address: addressSchema.nullable(),
  taxNumber: createOptionalTextSchema(20),
  timeZone: nameSchema,
  isSmallBusiness: z.boolean(),
  tipRecipient: z.enum(['staff', 'club']),
});

/** The part of an account that every member of the club may see. */
export const userSchema = clubSettingSchema.extend({
  type: z.literal('user'),
  displayName: nameSchema,
});

/** Shares its `id` with the user. Never sent to a device. */
export const credentialSchema = clubSettingSchema.extend({
  type: z.literal('credential'),
  email: emailSchema.nullable(),
  passwordHash: createOptionalTextSchema(200),
});

/**
 * Its only edit is archiving, and granting again creates a new record, so no merge undoes a revocation.
 * Without `festivalId` it applies to every festival of the club.
 */
export const roleGrantSchema = clubSettingSchema.extend({
  type: z.literal('roleGrant'),
  festivalId: idSchema.nullable(),
  userId: idSchema,
  role: roleSchema,
});

/** Invalidates every token issued to the user before it. Never edited. */
export const tokenRevocationSchema = clubSettingSchema.extend({
  type: z.literal('tokenRevocation'),
  userId: idSchema,
});

export type Address = z.infer<typeof addressSchema>;
export type Club = z.infer<typeof clubSchema>;
export type User = z.infer<typeof userSchema>;
export type RoleGrant = z.infer<typeof roleGrantSchema>;
