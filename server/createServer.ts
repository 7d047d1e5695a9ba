import type { AddressInfo } from 'node:net';
import { DEFAULT_NODE_PORT } from '@wimpel/domain/nodes/addresses';
import type { ServerContext, ServerDependencies } from './context';
import { connectDatabase } from './database/connectDatabase';
import { migrateDatabase } from './database/migrateDatabase';
import { startSigning } from './fiscal/startSigning';
import { enforceAccess } from './http/access';
import { createHttpApp, type HttpApp } from './http/createHttpApp';
import { startWorker } from './jobs/startWorker';
import { getListeningUrl } from './nodes/getListeningUrl';
import { loadNodeIdentity } from './nodes/loadNodeIdentity';
import { startReplication } from './nodes/replication/startReplication';
import { PrintDispatcher } from './printing/PrintDispatcher';
import { authenticateSocket } from './realtime/authenticateSocket';
import { createRealtime } from './realtime/createRealtime';
import { JOBS, ROUTE_REGISTRARS } from './registry';
import { BookingQueue } from './sync/BookingQueue';

export interface Server {
  app: HttpApp;
  context: ServerContext;
  /** Finishes running requests and jobs, then releases all connections. */
  close: () => Promise<void>;
}

/** Migrates the database and starts the job worker. `app.listen` then also starts replication, printing and signing. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const app = await createHttpApp(dependencies);
  const { db, pool } = await connectDatabase(dependencies.databaseUrl, app.log);
  await migrateDatabase({ db, pool }, app.log);

  let listeningAddress: AddressInfo = { address: '0.0.0.0', family: 'IPv4', port: DEFAULT_NODE_PORT };
  let stopReplication: (() => Promise<void>) | undefined;
  let stopSigning: (() => Promise<void>) | undefined;

  const context: ServerContext = {
    ...dependencies,
    db,
    log: app.log,
    node: await loadNodeIdentity(db, dependencies.secret),
    getPublicUrl: () => dependencies.configuredUrl ?? getListeningUrl(listeningAddress),
    realtime: createRealtime(app, dependencies, (handshake) => authenticateSocket(context, handshake)),
    bookingQueue: new BookingQueue(),
    printDispatcher: new PrintDispatcher(),
  };
  enforceAccess(app, context);
  for (const registerRoutes of ROUTE_REGISTRARS) registerRoutes(app, context);
  const stopWorker = await startWorker(context, pool, JOBS);

  app.server.once('listening', () => {
    listeningAddress = app.server.address() as AddressInfo;
    if (context.nodeKind === 'onSite') stopReplication = startReplication(context);
    context.printDispatcher.start(context);
    stopSigning = startSigning(context);
  });

  async function close(): Promise<void> {
    await stopSigning?.();
    await stopReplication?.();
    await context.printDispatcher.stop();
    await app.close();
    await stopWorker();
    await db.destroy();
  }
  return { app, context, close };
}
