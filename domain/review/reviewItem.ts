import { z } from 'zod';
import { createTextSchema, idSchema } from '../common/schemas';
import type { OperationFlag, Refusal } from '../sync/operation';

/** The list shows this many items. Older ones follow as these are reviewed. */
export const MAX_REVIEW_ITEMS = 200;

/** Says that a person has dealt with the item whose `key` is `itemKey`. */
export const reviewSchema = z.object({
  type: z.literal('review'),
  id: idSchema,
  itemKey: createTextSchema(200).min(1),
});

export type Review = z.infer<typeof reviewSchema>;

/** Units of one receipt that were paid but are not owed. */
export interface Refund {
  receiptId: string;
  qtyByLineId: Record<string, number>;
}

type ReviewDetails =
  | { kind: 'overpayment' | 'paidCancellation'; tableNo: number; amountCents: number; refund: Refund }
  | { kind: 'concurrentChange'; tableNo: number; name: string }
  | { kind: 'excessRefund'; receiptId: string; receiptNumber: number; amountCents: number }
  | { kind: 'overusedVoucher'; promotionId: string; code: string; useCount: number; maxUses: number; receiptId: string }
  | { kind: 'oversoldStock'; ingredientId: string; name: string }
  | { kind: 'flaggedOperations'; flag: OperationFlag; operationCount: number }
  | { kind: 'refusedOperation'; code: Refusal['code']; tableNo: number | null; amountCents: number | null };

export type ReviewItem = ReviewDetails & {
  /** The same on every node. It changes if the conflict grows, so that a reviewed item then appears again. */
  key: string;
  occurredAt: string;
  /** The people who were involved. */
  userIds: string[];
};
