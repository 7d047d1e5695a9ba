import { randomUUID } from 'node:crypto';
import { toTimestamp } from '@wimpel/domain/common/time';
import { addToDay, getCalendarDay } from '@wimpel/domain/plans/calendarDays';
import { FESTIVALS_PER_PLAN_YEAR } from '@wimpel/domain/plans/entitlement';
import type { FestivalWrite } from '@wimpel/server/changes/runFestivalWrite';
import { loadClubPlans } from '@wimpel/server/plans/planQueries';
import { saveSetting } from '@wimpel/server/settings/writeSettings';

const START_DATE = '2000-01-01';

/** Adds the festival to an annual plan that is long enough for past festivals and for tests that move the clock. */
export async function grantFakeUnlock(write: FestivalWrite): Promise<void> {
  const nowMs = write.context.clock.now();
  const { entitlements, timeZone } = await loadClubPlans(write);
  const plan = entitlements.find(
    ({ period, festivalIds }) => period?.startDate === START_DATE && festivalIds.length < FESTIVALS_PER_PLAN_YEAR,
  );
  await saveSetting(write, {
    type: 'entitlement',
    id: plan?.id ?? randomUUID(),
    festivalId: null,
    isArchived: false,
    kind: 'annual',
    purchasedAt: toTimestamp(nowMs),
    period: { startDate: START_DATE, endDate: addToDay(getCalendarDay(nowMs, timeZone), { years: 2, days: -1 }) },
    festivalIds: [...(plan?.festivalIds ?? []), write.festivalId],
    creditedTicketId: null,
  });
}
