import { getActiveRoles, hasPermission, type Permission, type Role } from '@wimpel/domain/accounts/permissions';
import type { ServerContext } from '../context';
import type { ClubScope, FestivalScope } from '../database/tables';
import { getSalesSettings, type SalesSettings } from '../festivals/salesSettings';
import { HttpError } from '../http/HttpError';
import { deferUnknownUser } from '../nodes/replicationLag';
import { findUserAccess, type UserAccess } from './accountQueries';
import { verifyToken, type TokenClaims, type TokenUse } from './tokens';

export type AuthenticatedUser = ClubScope & UserAccess;

export interface Member extends AuthenticatedUser, FestivalScope, Pick<SalesSettings, 'festival' | 'plans'> {
  roles: Role[];
}

/** Throws 401 unless the token is valid and unrevoked. Reads the database, so a revocation applies at once. */
export async function authenticateUser(
  context: ServerContext,
  token: string,
  use: TokenUse,
): Promise<AuthenticatedUser & TokenClaims> {
  const claims = await verifyToken(context, token, use);
  const scope = { db: context.db, clubId: claims.clubId };
  const access = await findUserAccess(scope, claims.userId);
  if (!access) await deferUnknownUser(context, claims);
  if (!access || access.isArchived || access.revocationCount > claims.revocationCount) {
    throw new HttpError('unauthorized', `${use} token was revoked`);
  }
  // The token's `revocationCount` is the higher one if this node still lacks a revocation from before the sign-in.
  return { ...scope, ...access, ...claims };
}

/** Throws 404 if the festival is not one of the user's club, and 403 if the user lacks `permission` there. */
export async function authorizeMember(
  user: AuthenticatedUser,
  festivalId: string,
  permission: Permission,
): Promise<Member> {
  const { festival, plans } = await getSalesSettings({ ...user, festivalId }, user.settingsRevision);
  const roles = getActiveRoles(user.grants, festivalId);
  if (!hasPermission(roles, permission)) {
    throw new HttpError('forbidden', `userId ${user.userId} lacks permission ${permission}`);
  }
  return { ...user, festivalId, festival, plans, roles };
}
