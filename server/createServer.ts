import type { ServerContext, ServerDependencies } from './context';
import { connectDatabase } from './database/connectDatabase';
import { migrateDatabase } from './database/migrateDatabase';
import { enforceAccess } from './http/access';
import { createHttpApp, type HttpApp } from './http/createHttpApp';
import { startWorker } from './jobs/startWorker';
import { loadNodeIdentity } from './nodes/loadNodeIdentity';
import { authenticateSocket } from './realtime/authenticateSocket';
import { createRealtime } from './realtime/createRealtime';
import { JOBS, ROUTE_REGISTRARS } from './registry';

export interface Server {
  app: HttpApp;
  context: ServerContext;
  /** Finishes running requests and jobs, then releases all connections. */
  close: () => Promise<void>;
}

/** Migrates the database and starts the job worker. The caller starts listening with `app.listen`. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const app = await createHttpApp(dependencies);
  const { db, pool } = await connectDatabase(dependencies.databaseUrl, app.log);
  await migrateDatabase(db);

  const context: ServerContext = {
    ...dependencies,
    db,
    log: app.log,
    node: await loadNodeIdentity(db, dependencies.secret),
    realtime: createRealtime(app, (handshake) => authenticateSocket(context, handshake)),
  };
  enforceAccess(app, context);
  for (const registerRoutes of ROUTE_REGISTRARS) registerRoutes(app, context);
  const worker = await startWorker(context, pool, JOBS);

  async function close(): Promise<void> {
    await app.close();
    await worker.stop();
    await db.destroy();
  }
  return { app, context, close };
}
