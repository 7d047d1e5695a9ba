/** Sums over the whole festival, which a device cannot derive from its open orders. */
export type FestivalTotals = Record<string, never>;

export const EMPTY_TOTALS: FestivalTotals = {};
