import { MINUTE_MS, SECOND_MS } from '@wimpel/domain/common/time';
import type { FastifyBaseLogger } from 'fastify';
import { Pool } from 'pg';

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
/** The first push on a new connection waits for the login and prepares every statement again. */
const IDLE_TIMEOUT_MS = 3 * MINUTE_MS;

export function createPool(databaseUrl: string, maxConnections: number, log: Pick<FastifyBaseLogger, 'warn'>): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
  });
  // Without these listeners, a PostgreSQL restart would end the process.
  const logError = (error: Error): void => log.warn(`PostgreSQL connection failed: ${error.message}`);
  return pool.on('error', logError).on('connect', (client) => client.on('error', logError));
}
