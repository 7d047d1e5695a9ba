import type { FestivalTotals } from '@wimpel/domain/sync/totals';
import type { Member } from '../accounts/authentication';
import { loadFreeTierUsage } from '../plans/planQueries';
import { listFailedSlips, selectFailedSlips } from '../printing/slipQueries';
import { selectDepositOutstanding, selectRemotelyClosedShiftIds } from '../shifts/shiftQueries';
import { selectStockLevels } from '../stock/stockQueries';
import { selectPromotionUsage } from '../vouchers/voucherQueries';

/** Runs in every pull that has changes, so the totals share one statement and none may grow with the sales. */
export async function loadTotals(member: Member, nowMs: number): Promise<FestivalTotals> {
  const { modules } = member.festival;
  const { stock, hasFailedSlips, ...cashTotals } = await member.db
    .selectNoFrom((builder) => [
      selectDepositOutstanding(member).as('depositOutstandingCents'),
      selectPromotionUsage(member).as('usageByPromotionId'),
      selectRemotelyClosedShiftIds(member).as('remotelyClosedShiftIds'),
      selectStockLevels(member).as('stock'),
      builder.exists(selectFailedSlips(member, member.userId)).as('hasFailedSlips'),
    ])
    .executeTakeFirstOrThrow();

  return {
    freeTier: await loadFreeTierUsage(member, nowMs),
    stock: modules.stock ? stock : {},
    failedSlips: modules.printing && hasFailedSlips ? await listFailedSlips(member, member.userId) : [],
    ...cashTotals,
  };
}
