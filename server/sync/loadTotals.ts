import type { FestivalTotals } from '@wimpel/domain/sync/totals';
import type { Member } from '../accounts/authentication';
import { PREPARED } from '../database/preparedStatements';
import { loadFreeTierUsage } from '../plans/planQueries';
import { listFailedSlips } from '../printing/slipQueries';
import { selectDepositOutstanding, selectRemotelyClosedShiftIds } from '../shifts/shiftQueries';
import { selectStockLevels } from '../stock/stockQueries';
import { selectPromotionUsage } from '../vouchers/voucherQueries';

/** Runs in every pull that has changes, so the totals share one statement and none may grow with the sales. */
export async function loadTotals(member: Member, nowMs: number): Promise<FestivalTotals> {
  const { modules } = member.festival;
  const { stock, ...cashTotals } = await member.db
    .selectNoFrom([
      selectDepositOutstanding(member).as('depositOutstandingCents'),
      selectPromotionUsage(member).as('usageByPromotionId'),
      selectRemotelyClosedShiftIds(member).as('remotelyClosedShiftIds'),
      selectStockLevels(member).as('stock'),
    ])
    .modifyEnd(PREPARED)
    .executeTakeFirstOrThrow();

  return {
    freeTier: await loadFreeTierUsage(member, member.plans, nowMs),
    stock: modules.stock ? stock : {},
    failedSlips: modules.printing ? await listFailedSlips(member, member.userId) : [],
    ...cashTotals,
  };
}
