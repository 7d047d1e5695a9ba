import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { LIMITS } from '../common/limits';
import {
  counterSchema,
  idSchema,
  nameSchema,
  reasonSchema,
  signedCentsSchema,
  tableNoSchema,
  timestampSchema,
} from '../common/schemas';
import { calculateReceiptTotals } from './calculateReceiptTotals';
import { receiptContentSchema, vatTotalSchema } from './receiptContent';

const uncheckedReceiptSchema = receiptContentSchema.extend({
  type: z.literal('receipt'),
  id: idSchema,
  /** Gapless within the register. */
  number: counterSchema,
  shiftId: idSchema,
  tableNo: tableNoSchema.nullable(),
  firstOrderAt: timestampSchema.nullable(),
  totalCents: signedCentsSchema,
  vatTotals: z.array(vatTotalSchema).max(3),
  /** On a payout or reversal: the negative amount paid out. */
  cashGivenCents: signedCentsSchema,
  paymentType: z.enum(['cash', 'voucher']),
  promotionId: idSchema.nullable(),
  voucherCode: nameSchema.nullable(),
  /** The index of `voucherCode` in the promotion's `codes`, so that uses can be counted without the promotion. */
  voucherIndex: z
    .int()
    .min(0)
    .max(LIMITS.vouchersPerBatch - 1)
    .nullable(),
  /** Set on a reversal: identifies the original receipt. */
  reversal: z
    .object({
      receiptId: idSchema,
      registerId: idSchema,
      shiftId: idSchema,
      authorId: idSchema.nullable(),
      number: counterSchema,
      reason: reasonSchema,
    })
    .nullable(),
});

export type Receipt = z.infer<typeof uncheckedReceiptSchema>;

function checkAmounts(receipt: Receipt, context: z.RefinementCtx): void {
  const report = (field: keyof Receipt, message: string): void =>
    context.addIssue({ code: 'custom', path: [field], message });
  const { totalCents, vatTotals } = calculateReceiptTotals(receipt);
  const sign = receipt.reversal ? -1 : 1;

  if (receipt.lines.some((line) => line.qty * sign <= 0 || line.discountCents * sign < 0)) {
    report('lines', 'qty and discountCents must be positive on a sale and negative on a reversal');
  }
  if (
    receipt.lines.some((line) => line.discountCents * sign > (line.ownUse ? 0 : line.qty * sign * line.unitPriceCents))
  ) {
    report('lines', 'discountCents must not exceed the price of the line');
  }
  if (!receipt.promotionId && receipt.lines.some((line) => line.discountCents !== 0)) {
    report('promotionId', 'promotionId is required when a line has a discount');
  }
  if (new Set(receipt.lines.map((line) => line.lineId)).size !== receipt.lines.length) {
    report('lines', 'lineId must be unique');
  }
  if (receipt.depositReturns.some((depositReturn) => depositReturn.count * sign <= 0)) {
    report('depositReturns', 'count must be positive on a sale and negative on a reversal');
  }
  if (receipt.tipCents * sign < 0) report('tipCents', `tipCents (${receipt.tipCents}) has the wrong sign`);
  if (receipt.totalCents !== totalCents) report('totalCents', `totalCents must be ${totalCents}`);
  if (!isEqual(receipt.vatTotals, vatTotals)) report('vatTotals', 'vatTotals do not match the lines');
  if (receipt.cashGivenCents < receipt.totalCents + receipt.tipCents) {
    report('cashGivenCents', `cashGivenCents (${receipt.cashGivenCents}) is less than totalCents + tipCents`);
  }
}

export const receiptSchema = uncheckedReceiptSchema.superRefine(checkAmounts);
