import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { clubSchema } from '../accounts/accountSettings';
import { LIMITS } from '../common/limits';
import { idSchema, priceCentsSchema, signedCentsSchema, vatRateSchema } from '../common/schemas';
import { orderLineSchema } from '../orders/orderRecords';

/** Negative on a reversal. */
const signedQuantitySchema = z.int().min(-LIMITS.quantity).max(LIMITS.quantity);

const receiptLineSchema = orderLineSchema
  .pick({
    articleId: true,
    name: true,
    unitPriceCents: true,
    depositCents: true,
    vatRate: true,
    takeAway: true,
    ownUse: true,
  })
  .extend({
    orderId: idSchema,
    lineId: idSchema,
    qty: signedQuantitySchema,
    /** This line's share of the voucher, for all of `qty`. Negative on a reversal. */
    discountCents: signedCentsSchema,
  });

const depositReturnSchema = z.object({
  count: signedQuantitySchema,
  depositCents: priceCentsSchema.min(1),
  vatRate: vatRateSchema,
});

/** The club's data at the time of sale. */
export const sellerSchema = clubSchema.pick({
  name: true,
  address: true,
  taxNumber: true,
  timeZone: true,
  isSmallBusiness: true,
  tipRecipient: true,
});

/** The fields of a receipt from which its totals are calculated. */
export const receiptContentSchema = z.object({
  seller: sellerSchema,
  lines: z.array(receiptLineSchema).max(LIMITS.linesPerReceipt),
  depositReturns: z.array(depositReturnSchema).max(50),
  tipCents: signedCentsSchema,
});

export const vatTotalSchema = z.object({
  rate: vatRateSchema,
  grossCents: signedCentsSchema,
  vatCents: signedCentsSchema,
});

export type ReceiptLine = z.infer<typeof receiptLineSchema>;
export type DepositReturn = z.infer<typeof depositReturnSchema>;
export type Seller = z.infer<typeof sellerSchema>;
export type ReceiptContent = z.infer<typeof receiptContentSchema>;
export type VatTotal = z.infer<typeof vatTotalSchema>;

export function sumDiscounts(lines: ReceiptLine[]): number {
  return sumBy(lines, (line) => line.discountCents);
}

export function sumDepositReturns(depositReturns: DepositReturn[]): number {
  return sumBy(depositReturns, ({ count, depositCents }) => count * depositCents);
}
