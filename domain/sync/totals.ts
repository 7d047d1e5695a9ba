import type { FreeTierUsage } from '../plans/freeTier';
import type { Slip } from '../printing/deriveSlip';
import type { PromotionUsage } from '../vouchers/voucherUses';
import type { StockLevels } from '../stock/stockLevels';

/** Sums over the whole festival, which a device cannot derive from its open orders. */
export interface FestivalTotals {
  depositOutstandingCents: number;
  /** `null` while the festival is unlocked. */
  freeTier: FreeTierUsage | null;
  usageByPromotionId: Record<string, PromotionUsage>;
  /** The shifts that were closed on another device than their own. */
  remotelyClosedShiftIds: string[];
  /** Empty while the stock module is off. */
  stock: StockLevels;
  /** The user's own unresolved failures. Empty while the printing module is off. */
  failedSlips: Slip[];
}

export const EMPTY_TOTALS: FestivalTotals = {
  depositOutstandingCents: 0,
  freeTier: null,
  usageByPromotionId: {},
  remotelyClosedShiftIds: [],
  stock: {},
  failedSlips: [],
};
