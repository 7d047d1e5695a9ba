import type { FastifyBaseLogger } from 'fastify';
import { Pool } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(databaseUrl: string, maxConnections: number, log: Pick<FastifyBaseLogger, 'warn'>): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without these listeners, a PostgreSQL restart would end the process.
  const logError = (error: Error): void => log.warn(`PostgreSQL connection failed: ${error.message}`);
  return pool.on('error', logError).on('connect', (client) => client.on('error', logError));
}
