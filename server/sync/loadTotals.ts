import type { FestivalTotals } from '@wimpel/domain/sync/totals';
import type { Member } from '../accounts/authentication';

/** Runs in every pull that has changes, so no query here may grow with the festival's sales. */
export async function loadTotals(_member: Member): Promise<FestivalTotals> {
  return {};
}
