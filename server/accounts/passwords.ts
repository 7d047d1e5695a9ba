import { argon2id, hash, verify } from 'argon2';

/** OWASP's first argon2id profile. Its 19 MiB keep a burst of sign-ins within a laptop's memory. */
const HASH_OPTIONS = { type: argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 } as const;

export function hashPassword(password: string): Promise<string> {
  return hash(password, HASH_OPTIONS);
}

/** Takes as long without a hash as with one, so that timing does not reveal which addresses have an account. */
export async function verifyPassword(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
