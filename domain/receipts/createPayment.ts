import { sum } from 'es-toolkit';
import type { Club } from '../accounts/accountSettings';
import { RuleError } from '../common/RuleError';
import type { LineSelection } from '../orders/orderState';
import type { RegisterContext } from '../registers/registerState';
import type { ImmutableRecord } from '../sync/records';
import { allocateDiscount } from '../vouchers/allocateDiscount';
import type { Voucher } from '../vouchers/promotion';
import { issueReceipt } from './issueReceipt';
import { sellerSchema, type DepositReturn, type ReceiptLine } from './receiptContent';

export interface PaymentInput {
  club: Club;
  tableNo: number;
  selections: LineSelection[];
  tipCents: number;
  /** `null` means the exact amount. */
  cashGivenCents: number | null;
  depositReturns?: DepositReturn[];
  voucher?: Voucher | null;
}

function createReceiptLine({ line, qty }: LineSelection, discountCents: number): ReceiptLine {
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
    discountCents,
  };
}

/** Returns the records of a cash payment. Throws if a selected unit is not unpaid or the cash is short. */
export function createPayment(
  { club, tableNo, selections, tipCents, cashGivenCents, depositReturns = [], voucher = null }: PaymentInput,
  context: RegisterContext,
): ImmutableRecord[] {
  const [firstOrderAt = null] = selections.map(({ line }) => line.orderedAt).sort();
  const discounts = allocateDiscount(voucher, selections);
  const redeemedVoucher = sum(discounts) > 0 ? voucher : null;
  return issueReceipt(
    {
      seller: sellerSchema.parse(club),
      tableNo,
      firstOrderAt,
      lines: selections.map((selection, index) => createReceiptLine(selection, discounts[index] ?? 0)),
      depositReturns,
      tipCents,
      cashGivenCents,
      promotionId: redeemedVoucher?.promotion.id ?? null,
      voucherCode: redeemedVoucher?.code ?? null,
      voucherIndex: redeemedVoucher?.index ?? null,
      reversal: null,
    },
    context,
  );
}
