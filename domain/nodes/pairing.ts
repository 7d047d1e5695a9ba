import { z } from 'zod';
import { clubSchema, credentialSchema } from '../accounts/accountSettings';
import { passwordSchema } from '../accounts/authSchemas';
import { idSchema } from '../common/schemas';
import { normalizeShortCode } from '../common/shortCodes';
import { clubSettingSchema } from '../settings/settingBase';

export const PAIRING_CODE_LENGTH = 12;
export const PAIRING_CODE_VALIDITY_MINUTES = 15;

/** An Ed25519 public key: 32 bytes in base64url. */
const publicKeySchema = z.base64url().length(43);

/** The club's trust in the on-site node whose id it shares. Archived means unpaired. */
export const nodePairingSchema = clubSettingSchema.extend({
  type: z.literal('nodePairing'),
  publicKey: publicKeySchema,
});

export const pairingPasswordSchema = z.object({ password: passwordSchema });

const nodeKeySchema = z.object({ nodeId: idSchema, publicKey: publicKeySchema });

export const pairRequestSchema = nodeKeySchema.extend({
  code: z.string().max(100).overwrite(normalizeShortCode),
  /** The club that the on-site node already holds. */
  clubId: idSchema.nullable(),
});

/** The credentials come first, so that a taken e-mail address is reported before any history is copied. */
export const adoptRequestSchema = nodeKeySchema.extend({
  club: clubSchema,
  credentials: z.array(credentialSchema).max(1000),
});

export const pairResponseSchema = nodeKeySchema.extend({ clubId: idSchema, clubName: z.string() });

export type NodeKey = z.infer<typeof nodeKeySchema>;
export type PairingPassword = z.infer<typeof pairingPasswordSchema>;
export type PairRequest = z.infer<typeof pairRequestSchema>;
export type AdoptRequest = z.infer<typeof adoptRequestSchema>;
export type PairResponse = z.infer<typeof pairResponseSchema>;

export interface PairingCode {
  code: string;
  expiresAt: string;
}
