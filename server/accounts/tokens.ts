import type { TokenPair } from '@wimpel/domain/accounts/authSchemas';
import { idSchema } from '@wimpel/domain/common/schemas';
import { DAY_MS, HOUR_MS } from '@wimpel/domain/common/time';
import { errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';

export type TokenUse = 'access' | 'refresh';

const LIFETIME_MS: Record<TokenUse, number> = { access: HOUR_MS, refresh: 180 * DAY_MS };

const claimsSchema = z.object({
  userId: idSchema,
  clubId: idSchema,
  /** The user's revocations at sign-in. One more invalidates the token, whatever the nodes' clocks say. */
  revocationCount: z.int(),
});

export type TokenClaims = z.infer<typeof claimsSchema>;

export function signToken({ node, clock }: ServerContext, claims: TokenClaims, use: TokenUse): Promise<string> {
  return new SignJWT(claimsSchema.parse(claims))
    .setProtectedHeader({ alg: 'EdDSA', kid: node.id })
    .setAudience(use)
    .setExpirationTime(new Date(clock.now() + LIFETIME_MS[use]))
    .sign(node.privateKey);
}

export async function signTokenPair(context: ServerContext, claims: TokenClaims): Promise<TokenPair> {
  return {
    accessToken: await signToken(context, claims, 'access'),
    refreshToken: await signToken(context, claims, 'refresh'),
  };
}

/** Throws 401 unless `token` has a valid signature, the given use and time left. */
export async function verifyToken({ node, clock }: ServerContext, token: string, use: TokenUse): Promise<TokenClaims> {
  try {
    const options = { algorithms: ['EdDSA'], audience: use, currentDate: new Date(clock.now()) };
    const { payload } = await jwtVerify(token, node.publicKey, options);
    return claimsSchema.parse(payload);
  } catch (error) {
    if (error instanceof errors.JOSEError) throw new HttpError('unauthorized', `${use} token is invalid or expired`);
    throw error;
  }
}
