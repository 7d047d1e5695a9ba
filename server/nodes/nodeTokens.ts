import { idSchema } from '@wimpel/domain/common/schemas';
import { decodeJwt, errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import { findSetting } from '../settings/settingQueries';
import type { NodeIdentity } from './loadNodeIdentity';
import type { Peer } from './peerQueries';
import { decodePublicKey } from './publicKeys';

const claimsSchema = z.object({ clubId: idSchema, nodeId: idSchema });

/** Has no expiry, so that a computer with a wrong clock still replicates. It is never stored, and unpairing revokes it. */
export function signNodeToken(node: NodeIdentity, cloud: Peer): Promise<string> {
  return new SignJWT({ clubId: cloud.clubId, nodeId: node.id })
    .setProtectedHeader({ alg: 'EdDSA' })
    .setAudience(cloud.nodeId)
    .sign(node.privateKey);
}

/** Returns the on-site node that signed `token`. Throws unless it is paired with the club that the token names. */
export async function authenticateNode({ db, node }: ServerContext, token: string): Promise<Peer> {
  try {
    const { clubId, nodeId } = claimsSchema.parse(decodeJwt(token));
    const pairing = await findSetting({ db, clubId }, 'nodePairing', nodeId);
    if (!pairing) throw new HttpError('unauthorized', `nodeId ${nodeId} is not paired with clubId ${clubId}`);
    await jwtVerify(token, decodePublicKey(pairing.publicKey), { algorithms: ['EdDSA'], audience: node.id });
    if (pairing.isArchived) throw new HttpError('nodeUnpaired', `nodeId ${nodeId} was unpaired`);
    return { clubId, nodeId, publicKey: pairing.publicKey };
  } catch (error) {
    if (error instanceof errors.JOSEError || error instanceof z.ZodError)
      throw new HttpError('unauthorized', 'node token is invalid');
    throw error;
  }
}
