import { CLUB_DEFAULTS } from '@wimpel/domain/accounts/accountSettings';
import { getCalendarDay, getDayBounds } from '@wimpel/domain/plans/calendarDays';
import type { Entitlement } from '@wimpel/domain/plans/entitlement';
import { FREE_ORDERS_PER_DAY, isUnlockedAt, type ClubPlans, type FreeTierUsage } from '@wimpel/domain/plans/freeTier';
import { omit } from 'es-toolkit';
import { sql } from 'kysely';
import { PREPARED } from '../database/preparedStatements';
import { joinColumns } from '../database/sqlNames';
import type { ClubScope, FestivalScope } from '../database/tables';
import { listSettingColumns } from '../settings/tables';
import { listAdminIds } from '../team/roleGrants';

/** One statement, because every push with an order runs it. Refunded entitlements are included. */
export async function loadClubPlans({ db, clubId }: ClubScope): Promise<ClubPlans> {
  const { rows } = await sql<{ timeZone: string; id: string | null }>`${PREPARED}
    select clubs.time_zone, ${joinColumns(listSettingColumns('entitlement'), 'entitlements.')}
    from clubs left join entitlements using (club_id) where club_id = ${clubId}`.execute(db);
  return {
    timeZone: rows[0]?.timeZone ?? CLUB_DEFAULTS.timeZone,
    entitlements: rows
      .filter((row) => row.id !== null)
      .map((row) => ({ ...omit(row, ['timeZone']), type: 'entitlement' }) as Entitlement),
  };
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
export async function loadFreeTierUsage(scope: FestivalScope, nowMs: number): Promise<FreeTierUsage | null> {
  const plans = await loadClubPlans(scope);
  if (isUnlockedAt(plans, scope.festivalId, nowMs)) return null;
  return {
    day: getCalendarDay(nowMs, plans.timeZone),
    orderIds: await listCountedOrderIds(scope, nowMs, plans.timeZone),
    adminIds: await listAdminIds(scope),
  };
}

/** Returns whether the festival takes no more orders today unless it is unlocked. */
export async function isFreeLimitReached(scope: FestivalScope, nowMs: number): Promise<boolean> {
  const plans = await loadClubPlans(scope);
  if (isUnlockedAt(plans, scope.festivalId, nowMs)) return false;
  return (await listCountedOrderIds(scope, nowMs, plans.timeZone)).length >= FREE_ORDERS_PER_DAY;
}
