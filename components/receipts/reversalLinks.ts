import { quantitySchema } from '@wimpel/domain/common/schemas';
import type { Receipt } from '@wimpel/domain/receipts/receipt';
import type { ReceiptLine } from '@wimpel/domain/receipts/receiptContent';
import type { Refund } from '@wimpel/domain/review/reviewItem';
import type { Href } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReversalValues } from '@/hooks/receipts/useReversalForm';

type SearchParams = Record<string, string | string[] | undefined>;

/** Returns the link to a reversal that pays money back and leaves the order as it is. */
export function getRefundHref({ receiptId, qtyByLineId }: Refund): Href {
  return { pathname: '/receipt/[receiptId]/reverse', params: { ...qtyByLineId, receiptId, isRefund: 'true' } };
}

/** Returns what a link preselects: a refund, the line `lineId`, or nothing in particular. */
export function readReversalPreset(params: SearchParams, receipt: Receipt, t: TFunction): Partial<ReversalValues> {
  const selectLineQuantities = (getQty: (line: ReceiptLine) => number): Partial<ReversalValues> => ({
    qtyByLineId: Object.fromEntries(receipt.lines.map((line) => [line.lineId, getQty(line)])),
    reversesDepositReturns: false,
  });

  if (params.isRefund) {
    const selection = selectLineQuantities(({ lineId }) => quantitySchema.safeParse(Number(params[lineId])).data ?? 0);
    return { ...selection, cancelsLines: false, reason: t('receipts.refundReason') };
  }
  return params.lineId ? selectLineQuantities(({ lineId, qty }) => (lineId === params.lineId ? qty : 0)) : {};
}
