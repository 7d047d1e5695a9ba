import { z } from 'zod';
import { createTextSchema, nameSchema } from '../common/schemas';

export const RESET_CODE_LENGTH = 8;

/** Unlike zod's default pattern, this one accepts domains with umlauts. */
const EMAIL_PATTERN = /^[^\s@",;:<>()]+@[^\s@",;:<>()]+\.[^\s@",;:<>().]{2,}$/u;

export const emailSchema = createTextSchema(254)
  .toLowerCase()
  .min(1)
  .pipe(z.email({ pattern: EMAIL_PATTERN }));
/** NFC, because keyboards encode an umlaut in either of two ways. */
export const passwordSchema = z.string().normalize('NFC').min(1).max(200);
export const newPasswordSchema = passwordSchema.min(8);

const resetCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .length(RESET_CODE_LENGTH);

export const languageSchema = z.enum(['de', 'en']);

export const registerRequestSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  clubName: nameSchema,
  displayName: nameSchema.optional(),
});
export const loginRequestSchema = z.object({ email: emailSchema, password: passwordSchema });
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(2000) });
export const forgotRequestSchema = z.object({ email: emailSchema, language: languageSchema.default('de') });
export const resetRequestSchema = z.object({ email: emailSchema, code: resetCodeSchema, password: newPasswordSchema });

export type Language = z.infer<typeof languageSchema>;
export type RegisterRequest = z.infer<typeof registerRequestSchema>;
export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type ForgotRequest = z.infer<typeof forgotRequestSchema>;
export type ResetRequest = z.infer<typeof resetRequestSchema>;

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

/** The response of `GET /me`. */
export interface Account {
  userId: string;
  clubId: string;
  clubName: string;
  displayName: string;
  email: string | null;
  isClubAdmin: boolean;
  isLastAdmin: boolean;
}
