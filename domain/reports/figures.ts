import { orderBy, sum } from 'es-toolkit';
import type { VatRate } from '../common/schemas';
import { calculateMargin, type Margin } from '../stock/margins';
import { groupByArticle, groupByCategory } from './groupArticles';
import { ARTICLE_MEASURES, sumMeasures, type ArticleSums, type TotalSums } from './measures';
import type { ArticleSales, CategoryLabel, Costs } from './report';

export interface VatRow {
  rate: VatRate;
  grossCents: number;
  vatCents: number;
  /** Includes the VAT on deposit and taxed tips. */
  receiptVatCents: number;
}

export interface PaymentTypeRow {
  type: 'cash' | 'voucher';
  amountCents: number;
  billCount: number;
}

export function calculateNetRevenue(totals: TotalSums): number {
  return totals.revenueCents - totals.standardVatCents - totals.reducedVatCents;
}

/** Takes each bill as it was paid, so a later reversal does not lower the average. `null` without a bill. */
export function calculateAverageBill({ revenueCents, reversedCents, billCount }: TotalSums): number | null {
  return billCount > 0 ? Math.round((revenueCents + reversedCents) / billCount) : null;
}

export function listVatRows(totals: TotalSums): VatRow[] {
  const untaxedCents = totals.revenueCents - totals.standardRevenueCents - totals.reducedRevenueCents;
  const rows: VatRow[] = [
    {
      rate: 19,
      grossCents: totals.standardRevenueCents,
      vatCents: totals.standardVatCents,
      receiptVatCents: totals.standardReceiptVatCents,
    },
    {
      rate: 7,
      grossCents: totals.reducedRevenueCents,
      vatCents: totals.reducedVatCents,
      receiptVatCents: totals.reducedReceiptVatCents,
    },
    { rate: 0, grossCents: untaxedCents, vatCents: 0, receiptVatCents: 0 },
  ];
  return rows.filter((row) => row.grossCents !== 0 || row.vatCents !== 0 || row.receiptVatCents !== 0);
}

/** A bill that was paid both ways is split by amount and counts in both rows. */
export function listPaymentTypes(totals: TotalSums): PaymentTypeRow[] {
  return [
    { type: 'cash', amountCents: totals.revenueCents, billCount: totals.cashBillCount },
    { type: 'voucher', amountCents: totals.discountCents, billCount: totals.voucherBillCount },
  ];
}

/** Covers only the units that were sold with a recipe, and is `null` if there are none. */
export function calculateSalesMargin({ costedQty, costedRevenueCents, soldCostCents }: ArticleSums): Margin | null {
  return calculateMargin(costedRevenueCents, costedQty === 0 ? null : soldCostCents);
}

export function calculateUnitMargin(sums: ArticleSums): number | null {
  const margin = calculateSalesMargin(sums);
  return margin && Math.round(margin.cents / sums.costedQty);
}

/** Returns the cash from goods and deposit, as a shift report does. */
export function calculatePersonTakings(sums: TotalSums): number {
  return sums.revenueCents + sums.depositTakenCents - sums.depositReturnedCents;
}

/** Returns the mean price before discounts, or `null` if nothing was sold. */
export function calculateAveragePrice({ soldQty, revenueCents, discountCents }: ArticleSums): number | null {
  return soldQty > 0 ? Math.round((revenueCents + discountCents) / soldQty) : null;
}

export function sumArticles(articles: ArticleSums[]): ArticleSums {
  return sumMeasures(ARTICLE_MEASURES, articles);
}

/** Returns the categories with the highest revenue first. */
export function sumByCategory(articles: ArticleSales[]): (CategoryLabel & ArticleSums)[] {
  const categories = groupByCategory(articles).map(({ label, items }) => ({ ...label, ...sumArticles(items) }));
  return orderBy(categories, ['revenueCents'], ['desc']);
}

/** Sums each article across festivals, and returns the highest revenue first. */
export function sumByArticle(articles: ArticleSales[]): ArticleSales[] {
  const merged = groupByArticle(articles).map(({ label, items }) => ({ ...label, ...sumArticles(items) }));
  return orderBy(merged, ['revenueCents'], ['desc']);
}

export function sumOtherExpenses({ expenseCentsByGroup }: Costs): number {
  return sum(Object.values(expenseCentsByGroup)) - expenseCentsByGroup.goods;
}

export function sumCosts(costs: Costs): number {
  return costs.goodsCostCents + sumOtherExpenses(costs);
}

/** Starts from gross revenue, because costs are entered as they were paid, with VAT. */
export function calculateResult(revenueCents: number, costs: Costs): number {
  return revenueCents - sumCosts(costs);
}

/** Returns the rounded change in percent, or `null` if `baseValue` gives no base for one. */
export function calculateChangePercent(value: number | null, baseValue: number | null): number | null {
  if (value === null || baseValue === null || baseValue <= 0) return null;
  return Math.round((100 * (value - baseValue)) / baseValue);
}
