import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema } from '../common/schemas';
import { clubSettingSchema } from '../settings/settingBase';

export const TICKET_DAY_COUNT = 10;
export const FESTIVALS_PER_PLAN_YEAR = 10;

/** The values are the product ids in both stores. */
export const planSchema = z.enum(['festival_ticket', 'annual_plan', 'annual_plan_upgrade']);
export const storeNameSchema = z.enum(['apple', 'google']);

/** One verified purchase. A refund archives it. */
export const entitlementSchema = clubSettingSchema.extend({
  type: z.literal('entitlement'),
  kind: z.enum(['ticket', 'annual']),
  purchasedAt: timestampSchema,
  /** The first and last calendar day, or `null` until it is activated. */
  period: z.object({ startDate: dateSchema, endDate: dateSchema }).nullable(),
  festivalIds: z.array(idSchema).max(FESTIVALS_PER_PLAN_YEAR),
  /** The ticket whose price an upgrade has credited. */
  creditedTicketId: idSchema.nullable(),
});

/** What a store hands to the app: Apple's signed transaction or Google's purchase token. */
export const purchaseProofSchema = z.object({
  store: storeNameSchema,
  plan: planSchema,
  token: z.string().min(1).max(20_000),
});

/** An upgrade credits the ticket of `festivalId` if several are running. */
export const purchaseRequestSchema = purchaseProofSchema.extend({ festivalId: idSchema.optional() });

export const unlockRequestSchema = z.object({ entitlementId: idSchema });

export type Plan = z.infer<typeof planSchema>;
export type StoreName = z.infer<typeof storeNameSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type EntitlementDraft = Omit<Entitlement, 'updatedAt' | 'nodeId'>;
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
