import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { Pool, PoolClient, QueryResult } from 'pg';
import { getStatementName } from './preparedStatements';

async function runQuery(client: PoolClient, text: string, values: unknown[]): Promise<QueryResult> {
  const result = await client.query({ name: getStatementName(text), text, values });
  // A migration has one result per statement.
  if (Array.isArray(result)) return result;
  // V8 allocates the driver's `rows` array in the old generation, where it would keep every row alive until the next
  // full garbage collection. Moving the rows out makes those collections rarer and lowers an export's peak memory.
  return { ...result, rows: result.rows.splice(0) };
}

function wrapClient(client: PoolClient): PostgresPoolClient {
  const query = (text: string, values: unknown[]): unknown => runQuery(client, text, values);
  return { query: query as PostgresPoolClient['query'], release: (isBroken) => client.release(isBroken) };
}

/** Returns a pool for Kysely whose statements go through `runQuery`. */
export function wrapPool(pool: Pool): PostgresPool {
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
