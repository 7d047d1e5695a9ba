import type { FastifyBaseLogger } from 'fastify';
import { CamelCasePlugin, CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import { types, type Pool } from 'pg';
import { createConnectionError } from './createConnectionError';
import { createPool } from './createPool';
import { parseTimestamp } from './parseTimestamp';
import type { Database, Tables } from './tables';
import { wrapPool } from './wrapPool';

const MAX_CONNECTIONS = 12;

// The domain uses ISO strings for times and dates, and no count or version approaches 2^53.
types.setTypeParser(types.builtins.TIMESTAMPTZ, parseTimestamp);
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
  const pool = createPool(databaseUrl, MAX_CONNECTIONS, log);

  await pool.query('select 1').catch((error: unknown) => {
    throw createConnectionError(databaseUrl, error);
  });
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: wrapPool(pool),
      // On large tables PostgreSQL would spend longer compiling a statement than running it.
      async onCreateConnection(connection) {
        await connection.executeQuery(CompiledQuery.raw('set jit = off'));
      },
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}
