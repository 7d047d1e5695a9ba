import type { RateLimitOptions } from '@fastify/rate-limit';
import { MINUTE_MS } from '@wimpel/domain/common/time';

/** High enough for a whole tent behind one IP address. */
export const LIMIT_PER_IP_ADDRESS: RateLimitOptions = { max: 300, timeWindow: MINUTE_MS };

/** Counts requests per `email` of the validated body, so that one user's typos never block the others. */
export function createEmailLimit(max: number, timeWindowMs: number): RateLimitOptions {
  return {
    max,
    timeWindow: timeWindowMs,
    hook: 'preHandler',
    keyGenerator: (request) => (request.body as { email: string }).email,
  };
}
