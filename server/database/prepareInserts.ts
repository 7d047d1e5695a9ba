import { createHash } from 'node:crypto';
import { memoize } from 'es-toolkit';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { Pool, PoolClient } from 'pg';

/** The statements of `rowWrites.ts`. Their text does not depend on the number of rows, so there are few of them. */
const ROW_WRITE_MARKER = 'json_populate_recordset';

const getStatementName = memoize((text: string) => createHash('sha256').update(text).digest('base64url'));

function wrapClient(client: PoolClient): PostgresPoolClient {
  const query = (text: string, values: unknown[]): unknown =>
    client.query({ name: text.includes(ROW_WRITE_MARKER) ? getStatementName(text) : undefined, text, values });
  return { query: query as PostgresPoolClient['query'], release: (isBroken) => client.release(isBroken) };
}

/**
 * Makes each connection parse and plan a row write only once. Reads are planned every time, because a plan from
 * when a table was small would scan all of it later.
 */
export function prepareInserts(pool: Pool): PostgresPool {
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
