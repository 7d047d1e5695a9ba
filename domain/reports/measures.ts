import { sumBy } from 'es-toolkit';

// Every measure is additive, so sums over any time, person or article agree. docs/reports.md defines them.

export const TOTAL_MEASURES = [
  'orderCount',
  'billCount',
  'cashBillCount',
  'voucherBillCount',
  'revenueCents',
  'reversedCents',
  'discountCents',
  'tipCents',
  'depositTakenCents',
  'depositReturnedCents',
  'standardRevenueCents',
  'standardVatCents',
  'standardReceiptVatCents',
  'reducedRevenueCents',
  'reducedVatCents',
  'reducedReceiptVatCents',
  'cancelledQty',
  'cancelledCents',
  'writtenOffCents',
] as const;

export const ARTICLE_MEASURES = [
  'soldQty',
  'revenueCents',
  'discountCents',
  'costedQty',
  'costedRevenueCents',
  'soldCostCents',
  'ownUseQty',
  'ownUseCostCents',
  'lossCostCents',
] as const;

export type TotalSums = Record<(typeof TOTAL_MEASURES)[number], number>;
/** `costedQty` and `costedRevenueCents` are the part of the sales that had a recipe. */
export type ArticleSums = Record<(typeof ARTICLE_MEASURES)[number], number>;

/** What one record or order adds to the row with `key`. */
export interface Fact<Key, Sums> {
  key: Key;
  values: Partial<Sums>;
}

export type TotalFact = Fact<{ slotStart: string; userId: string }, TotalSums>;
export type ArticleFact = Fact<{ slotStart: string; articleId: string }, ArticleSums>;
export type WaitFact = Fact<{ slotStart: string; articleId: string; seconds: number }, { lineCount: number }>;

export interface ReportFacts {
  totals: TotalFact[];
  articles: ArticleFact[];
  waits: WaitFact[];
}

export function sumMeasures<Measure extends string>(
  measures: readonly Measure[],
  items: Partial<Record<NoInfer<Measure>, number>>[],
): Record<Measure, number> {
  const entries = measures.map((measure) => [measure, sumBy(items, (item) => item[measure] ?? 0)]);
  return Object.fromEntries(entries);
}
