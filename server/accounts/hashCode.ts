import { createHmac } from 'node:crypto';

/** Keyed, because a short code could be recovered from a plain hash by trying all values. */
export function hashCode(secret: string, code: string): string {
  return createHmac('sha256', secret).update(code).digest('hex');
}
