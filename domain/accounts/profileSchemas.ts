import { z } from 'zod';
import { nameSchema } from '../common/schemas';
import { emailSchema, newPasswordSchema, passwordSchema } from './authSchemas';

export const nameRequestSchema = z.object({ displayName: nameSchema });
export const credentialRequestSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const passwordConfirmationSchema = z.object({ password: passwordSchema });
export const passwordChangeRequestSchema = passwordConfirmationSchema.extend({ newPassword: newPasswordSchema });
/** `password` is `null` for a volunteer who has none. */
export const deletionRequestSchema = z.object({ password: passwordSchema.nullable() });

export type NameRequest = z.infer<typeof nameRequestSchema>;
export type CredentialRequest = z.infer<typeof credentialRequestSchema>;
export type PasswordConfirmation = z.infer<typeof passwordConfirmationSchema>;
export type PasswordChangeRequest = z.infer<typeof passwordChangeRequestSchema>;
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

/** The pages of whoever operates the node. The response of `GET /legal-links`. */
export interface LegalLinks {
  privacyPolicyUrl?: string;
  imprintUrl?: string;
}
