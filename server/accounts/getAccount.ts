import type { Account } from '@wimpel/domain/accounts/authSchemas';
import { getActiveRoles } from '@wimpel/domain/accounts/permissions';
import { findSetting, getSetting } from '../settings/settingQueries';
import { isLastAdmin } from '../team/roleGrants';
import type { AuthenticatedUser } from './authentication';

export async function getAccount(user: AuthenticatedUser): Promise<Account> {
  const { userId, clubId, grants } = user;
  const [club, profile, credential] = await Promise.all([
    getSetting(user, 'club', clubId),
    getSetting(user, 'user', userId),
    findSetting(user, 'credential', userId),
  ]);
  return {
    userId,
    clubId,
    clubName: club.name,
    displayName: profile.displayName,
    email: credential?.email ?? null,
    isClubAdmin: getActiveRoles(grants, null).includes('admin'),
    isLastAdmin: await isLastAdmin(user, userId),
  };
}
