import { sumBy } from 'es-toolkit';
import type { VatRate } from '../common/schemas';
import { allocateProportionally } from '../money/allocateProportionally';
import { calculateLineTotal } from '../orders/calculateLineTotal';
import type { ReceiptContent, ReceiptLine, Seller, VatTotal } from './receiptContent';

const VAT_RATES: VatRate[] = [19, 7, 0];

export interface TaxedAmount {
  rate: VatRate;
  grossCents: number;
}

export interface ReceiptTotals {
  /** Goods and deposit, minus discounts and returned deposit. Excludes the tip. */
  totalCents: number;
  vatTotals: VatTotal[];
}

/** Returns `magnitude` with the sign of `reference`, and never -0. */
function copySign(magnitude: number, reference: number): number {
  return reference < 0 ? 0 - magnitude : magnitude;
}

/** Rounds half away from zero, so that a reversal negates the VAT exactly. */
export function calculateVat({ rate, grossCents }: TaxedAmount): number {
  return copySign(Math.round((Math.abs(grossCents) * rate) / (100 + rate)), grossCents);
}

/** A small business (§ 19 UStG) charges no VAT. */
export function getChargedRate(seller: Seller, vatRate: VatRate): VatRate {
  return seller.isSmallBusiness ? 0 : vatRate;
}

export function calculateReceiptLineTotal(line: ReceiptLine): number {
  return calculateLineTotal(line, line.qty) - line.discountCents;
}

function sumByRate(amounts: TaxedAmount[]): TaxedAmount[] {
  return VAT_RATES.map((rate) => ({
    rate,
    grossCents: sumBy(amounts, (amount) => (amount.rate === rate ? amount.grossCents : 0)),
  })).filter((amount) => amount.grossCents !== 0);
}

/** A tip that the club keeps is taxed at the rates of the bill. A tip for staff is not taxed. */
export function splitTaxableTip({ seller, lines, tipCents }: ReceiptContent): TaxedAmount[] {
  if (seller.tipRecipient === 'staff' || tipCents === 0) return [];
  const sales = sumByRate(
    lines.map((line) => ({
      rate: getChargedRate(seller, line.vatRate),
      grossCents: calculateLineTotal(line, line.qty),
    })),
  );
  if (sales.length === 0) return [{ rate: getChargedRate(seller, 19), grossCents: tipCents }];
  const shares = allocateProportionally(
    Math.abs(tipCents),
    sales.map((sale) => Math.abs(sale.grossCents)),
  );
  return sales.map(({ rate }, index) => ({ rate, grossCents: copySign(shares[index] ?? 0, tipCents) }));
}

/** Calculates the total and the VAT, which is rounded once per rate. */
export function calculateReceiptTotals(content: ReceiptContent): ReceiptTotals {
  const { seller, lines, depositReturns } = content;
  const amounts = [
    ...lines.map((line) => ({
      rate: getChargedRate(seller, line.vatRate),
      grossCents: calculateReceiptLineTotal(line),
    })),
    ...depositReturns.map(({ vatRate, count, depositCents }) => ({
      rate: getChargedRate(seller, vatRate),
      grossCents: -count * depositCents,
    })),
  ];
  return {
    totalCents: sumBy(amounts, (amount) => amount.grossCents),
    vatTotals: sumByRate([...amounts, ...splitTaxableTip(content)]).map((amount) => ({
      ...amount,
      vatCents: calculateVat(amount),
    })),
  };
}
