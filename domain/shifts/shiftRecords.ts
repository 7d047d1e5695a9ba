import { z } from 'zod';
import { addressSchema } from '../accounts/accountSettings';
import {
  amountCentsSchema,
  counterSchema,
  idSchema,
  nameSchema,
  reasonSchema,
  signedCentsSchema,
  timestampSchema,
} from '../common/schemas';
import { denominationCountSchema, DENOMINATIONS_CENTS } from '../money/denominations';
import { sellerSchema } from '../receipts/receiptContent';
import { shiftTotalsSchema } from './shiftTotals';

/** Its `id` is the id of the shift. */
export const shiftOpeningSchema = z.object({
  type: z.literal('shiftOpening'),
  id: idSchema,
  /** Gapless within the register. The closing takes it over, whichever device writes the closing. */
  number: counterSchema,
  floatCents: amountCentsSchema,
  softwareVersion: nameSchema,
});

const shiftSchema = shiftOpeningSchema.omit({ type: true }).extend({
  registerId: idSchema,
  userId: idSchema.nullable(),
  openedAt: timestampSchema,
});

export const cashBookKindSchema = z.enum(['safeTransfer', 'purchase', 'otherIncome', 'otherExpense', 'tipPayout']);

export const cashBookEntrySchema = z.object({
  type: z.literal('cashBookEntry'),
  id: idSchema,
  shiftId: idSchema,
  kind: cashBookKindSchema,
  /** Positive if cash enters the purse. */
  amountCents: signedCentsSchema.refine((cents) => cents !== 0, 'amountCents must not be 0'),
  reason: reasonSchema,
  /** Set on a counter-entry, which has the kind and the negated amount of this entry. */
  correctedEntryId: idSchema.nullable(),
});

/** Holds everything that its report shows, and the master data that DSFinV-K needs per closing. */
export const shiftClosingSchema = z.object({
  type: z.literal('shiftClosing'),
  id: idSchema,
  shift: shiftSchema,
  /** Written on another register than the shift's own, which may still hold unsent operations. */
  isRemote: z.boolean(),
  /** As far as the closing device knew them. */
  totals: shiftTotalsSchema,
  countedCents: amountCentsSchema,
  /** Empty if only the sum was entered. */
  denominationCounts: z.array(denominationCountSchema).max(DENOMINATIONS_CENTS.length),
  seller: sellerSchema,
  festivalName: nameSchema,
  venueAddress: addressSchema.nullable(),
  dsfinvkVersion: nameSchema,
});

export type ShiftOpening = z.infer<typeof shiftOpeningSchema>;
export type Shift = z.infer<typeof shiftSchema>;
export type CashBookKind = z.infer<typeof cashBookKindSchema>;
export type CashBookEntry = z.infer<typeof cashBookEntrySchema>;
export type ShiftClosing = z.infer<typeof shiftClosingSchema>;
