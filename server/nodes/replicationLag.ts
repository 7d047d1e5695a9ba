import { getGrantedRoles, type GrantScope } from '@wimpel/domain/accounts/permissions';
import { MINUTE_MS, toTimestamp } from '@wimpel/domain/common/time';
import { operationSchema } from '@wimpel/domain/sync/operation';
import type { PushRequest } from '@wimpel/domain/sync/protocol';
import type { AuthenticatedUser } from '../accounts/authentication';
import type { UserKey } from '../accounts/signIn';
import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import { findSetting } from '../settings/settingQueries';
import { findPeer, findPeerState } from './peerQueries';

const CLOCK_TOLERANCE_MS = MINUTE_MS;

/**
 * Call before refusing a device because `subject` is unknown. Throws 503 if the club has another node, which
 * may have failed before it replicated `subject`. The device then keeps selling as if it were offline.
 */
async function deferIfPaired(context: ServerContext, clubId: string, subject: string): Promise<void> {
  if (await findPeer(context, clubId)) throw new HttpError('notReplicated', `${subject} has not reached this node`);
}

export async function deferUnknownUser(context: ServerContext, { clubId, userId }: UserKey): Promise<void> {
  await deferIfPaired(context, clubId, `userId ${userId}`);
  if (context.nodeKind === 'onSite' && !(await findSetting({ db: context.db, clubId }, 'club', clubId))) {
    throw new HttpError('wrongNode', `this node does not hold clubId ${clubId}`);
  }
}

export async function deferUnknownMember(
  context: ServerContext,
  user: AuthenticatedUser,
  festivalId: string,
): Promise<void> {
  const grantedFestivalIds = user.grants.map((grant) => grant.festivalId);
  if (grantedFestivalIds.includes(festivalId)) return;
  if (grantedFestivalIds.includes(null) && (await findSetting(user, 'festival', festivalId))) return;
  await deferIfPaired(context, user.clubId, `membership in festivalId ${festivalId}`);
}

/** Throws 503 if an operation relies on a role that the other node may have granted. A refusal would void the sale. */
export async function deferUnknownRoles(
  context: ServerContext,
  clubId: string,
  push: PushRequest,
  getGrants: (userId: string) => GrantScope[],
): Promise<void> {
  const peer = await findPeer(context, clubId);
  if (!peer) return;
  const caughtUpAt = (await findPeerState(context.db, peer))?.caughtUpAt;
  const completeUntil = caughtUpAt ? toTimestamp(Date.parse(caughtUpAt) - CLOCK_TOLERANCE_MS) : '';

  for (const { authorId, createdAt, knownRoles } of push.operations.flatMap(
    (body) => operationSchema.safeParse(body).data ?? [],
  )) {
    const grantedRoles = getGrantedRoles(getGrants(authorId), push.festivalId);
    if (createdAt > completeUntil && knownRoles.some((role) => !grantedRoles.includes(role))) {
      throw new HttpError('notReplicated', `a role of authorId ${authorId} has not reached this node`);
    }
  }
}
