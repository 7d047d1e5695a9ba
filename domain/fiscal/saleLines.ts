import { groupBy } from 'es-toolkit';
import type { OrderLine } from '../orders/orderRecords';
import { splitTaxableTip } from '../receipts/calculateReceiptTotals';
import type { Receipt } from '../receipts/receipt';
import { sumDiscounts } from '../receipts/receiptContent';
import { createLine, getVatKey, VAT_KEYS, type FiscalLine, type VatKey } from './fiscalTransaction';

export type SoldLine = Pick<OrderLine, 'name' | 'qty' | 'unitPriceCents' | 'depositCents' | 'vatRate' | 'ownUse'>;

/** Returns the article at its list price, followed by its deposit if one is charged. */
export function createArticleLines(line: SoldLine, lineId: string, isSmallBusiness: boolean): FiscalLine[] {
  const { name, qty, unitPriceCents, depositCents } = line;
  const vatKey = getVatKey(line.vatRate, isSmallBusiness);
  const article: FiscalLine = { businessCase: 'sale', text: name, vatKey, qty, unitCents: unitPriceCents, lineId };
  return depositCents === 0 || line.ownUse ? [article] : [article, createLine('deposit', vatKey, qty, depositCents)];
}

function createDiscountLines({ lines, seller }: Receipt, qty: number): FiscalLine[] {
  const discountedLines = lines.filter((line) => line.discountCents !== 0);
  const linesByVatKey = groupBy(discountedLines, (line) => getVatKey(line.vatRate, seller.isSmallBusiness));
  return Object.entries(linesByVatKey).map(([vatKey, group]) =>
    createLine('discount', Number(vatKey) as VatKey, qty, -Math.abs(sumDiscounts(group))),
  );
}

function createTipLines(receipt: Receipt, qty: number): FiscalLine[] {
  const { seller, tipCents } = receipt;
  if (tipCents === 0) return [];
  if (seller.tipRecipient === 'staff') return [createLine('staffTip', VAT_KEYS.nonTaxable, qty, Math.abs(tipCents))];
  return splitTaxableTip(receipt).map(({ rate, grossCents }) =>
    createLine('clubTip', getVatKey(rate, seller.isSmallBusiness), qty, Math.abs(grossCents)),
  );
}

/** The lines add up to the cash that the receipt moved. */
export function createReceiptLines(receipt: Receipt): FiscalLine[] {
  const { isSmallBusiness } = receipt.seller;
  const qty = receipt.reversal ? -1 : 1;
  const chargedLines = receipt.lines.filter((line) => !line.ownUse);
  return [
    ...chargedLines.flatMap((line) => createArticleLines(line, line.lineId, isSmallBusiness)),
    ...createDiscountLines(receipt, qty),
    ...receipt.depositReturns.map(({ count, depositCents, vatRate }) =>
      createLine('depositReturn', getVatKey(vatRate, isSmallBusiness), count, -depositCents),
    ),
    ...createTipLines(receipt, qty),
  ];
}
