import { sumBy } from 'es-toolkit';
import { RuleError } from '../common/RuleError';
import type { Cancellation } from '../orders/orderRecords';
import type { RegisterContext } from '../registers/registerState';
import type { ImmutableRecord, Stamped } from '../sync/records';
import { calculateReceiptTotals } from './calculateReceiptTotals';
import { issueReceipt } from './issueReceipt';
import type { Receipt } from './receipt';
import type { ReceiptContent, ReceiptLine } from './receiptContent';
import { findReversalLines, findReversals, getUnreversedDepositReturns, getUnreversedQty } from './reversedQuantities';

/** What a reversal takes back. */
interface ReversalScope {
  original: Stamped<Receipt>;
  /** Receipts among which the earlier reversals of `original` are found. */
  relatedReceipts: Receipt[];
  qtyByLineId: Record<string, number>;
  refundsTip: boolean;
  reversesDepositReturns?: boolean;
}

export interface ReversalInput extends ReversalScope {
  reason: string;
  /** Whether the reversed units are cancelled too. Otherwise they are due again. */
  cancelsLines: boolean;
  /** Units that were paid twice. Refunding them cancels nothing, because the other payment stands. */
  overpaidQtyByLineId?: Record<string, number>;
}

/** Returns the part of the tip that no earlier reversal has refunded. */
export function getUnreversedTip(original: Receipt, receipts: Receipt[]): number {
  const reversals = findReversals(original, receipts);
  return Math.max(0, original.tipCents + sumBy(reversals, (reversal) => reversal.tipCents));
}

function reverseLine(line: ReceiptLine, qty: number, { original, relatedReceipts }: ReversalScope): ReceiptLine {
  const unreversedQty = getUnreversedQty(original, line.lineId, relatedReceipts);
  if (qty > unreversedQty) {
    throw new RuleError(
      'alreadyReversed',
      `qty (${qty}) exceeds unreversedQty (${unreversedQty}) of line ${line.lineId}`,
    );
  }
  // Dividing the remainder, not the original, makes partial reversals add up exactly.
  const reversedLines = findReversalLines(original, line.lineId, relatedReceipts);
  const remainingDiscountCents = line.discountCents + sumBy(reversedLines, (reversed) => reversed.discountCents);
  return {
    ...line,
    qty: -qty,
    discountCents: 0 - Math.round((Math.max(0, remainingDiscountCents) * qty) / unreversedQty),
  };
}

function buildReversalContent(input: ReversalScope): ReceiptContent {
  const { original, relatedReceipts, qtyByLineId, refundsTip, reversesDepositReturns } = input;
  const depositReturns = reversesDepositReturns ? getUnreversedDepositReturns(original, relatedReceipts) : [];
  return {
    seller: original.seller,
    lines: original.lines.flatMap((line) => {
      const qty = qtyByLineId[line.lineId] ?? 0;
      return qty > 0 ? [reverseLine(line, qty, input)] : [];
    }),
    depositReturns: depositReturns.map((depositReturn) => ({ ...depositReturn, count: -depositReturn.count })),
    tipCents: refundsTip ? 0 - getUnreversedTip(original, relatedReceipts) : 0,
  };
}

/** Returns the cash that the reversal pays back. It is negative if the guest has to hand back returned deposit. */
export function calculateRefund(input: ReversalScope): number {
  const content = buildReversalContent(input);
  return 0 - calculateReceiptTotals(content).totalCents - content.tipCents;
}

/** Returns the records of a reversal receipt. Throws if a selected unit is already reversed. */
export function createReversal(input: ReversalInput, context: RegisterContext): ImmutableRecord[] {
  const { original, reason } = input;
  const content = buildReversalContent(input);
  if (content.lines.length === 0 && content.depositReturns.length === 0) {
    throw new RuleError('alreadyReversed', `the reversal of receipt ${original.id} has no lines and no depositReturns`);
  }
  const records = issueReceipt(
    {
      ...content,
      tableNo: original.tableNo,
      firstOrderAt: original.firstOrderAt,
      cashGivenCents: null,
      promotionId: original.promotionId,
      voucherCode: original.voucherCode,
      voucherIndex: original.voucherIndex,
      reversal: {
        receiptId: original.id,
        registerId: original.registerId,
        shiftId: original.shiftId,
        authorId: original.authorId,
        number: original.number,
        reason,
      },
    },
    context,
  );
  if (!input.cancelsLines) return records;

  const cancellations = content.lines.map(({ orderId, lineId, qty }): Cancellation => ({
    type: 'cancellation',
    id: context.createId(),
    orderId,
    lineId,
    kind: 'cancellation',
    qty: -qty - (input.overpaidQtyByLineId?.[lineId] ?? 0),
    reason,
  }));
  return [...records, ...cancellations.filter((cancellation) => cancellation.qty > 0)];
}
