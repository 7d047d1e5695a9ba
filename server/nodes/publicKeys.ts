import { createPublicKey, type KeyObject } from 'node:crypto';

export function encodePublicKey(key: KeyObject): string {
  return String(key.export({ format: 'jwk' }).x);
}

export function decodePublicKey(encodedKey: string): KeyObject {
  return createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x: encodedKey } });
}
