import type { StockLevels } from '../stock/stockLevels';

/** Sums over the whole festival, which a device cannot derive from its open orders. */
export interface FestivalTotals {
  /** Empty while the stock module is off. */
  stock: StockLevels;
}

export const EMPTY_TOTALS: FestivalTotals = { stock: {} };
