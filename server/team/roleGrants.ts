import { randomUUID } from 'node:crypto';
import type { RoleGrant } from '@wimpel/domain/accounts/accountSettings';
import type { Role } from '@wimpel/domain/accounts/permissions';
import type { ClubWrite } from '../changes/runClubWrite';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import type { ClubScope } from '../database/tables';
import { findSettings } from '../settings/settingQueries';
import { saveSettings } from '../settings/writeSettings';

/** Returns the user's unrevoked grants at all festivals. */
export async function listActiveGrants(scope: ClubScope, userId: string): Promise<RoleGrant[]> {
  const rows = await scope.db
    .selectFrom('roleGrants')
    .select('id')
    .where((builder) => builder.and({ clubId: scope.clubId, userId, isArchived: false }))
    .execute();
  return findSettings(
    scope,
    'roleGrant',
    rows.map((row) => row.id),
  );
}

export async function listAdminIds({ db, clubId }: ClubScope): Promise<string[]> {
  const admins = await db
    .selectFrom('roleGrants')
    .select('userId')
    .distinct()
    .where((builder) => builder.and({ clubId, role: 'admin', isArchived: false }))
    .where('festivalId', 'is', null)
    .execute();
  return admins.map((admin) => admin.userId);
}

export async function isLastAdmin(scope: ClubScope, userId: string): Promise<boolean> {
  const adminIds = await listAdminIds(scope);
  return adminIds.length === 1 && adminIds[0] === userId;
}

/** Grants `admin` for the whole club and any other role for the festival. */
export async function grantRoles(write: FestivalWrite, members: { userId: string; roles: Role[] }[]): Promise<void> {
  const grants = members.flatMap(({ userId, roles }) =>
    roles.map((role) => ({
      type: 'roleGrant' as const,
      id: randomUUID(),
      festivalId: role === 'admin' ? null : write.festivalId,
      isArchived: false,
      userId,
      role,
    })),
  );
  await saveSettings(write, grants);
}

export async function revokeGrants(write: ClubWrite, grants: RoleGrant[]): Promise<void> {
  await saveSettings(
    write,
    grants.map((grant) => ({ ...grant, isArchived: true })),
  );
}
