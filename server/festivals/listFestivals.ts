import { getActiveRoles } from '@wimpel/domain/accounts/permissions';
import { compareStrings } from '@wimpel/domain/common/compareStrings';
import type { FestivalListItem } from '@wimpel/domain/festivals/festival';
import { getCalendarDay } from '@wimpel/domain/plans/calendarDays';
import { getUnlockFields } from '@wimpel/domain/plans/unlock';
import type { AuthenticatedUser } from '../accounts/authentication';
import { loadClubPlans } from '../plans/planQueries';
import { listClubSettings } from '../settings/settingQueries';

/** Returns the festivals at which the user has a role, latest first. */
export async function listFestivals(user: AuthenticatedUser, nowMs: number): Promise<FestivalListItem[]> {
  const festivals = await listClubSettings(user, 'festival');
  const { entitlements, timeZone } = await loadClubPlans(user);
  const today = getCalendarDay(nowMs, timeZone);
  return festivals
    .map((festival) => ({ ...festival, ...getUnlockFields(entitlements, festival.id, today) }))
    .map((festival) => ({ ...festival, roles: getActiveRoles(user.grants, festival.id) }))
    .filter((festival) => festival.roles.length > 0)
    .sort((left, right) => compareStrings(right.startDate, left.startDate));
}
