import { sumBy } from 'es-toolkit';
import type { VatRate } from '../common/schemas';
import { calculateVat, getChargedRate } from '../receipts/calculateReceiptTotals';
import type { Receipt } from '../receipts/receipt';
import type { ReceiptLine } from '../receipts/receiptContent';
import { addMovement, EMPTY_SHIFT_TOTALS } from '../shifts/shiftTotals';
import type { Stamped } from '../sync/records';
import type { ReportFacts, TotalSums } from './measures';
import { getSlotStart, getTotalKey } from './slots';

/** The definition of revenue: goods after discount, with VAT, without deposit. Negative on a reversal. */
export function calculateLineRevenue(
  line: Pick<ReceiptLine, 'qty' | 'unitPriceCents' | 'discountCents' | 'ownUse'>,
): number {
  return line.ownUse ? 0 : line.qty * line.unitPriceCents - line.discountCents;
}

function sumRevenueAtRate({ seller, lines }: Receipt, rate: VatRate): number {
  return sumBy(lines, (line) => (getChargedRate(seller, line.vatRate) === rate ? calculateLineRevenue(line) : 0));
}

function getReceiptSums(receipt: Receipt): Partial<TotalSums> {
  const shiftTotals = addMovement(EMPTY_SHIFT_TOTALS, receipt);
  const revenueCents = sumBy(receipt.lines, calculateLineRevenue);
  const standardRevenueCents = sumRevenueAtRate(receipt, 19);
  const reducedRevenueCents = sumRevenueAtRate(receipt, 7);
  const isBill = !receipt.reversal && receipt.lines.some((line) => !line.ownUse);
  return {
    billCount: Number(isBill),
    cashBillCount: Number(revenueCents > 0),
    voucherBillCount: Number(shiftTotals.discountCents > 0),
    revenueCents,
    reversedCents: receipt.reversal ? -revenueCents : 0,
    discountCents: shiftTotals.discountCents,
    tipCents: shiftTotals.tipCents,
    depositTakenCents: shiftTotals.depositTakenCents,
    depositReturnedCents: shiftTotals.depositReturnedCents,
    standardRevenueCents,
    standardVatCents: calculateVat({ rate: 19, grossCents: standardRevenueCents }),
    standardReceiptVatCents: shiftTotals.standardRateVatCents,
    reducedRevenueCents,
    reducedVatCents: calculateVat({ rate: 7, grossCents: reducedRevenueCents }),
    reducedReceiptVatCents: shiftTotals.reducedRateVatCents,
  };
}

/** Returns what a receipt adds to the reports. It needs no other record, so revenue never waits for an order. */
export function listReceiptFacts(receipt: Stamped<Receipt>): ReportFacts {
  const slotStart = getSlotStart(receipt.createdAt);
  return {
    totals: [{ key: getTotalKey(receipt), values: getReceiptSums(receipt) }],
    articles: receipt.lines
      .filter((line) => !line.ownUse)
      .map((line) => ({
        key: { slotStart, articleId: line.articleId },
        values: { soldQty: line.qty, revenueCents: calculateLineRevenue(line), discountCents: line.discountCents },
      })),
    waits: [],
  };
}
