import type { KeyObject } from 'node:crypto';
import type { TokenPair } from '@wimpel/domain/accounts/authSchemas';
import { idSchema } from '@wimpel/domain/common/schemas';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@wimpel/domain/common/time';
import { decodeJwt, errors, jwtVerify, SignJWT, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import { findPeer } from '../nodes/peerQueries';
import { decodePublicKey } from '../nodes/publicKeys';
import { cacheVerifiedToken, findVerifiedClaims } from './verifiedTokens';

export type TokenUse = 'access' | 'refresh';

const LIFETIME_MS: Record<TokenUse, number> = { access: HOUR_MS, refresh: 180 * DAY_MS };

const claimsSchema = z.object({
  userId: idSchema,
  clubId: idSchema,
  /** The user's revocations at sign-in. One more invalidates the token, whatever the nodes' clocks say. */
  revocationCount: z.int(),
  /** A refresh keeps it, so unpairing a node also invalidates the tokens that were obtained with that node's. */
  signInNodeId: idSchema,
});

export type TokenClaims = z.infer<typeof claimsSchema>;

export function signToken({ node, clock }: ServerContext, claims: TokenClaims, use: TokenUse): Promise<string> {
  return new SignJWT(claimsSchema.parse(claims))
    .setProtectedHeader({ alg: 'EdDSA', kid: node.id })
    .setAudience(use)
    .setExpirationTime(new Date(clock.now() + LIFETIME_MS[use]))
    .sign(node.privateKey);
}

export async function signTokenPair(
  context: ServerContext,
  user: Omit<TokenClaims, 'signInNodeId'>,
): Promise<TokenPair> {
  const claims = { ...user, signInNodeId: context.node.id };
  return {
    accessToken: await signToken(context, claims, 'access'),
    refreshToken: await signToken(context, claims, 'refresh'),
  };
}

/** Returns the key of `nodeId`. Throws unless that is this node or the one that is paired with it for the club. */
async function getTrustedKey(context: ServerContext, clubId: string, nodeId: string | undefined): Promise<KeyObject> {
  if (nodeId === context.node.id) return context.node.publicKey;
  const peer = await findPeer(context, clubId);
  if (peer && peer.nodeId === nodeId) return decodePublicKey(peer.publicKey);
  // The token may well be valid in the cloud, so an on-site node must not sign the device out.
  const code = context.nodeKind === 'onSite' ? 'wrongNode' : 'unauthorized';
  throw new HttpError(code, `token is from a node that is not paired for clubId ${clubId}`);
}

/** Throws unless `token` has the signature of a trusted node, the given use and time left. */
export async function verifyToken(context: ServerContext, token: string, use: TokenUse): Promise<TokenClaims> {
  const verifiedClaims = findVerifiedClaims(context, token, use);
  if (verifiedClaims) return verifiedClaims;
  try {
    const claims = claimsSchema.parse(decodeJwt(token));
    const options = { algorithms: ['EdDSA'], audience: use, currentDate: new Date(context.clock.now()) };
    const getKey: JWTVerifyGetKey = ({ kid }) => getTrustedKey(context, claims.clubId, kid);
    const { protectedHeader, payload } = await jwtVerify(token, getKey, options);
    const isOwnToken = protectedHeader.kid === context.node.id && claims.signInNodeId === context.node.id;
    if (isOwnToken) cacheVerifiedToken(context, token, { claims, use, expiresAtMs: (payload.exp ?? 0) * SECOND_MS });
    if (protectedHeader.kid === claims.signInNodeId) return claims;

    if (use === 'refresh') throw new HttpError('unauthorized', 'refresh token is not signed by its signInNodeId');
    await getTrustedKey(context, claims.clubId, claims.signInNodeId);
    return claims;
  } catch (error) {
    if (error instanceof errors.JOSEError || error instanceof z.ZodError) {
      throw new HttpError('unauthorized', `${use} token is invalid or expired`);
    }
    throw error;
  }
}
