import { sumBy } from 'es-toolkit';
import { RuleError } from '../common/RuleError';
import type { Cancellation } from '../orders/orderRecords';
import type { RegisterContext } from '../registers/registerState';
import type { ImmutableRecord, Stamped } from '../sync/records';
import { calculateReceiptTotals } from './calculateReceiptTotals';
import { issueReceipt } from './issueReceipt';
import type { Receipt } from './receipt';
import type { ReceiptContent, ReceiptLine } from './receiptContent';
import { findReversalLines, getUnreversedQty } from './reversedQuantities';

export interface ReversalInput {
  original: Stamped<Receipt>;
  /** Receipts among which the earlier reversals of `original` are found. */
  relatedReceipts: Receipt[];
  qtyByLineId: Record<string, number>;
  reason: string;
  /** Whether the reversed units are cancelled too. Otherwise they are due again. */
  cancelsLines: boolean;
  refundsTip: boolean;
}

/** Returns the part of the tip that no earlier reversal has refunded. */
export function getUnreversedTip(original: Receipt, receipts: Receipt[]): number {
  const reversals = receipts.filter((receipt) => receipt.reversal?.receiptId === original.id);
  return Math.max(0, original.tipCents + sumBy(reversals, (reversal) => reversal.tipCents));
}

function reverseLine(line: ReceiptLine, qty: number, { original, relatedReceipts }: ReversalInput): ReceiptLine {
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

function buildReversalContent(input: ReversalInput): ReceiptContent {
  const { original, relatedReceipts, qtyByLineId, refundsTip } = input;
  return {
    seller: original.seller,
    lines: original.lines.flatMap((line) => {
      const qty = qtyByLineId[line.lineId] ?? 0;
      return qty > 0 ? [reverseLine(line, qty, input)] : [];
    }),
    depositReturns: [],
    tipCents: refundsTip ? 0 - getUnreversedTip(original, relatedReceipts) : 0,
  };
}

/** Returns the cash that the reversal pays back. */
export function calculateRefund(input: ReversalInput): number {
  const content = buildReversalContent(input);
  return 0 - calculateReceiptTotals(content).totalCents - content.tipCents;
}

/** Returns the records of a reversal receipt. Throws if a selected unit is already reversed. */
export function createReversal(input: ReversalInput, context: RegisterContext): ImmutableRecord[] {
  const { original, reason } = input;
  const content = buildReversalContent(input);
  const records = issueReceipt(
    {
      ...content,
      tableNo: original.tableNo,
      firstOrderAt: original.firstOrderAt,
      cashGivenCents: null,
      promotionId: original.promotionId,
      voucherCode: original.voucherCode,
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
    qty: -qty,
    reason,
  }));
  return [...records, ...cancellations];
}
