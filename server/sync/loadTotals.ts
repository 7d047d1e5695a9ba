import type { FestivalTotals } from '@wimpel/domain/sync/totals';
import type { Member } from '../accounts/authentication';
import { loadFreeTierUsage } from '../plans/planQueries';
import { listFailedSlips } from '../printing/slipQueries';
import { listRemotelyClosedShiftIds, loadDepositOutstanding } from '../shifts/shiftQueries';
import { loadPromotionUsage } from '../vouchers/voucherQueries';
import { loadStockLevels } from '../stock/stockQueries';

/** Runs in every pull that has changes, so no query here may grow with the festival's sales. */
export async function loadTotals(member: Member, nowMs: number): Promise<FestivalTotals> {
  return {
    depositOutstandingCents: await loadDepositOutstanding(member),
    freeTier: await loadFreeTierUsage(member, nowMs),
    usageByPromotionId: await loadPromotionUsage(member),
    remotelyClosedShiftIds: await listRemotelyClosedShiftIds(member),
    stock: member.festival.modules.stock ? await loadStockLevels(member) : {},
    failedSlips: member.festival.modules.printing ? await listFailedSlips(member, member.userId) : [],
  };
}
