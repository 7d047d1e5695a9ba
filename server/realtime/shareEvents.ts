import { createAdapter } from '@socket.io/postgres-adapter';
import { withTimeout } from 'es-toolkit';
import type { Pool, PoolClient } from 'pg';
import type { Server as SocketServer } from 'socket.io';
import { createPool } from '../database/createPool';
import type { HttpApp } from '../http/createHttpApp';

/** One connection listens and one publishes. */
const CONNECTION_COUNT = 2;
const LISTEN_TIMEOUT_MS = 5000;

/** The adapter replaces a listening connection that has ended without releasing it, which would exhaust the pool. */
function releaseEndedClients(pool: Pool): void {
  const acquiredClients = new Set<PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    });
  });
}

/** Resolves once the adapter has run `LISTEN` on its connection. Closed before that, it would never release it. */
function waitUntilListening(pool: Pool): Promise<void> {
  return new Promise((resolve) => {
    pool.on('connect', (client) => {
      client.once('drain', () => {
        if (client.listenerCount('notification') > 0) setImmediate(resolve);
      });
    });
  });
}

/** Makes events reach the sockets of every process that uses the database. */
export function shareEvents(io: SocketServer, app: HttpApp, databaseUrl: string): void {
  const pool = createPool(databaseUrl, CONNECTION_COUNT, app.log);
  releaseEndedClients(pool);
  const errorHandler = (error: Error): void => app.log.warn(`Socket.IO adapter failed: ${error.message}`);
  const listening = waitUntilListening(pool);
  io.adapter(createAdapter(pool, { errorHandler }));
  app.addHook('onClose', async () => {
    await withTimeout(() => listening, LISTEN_TIMEOUT_MS).catch(errorHandler);
    await io.sockets.adapter.close();
    // The adapter does not await its last message, and `end` would drop a query that is still queued.
    await pool.query('select 1').catch(errorHandler);
    await pool.end();
  });
}
