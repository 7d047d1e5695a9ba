import { activateEntitlement, getActivationRefusal } from '@wimpel/domain/plans/activateEntitlement';
import { getCalendarDay } from '@wimpel/domain/plans/calendarDays';
import type { Entitlement } from '@wimpel/domain/plans/entitlement';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { HttpError } from '../http/HttpError';
import { getSetting } from '../settings/settingQueries';
import { saveSetting } from '../settings/writeSettings';
import { loadClubPlans } from './planQueries';
import { releaseHeldOrders } from './releaseHeldOrders';

/** Uses a ticket or one festival of an annual plan. A request may be repeated. */
export async function unlockFestival(write: FestivalWrite, entitlementId: string): Promise<Entitlement> {
  const { festivalId, context } = write;
  const entitlement = await getSetting(write, 'entitlement', entitlementId, 'entitlementId');
  if (entitlement.festivalIds.includes(festivalId)) return entitlement;

  const { entitlements, timeZone } = await loadClubPlans(write);
  const today = getCalendarDay(context.clock.now(), timeZone);
  const refusal = getActivationRefusal(entitlement, today);
  if (refusal) throw new HttpError(refusal, `entitlementId ${entitlementId} cannot cover another festival`);

  const activated = await saveSetting(write, activateEntitlement(entitlement, { entitlements, festivalId, today }));
  await releaseHeldOrders(write);
  return activated;
}
