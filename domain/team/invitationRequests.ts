import { z } from 'zod';
import { emailSchema, languageSchema, newPasswordSchema, passwordSchema } from '../accounts/authSchemas';
import { idSchema, nameSchema } from '../common/schemas';
import { invitationCodeSchema, joinCodeValiditySchema, type Invitation } from './invitation';
import { helperRoleSchema } from './members';

export const joinCodeRequestSchema = z.object({ role: helperRoleSchema, validity: joinCodeValiditySchema });
/** `password` is that of the inviting admin. */
export const adminInvitationRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  language: languageSchema,
});

export const codeRequestSchema = z.object({ code: invitationCodeSchema });
/** `requestId` is random and known only to the device, which sends it again when it repeats the request. */
export const rejoinRequestSchema = codeRequestSchema.extend({ requestId: idSchema });
export const joinRequestSchema = rejoinRequestSchema.extend({ displayName: nameSchema });
export const adminJoinRequestSchema = joinRequestSchema.extend({ password: newPasswordSchema });

export type JoinCodeRequest = z.infer<typeof joinCodeRequestSchema>;
export type AdminInvitationRequest = z.infer<typeof adminInvitationRequestSchema>;
export type RejoinRequest = z.infer<typeof rejoinRequestSchema>;
export type JoinRequest = z.infer<typeof joinRequestSchema>;
export type AdminJoinRequest = z.infer<typeof adminJoinRequestSchema>;

/** What the holder of a code sees before using it. */
export interface InvitationPreview extends Pick<Invitation, 'kind' | 'role' | 'email' | 'festivalId'> {
  clubId: string;
  clubName: string;
  festivalName: string;
  /** The helper whom a rejoin code signs in. */
  displayName: string | null;
}
