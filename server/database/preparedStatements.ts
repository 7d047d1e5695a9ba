import { createHash } from 'node:crypto';
import { memoize } from 'es-toolkit';
import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type { Pool, PoolClient } from 'pg';

const MARKER = '/* prepared */';

/**
 * Add this SQL comment to a frequent statement, and each connection parses and plans it only once.
 *
 * - It must not read a table that grows with the sales: a plan from when the table was small would scan all of it.
 * - It must name its result columns: `select *` fails on that connection after a migration adds a column.
 * - Its text must not depend on its values, because a connection keeps every text.
 */
export const PREPARED = sql.raw(MARKER);

const getStatementName = memoize((text: string) => createHash('sha256').update(text).digest('base64url'));

function wrapClient(client: PoolClient): PostgresPoolClient {
  const query = (text: string, values: unknown[]): unknown =>
    client.query({ name: text.includes(MARKER) ? getStatementName(text) : undefined, text, values });
  return { query: query as PostgresPoolClient['query'], release: (isBroken) => client.release(isBroken) };
}

/** Returns a pool for Kysely that prepares the statements which contain `PREPARED`. */
export function prepareMarkedStatements(pool: Pool): PostgresPool {
  // Kysely recognizes a connection by the identity of its client.
  const wrappedClients = new WeakMap<PoolClient, PostgresPoolClient>();
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const wrappedClient = wrappedClients.get(client) ?? wrapClient(client);
      wrappedClients.set(client, wrappedClient);
      return wrappedClient;
    },
  };
}
