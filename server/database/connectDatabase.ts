import type { FastifyBaseLogger } from 'fastify';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool, types } from 'pg';
import { createConnectionError } from './createConnectionError';
import type { Database, Tables } from './tables';

const MAX_CONNECTIONS = 12;
const CONNECTION_TIMEOUT_MS = 10_000;

// The domain uses ISO strings for times and dates, and no count or version approaches 2^53.
types.setTypeParser(types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
types.setTypeParser(types.builtins.DATE, (text) => text);
types.setTypeParser(types.builtins.INT8, Number);

export interface DatabaseConnection {
  db: Database;
  pool: Pool;
}

/** Throws a `StartupError` if PostgreSQL is unreachable or refuses the login. */
export async function connectDatabase(
  databaseUrl: string,
  log: Pick<FastifyBaseLogger, 'warn'>,
): Promise<DatabaseConnection> {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTIONS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without these listeners, a PostgreSQL restart would end the process.
  const logError = (error: Error): void => log.warn(`PostgreSQL connection failed: ${error.message}`);
  pool.on('error', logError).on('connect', (client) => client.on('error', logError));

  await pool.query('select 1').catch((error: unknown) => {
    throw createConnectionError(databaseUrl, error);
  });
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}
