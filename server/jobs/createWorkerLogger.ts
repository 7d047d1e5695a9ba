import type { FastifyBaseLogger } from 'fastify';
import { Logger } from 'graphile-worker';

export function createWorkerLogger(log: Pick<FastifyBaseLogger, 'warn' | 'debug'>): Logger {
  return new Logger(() => (level, message) => {
    if (level === 'error' || level === 'warning') log.warn(message);
    else log.debug(message);
  });
}
