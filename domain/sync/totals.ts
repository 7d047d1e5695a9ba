import type { PromotionUsage } from '../vouchers/voucherUses';

/** Sums over the whole festival, which a device cannot derive from its open orders. */
export interface FestivalTotals {
  depositOutstandingCents: number;
  usageByPromotionId: Record<string, PromotionUsage>;
  /** The shifts that were closed on another device than their own. */
  remotelyClosedShiftIds: string[];
}

export const EMPTY_TOTALS: FestivalTotals = {
  depositOutstandingCents: 0,
  usageByPromotionId: {},
  remotelyClosedShiftIds: [],
};
