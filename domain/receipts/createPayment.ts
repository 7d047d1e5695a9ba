import type { Club } from '../accounts/accountSettings';
import { RuleError } from '../common/RuleError';
import type { LineSelection } from '../orders/orderState';
import type { RegisterContext } from '../registers/registerState';
import type { ImmutableRecord } from '../sync/records';
import { issueReceipt } from './issueReceipt';
import { sellerSchema, type ReceiptLine } from './receiptContent';

export interface PaymentInput {
  club: Club;
  tableNo: number;
  selections: LineSelection[];
  tipCents: number;
  /** `null` means the exact amount. */
  cashGivenCents: number | null;
}

function createReceiptLine({ line, qty }: LineSelection): ReceiptLine {
  if (qty > line.unpaidQty) {
    throw new RuleError('lineNotOpen', `qty (${qty}) exceeds unpaidQty (${line.unpaidQty}) of line ${line.id}`);
  }
  const { orderId, articleId, name, unitPriceCents, depositCents, vatRate, takeAway, ownUse } = line;
  return {
    orderId,
    lineId: line.id,
    articleId,
    name,
    qty,
    unitPriceCents,
    depositCents,
    vatRate,
    takeAway,
    ownUse,
    discountCents: 0,
  };
}

/** Returns the records of a cash payment. Throws if a selected unit is not unpaid or the cash is short. */
export function createPayment(
  { club, tableNo, selections, tipCents, cashGivenCents }: PaymentInput,
  context: RegisterContext,
): ImmutableRecord[] {
  const [firstOrderAt = null] = selections.map(({ line }) => line.orderedAt).sort();
  return issueReceipt(
    {
      seller: sellerSchema.parse(club),
      tableNo,
      firstOrderAt,
      lines: selections.map(createReceiptLine),
      depositReturns: [],
      tipCents,
      cashGivenCents,
      promotionId: null,
      voucherCode: null,
      reversal: null,
    },
    context,
  );
}
