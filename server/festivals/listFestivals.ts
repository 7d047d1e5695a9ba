import { getActiveRoles } from '@wimpel/domain/accounts/permissions';
import { compareStrings } from '@wimpel/domain/common/compareStrings';
import type { FestivalListItem } from '@wimpel/domain/festivals/festival';
import type { AuthenticatedUser } from '../accounts/authentication';
import { listClubSettings } from '../settings/settingQueries';

/** Returns the festivals at which the user has a role, latest first. */
export async function listFestivals(user: AuthenticatedUser): Promise<FestivalListItem[]> {
  const festivals = await listClubSettings(user, 'festival');
  return festivals
    .map((festival) => ({ ...festival, roles: getActiveRoles(user.grants, festival.id) }))
    .filter((festival) => festival.roles.length > 0)
    .sort((left, right) => compareStrings(right.startDate, left.startDate));
}
