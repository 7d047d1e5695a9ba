import { randomInt, randomUUID } from 'node:crypto';
import { createShortCode } from '@wimpel/domain/common/shortCodes';
import { toTimestamp } from '@wimpel/domain/common/time';
import {
  ADMIN_INVITATION_VALIDITY_MS,
  getJoinCodeValidityMs,
  INVITATION_CODE_LENGTH,
  REJOIN_CODE_VALIDITY_MS,
  type Invitation,
  type IssuedCode,
} from '@wimpel/domain/team/invitation';
import type { AdminInvitationRequest, JoinCodeRequest } from '@wimpel/domain/team/invitationRequests';
import { isAdmin } from '@wimpel/domain/team/members';
import { findCredential } from '../accounts/accountQueries';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { HttpError } from '../http/HttpError';
import { getSetting } from '../settings/settingQueries';
import { saveSetting } from '../settings/writeSettings';
import { archiveInvitations } from './archiveInvitations';
import { hashInvitationCode, listOpenInvitations } from './invitationQueries';
import { getTeamMember } from './memberQueries';
import { sendInvitationJob } from './sendInvitationJob';

type InvitationFields = Pick<Invitation, 'kind' | 'createdBy'> & Partial<Pick<Invitation, 'role' | 'email' | 'userId'>>;

/** Also archives expired invitations, so that the unarchived ones stay few. */
async function issueCode(write: FestivalWrite, fields: InvitationFields, validityMs: number): Promise<IssuedCode> {
  const nowMs = write.context.clock.now();
  const code = createShortCode(INVITATION_CODE_LENGTH, randomInt);
  const expiresAt = toTimestamp(nowMs + validityMs);
  await archiveInvitations(write, (invitation) => invitation.expiresAt <= toTimestamp(nowMs));
  await saveSetting(write, {
    type: 'invitation',
    id: randomUUID(),
    festivalId: write.festivalId,
    isArchived: false,
    codeHash: hashInvitationCode(code),
    code: fields.kind === 'join' ? code : null,
    expiresAt,
    role: null,
    email: null,
    userId: null,
    redemptionId: null,
    ...fields,
  });
  return { code, expiresAt };
}

/** Returns the role's open code if it has one, so that a repeated request creates no second code. */
export async function issueJoinCode(
  write: FestivalWrite,
  createdBy: string,
  { role, validity }: JoinCodeRequest,
): Promise<IssuedCode> {
  const nowMs = write.context.clock.now();
  const existing = (await listOpenInvitations(write, nowMs)).find((invitation) => invitation.role === role);
  if (existing?.code) return { code: existing.code, expiresAt: existing.expiresAt };

  const festival = await getSetting(write, 'festival', write.festivalId);
  const { timeZone } = await getSetting(write, 'club', write.clubId);
  const validityMs = getJoinCodeValidityMs(validity, festival, timeZone, nowMs);
  return issueCode(write, { kind: 'join', createdBy, role }, validityMs);
}

/** Returns the code as well as mailing it, because an on-site node may be unable to send mail. */
export async function inviteAdmin(
  write: FestivalWrite,
  createdBy: string,
  { email, language }: AdminInvitationRequest,
): Promise<IssuedCode> {
  if (await findCredential(write.db, email)) {
    throw new HttpError('emailTaken', 'email belongs to an existing account', 'email');
  }
  await archiveInvitations(write, (invitation) => invitation.email === email);
  const issued = await issueCode(write, { kind: 'admin', createdBy, email }, ADMIN_INVITATION_VALIDITY_MS);
  await sendInvitationJob.enqueue(write.db, { code: issued.code, language });
  return issued;
}

/** Replaces any earlier rejoin code of the member. */
export async function issueRejoinCode(write: FestivalWrite, createdBy: string, userId: string): Promise<IssuedCode> {
  if (isAdmin(await getTeamMember(write, userId))) {
    throw new HttpError('invalidInput', `userId ${userId} is an admin and must sign in with a password`, 'id');
  }
  await archiveInvitations(write, (invitation) => invitation.userId === userId);
  return issueCode(write, { kind: 'rejoin', createdBy, userId }, REJOIN_CODE_VALIDITY_MS);
}
