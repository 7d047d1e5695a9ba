import { MINUTE_MS } from '@wimpel/domain/common/time';
import type { FastifyContextConfig } from 'fastify';

/** Each limit applies per route and IP address, which a whole tent can share. */
function createPublicConfig(requestsPerMinute: number): FastifyContextConfig {
  return { access: 'public', rateLimit: { max: requestsPerMinute, timeWindow: MINUTE_MS } };
}

/** Allows for 2,500 guests who each poll every five seconds. */
export const READ_CONFIG = createPublicConfig(30_000);
export const SUBMIT_CONFIG = createPublicConfig(1000);
export const PDF_CONFIG = createPublicConfig(120);
