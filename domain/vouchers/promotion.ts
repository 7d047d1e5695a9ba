import { z } from 'zod';
import type { Language } from '../accounts/authSchemas';
import { LIMITS } from '../common/limits';
import { counterSchema, nameSchema, priceCentsSchema } from '../common/schemas';
import { formatShortCode, normalizeShortCode } from '../common/shortCodes';
import { formatMoney } from '../formatting/formatMoney';
import { editVersionSchema, festivalSettingSchema } from '../settings/settingBase';

export const promotionKindSchema = z.enum(['fixed', 'percent']);

export const voucherCodeSchema = z
  .string()
  .overwrite(normalizeShortCode)
  .min(3)
  .max(20)
  .refine((code) => /^[A-ZÄÖÜ0-9]*$/.test(code), { params: { reason: 'lettersAndDigits' } });

export const percentSchema = z.int().min(1).max(100);
export const batchSizeSchema = z.int().min(2).max(LIMITS.vouchersPerBatch);

/** One chosen code, or a batch of generated single-use codes. A batch is one setting, however many codes it has. */
export const promotionSchema = festivalSettingSchema.extend({
  type: z.literal('promotion'),
  name: nameSchema,
  kind: promotionKindSchema,
  /** Cents if `kind` is `fixed`, otherwise a percentage. */
  value: priceCentsSchema.min(1),
  /** Never edited, because receipts refer to a code by its index. */
  codes: z.array(voucherCodeSchema).min(1).max(LIMITS.vouchersPerBatch),
  /** Per code. `null` means unlimited. */
  maxUses: counterSchema.nullable(),
  isActive: z.boolean(),
});

export const promotionRequestSchema = promotionSchema
  .pick({ name: true, kind: true, value: true, isActive: true })
  .extend(editVersionSchema.shape)
  .extend({
    /** Once the promotion exists, only `maxUses` can change. */
    codeSource: z.union([
      z.object({ code: voucherCodeSchema, maxUses: promotionSchema.shape.maxUses }),
      z.object({ batchSize: batchSizeSchema }),
    ]),
  })
  .refine(({ kind, value }) => kind === 'fixed' || percentSchema.safeParse(value).success, {
    path: ['value'],
    message: 'value must be at most 100 if kind is percent',
  });

export type Promotion = z.infer<typeof promotionSchema>;
export type PromotionRequest = z.infer<typeof promotionRequestSchema>;

/** One code of a promotion. */
export interface Voucher {
  promotion: Promotion;
  code: string;
  index: number;
}

export function isVoucherBatch({ codes }: Pick<Promotion, 'codes'>): boolean {
  return codes.length > 1;
}

export function formatVoucherCode(promotion: Promotion, code: string): string {
  return isVoucherBatch(promotion) ? formatShortCode(code) : code;
}

export function formatPromotionValue({ kind, value }: Promotion, language: Language): string {
  if (kind === 'fixed') return formatMoney(value, language, { isCompact: true });
  return language === 'de' ? `${value}\u00a0%` : `${value}%`;
}
