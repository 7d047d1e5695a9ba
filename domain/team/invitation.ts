import { TZDate } from '@date-fns/tz';
import { z } from 'zod';
import { emailSchema } from '../accounts/authSchemas';
import { idSchema, timestampSchema } from '../common/schemas';
import { normalizeShortCode } from '../common/shortCodes';
import { DAY_MS, MINUTE_MS, toTimestamp } from '../common/time';
import type { Festival } from '../festivals/festival';
import { festivalSettingSchema } from '../settings/settingBase';
import { helperRoleSchema } from './members';

/** 58 bits, so that a rate limit high enough for a whole tent still leaves guessing hopeless. */
export const INVITATION_CODE_LENGTH = 12;
export const ADMIN_INVITATION_VALIDITY_MS = 7 * DAY_MS;
export const REJOIN_CODE_VALIDITY_MS = 30 * MINUTE_MS;

export const invitationCodeSchema = z.string().overwrite(normalizeShortCode).length(INVITATION_CODE_LENGTH);
export const joinCodeValiditySchema = z.enum(['festival', 'day']);

/** A code that leads into a festival. It is a setting so that it works on both nodes. Never pulled by a device. */
export const invitationSchema = festivalSettingSchema.extend({
  type: z.literal('invitation'),
  /** `join` creates any number of helpers. `admin` creates one admin. `rejoin` signs one helper in again. */
  kind: z.enum(['join', 'admin', 'rejoin']),
  codeHash: z.hash('sha256'),
  expiresAt: timestampSchema,
  createdBy: idSchema,
  /** Only for `join`, whose code admins display again. */
  code: invitationCodeSchema.nullable(),
  /** Only for `join`. */
  role: helperRoleSchema.nullable(),
  /** Only for `admin`, until it is used or archived. */
  email: emailSchema.nullable(),
  /** Only for `rejoin`. */
  userId: idSchema.nullable(),
  /** Identifies the request that used a single-use code, so that only that request can be repeated. */
  redemptionId: idSchema.nullable(),
});

export type Invitation = z.infer<typeof invitationSchema>;
export type JoinCodeValidity = z.infer<typeof joinCodeValiditySchema>;

/** What admins see of an invitation that can still be used. */
export type OpenInvitation = Pick<Invitation, 'id' | 'kind' | 'code' | 'role' | 'email' | 'expiresAt'>;

export interface IssuedCode {
  code: string;
  expiresAt: string;
}

/** Pass the `redemptionId` of a request to accept a code that this same request has used. */
export function isInvitationUsable(invitation: Invitation, nowMs: number, redemptionId: string | null = null): boolean {
  if (invitation.isArchived || invitation.expiresAt <= toTimestamp(nowMs)) return false;
  return invitation.redemptionId === null || invitation.redemptionId === redemptionId;
}

/** `festival` lasts until the last business day ends, and never less than `day`. */
export function getJoinCodeValidityMs(
  validity: JoinCodeValidity,
  { endDate, businessDayCutoffHour }: Pick<Festival, 'endDate' | 'businessDayCutoffHour'>,
  timeZone: string,
  nowMs: number,
): number {
  if (validity === 'day') return DAY_MS;
  const lastDay = new Date(endDate);
  const [year, monthIndex, day] = [lastDay.getUTCFullYear(), lastDay.getUTCMonth(), lastDay.getUTCDate()];
  const end = new TZDate(year, monthIndex, day + 1, businessDayCutoffHour, timeZone);
  return Math.max(DAY_MS, end.getTime() - nowMs);
}
