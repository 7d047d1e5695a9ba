import { getActiveRoles, hasPermission, type Permission, type Role } from '@wimpel/domain/accounts/permissions';
import type { Festival } from '@wimpel/domain/festivals/festival';
import type { ServerContext } from '../context';
import type { ClubScope, FestivalScope } from '../database/tables';
import { HttpError } from '../http/HttpError';
import { deferUnknownUser } from '../nodes/replicationLag';
import { getSetting } from '../settings/settingQueries';
import { listUserAccess, type UserAccess } from './accountQueries';
import { verifyToken, type TokenClaims, type TokenUse } from './tokens';

export type AuthenticatedUser = ClubScope & UserAccess;

export interface Member extends AuthenticatedUser, FestivalScope {
  festival: Festival;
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
  const [access] = await listUserAccess(scope, [claims.userId]);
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
  const festival = await getSetting({ ...user, festivalId }, 'festival', festivalId, 'festivalId');
  const roles = getActiveRoles(user.grants, festivalId);
  if (!hasPermission(roles, permission)) {
    throw new HttpError('forbidden', `userId ${user.userId} lacks permission ${permission}`);
  }
  return { ...user, festivalId, festival, roles };
}
