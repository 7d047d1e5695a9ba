import { createHash } from 'node:crypto';
import { isInvitationUsable, type Invitation, type OpenInvitation } from '@wimpel/domain/team/invitation';
import type { InvitationPreview } from '@wimpel/domain/team/invitationRequests';
import { pick } from 'es-toolkit';
import type { ServerContext } from '../context';
import type { Database, FestivalScope } from '../database/tables';
import { HttpError } from '../http/HttpError';
import { findSetting, getSetting, listClubSettings } from '../settings/settingQueries';

export function createInvalidCodeError(): HttpError {
  return new HttpError('invalidJoinCode', 'code is wrong, used, revoked or expired');
}

/** Not keyed like `hashCode`, because each node has its own secret and both must find the code. */
export function hashInvitationCode(code: string): string {
  return createHash('sha256').update(code).digest('hex');
}

/** Returns the club, festival and id of the invitation with this code. Throws 400 if there is none. */
export async function locateInvitation(db: Database, code: string): Promise<FestivalScope & { id: string }> {
  const key = await db
    .selectFrom('invitations')
    .select(['clubId', 'festivalId', 'id'])
    .where('codeHash', '=', hashInvitationCode(code))
    .executeTakeFirst();
  if (!key) throw createInvalidCodeError();
  return { db, ...key };
}

/** Throws 400 unless the invitation can be used. A closed festival takes no new helpers. */
export async function getUsableInvitation(
  scope: FestivalScope,
  id: string,
  nowMs: number,
  redemptionId: string | null = null,
): Promise<Invitation> {
  const invitation = await findSetting(scope, 'invitation', id);
  if (!invitation || !isInvitationUsable(invitation, nowMs, redemptionId)) throw createInvalidCodeError();
  const festival = await getSetting(scope, 'festival', scope.festivalId);
  if (invitation.kind === 'join' && festival.status === 'closed') throw createInvalidCodeError();
  return invitation;
}

export async function previewInvitation({ db, clock }: ServerContext, code: string): Promise<InvitationPreview> {
  const { id, ...scope } = await locateInvitation(db, code);
  const { kind, role, email, festivalId, userId } = await getUsableInvitation(scope, id, clock.now());
  const club = await getSetting(scope, 'club', scope.clubId);
  const festival = await getSetting(scope, 'festival', festivalId);
  const displayName = userId && (await getSetting(scope, 'user', userId)).displayName;
  return {
    kind,
    role,
    email,
    festivalId,
    displayName,
    clubId: club.id,
    clubName: club.name,
    festivalName: festival.name,
  };
}

/** Includes the admin invitations of all festivals, because they apply to the whole club. */
export async function listOpenInvitations(scope: FestivalScope, nowMs: number): Promise<OpenInvitation[]> {
  const invitations = await listClubSettings(scope, 'invitation');
  return invitations
    .filter(({ kind, festivalId }) => kind === 'admin' || festivalId === scope.festivalId)
    .filter((invitation) => isInvitationUsable(invitation, nowMs))
    .map((invitation) => pick(invitation, ['id', 'kind', 'code', 'role', 'email', 'expiresAt']));
}
