import { CLUB_DEFAULTS } from '@wimpel/domain/accounts/accountSettings';
import { getCalendarDay, getDayBounds } from '@wimpel/domain/plans/calendarDays';
import type { Entitlement } from '@wimpel/domain/plans/entitlement';
import { FREE_ORDERS_PER_DAY, isUnlockedAt, type ClubPlans, type FreeTierUsage } from '@wimpel/domain/plans/freeTier';
import type { ClubScope, FestivalScope } from '../database/tables';
import { findSetting, listClubSettingsWithArchived } from '../settings/settingQueries';
import { listAdminIds } from '../team/roleGrants';

/** Refunded entitlements are included. */
export function listEntitlements(scope: ClubScope): Promise<Entitlement[]> {
  return listClubSettingsWithArchived(scope, 'entitlement');
}

export async function loadClubPlans(scope: ClubScope): Promise<ClubPlans> {
  const { timeZone } = (await findSetting(scope, 'club', scope.clubId)) ?? CLUB_DEFAULTS;
  return { timeZone, entitlements: await listEntitlements(scope) };
}

/** Returns the club's orders of the calendar day of `timeMs`, up to the free limit. */
export async function listCountedOrderIds(
  { db, clubId }: ClubScope,
  timeMs: number,
  timeZone: string,
): Promise<string[]> {
  const { start, end } = getDayBounds(timeMs, timeZone);
  const rows = await db
    .selectFrom('orders')
    .select('id')
    .where('clubId', '=', clubId)
    .where('countedAt', '>=', start)
    .where('countedAt', '<', end)
    .limit(FREE_ORDERS_PER_DAY)
    .execute();
  return rows.map((row) => row.id);
}

/** Returns `null` while the festival is unlocked. */
export async function loadFreeTierUsage(
  scope: FestivalScope,
  plans: ClubPlans,
  nowMs: number,
): Promise<FreeTierUsage | null> {
  if (isUnlockedAt(plans, scope.festivalId, nowMs)) return null;
  return {
    day: getCalendarDay(nowMs, plans.timeZone),
    orderIds: await listCountedOrderIds(scope, nowMs, plans.timeZone),
    adminIds: await listAdminIds(scope),
  };
}

/** Returns whether the festival takes no more orders today unless it is unlocked. */
export async function isFreeLimitReached(scope: FestivalScope, plans: ClubPlans, nowMs: number): Promise<boolean> {
  if (isUnlockedAt(plans, scope.festivalId, nowMs)) return false;
  return (await listCountedOrderIds(scope, nowMs, plans.timeZone)).length >= FREE_ORDERS_PER_DAY;
}
