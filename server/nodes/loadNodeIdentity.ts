import { createPrivateKey, createPublicKey, hkdfSync, type KeyObject } from 'node:crypto';
import type { Database } from '../database/tables';

/** The PKCS #8 encoding of an Ed25519 private key, up to its 32-byte seed (RFC 8410). */
const ED25519_PKCS8_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');

export interface NodeIdentity {
  id: string;
  privateKey: KeyObject;
  publicKey: KeyObject;
}

/** The key is derived from `secret` and never stored, so a database backup cannot sign tokens. */
export async function loadNodeIdentity(db: Database, secret: string): Promise<NodeIdentity> {
  const { id } = await db.selectFrom('nodeIdentity').select('id').executeTakeFirstOrThrow();
  const seed = Buffer.from(hkdfSync('sha256', secret, id, 'token signing key', 32));
  const privateKey = createPrivateKey({
    key: Buffer.concat([ED25519_PKCS8_PREFIX, seed]),
    format: 'der',
    type: 'pkcs8',
  });
  return { id, privateKey, publicKey: createPublicKey(privateKey) };
}
