import type { FestivalTotals } from '@wimpel/domain/sync/totals';
import type { Member } from '../accounts/authentication';
import { loadStockLevels } from '../stock/stockQueries';

/** Runs in every pull that has changes, so no query here may grow with the festival's sales. */
export async function loadTotals(member: Member): Promise<FestivalTotals> {
  return { stock: member.festival.modules.stock ? await loadStockLevels(member) : {} };
}
