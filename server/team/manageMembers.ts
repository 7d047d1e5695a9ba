import { isAdmin, type HelperRole } from '@wimpel/domain/team/members';
import { difference, uniq } from 'es-toolkit';
import { revokeTokens } from '../accounts/revokeTokens';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { HttpError } from '../http/HttpError';
import { archiveInvitations } from './archiveInvitations';
import { getTeamMember, listFormerMembers } from './memberQueries';
import { grantRoles, isLastAdmin, listActiveGrants, revokeGrants } from './roleGrants';

/** Replaces the member's roles, that of admin included. Empty `roles` remove the member from the festival. */
export async function setMemberRoles(write: FestivalWrite, userId: string, roles: HelperRole[]): Promise<void> {
  const member = await getTeamMember(write, userId);
  if (await isLastAdmin(write, userId)) throw new HttpError('lastAdmin', `userId ${userId} is the last admin`);

  const obsoleteGrants = (await listActiveGrants(write, userId))
    .filter((grant) => grant.festivalId === null || grant.festivalId === write.festivalId)
    .filter((grant) => grant.role === 'admin' || !roles.includes(grant.role));
  await revokeGrants(write, obsoleteGrants);
  await grantRoles(write, [{ userId, roles: difference(uniq(roles), member.roles) }]);
  // A former admin has seen the personal codes that they issued and could return with one.
  await archiveInvitations(write, ({ kind, createdBy }) => kind !== 'join' && createdBy === userId);
}

/** Ends the member's sign-ins on all devices and invalidates their rejoin code. */
export async function signOutMember(write: FestivalWrite, userId: string): Promise<void> {
  await getTeamMember(write, userId);
  await revokeTokens(write, userId);
  await archiveInvitations(write, (invitation) => invitation.userId === userId);
}

/** Also signs the member out, so that no sign-in that began with a code ever has an admin's rights. */
export async function promoteMember(write: FestivalWrite, userId: string): Promise<void> {
  const member = await getTeamMember(write, userId);
  if (isAdmin(member)) return;
  if (member.email === null) throw new HttpError('credentialRequired', `userId ${userId} has no email and password`);
  await signOutMember(write, userId);
  await grantRoles(write, [{ userId, roles: ['admin'] }]);
}

/** Gives each former member among `userIds` the roles of their latest festival. */
export async function addFormerMembers(write: FestivalWrite, userIds: string[]): Promise<void> {
  const formerMembers = await listFormerMembers(write);
  await grantRoles(
    write,
    formerMembers.filter(({ userId }) => userIds.includes(userId)),
  );
}
