import type { TokenPair } from '@wimpel/domain/accounts/authSchemas';
import { getActiveRoles, type Role } from '@wimpel/domain/accounts/permissions';
import type { Invitation } from '@wimpel/domain/team/invitation';
import type { AdminJoinRequest, JoinRequest, RejoinRequest } from '@wimpel/domain/team/invitationRequests';
import { getRedemptionId } from '@wimpel/domain/team/getRedemptionId';
import { hashPassword } from '../accounts/passwords';
import { revokeTokens } from '../accounts/revokeTokens';
import { saveCredential } from '../accounts/saveCredential';
import { issueTokens, type UserKey } from '../accounts/signIn';
import { signTokenPair } from '../accounts/tokens';
import { runFestivalWrite, type FestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import type { FestivalScope } from '../database/tables';
import { findSetting } from '../settings/settingQueries';
import { saveSetting } from '../settings/writeSettings';
import { createInvalidCodeError, getUsableInvitation, locateInvitation } from './invitationQueries';
import { grantRoles, listActiveGrants } from './roleGrants';

/** Checks the code under the club's write lock, so that two requests cannot both use a single-use code. */
async function redeemCode(
  context: ServerContext,
  { code, requestId }: RejoinRequest,
  redeem: (write: FestivalWrite, invitation: Invitation, redemptionId: string) => Promise<TokenPair>,
): Promise<TokenPair> {
  const { id, ...scope } = await locateInvitation(context.db, code);
  const redemptionId = getRedemptionId(id, requestId);
  return runFestivalWrite(context, scope, async (write) =>
    redeem(write, await getUsableInvitation(write, id, context.clock.now(), redemptionId), redemptionId),
  );
}

/** A repeated call changes nothing, and its tokens are invalid if the user was signed out meanwhile. */
async function createMember(write: FestivalWrite, userId: string, displayName: string, role: Role): Promise<TokenPair> {
  if (!(await findSetting(write, 'user', userId))) {
    await saveSetting(write, { type: 'user', id: userId, festivalId: null, isArchived: false, displayName });
    await grantRoles(write, [{ userId, roles: [role] }]);
  }
  return signTokenPair(write.context, { clubId: write.clubId, userId, revocationCount: 0 });
}

export function joinAsHelper(context: ServerContext, request: JoinRequest): Promise<TokenPair> {
  return redeemCode(context, request, (write, { role }, redemptionId) => {
    if (role === null) throw createInvalidCodeError();
    return createMember(write, redemptionId, request.displayName, role);
  });
}

export function joinAsAdmin(context: ServerContext, request: AdminJoinRequest): Promise<TokenPair> {
  return redeemCode(context, request, async (write, invitation, redemptionId) => {
    const { kind, email } = invitation;
    if (kind !== 'admin') throw createInvalidCodeError();
    if (invitation.redemptionId === null) {
      await saveCredential(write, redemptionId, { email, passwordHash: await hashPassword(request.password) });
      await saveSetting(write, { ...invitation, redemptionId, email: null });
    }
    return createMember(write, redemptionId, request.displayName, 'admin');
  });
}

/** Returns the user of a rejoin code. Throws 400 if that user has become an admin or left the festival. */
export async function getRejoiningUserId(scope: FestivalScope, { userId }: Invitation): Promise<string> {
  if (userId === null) throw createInvalidCodeError();
  const roles = getActiveRoles(await listActiveGrants(scope, userId), scope.festivalId);
  if (roles.length === 0 || roles.includes('admin')) throw createInvalidCodeError();
  return userId;
}

/** Signs a helper in to their existing account and out on every other device. */
export function rejoinAsHelper(context: ServerContext, request: RejoinRequest): Promise<TokenPair> {
  return redeemCode(context, request, async (write, invitation, redemptionId) => {
    const userId = await getRejoiningUserId(write, invitation);
    if (invitation.redemptionId === null) {
      await saveSetting(write, { ...invitation, redemptionId });
      await revokeTokens(write, userId);
    }
    // Within the transaction, so that a promotion that follows it invalidates these tokens.
    return issueTokens({ ...context, db: write.db }, { clubId: write.clubId, userId });
  });
}

/** Gives a signed-in user the role of a join code of their own club. */
export async function addRoleByCode(context: ServerContext, { clubId, userId }: UserKey, code: string): Promise<void> {
  const { id, ...scope } = await locateInvitation(context.db, code);
  if (scope.clubId !== clubId) throw createInvalidCodeError();

  await runFestivalWrite(context, scope, async (write) => {
    const { role } = await getUsableInvitation(write, id, context.clock.now());
    if (role === null) throw createInvalidCodeError();
    const roles = getActiveRoles(await listActiveGrants(write, userId), write.festivalId);
    if (!roles.includes(role) && !roles.includes('admin')) await grantRoles(write, [{ userId, roles: [role] }]);
  });
}
