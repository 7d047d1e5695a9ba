import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../context';
import type { TokenClaims, TokenUse } from './tokens';

/** About 10 MB. */
const MAX_ENTRIES = 10_000;

interface VerifiedToken {
  claims: TokenClaims;
  use: TokenUse;
  expiresAtMs: number;
}

const entriesByToken = new LRUCache<string, VerifiedToken & Pick<ServerContext, 'node'>>({ max: MAX_ENTRIES });

/** Only for tokens that this node signed for its own sign-in: nothing but time changes their verification. */
export function cacheVerifiedToken({ node }: ServerContext, token: string, verified: VerifiedToken): void {
  entriesByToken.set(token, { node, ...verified });
}

/** Returns the claims of a token that this node has verified for `use` and that has not expired since. */
export function findVerifiedClaims({ node, clock }: ServerContext, token: string, use: TokenUse): TokenClaims | null {
  const entry = entriesByToken.get(token);
  return entry?.node === node && entry.use === use && clock.now() < entry.expiresAtMs ? entry.claims : null;
}
